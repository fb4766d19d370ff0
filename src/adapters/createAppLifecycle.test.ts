import { AppState } from 'react-native';
import { createAppLifecycle } from './createAppLifecycle';

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('maps the current state %s to %s', (currentState, expectedStatus) => {
  AppState.currentState = currentState;

  expect(createAppLifecycle().getStatus()).toBe(expectedStatus);
});

it('removes the native listener when unsubscribed', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = createAppLifecycle().subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

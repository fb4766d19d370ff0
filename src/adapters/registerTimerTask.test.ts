import { AppRegistry, Platform } from 'react-native';
import { registerTimerTask } from './registerTimerTask';

function getRegistrations(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerTimerTask();
  return registerHeadlessTask.mock.calls;
}

afterEach(() => jest.restoreAllMocks());

it('registers a task on Android that never settles', async () => {
  const [[, provideTask]] = getRegistrations('android');
  const onSettled = jest.fn();

  provideTask()({}).then(onSettled, onSettled);
  await jest.runAllTimersAsync();

  expect(onSettled).not.toHaveBeenCalled();
});

it('registers no task on iOS', () => {
  expect(getRegistrations('ios')).toEqual([]);
});

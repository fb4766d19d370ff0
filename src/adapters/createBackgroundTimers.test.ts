import { Platform } from 'react-native';
import { createBackgroundTimers } from './createBackgroundTimers';

const mockSetEnabled = jest.fn();

jest.mock('expo', () => ({
  requireOptionalNativeModule: () =>
    jest.requireActual('react-native').Platform.OS === 'android'
      ? { setEnabled: (isEnabled) => mockSetEnabled(isEnabled) }
      : null,
}));

afterEach(() => mockSetEnabled.mockReset());

it.each([true, false])('passes isEnabled %s to the module on Android only', async (isEnabled) => {
  await createBackgroundTimers().setEnabled(isEnabled);

  expect(mockSetEnabled.mock.calls).toEqual(Platform.OS === 'android' ? [[isEnabled]] : []);
});

import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import { createHaptics } from './createHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

it.each([
  ['selection', selectionAsync, []],
  ['beat', impactAsync, ['heavy']],
  ['success', notificationAsync, ['success']],
  ['error', notificationAsync, ['error']],
])('plays %s as haptic feedback', async (effect, playFeedback, expectedArguments) => {
  await createHaptics().playEffect(effect);

  expect(playFeedback).toHaveBeenLastCalledWith(...expectedArguments);
});

it('plays alert as three vibrations', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockReturnValue(undefined);

  await createHaptics().playEffect('alert');

  expect(vibrate).toHaveBeenCalledWith(
    { ios: [0, 700, 700], android: [0, 600, 250, 600, 250, 600] }[Platform.OS],
  );
});

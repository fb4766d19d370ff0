import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { createDisplay } from './createDisplay';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

let brightness;
let isKeptAwake;

beforeEach(() => {
  brightness = 0.4;
  isKeptAwake = false;
  getBrightnessAsync.mockImplementation(async () => brightness);
  setBrightnessAsync.mockImplementation(async (value) => (brightness = value));
  restoreSystemBrightnessAsync.mockImplementation(async () => (brightness = 'system'));
  activateKeepAwakeAsync.mockImplementation(async () => (isKeptAwake = true));
  deactivateKeepAwake.mockImplementation(async () => (isKeptAwake = false));
});

it.each([
  ['maximizeBrightness', 1],
  ['minimizeBrightness', 0.05],
])('%s sets %d', async (method, expectedBrightness) => {
  await createDisplay()[method]();

  expect(brightness).toBe(expectedBrightness);
});

it('restores the brightness from before the first override', async () => {
  const display = createDisplay();
  await display.maximizeBrightness();
  await display.minimizeBrightness();

  await display.restoreBrightness();

  expect(brightness).toBe({ ios: 0.4, android: 'system' }[Platform.OS]);
});

it('does not change the brightness on a second restoreBrightness call', async () => {
  const display = createDisplay();
  await display.maximizeBrightness();
  await display.restoreBrightness();
  brightness = 0.7;

  await display.restoreBrightness();

  expect(brightness).toBe(0.7);
});

it.each([true, false])('changes an active keep-awake lock to %s', async (isEnabled) => {
  const display = createDisplay();
  await display.setKeepAwake(true);

  await display.setKeepAwake(isEnabled);

  expect(isKeptAwake).toBe(isEnabled);
});

it('needs no activity to leave keep-awake off', async () => {
  deactivateKeepAwake.mockRejectedValue(new Error('no current activity'));

  await expect(createDisplay().setKeepAwake(false)).resolves.toBeUndefined();
});

import * as Audio from 'expo-audio';
import * as Iap from 'expo-iap';
import { openDatabaseSync } from 'expo-sqlite';
import { AccessibilityInfo } from 'react-native';
import { createDevicePorts } from './createDevicePorts';

// The local native modules have no methods here, so any call to one throws.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({}),
  requireOptionalNativeModule: () => ({}),
}));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn() },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(7) }));
jest.mock('expo-iap', () => ({
  ErrorCode: {},
  initConnection: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'UTC' }],
  getLocales: () => [{ languageTag: 'en-GB' }],
}));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

it.each([
  ['an audio player', Audio.createAudioPlayer],
  ['the audio session', Audio.setAudioModeAsync],
  ['the microphone', Audio.AudioModule.AudioStream],
  ['the billing connection', Iap.initConnection],
  ['a purchase listener', Iap.purchaseUpdatedListener],
  ['the database', openDatabaseSync],
])('does not open %s', (_name, openResource) => {
  createDevicePorts();

  expect(openResource).not.toHaveBeenCalled();
});

it('reads random bytes from the native generator', () => {
  expect(createDevicePorts().randomSource.getRandomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});

it('queues announcements', () => {
  createDevicePorts().screenReader.announceText('SOS received');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('SOS received', {
    queue: true,
  });
});

it('logs an error with its operation', () => {
  const logToConsole = jest.spyOn(console, 'error').mockReturnValueOnce(undefined);

  createDevicePorts().logger.logError('openStorage', new Error('corrupt'));

  expect(logToConsole).toHaveBeenCalledWith('openStorage failed:', new Error('corrupt'));
});

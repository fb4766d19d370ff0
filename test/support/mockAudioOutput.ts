// The audio output adapter on mocks of expo-audio and expo-file-system, which are reset before each test.
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createAudioOutput } from '../../src/adapters/createAudioOutput';
import { createSystemClock } from '../../src/adapters/createSystemClock';
import { createEmitter } from '../../src/core/createEmitter';

export { createAudioPlayer, setAudioModeAsync };

export const mockFiles = new Map();
export const mockDisk = { isFull: false };
export const mockCall = { isActive: false };

jest.mock('expo', () => ({
  requireNativeModule: () => ({ isCallActive: () => mockCall.isActive }),
  requireOptionalNativeModule: () => null,
}));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache', document: 'file:///documents' },
  Directory: function (parentUri, name) {
    const uri = `${parentUri}/${name}`;
    const deleteContent = () => mockFiles.forEach((_, key) => key.startsWith(uri) && mockFiles.delete(key));
    return { uri, exists: true, create: () => undefined, delete: deleteContent };
  },
  File: function (directory, name) {
    const uri = `${directory.uri}/${name}`;
    return {
      uri,
      get exists() {
        return mockFiles.has(uri);
      },
      get size() {
        return mockFiles.get(uri).length;
      },
      write: (bytes) => {
        mockFiles.set(uri, bytes);
        if (mockDisk.isFull) throw new Error('disk full');
      },
      delete: () => mockFiles.delete(uri),
    };
  },
}));

export const PLAYING = { playing: true, timeControlStatus: 'playing' };
export const PAUSED = { playing: false, timeControlStatus: 'paused' };

export let player;
let statusUpdates;
export let events;
export let logger;

export function emitStatus(status) {
  statusUpdates.emit({ loop: player.loop, currentTime: 0.5, duration: 2, error: null, ...status });
}

export function createOutput() {
  return createAudioOutput({ clock: createSystemClock(), logger });
}

export function startPlayback(overrides = {}, audioOutput = createOutput()) {
  return audioOutput.startPlayback({
    clip: { samples: new Int16Array(100), sampleRateHz: 8000 },
    isLooping: false,
    title: 'Siren',
    onEvent: (event) => events.push(event),
    ...overrides,
  });
}

export async function startInterruptedPlayback() {
  const playback = await startPlayback();
  emitStatus(PLAYING);
  emitStatus(PAUSED);
  player.play.mockClear();
  return playback;
}

export function throwNativeError() {
  throw new Error('native error');
}

beforeEach(() => {
  jest.resetAllMocks();
  mockFiles.clear();
  mockDisk.isFull = false;
  mockCall.isActive = false;
  events = [];
  logger = { logError: jest.fn() };
  statusUpdates = createEmitter();
  player = {
    currentTime: 0,
    addListener: (_name, listener) => ({ remove: statusUpdates.subscribe(listener) }),
    clearLockScreenControls: jest.fn(),
    pause: jest.fn(),
    play: jest.fn(),
    release: jest.fn(),
    remove: jest.fn(),
    replace: jest.fn(),
    seekTo: jest.fn(),
    setActiveForLockScreen: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(player);
});

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { createEmitter } from '../core/createEmitter';
import { createAudioOutput } from './createAudioOutput';
import { createSystemClock } from './createSystemClock';

const mockFiles = new Map();
const mockDisk = { isFull: false };
const mockCall = { isActive: false };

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

const PLAYING = { playing: true, timeControlStatus: 'playing' };
const PAUSED = { playing: false, timeControlStatus: 'paused' };

let player;
let statusUpdates;
let events;
let logger;

function emitStatus(status) {
  statusUpdates.emit({ loop: player.loop, currentTime: 0.5, duration: 2, error: null, ...status });
}

function createOutput() {
  return createAudioOutput({ clock: createSystemClock(), logger });
}

function startPlayback(overrides = {}, audioOutput = createOutput()) {
  return audioOutput.startPlayback({
    clip: { samples: new Int16Array(100), sampleRateHz: 8000 },
    isLooping: false,
    title: 'Siren',
    onEvent: (event) => events.push(event),
    ...overrides,
  });
}

async function startInterruptedPlayback() {
  const playback = await startPlayback();
  emitStatus(PLAYING);
  emitStatus(PAUSED);
  player.play.mockClear();
  return playback;
}

function throwNativeError() {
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

describe('startPlayback', () => {
  it('plays the clip from a WAV file', async () => {
    await startPlayback({ isLooping: true });

    expect(mockFiles.get(createAudioPlayer.mock.calls[0][0].uri)).toHaveLength(244);
    expect(player.loop).toBe(true);
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it('sets the playback mode for every playback', async () => {
    const audioOutput = createOutput();
    await startPlayback({}, audioOutput);

    await startPlayback({}, audioOutput);

    expect(setAudioModeAsync).toHaveBeenNthCalledWith(
      2,
      expect.objectContaining({
        interruptionMode: 'doNotMix',
        playsInSilentMode: true,
        shouldPlayInBackground: true,
      }),
    );
  });

  it('shows the title on the lock screen', async () => {
    await startPlayback();

    expect(player.setActiveForLockScreen).toHaveBeenCalledWith(true, { title: 'Siren' }, expect.anything());
  });

  it('keeps playing when the lock screen service cannot start', async () => {
    player.setActiveForLockScreen.mockImplementation(throwNativeError);

    await startPlayback();

    expect(player.release).not.toHaveBeenCalled();
    expect(logger.logError).toHaveBeenCalledWith('setActiveForLockScreen', new Error('native error'));
  });

  it('resolves during a call on iOS, and rejects on Android', async () => {
    mockCall.isActive = true;

    const [{ status }] = await Promise.allSettled([startPlayback()]);

    expect(status).toBe({ ios: 'fulfilled', android: 'rejected' }[Platform.OS]);
  });

  it('starts during a call with isCallIgnored', async () => {
    mockCall.isActive = true;

    await startPlayback({ isCallIgnored: true });

    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it('does not change the audio mode during a call on Android', async () => {
    mockCall.isActive = true;

    await Promise.allSettled([startPlayback()]);

    expect(setAudioModeAsync).toHaveBeenCalledTimes({ ios: 1, android: 0 }[Platform.OS]);
  });

  it('rejects and releases the player when it cannot play', async () => {
    player.play.mockImplementation(throwNativeError);

    await expect(startPlayback()).rejects.toThrow('native error');
    expect(player.release).toHaveBeenCalledTimes(1);
  });
});

describe('events', () => {
  it.each([
    ['nothing while loading', [PAUSED, PLAYING], []],
    [
      'nothing while buffering',
      [PLAYING, { playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' }],
      [],
    ],
    ['one interruption for a pause', [PLAYING, PAUSED, PAUSED], ['interrupted']],
    ['the end of an interruption', [PLAYING, PAUSED, PLAYING, PLAYING], ['interrupted', 'resumed']],
    [
      'no interruption at the end',
      [PLAYING, { ...PAUSED, currentTime: 2 }, { didJustFinish: true }],
      ['finished'],
    ],
    [
      'an interruption at the loop point',
      [PLAYING, { ...PAUSED, currentTime: 2, loop: true }],
      ['interrupted'],
    ],
    ['one failure', [{ error: 'decoder' }, { error: 'decoder' }], ['failed']],
  ])('report %s', async (_name, statuses, expectedEvents) => {
    await startPlayback();

    statuses.forEach(emitStatus);

    expect(events).toEqual(expectedEvents);
  });

  it('end with stop', async () => {
    const playback = await startPlayback();
    emitStatus(PLAYING);

    playback.stop();
    emitStatus(PAUSED);

    expect(events).toEqual([]);
  });
});

describe('resume', () => {
  it('plays after an interruption by another app', async () => {
    const playback = await startInterruptedPlayback();

    playback.resume();

    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it('calls play during a call on iOS only', async () => {
    const playback = await startInterruptedPlayback();
    mockCall.isActive = true;

    playback.resume();

    expect(player.play).toHaveBeenCalledTimes({ ios: 1, android: 0 }[Platform.OS]);
  });

  it('logs repeated failures once', async () => {
    const playback = await startInterruptedPlayback();
    player.play.mockImplementation(throwNativeError);

    playback.resume();
    playback.resume();

    expect(logger.logError).toHaveBeenCalledTimes(1);
  });

  it('does nothing after stop', async () => {
    const playback = await startInterruptedPlayback();
    playback.stop();

    playback.resume();

    expect(player.play).not.toHaveBeenCalled();
  });
});

describe('getPositionMs', () => {
  it('converts seconds', async () => {
    const playback = await startPlayback();
    player.currentTime = 1.25;

    expect(playback.getPositionMs()).toBe(1250);
  });

  it('does not read a released player', async () => {
    const playback = await startPlayback();
    emitStatus({ didJustFinish: true, currentTime: 2 });
    Object.defineProperty(player, 'currentTime', { get: throwNativeError });

    expect(playback.getPositionMs()).toBe(2000);
  });
});

it('releases the player once when stopped twice', async () => {
  const playback = await startPlayback();

  playback.stop();
  playback.stop();

  expect(player.release).toHaveBeenCalledTimes(1);
});

it('seeks without tolerance', async () => {
  await (await startPlayback()).seekTo(1250);

  expect(player.seekTo).toHaveBeenCalledWith(1.25, 0, 0);
});

describe('replaceClip', () => {
  const CLIP = { samples: new Int16Array(10), sampleRateHz: 8000 };

  it('loads the new file and deletes the previous one', async () => {
    (await startPlayback()).replaceClip(CLIP);

    expect([...mockFiles.keys()]).toEqual([player.replace.mock.calls[0][0].uri]);
  });

  it('does not report the pause while loading as an interruption', async () => {
    const playback = await startPlayback();
    emitStatus(PLAYING);

    playback.replaceClip(CLIP);
    emitStatus(PAUSED);

    expect(events).toEqual([]);
  });

  it('does not play during an interruption', async () => {
    (await startInterruptedPlayback()).replaceClip(CLIP);

    expect(player.play).not.toHaveBeenCalled();
  });
});

describe('the WAV file', () => {
  it.each([
    ['stop', (playback) => playback.stop()],
    ['the end', () => emitStatus({ didJustFinish: true })],
    ['a failure', () => emitStatus({ error: 'decoder' })],
    ['a crash, at the next launch', () => createOutput()],
  ])('is deleted after %s', async (_name, endPlayback) => {
    const playback = await startPlayback();

    endPlayback(playback);

    expect(mockFiles.size).toBe(0);
  });

  it('is deleted when the player cannot be created', async () => {
    createAudioPlayer.mockImplementation(throwNativeError);

    await expect(startPlayback()).rejects.toThrow('native error');
    expect(mockFiles.size).toBe(0);
  });

  it('is deleted after a partial write', async () => {
    mockDisk.isFull = true;

    await expect(startPlayback()).rejects.toThrow('disk full');
    expect(mockFiles.size).toBe(0);
  });
});

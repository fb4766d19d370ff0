import { Platform } from 'react-native';
import {
  emitStatus,
  events,
  logger,
  mockCall,
  mockFiles,
  PAUSED,
  player,
  PLAYING,
  startInterruptedPlayback,
  startPlayback,
  throwNativeError,
} from '../../test/support/mockAudioOutput';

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

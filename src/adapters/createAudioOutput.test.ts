import { Platform } from 'react-native';
import {
  createAudioPlayer,
  createOutput,
  emitStatus,
  logger,
  mockCall,
  mockDisk,
  mockFiles,
  player,
  setAudioModeAsync,
  startPlayback,
  throwNativeError,
} from '../../test/support/mockAudioOutput';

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

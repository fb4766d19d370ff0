import type { AudioPlayer, AudioStatus } from 'expo-audio';
import { SECOND_MS } from '../core/time';
import type { AudioClip, Playback, PlaybackRequest } from '../ports/AudioOutput';
import type { Logger } from '../ports/Logger';
import type { ClipFile, ClipFileCache } from './createClipFileCache';
import { isAndroidCallActive } from './isAndroidCallActive';

/** A player can report the pause at the end of a clip before it reports `didJustFinish`. */
const END_TOLERANCE_SECONDS = 0.05;

interface Options {
  player: AudioPlayer;
  request: PlaybackRequest;
  logger: Logger;
  /** The file that `player` has loaded. */
  clipFile: ClipFile;
  clipFileCache: ClipFileCache;
}

function isPausedBeforeEnd({ timeControlStatus, loop, currentTime, duration }: AudioStatus): boolean {
  return timeControlStatus === 'paused' && (loop || currentTime < duration - END_TOLERANCE_SECONDS);
}

/** Owns `player` and its file, and releases both when playback is stopped, finishes, fails or cannot start. */
export function startAudioPlayer(options: Options): Playback {
  const { player, request, logger, clipFileCache } = options;
  let { clipFile } = options;
  let state: 'loading' | 'playing' | 'interrupted' | 'released' = 'loading';
  let positionSeconds = 0;
  let hasLoggedResumeFailure = false;
  const subscription = player.addListener('playbackStatusUpdate', handleStatus);

  function releasePlayer(): void {
    if (state === 'released') return;
    state = 'released';
    subscription.remove();
    try {
      player.pause();
      player.clearLockScreenControls();
    } finally {
      // `remove` only unregisters the player; `release` frees it.
      player.remove();
      player.release();
      clipFile.deleteFile();
    }
  }

  /** expo-audio has no interruption event. A call, another app or unplugged headphones appear as a pause. */
  function handleStatus(status: AudioStatus): void {
    positionSeconds = status.currentTime;
    if (status.error) {
      logger.logError('playAudio', new Error(status.error));
      releasePlayer();
      request.onEvent('failed');
    } else if (status.didJustFinish) {
      releasePlayer();
      request.onEvent('finished');
    } else if (status.playing) {
      const wasInterrupted = state === 'interrupted';
      state = 'playing';
      if (wasInterrupted) request.onEvent('resumed');
    } else if (state === 'playing' && isPausedBeforeEnd(status)) {
      state = 'interrupted';
      hasLoggedResumeFailure = false;
      request.onEvent('interrupted');
    }
  }

  function resumePlayback(): void {
    if (state !== 'interrupted') return;
    try {
      if (!isAndroidCallActive()) player.play();
    } catch (error) {
      // iOS refuses every attempt until the call ends.
      if (!hasLoggedResumeFailure) logger.logError('resumePlayback', error);
      hasLoggedResumeFailure = true;
    }
  }

  function replaceClip(clip: AudioClip): void {
    if (state === 'released') return;
    const previousFile = clipFile;
    clipFile = clipFileCache.writeClip(clip);
    try {
      player.replace({ uri: clipFile.uri });
    } finally {
      previousFile.deleteFile();
    }
    if (state === 'interrupted') return;
    // iOS pauses while it loads the new file, which is no interruption.
    state = 'loading';
    player.play();
  }

  async function seekTo(positionMs: number): Promise<void> {
    // The default tolerance on iOS is infinite.
    if (state !== 'released') await player.seekTo(positionMs / SECOND_MS, 0, 0);
  }

  /** On Android this starts the foreground service without which sound stops about 3 minutes after locking. */
  function showOnLockScreen(): void {
    try {
      // `isLiveStream` hides the seek bar.
      player.setActiveForLockScreen(true, { title: request.title }, { isLiveStream: true });
    } catch (error) {
      logger.logError('setActiveForLockScreen', error);
    }
  }

  try {
    player.loop = request.isLooping;
    player.play();
  } catch (error) {
    releasePlayer();
    throw error;
  }
  showOnLockScreen();

  return {
    getPositionMs: () => {
      if (state !== 'released') positionSeconds = player.currentTime;
      return positionSeconds * SECOND_MS;
    },
    seekTo,
    replaceClip,
    resume: resumePlayback,
    stop: releasePlayer,
  };
}

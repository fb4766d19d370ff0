import type { AudioClip, Playback, PlaybackEvent } from '../../ports/AudioOutput';
import type { CancelTimer } from '../../ports/Clock';
import type { Ports } from '../../ports/Ports';
import type { EnqueueTask } from '../utilities/createSerialQueue';

const RESUME_INTERVAL_MS = 1000;
const RESTART_DELAY_MS = 2000;

/**
 * `interrupted`: paused by a call, another app or a route change; it continues from its position.
 * `unavailable`: the player failed or could not start, as during a call; it restarts from position 0.
 * `call-blocked`: either of the two, because Android reports a call. Any app in voice-call mode causes that.
 * All three are retried until playback is stopped.
 */
export type PlaybackStatus = 'starting' | 'playing' | 'interrupted' | 'unavailable' | 'call-blocked';

interface RecoveringPlaybackRequest {
  clip: AudioClip;
  isLooping: boolean;
  title: string;
  /** Reports each change from the initial `starting`, never synchronously. */
  onStatus: (status: PlaybackStatus) => void;
  onFinished: () => void;
}

export interface RecoveringPlayback {
  /** Null while there is no player or it cannot be read. */
  getPositionMs: () => number | null;
  seekTo: (positionMs: number) => Promise<void>;
  replaceClip: (clip: AudioClip) => void;
  restartDespiteCall: () => void;
  stop: () => void;
}

export function startRecoveringPlayback(
  { audioOutput, clock, logger }: Pick<Ports, 'audioOutput' | 'clock' | 'logger'>,
  enqueueTask: EnqueueTask,
  request: RecoveringPlaybackRequest,
): RecoveringPlayback {
  const { isLooping, title, onStatus, onFinished } = request;
  let { clip } = request;
  let status: PlaybackStatus | 'stopped' = 'starting';
  let playback: Playback | null = null;
  let cancelRecovery: CancelTimer | undefined;
  let failureCount = 0;
  let eventCount = 0;

  function isStopped(): boolean {
    return status === 'stopped';
  }

  function setStatus(nextStatus: PlaybackStatus): void {
    if (isStopped()) return;
    cancelRecovery?.();
    if (nextStatus === 'interrupted') cancelRecovery = clock.startInterval(resumePlayer, RESUME_INTERVAL_MS);
    if (nextStatus === 'unavailable') cancelRecovery = clock.startTimeout(enqueueStart, RESTART_DELAY_MS);
    const isCallBlocked = nextStatus !== 'playing' && audioOutput.isBlockedByCall();
    const reportedStatus = isCallBlocked ? 'call-blocked' : nextStatus;
    if (reportedStatus === status) return;
    status = reportedStatus;
    onStatus(reportedStatus);
  }

  function releasePlayer(): void {
    const releasedPlayback = playback;
    playback = null;
    try {
      releasedPlayback?.stop();
    } catch (error) {
      logger.logError('stopPlayback', error);
    }
  }

  function handleFailure(operation: string, error: unknown): void {
    // A call fails every retry until it ends, so only the first failure in a row is logged.
    if (status !== 'unavailable' && status !== 'call-blocked') logger.logError(operation, error);
    failureCount += 1;
    releasePlayer();
    setStatus('unavailable');
  }

  function resumePlayer(): void {
    try {
      playback?.resume();
    } catch (error) {
      handleFailure('resumePlayback', error);
    }
  }

  function handleEvent(event: PlaybackEvent): void {
    if (isStopped()) return;
    eventCount += 1;
    if (event === 'interrupted') setStatus('interrupted');
    if (event === 'resumed') setStatus('playing');
    if (event === 'finished') onFinished();
    if (event === 'failed') handleFailure('playback', new Error('the player reported the event "failed"'));
  }

  function replacePlayerClip(): void {
    try {
      playback?.replaceClip(clip);
    } catch (error) {
      handleFailure('replaceClip', error);
    }
  }

  async function startPlayer(isCallIgnored: boolean): Promise<void> {
    if (isStopped()) return;
    releasePlayer();
    const previousEventCount = eventCount;
    const previousFailureCount = failureCount;
    const startingClip = clip;
    try {
      playback = await audioOutput.startPlayback({
        clip,
        isLooping,
        isCallIgnored,
        title,
        onEvent: handleEvent,
      });
    } catch (error) {
      handleFailure('startPlayback', error);
      return;
    }
    // A stop or an event may have come before the promise resolved.
    if (isStopped() || failureCount !== previousFailureCount) {
      releasePlayer();
      return;
    }
    if (eventCount === previousEventCount) setStatus('playing');
    if (clip !== startingClip) replacePlayerClip();
  }

  function enqueueStart(): void {
    enqueueTask('startPlayback', () => startPlayer(false));
  }

  enqueueStart();

  return {
    getPositionMs: () => {
      try {
        return playback?.getPositionMs() ?? null;
      } catch (error) {
        handleFailure('getPlaybackPosition', error);
        return null;
      }
    },
    seekTo: async (positionMs) => {
      try {
        await playback?.seekTo(positionMs);
      } catch (error) {
        logger.logError('seekPlayback', error);
      }
    },
    replaceClip: (nextClip) => {
      clip = nextClip;
      replacePlayerClip();
    },
    restartDespiteCall: () => {
      cancelRecovery?.();
      enqueueTask('startPlayback', () => startPlayer(true));
    },
    stop: () => {
      status = 'stopped';
      cancelRecovery?.();
      releasePlayer();
    },
  };
}

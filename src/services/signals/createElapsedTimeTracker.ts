import type { Clock } from '../../ports/Clock';
import type { PlaybackLease } from './createAudioService';

export interface ElapsedTimeTracker {
  getElapsedMs: () => number;
  setPlaying: (isPlaying: boolean) => void;
}

interface Dependencies {
  clock: Clock;
  player: Pick<PlaybackLease, 'getPositionMs' | 'seekTo'>;
  loopDurationMs: number;
  /** The period of the pattern. A loop contains a whole number of them. */
  periodMs: number;
  /** Whether time advances by the clock while nothing plays. Returning playback then seeks to that time. */
  hasClockFallback: boolean;
}

/** Returns the non-negative `valueMs + n * stepMs` that is nearest to `targetMs`. */
function alignToTarget(valueMs: number, stepMs: number, targetMs: number): number {
  const alignedMs = valueMs + Math.round((targetMs - valueMs) / stepMs) * stepMs;
  return alignedMs < 0 ? alignedMs + stepMs : alignedMs;
}

/**
 * Unwraps a looping playback position. The position gives the phase and the clock gives the number of
 * loops, so the result is right however rarely it is read.
 */
export function createElapsedTimeTracker({
  clock,
  player,
  loopDurationMs,
  periodMs,
  hasClockFallback,
}: Dependencies): ElapsedTimeTracker {
  let isPlaying = false;
  let statusChangeCount = 0;
  let elapsedMs = 0;
  let updatedAtMonotonicMs = clock.getMonotonicMs();
  /** Whole periods that passed without playback. */
  let offsetMs = 0;

  function getElapsedMs(): number {
    const nowMonotonicMs = clock.getMonotonicMs();
    if (isPlaying || hasClockFallback) elapsedMs += nowMonotonicMs - updatedAtMonotonicMs;
    updatedAtMonotonicMs = nowMonotonicMs;
    const positionMs = isPlaying ? player.getPositionMs() : null;
    if (positionMs !== null) elapsedMs = alignToTarget(positionMs + offsetMs, loopDurationMs, elapsedMs);
    return elapsedMs;
  }

  function followPlayer(isNowPlaying: boolean): void {
    const currentElapsedMs = getElapsedMs();
    isPlaying = isNowPlaying;
    const positionMs = isPlaying ? player.getPositionMs() : null;
    if (positionMs !== null) offsetMs = alignToTarget(positionMs, periodMs, currentElapsedMs) - positionMs;
  }

  async function seekAndFollowPlayer(): Promise<void> {
    const changeCountAtSeek = statusChangeCount;
    await player.seekTo(getElapsedMs() % loopDurationMs);
    if (statusChangeCount === changeCountAtSeek) followPlayer(true);
  }

  function setPlaying(isNowPlaying: boolean): void {
    const isFirstStart = statusChangeCount === 0;
    statusChangeCount += 1;
    if (isNowPlaying && hasClockFallback && !isFirstStart) void seekAndFollowPlayer();
    else followPlayer(isNowPlaying);
  }

  return { getElapsedMs, setPlaying };
}

import { DAY_MS } from './time';

/** A longer gap in the wall clock is taken for a correction of the date, not for time that passed. */
const MAX_PLAUSIBLE_GAP_MS = 30 * DAY_MS;

interface ClockDeltas {
  unixDeltaMs: number;
  /** 0 between two launches. */
  monotonicDeltaMs: number;
  /** False while the app was on screen throughout, when the device cannot have slept. */
  couldHaveSlept: boolean;
}

/** Returns the time that really passed, given a wall clock that can jump and a monotonic one that pauses in sleep. */
export function estimateElapsedMs({ unixDeltaMs, monotonicDeltaMs, couldHaveSlept }: ClockDeltas): number {
  const gapMs = unixDeltaMs - monotonicDeltaMs;
  const isSleep = couldHaveSlept && gapMs > 0 && gapMs <= MAX_PLAUSIBLE_GAP_MS;
  return isSleep ? unixDeltaMs : monotonicDeltaMs;
}

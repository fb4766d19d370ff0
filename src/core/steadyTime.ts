import { MINUTE_MS } from './time';

/** The wall clock has been reset if it advanced less than the time since boot by more than this. */
const MAX_WALL_CLOCK_ERROR_MS = MINUTE_MS;

/** The part of the steady clock that an age needs. */
export interface AgeClock {
  getSteadyMs: () => number;
  /** True if the device was off for an unknown time after `steadyMs`, so that its age is a lower bound. */
  hasGapSince: (steadyMs: number) => boolean;
}

/** Simultaneous readings of the device's clocks. */
export interface ClockReading {
  unixMs: number;
  /** The time since boot, including sleep. Null in a checkpoint of schema version 1. */
  bootMs: number | null;
  /** Null if the system denies access to it. */
  bootId: string | null;
}

export interface ElapsedTime {
  elapsedMs: number;
  /** The device was off for a time that no clock measured. */
  isLowerBound: boolean;
}

/** Returns the time between the readings of two launches. It may be too long, but is too short only if `isLowerBound`. */
export function getElapsedTime(
  previous: ClockReading,
  current: ClockReading & { bootMs: number },
): ElapsedTime {
  const unixDeltaMs = current.unixMs - previous.unixMs;
  if (previous.bootMs === null) return { elapsedMs: Math.max(0, unixDeltaMs), isLowerBound: unixDeltaMs < 0 };

  const bootDeltaMs = current.bootMs - previous.bootMs;
  const canBeSameBoot = current.bootId === previous.bootId && bootDeltaMs >= 0;
  if (canBeSameBoot && current.bootId !== null) return { elapsedMs: bootDeltaMs, isLowerBound: false };

  // Only the wall clock runs while the device is off.
  const minElapsedMs = canBeSameBoot ? bootDeltaMs : current.bootMs;
  return {
    elapsedMs: Math.max(minElapsedMs, unixDeltaMs),
    isLowerBound: unixDeltaMs < minElapsedMs - MAX_WALL_CLOCK_ERROR_MS,
  };
}

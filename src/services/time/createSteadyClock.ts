import { estimateElapsedMs } from '../../core/steadyTime';
import type { AppLifecycle } from '../../ports/AppLifecycle';
import type { Clock } from '../../ports/Clock';
import type { Database } from '../../ports/Database';
import { readClockCheckpoint, writeClockCheckpoint } from '../../storage/clockCheckpointRepository';

/** Measures ages. It never decreases, and continues through sleep and across launches. */
export interface SteadyClock {
  getSteadyMs: () => number;
  convertToUnixMs: (steadyMs: number) => number;
  convertFromUnixMs: (unixMs: number) => number;
  /** Lets the next launch continue from the current time. Throws if the write fails. */
  writeCheckpoint: () => void;
}

interface Dependencies {
  appLifecycle: AppLifecycle;
  clock: Clock;
  database: Database;
}

export function createSteadyClock({ appLifecycle, clock, database }: Dependencies): SteadyClock {
  let unixMs = clock.getUnixMs();
  let monotonicMs = clock.getMonotonicMs();
  let steadyMs = restoreTimeMs();
  let isActive = appLifecycle.getStatus() === 'active';

  function restoreTimeMs(): number {
    const checkpoint = readClockCheckpoint(database);
    if (!checkpoint) return unixMs;
    const unixDeltaMs = unixMs - checkpoint.wallMs;
    return (
      checkpoint.steadyMs + estimateElapsedMs({ unixDeltaMs, monotonicDeltaMs: 0, couldHaveSlept: true })
    );
  }

  function getSteadyMs(): number {
    const unixDeltaMs = clock.getUnixMs() - unixMs;
    const monotonicDeltaMs = clock.getMonotonicMs() - monotonicMs;
    unixMs += unixDeltaMs;
    monotonicMs += monotonicDeltaMs;
    steadyMs += estimateElapsedMs({ unixDeltaMs, monotonicDeltaMs, couldHaveSlept: !isActive });
    return Math.round(steadyMs);
  }

  appLifecycle.subscribe((status) => {
    // The interval that ends now is counted under the previous status.
    getSteadyMs();
    isActive = status === 'active';
  });

  return {
    getSteadyMs,
    convertToUnixMs: (timeMs) => timeMs - getSteadyMs() + clock.getUnixMs(),
    convertFromUnixMs: (timeMs) => timeMs - clock.getUnixMs() + getSteadyMs(),
    writeCheckpoint: () => writeClockCheckpoint(database, { steadyMs: getSteadyMs(), wallMs: unixMs }),
  };
}

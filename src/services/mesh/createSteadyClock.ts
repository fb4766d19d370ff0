import { estimateElapsedMs } from '../../core/mesh/steadyTime';
import { readClockCheckpoint, writeClockCheckpoint } from '../../storage/clockCheckpointRepository';
import type { BaseServices } from '../createBaseServices';

/** Measures the age of packets. It never decreases, and continues through sleep and across launches. */
export interface SteadyClock {
  getTimeMs: () => number;
  convertToWallMs: (steadyMs: number) => number;
  convertFromWallMs: (wallMs: number) => number;
  /** Lets the next launch continue from the current time. Throws if the write fails. */
  writeCheckpoint: () => void;
}

export function createSteadyClock({ database, ports }: BaseServices): SteadyClock {
  const { appLifecycle, clock } = ports;
  let wallMs = clock.getTimeMs();
  let monotonicMs = clock.getMonotonicMs();
  let steadyMs = restoreTimeMs();
  let isActive = appLifecycle.getStatus() === 'active';

  function restoreTimeMs(): number {
    const checkpoint = readClockCheckpoint(database);
    if (!checkpoint) return wallMs;
    const wallDeltaMs = wallMs - checkpoint.wallMs;
    return (
      checkpoint.steadyMs + estimateElapsedMs({ wallDeltaMs, monotonicDeltaMs: 0, couldHaveSlept: true })
    );
  }

  function getTimeMs(): number {
    const wallDeltaMs = clock.getTimeMs() - wallMs;
    const monotonicDeltaMs = clock.getMonotonicMs() - monotonicMs;
    wallMs += wallDeltaMs;
    monotonicMs += monotonicDeltaMs;
    steadyMs += estimateElapsedMs({ wallDeltaMs, monotonicDeltaMs, couldHaveSlept: !isActive });
    return Math.round(steadyMs);
  }

  appLifecycle.subscribe((status) => {
    // The interval that ends now is counted under the previous status.
    getTimeMs();
    isActive = status === 'active';
  });

  return {
    getTimeMs,
    convertToWallMs: (timeMs) => timeMs - getTimeMs() + clock.getTimeMs(),
    convertFromWallMs: (timeMs) => timeMs - clock.getTimeMs() + getTimeMs(),
    writeCheckpoint: () => writeClockCheckpoint(database, { steadyMs: getTimeMs(), wallMs }),
  };
}

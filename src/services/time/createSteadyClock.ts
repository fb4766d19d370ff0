import { type AgeClock, getElapsedTime } from '../../core/steadyTime';
import type { AppLifecycle } from '../../ports/AppLifecycle';
import type { BootClock } from '../../ports/BootClock';
import type { Clock } from '../../ports/Clock';
import type { Database } from '../../ports/Database';
import type { Logger } from '../../ports/Logger';
import {
  type ClockCheckpoint,
  readClockCheckpoint,
  writeClockCheckpoint,
} from '../../storage/clockCheckpointRepository';

/**
 * Measures ages. It starts at Unix time, then follows the time since boot, so setting the wall clock does
 * not move it. It never decreases, and continues through sleep, launches and reboots.
 */
export interface SteadyClock extends AgeClock {
  convertToUnixMs: (steadyMs: number) => number;
  convertFromUnixMs: (unixMs: number) => number;
  /** Call it in each transaction that stores a steady time. Throws if the write fails. */
  writeCheckpoint: () => void;
}

interface Dependencies {
  appLifecycle: AppLifecycle;
  bootClock: BootClock;
  clock: Clock;
  database: Database;
  logger: Logger;
}

export function createSteadyClock(dependencies: Dependencies): SteadyClock {
  const { appLifecycle, bootClock, clock, database, logger } = dependencies;
  const launch = { unixMs: clock.getUnixMs(), bootMs: bootClock.getBootMs(), bootId: bootClock.getBootId() };
  const { steadyMs: launchedAtSteadyMs, lastGapAtSteadyMs } = restoreTime();

  function restoreTime(): Pick<ClockCheckpoint, 'steadyMs' | 'lastGapAtSteadyMs'> {
    const checkpoint = readClockCheckpoint(database);
    if (!checkpoint) return { steadyMs: launch.unixMs, lastGapAtSteadyMs: null };
    const { elapsedMs, isLowerBound } = getElapsedTime(checkpoint, launch);
    const steadyMs = Math.round(checkpoint.steadyMs + elapsedMs);
    return { steadyMs, lastGapAtSteadyMs: isLowerBound ? steadyMs : checkpoint.lastGapAtSteadyMs };
  }

  function getSteadyMs(): number {
    return Math.round(launchedAtSteadyMs + bootClock.getBootMs() - launch.bootMs);
  }

  function writeCheckpoint(): void {
    writeClockCheckpoint(database, {
      steadyMs: getSteadyMs(),
      unixMs: clock.getUnixMs(),
      bootMs: bootClock.getBootMs(),
      bootId: launch.bootId,
      lastGapAtSteadyMs,
    });
  }

  // A correction of the wall clock must be persisted before the next reboot, or it would count as elapsed time.
  appLifecycle.subscribe(() => {
    try {
      writeCheckpoint();
    } catch (error) {
      logger.logError('writeClockCheckpoint', error);
    }
  });

  return {
    getSteadyMs,
    convertToUnixMs: (steadyMs) => steadyMs - getSteadyMs() + clock.getUnixMs(),
    convertFromUnixMs: (unixMs) => unixMs - clock.getUnixMs() + getSteadyMs(),
    hasGapSince: (steadyMs) => lastGapAtSteadyMs !== null && steadyMs < lastGapAtSteadyMs,
    writeCheckpoint,
  };
}

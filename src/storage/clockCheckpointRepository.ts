import type { ClockReading } from '../core/steadyTime';
import type { Database } from '../ports/Database';

export interface ClockCheckpoint extends ClockReading {
  steadyMs: number;
  /** The end of the last period in which the device was off for an unknown time. */
  lastGapAtSteadyMs: number | null;
}

export function readClockCheckpoint(database: Database): ClockCheckpoint | undefined {
  return database.getRows<ClockCheckpoint>(
    'SELECT steadyMs, wallMs AS unixMs, bootMs, bootId, lastGapAtSteadyMs FROM ClockCheckpoint',
  )[0];
}

export function writeClockCheckpoint(database: Database, checkpoint: ClockCheckpoint): void {
  const { steadyMs, unixMs, bootMs, bootId, lastGapAtSteadyMs } = checkpoint;
  database.run(
    `REPLACE INTO ClockCheckpoint (id, steadyMs, wallMs, bootMs, bootId, lastGapAtSteadyMs)
     VALUES (1, ?, ?, ?, ?, ?)`,
    [steadyMs, unixMs, bootMs, bootId, lastGapAtSteadyMs],
  );
}

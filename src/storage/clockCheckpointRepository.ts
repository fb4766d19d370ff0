import type { Database } from '../ports/Database';

/** Simultaneous readings of the mesh's steady clock and the wall clock. */
export interface ClockCheckpoint {
  steadyMs: number;
  wallMs: number;
}

export function readClockCheckpoint(database: Database): ClockCheckpoint | undefined {
  return database.getRows<ClockCheckpoint>('SELECT steadyMs, wallMs FROM ClockCheckpoint')[0];
}

export function writeClockCheckpoint(database: Database, { steadyMs, wallMs }: ClockCheckpoint): void {
  database.run('REPLACE INTO ClockCheckpoint (id, steadyMs, wallMs) VALUES (1, ?, ?)', [steadyMs, wallMs]);
}

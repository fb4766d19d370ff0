import type { Database } from '../ports/Database';

/** Each value exists while an operation is in progress, so that the next launch can finish it after a crash. */
export type RecoveryKey = 'volumePercentBeforeSignal' | 'purchaseStartedAt' | 'paymentPending';

export function readRecoveryValue(database: Database, key: RecoveryKey): number | null {
  const [row] = database.getRows<{ value: number }>('SELECT value FROM RecoveryValue WHERE key = ?', [key]);
  return row?.value ?? null;
}

export function writeRecoveryValue(database: Database, key: RecoveryKey, value: number): void {
  database.run('REPLACE INTO RecoveryValue (key, value) VALUES (?, ?)', [key, value]);
}

export function deleteRecoveryValue(database: Database, key: RecoveryKey): void {
  database.run('DELETE FROM RecoveryValue WHERE key = ?', [key]);
}

import type { Database } from '../../ports/Database';
import { runTransaction } from '../../storage/runTransaction';
import type { ErrorReporter } from '../createErrorReporter';

/** A decision that has not taken effect yet. */
export interface PendingChange {
  /** Runs inside the caller's transaction. */
  writeRows: () => void;
  /** Applies the change in memory, also if the transaction failed. */
  publish: (isSaved: boolean) => void;
}

export type CommitChanges = (changes: readonly PendingChange[]) => void;

interface Dependencies {
  database: Database;
  errorReporter: ErrorReporter;
  /** Called after the first transaction that succeeds after a failure. */
  onRecovery: () => void;
}

/** Writes `changes` in one transaction, then publishes them. Consecutive failures show one error toast. */
export function createChangeCommitter({ database, errorReporter, onRecovery }: Dependencies): CommitChanges {
  let hasWriteFailed = false;

  function tryWriteWithoutToast(operation: string, write: () => void): boolean {
    try {
      write();
      return true;
    } catch (error) {
      errorReporter.logError(operation, error);
      return false;
    }
  }

  return (changes) => {
    const tryWrite = hasWriteFailed ? tryWriteWithoutToast : errorReporter.tryWrite;
    const isSaved = tryWrite('savePacket', () =>
      runTransaction(database, () => changes.forEach(({ writeRows }) => writeRows())),
    );
    const hasRecovered = hasWriteFailed && isSaved;
    hasWriteFailed = !isSaved;
    for (const { publish } of changes) publish(isSaved);
    if (hasRecovered) onRecovery();
  };
}

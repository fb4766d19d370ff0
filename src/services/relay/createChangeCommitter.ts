import type { Database } from '../../ports/Database';
import { runTransaction } from '../../storage/runTransaction';
import type { ErrorReporter } from '../feedback/createErrorReporter';

/** A decision that has not taken effect yet. */
export interface PendingChange {
  /** Runs inside the caller's transaction. */
  writeRows: () => void;
  /** Applies the change in memory, also if the transaction failed. */
  publish: (isSaved: boolean) => void;
}

export type CommitChanges = (changes: readonly PendingChange[]) => void;

interface RetrySource {
  /** Prepares writing the rows that failed transactions left in memory only. */
  prepareRetry: () => PendingChange;
}

export interface CommitterDependencies {
  database: Database;
  errorReporter: ErrorReporter;
  inbox: RetrySource;
  replyLog: RetrySource;
}

/** Writes `changes` in one transaction, then publishes them. Consecutive failures show one error toast. */
export function createChangeCommitter(dependencies: CommitterDependencies): CommitChanges {
  const { database, errorReporter, inbox, replyLog } = dependencies;
  let hasWriteFailed = false;

  return (newChanges) => {
    // A stored packet is never delivered again, so it must not be written without its entry or reply.
    const retries = hasWriteFailed ? [inbox.prepareRetry(), replyLog.prepareRetry()] : [];
    const changes = [...retries, ...newChanges];
    const tryWrite = hasWriteFailed ? errorReporter.tryWriteSilently : errorReporter.tryWrite;
    const isSaved = tryWrite('savePacket', () =>
      runTransaction(database, () => changes.forEach(({ writeRows }) => writeRows())),
    );
    hasWriteFailed = !isSaved;
    for (const { publish } of changes) publish(isSaved);
  };
}

import { MINUTE_MS } from '../../core/time';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { Database } from '../../ports/Database';
import { deleteInboxEntry, writeInboxEntry } from '../../storage/inboxRepository';
import { runTransaction } from '../../storage/runTransaction';
import { markPacketSeen } from '../../storage/seenPacketRepository';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import type { PendingChange } from '../relay/createChangeCommitter';
import type { SteadyClock } from '../time/createSteadyClock';
import type { EntryCache } from './createEntryCache';

/** The delay of a deferred write, and the retry interval of a failed one. */
const WRITE_DELAY_MS = MINUTE_MS;

/** Synchronizes the rows of `InboxMessage` with the cache. */
export interface EntryWriter {
  markDirty: (id: string) => void;
  /** Commits `write`, and returns whether it succeeded. A run of failures shows one error toast. */
  tryTransaction: (write: () => void) => boolean;
  /** Writes the dirty rows now, and keeps retrying if that fails. */
  flushRows: () => void;
  scheduleFlush: () => void;
  /** Prepares writing the dirty rows in the caller's transaction. */
  prepareFlush: () => PendingChange;
  resetState: () => void;
}

interface Dependencies {
  cache: EntryCache;
  clock: Clock;
  database: Database;
  errorReporter: ErrorReporter;
  steadyClock: Pick<SteadyClock, 'getSteadyMs' | 'writeCheckpoint'>;
}

export function createEntryWriter(dependencies: Dependencies): EntryWriter {
  const { cache, clock, database, errorReporter, steadyClock } = dependencies;
  const dirtyIds = new Set<string>();
  let hasWriteFailed = false;
  let cancelFlush: CancelTimer | undefined;

  function tryTransaction(write: () => void): boolean {
    const tryWrite = hasWriteFailed ? errorReporter.tryWriteSilently : errorReporter.tryWrite;
    hasWriteFailed = !tryWrite('saveInbox', () => runTransaction(database, write));
    return !hasWriteFailed;
  }

  function writeDirtyRows(): void {
    for (const id of dirtyIds) {
      const entry = cache.findEntry(id);
      if (entry?.id === id) writeInboxEntry(database, entry);
      else deleteInboxEntry(database, id);
      markPacketSeen(database, id, steadyClock.getSteadyMs());
    }
    steadyClock.writeCheckpoint();
  }

  function cancelScheduledFlush(): void {
    cancelFlush?.();
    cancelFlush = undefined;
  }

  function scheduleFlush(): void {
    cancelFlush ??= clock.startTimeout(flushRows, WRITE_DELAY_MS);
  }

  function flushRows(): void {
    cancelScheduledFlush();
    if (dirtyIds.size === 0) return;
    if (tryTransaction(writeDirtyRows)) dirtyIds.clear();
    else scheduleFlush();
  }

  return {
    markDirty: (id) => dirtyIds.add(id),
    tryTransaction,
    flushRows,
    scheduleFlush,
    prepareFlush: () => ({
      writeRows: writeDirtyRows,
      publish: (isSaved) => {
        if (isSaved) dirtyIds.clear();
      },
    }),
    resetState: () => {
      cancelScheduledFlush();
      dirtyIds.clear();
    },
  };
}

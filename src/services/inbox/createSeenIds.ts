import { PACKET_LIFETIME_MS } from '../../core/mesh/packet';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/time';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { Database } from '../../ports/Database';
import { runTransaction } from '../../storage/runTransaction';
import { deletePacketsSeenBefore, isPacketSeen, markPacketSeen } from '../../storage/seenPacketRepository';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import type { SteadyClock } from '../time/createSteadyClock';

/** An id must be retained longer than peers store its packets, or a copy would restore a deleted entry. */
const RETENTION_MS = Math.max(DAY_MS, PACKET_LIFETIME_MS);
const WRITE_DELAY_MS = MINUTE_MS;

/** The ids of `SeenPacket`, which prevent a repeat from restoring a deleted entry. */
export interface SeenIds {
  hasId: (id: string) => boolean;
  /** Batches the write, so that a repeat costs none. A failed write is retried with the next batch. */
  refreshId: (id: string) => void;
  resetState: () => void;
}

interface Dependencies {
  clock: Clock;
  database: Database;
  errorReporter: ErrorReporter;
  steadyClock: Pick<SteadyClock, 'getSteadyMs'>;
}

export function createSeenIds({ clock, database, errorReporter, steadyClock }: Dependencies): SeenIds {
  const pendingIds = new Set<string>();
  let cancelWrite: CancelTimer | undefined;

  /** The user can do nothing about a failure here, so it is only logged. */
  function runMaintenance(operation: string, write: (nowSteadyMs: number) => void): void {
    errorReporter.tryWriteSilently(operation, () =>
      runTransaction(database, () => write(steadyClock.getSteadyMs())),
    );
  }

  function writePendingIds(): void {
    cancelWrite = undefined;
    runMaintenance('writeSeenIds', (nowSteadyMs) => {
      for (const id of pendingIds) markPacketSeen(database, id, nowSteadyMs);
      pendingIds.clear();
    });
  }

  function pruneIds(): void {
    runMaintenance('pruneSeenIds', (nowSteadyMs) =>
      deletePacketsSeenBefore(database, nowSteadyMs - RETENTION_MS),
    );
  }

  pruneIds();
  clock.startInterval(pruneIds, HOUR_MS);

  return {
    hasId: (id) => pendingIds.has(id) || isPacketSeen(database, id),
    refreshId: (id) => {
      pendingIds.add(id);
      cancelWrite ??= clock.startTimeout(writePendingIds, WRITE_DELAY_MS);
    },
    resetState: () => {
      cancelWrite?.();
      if (pendingIds.size > 0) writePendingIds();
    },
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import { createEmitter, type Emitter } from '../../core/createEmitter';
import { decideInboxChange, type InboxDecision } from '../../core/message/inboxRule';
import type { InboxEntry, IncomingMessage } from '../../core/message/message';
import { DAY_MS, HOUR_MS } from '../../core/time';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { Database } from '../../ports/Database';
import {
  countUnreadEntries,
  markEntryRead,
  purgeDeletedEntries,
  readInboxEntries,
  readInboxEntry,
  readLatestReceivedAt,
  readListedInboxEntry,
  setEntryDeleted,
  writeInboxEntry,
} from '../../storage/inboxRepository';
import { runTransaction } from '../../storage/runTransaction';
import { deletePacketsSeenBefore, isPacketSeen, markPacketSeen } from '../../storage/seenPacketRepository';
import { readSentMessage } from '../../storage/sentMessageRepository';
import type { ErrorReporter } from '../createErrorReporter';
import { TOAST_DURATION_MS } from '../createToastService';

export const MAX_UNREAD_COUNT = 100;
const PAGE_SIZE = 30;

export interface InboxState {
  /** The pages that `loadNextPage` requested. */
  entries: readonly InboxEntry[];
  /** At most `MAX_UNREAD_COUNT`. */
  unreadCount: number;
  /** Null when the inbox is empty. */
  latestReceivedAt: number | null;
}

export interface InboxService {
  store: StoreApi<InboxState>;
  /**
   * The one entry point of all three channels. `writeRelatedRows` runs in the same transaction.
   * Throws, having changed nothing, if the transaction fails.
   */
  receiveMessage: (message: IncomingMessage, writeRelatedRows?: () => void) => InboxDecision;
  /** Reports each committed decision of `receiveMessage`. */
  subscribeToDecisions: Emitter<InboxDecision>['subscribe'];
  /** Returns undefined for a deleted entry too. */
  getEntry: (id: string) => InboxEntry | undefined;
  /** Loads the first page. Lists share the pages, which are unloaded when every returned function has been called. */
  openList: () => () => void;
  loadNextPage: () => void;
  unloadPages: () => void;
  markRead: (id: string) => void;
  /** Returns whether it succeeded. `restoreEntry` undoes it for as long as a toast is shown. */
  deleteEntry: (id: string) => boolean;
  restoreEntry: (id: string) => void;
  reloadFromDatabase: () => void;
}

interface Dependencies {
  clock: Clock;
  database: Database;
  errorReporter: ErrorReporter;
}

export function createInboxService({ clock, database, errorReporter }: Dependencies): InboxService {
  const decisions = createEmitter<InboxDecision>();
  let pageCount = 0;
  let openListCount = 0;
  let cancelPurge: CancelTimer | undefined;
  const store = createStore(readState);

  function readState(): InboxState {
    return {
      entries: pageCount === 0 ? [] : readInboxEntries(database, pageCount * PAGE_SIZE),
      unreadCount: countUnreadEntries(database, MAX_UNREAD_COUNT),
      latestReceivedAt: readLatestReceivedAt(database),
    };
  }

  function reloadFromDatabase(): void {
    store.setState(readState());
  }

  function writeAndReload(operation: string, write: () => void): boolean {
    const isWritten = errorReporter.tryWrite(operation, write);
    reloadFromDatabase();
    return isWritten;
  }

  function writeMessage(message: IncomingMessage): InboxDecision {
    const nowMs = clock.getTimeMs();
    const decision = decideInboxChange(message, {
      entry: readInboxEntry(database, message.id),
      isSeen: isPacketSeen(database, message.id),
      isOwnMessage: readSentMessage(database, message.id) !== undefined,
      nowMs,
    });
    if ('entry' in decision) writeInboxEntry(database, decision.entry);
    if (message.channel === 'qr') setEntryDeleted(database, message.id, false);
    markPacketSeen(database, message.id, nowMs);
    return decision;
  }

  function receiveMessage(message: IncomingMessage, writeRelatedRows?: () => void): InboxDecision {
    const decision = runTransaction(database, () => {
      writeRelatedRows?.();
      return writeMessage(message);
    });
    reloadFromDatabase();
    decisions.emit(decision);
    return decision;
  }

  function purgeEntries(): void {
    errorReporter.tryWrite('purgeDeletedEntries', () => purgeDeletedEntries(database));
  }

  function deleteEntry(id: string): boolean {
    cancelPurge?.();
    cancelPurge = clock.startTimeout(purgeEntries, TOAST_DURATION_MS);
    return writeAndReload('deleteEntry', () => setEntryDeleted(database, id, true));
  }

  function loadNextPage(): void {
    if (store.getState().entries.length < pageCount * PAGE_SIZE) return;
    pageCount += 1;
    reloadFromDatabase();
  }

  function unloadPages(): void {
    pageCount = 0;
    store.setState({ entries: [] });
  }

  function openList(): () => void {
    openListCount += 1;
    if (pageCount === 0) loadNextPage();
    return () => {
      openListCount -= 1;
      if (openListCount === 0) unloadPages();
    };
  }

  function pruneSeenPackets(): void {
    errorReporter.tryWrite('pruneSeenPackets', () =>
      deletePacketsSeenBefore(database, clock.getTimeMs() - DAY_MS),
    );
  }

  purgeEntries();
  pruneSeenPackets();
  clock.startInterval(pruneSeenPackets, HOUR_MS);

  return {
    store,
    receiveMessage,
    subscribeToDecisions: decisions.subscribe,
    getEntry: (id) => readListedInboxEntry(database, id),
    openList,
    loadNextPage,
    unloadPages,
    markRead: (id) => writeAndReload('markRead', () => markEntryRead(database, id)),
    deleteEntry,
    restoreEntry: (id) => writeAndReload('restoreEntry', () => setEntryDeleted(database, id, false)),
    reloadFromDatabase,
  };
}

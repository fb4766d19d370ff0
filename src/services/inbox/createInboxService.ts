import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Emitter } from '../../core/createEmitter';
import { decideInboxChange, type InboxDecision } from '../../core/message/inboxRule';
import type { InboxEntry, IncomingMessage } from '../../core/message/message';
import { DAY_MS, HOUR_MS } from '../../core/time';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { Database } from '../../ports/Database';
import {
  countUnreadEntries,
  markEntryRead,
  purgeDeletedEntries,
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
import { createEventQueue } from '../createEventQueue';
import { TOAST_DURATION_MS } from '../createToastService';
import { createInboxPages } from './createInboxPages';

export const MAX_UNREAD_COUNT = 100;

interface InboxState {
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
  /** Call it when `receiveMessage` threw and no screen shows `message` instead. */
  reportUnsavedMessage: (message: IncomingMessage) => void;
  /** Reports the new entry that a message of `reportUnsavedMessage` would have made. */
  subscribeToUnsavedEntries: Emitter<InboxEntry>['subscribe'];
  /** Returns undefined for a deleted entry too. */
  getEntry: (id: string) => InboxEntry | undefined;
  /** Loads the first page. Lists share the pages, which are unloaded when every returned function has been called. */
  openList: () => () => void;
  loadNextPage: () => void;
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
  const decisions = createEventQueue<InboxDecision>(errorReporter, 'handleInboxDecision');
  const unsavedEntries = createEventQueue<InboxEntry>(errorReporter, 'handleUnsavedEntry');
  const pages = createInboxPages(database);
  let openListCount = 0;
  let cancelPurge: CancelTimer | undefined;
  const store = createStore(readState);

  function readState(): InboxState {
    return {
      entries: pages.getEntries(),
      unreadCount: countUnreadEntries(database, MAX_UNREAD_COUNT),
      latestReceivedAt: readLatestReceivedAt(database),
    };
  }

  function publishEntry(id: string): void {
    pages.reloadEntry(id);
    store.setState(readState());
  }

  function writeEntry(operation: string, id: string, write: () => void): boolean {
    const isWritten = errorReporter.tryWrite(operation, write);
    if (isWritten) publishEntry(id);
    return isWritten;
  }

  function decideChange(message: IncomingMessage): InboxDecision {
    return decideInboxChange(message, {
      entry: readInboxEntry(database, message.id),
      isSeen: isPacketSeen(database, message.id),
      isOwnMessage: readSentMessage(database, message.id) !== undefined,
      nowMs: clock.getUnixMs(),
    });
  }

  function receiveMessage(message: IncomingMessage, writeRelatedRows?: () => void): InboxDecision {
    const decision = decideChange(message);
    runTransaction(database, () => {
      writeRelatedRows?.();
      if ('entry' in decision) writeInboxEntry(database, decision.entry);
      if (message.channel === 'qr') setEntryDeleted(database, message.id, false);
      markPacketSeen(database, message.id, clock.getUnixMs());
    });
    publishEntry(message.id);
    decisions.emit(decision);
    return decision;
  }

  function reportUnsavedMessage(message: IncomingMessage): void {
    const decision = decideChange(message);
    if (decision.outcome === 'created') unsavedEntries.emit(decision.entry);
  }

  function purgeEntries(): void {
    errorReporter.tryWrite('purgeDeletedEntries', () => purgeDeletedEntries(database));
  }

  function deleteEntry(id: string): boolean {
    cancelPurge?.();
    cancelPurge = clock.startTimeout(purgeEntries, TOAST_DURATION_MS);
    return writeEntry('deleteEntry', id, () => setEntryDeleted(database, id, true));
  }

  function loadNextPage(): void {
    pages.loadNextPage();
    store.setState({ entries: pages.getEntries() });
  }

  function openList(): () => void {
    openListCount += 1;
    if (!pages.hasPages()) loadNextPage();
    return () => {
      openListCount -= 1;
      if (openListCount > 0) return;
      pages.unloadPages();
      store.setState({ entries: pages.getEntries() });
    };
  }

  function pruneSeenPackets(): void {
    errorReporter.tryWrite('pruneSeenPackets', () =>
      deletePacketsSeenBefore(database, clock.getUnixMs() - DAY_MS),
    );
  }

  purgeEntries();
  pruneSeenPackets();
  clock.startInterval(pruneSeenPackets, HOUR_MS);

  return {
    store,
    receiveMessage,
    subscribeToDecisions: decisions.subscribe,
    reportUnsavedMessage,
    subscribeToUnsavedEntries: unsavedEntries.subscribe,
    getEntry: (id) => readListedInboxEntry(database, id),
    openList,
    loadNextPage,
    markRead: (id) => writeEntry('markRead', id, () => markEntryRead(database, id)),
    deleteEntry,
    restoreEntry: (id) => writeEntry('restoreEntry', id, () => setEntryDeleted(database, id, false)),
    reloadFromDatabase: () => {
      pages.reloadPages();
      store.setState(readState());
    },
  };
}

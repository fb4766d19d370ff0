import type { StoreApi } from 'zustand/vanilla';
import type { Emitter } from '../../core/createEmitter';
import type { SortOrder } from '../../core/inbox/sortEntries';
import type { Packet } from '../../core/mesh/packet';
import type { InboxDecision } from '../../core/message/inboxRule';
import type { EntryProgress, InboxEntry, IncomingMessage } from '../../core/message/message';
import type { PendingChange } from '../relay/createChangeCommitter';

export interface InboxState {
  /** Newest first. After a launch, the entries beyond the first page are loaded in later turns of the event loop. */
  entries: readonly InboxEntry[];
  unreadCount: number;
  /** The distress entries whose `progress` is `open`. */
  unreportedCount: number;
  sortOrder: SortOrder;
}

/** A decision that has not taken effect yet. Call both functions in the same turn of the event loop. */
export interface PreparedMessage {
  decision: InboxDecision;
  /** Runs inside the caller's transaction, and may be repeated. */
  writeRows: () => void;
  /** Applies the decision in memory. If `isSaved` is false, the write is retried each minute. */
  publish: (isSaved?: boolean) => void;
}

export interface IdChange {
  previousId: string;
  id: string;
}

export interface InboxService {
  store: StoreApi<InboxState>;
  /** False while the rows are read after launch. A message that arrives then reads all the rest in one turn. */
  isLoaded: () => boolean;
  /** Reads memory only. Also accepts an id prefix. Returns undefined for a deleted entry. */
  getEntry: (id: string) => InboxEntry | undefined;
  /** For a caller that writes further rows in the same transaction. */
  prepareMessage: (message: IncomingMessage) => PreparedMessage;
  /** Prepares writing the changes that are in memory only. */
  prepareRetry: () => PendingChange;
  /**
   * Decides, writes and publishes. If the write fails, the entry stays in memory and an error toast is shown.
   * `replacedId` names an unsigned entry that was made for the same message before its id was known.
   */
  receiveMessage: (message: IncomingMessage, options?: { replacedId?: string }) => InboxDecision;
  /** Call it for every verified copy of a message, new or repeated, after the message has been published. */
  recordPacketCopy: (packet: Packet) => void;
  subscribeToDecisions: Emitter<InboxDecision>['subscribe'];
  /** Reports that `replacedId` was resolved, before `store` omits it. */
  subscribeToIdChanges: Emitter<IdChange>['subscribe'];
  /** Marks `id` as the user's own, also if its `SentMessage` row could not be written. */
  addOwnId: (id: string) => void;
  setSortOrder: (sortOrder: SortOrder) => void;
  markRead: (id: string) => void;
  setProgress: (ids: readonly string[], progress: EntryProgress) => void;
  /** Returns the number of deletions that `undoDeletions` would now undo. */
  deleteEntry: (id: string) => number;
  /** Restores the entries of the latest run of deletions, for as long as a toast is shown. */
  undoDeletions: () => void;
  /** Discards everything in memory, and reads the table again. */
  resetState: () => void;
}

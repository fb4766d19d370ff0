import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Emitter } from '../../core/createEmitter';
import type { Reply } from '../../core/incident/reply';
import { isAgeLowerBound, PACKET_LIFETIME_MS, type StoredPacket } from '../../core/mesh/packet';
import { sanitizeSenderTag } from '../../core/message/text';
import { HOUR_MS } from '../../core/time';
import type { Clock } from '../../ports/Clock';
import type { Database } from '../../ports/Database';
import { deleteOrphanedReplies, readReplies, writeReply } from '../../storage/replyRepository';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import type { PendingChange } from '../relay/createChangeCommitter';
import type { SteadyClock } from '../time/createSteadyClock';
import { createEventQueue } from '../utilities/createEventQueue';

export interface ReplyState {
  /** In order of arrival. A message is absent until its replies are loaded. */
  repliesByMessageId: ReadonlyMap<string, readonly Reply[]>;
}

/** The replies that this phone sent or received. It does not depend on the relay, which depends on it. */
export interface ReplyLog {
  store: StoreApi<ReplyState>;
  /** Returns the replies to `messageId`, and keeps them in `store` from now on. */
  loadReplies: (messageId: string) => readonly Reply[];
  /** Prepares adding or replacing `reply`. */
  prepareChange: (reply: Reply) => PendingChange;
  /** Prepares recording a received reply packet. */
  prepareReply: (stored: StoredPacket) => PendingChange;
  /** Prepares writing the replies that are in memory only. */
  prepareRetry: () => PendingChange;
  /** Reports each reply from another phone, once. */
  subscribeToArrivals: Emitter<Reply>['subscribe'];
  resetState: () => void;
}

interface Dependencies {
  clock: Clock;
  database: Database;
  errorReporter: ErrorReporter;
  steadyClock: SteadyClock;
}

const NO_CHANGE: PendingChange = { writeRows: () => undefined, publish: () => undefined };

export function createReplyLog({ clock, database, errorReporter, steadyClock }: Dependencies): ReplyLog {
  const store = createStore<ReplyState>(() => ({ repliesByMessageId: new Map() }));
  const arrivals = createEventQueue<Reply>(errorReporter, 'handleReply');
  const unsavedRepliesById = new Map<string, Reply>();

  function getReplies(messageId: string): readonly Reply[] {
    return store.getState().repliesByMessageId.get(messageId) ?? readReplies(database, messageId);
  }

  function setReplies(messageId: string, replies: readonly Reply[]): void {
    store.setState({
      repliesByMessageId: new Map(store.getState().repliesByMessageId).set(messageId, replies),
    });
  }

  function loadReplies(messageId: string): readonly Reply[] {
    const replies = getReplies(messageId);
    if (!store.getState().repliesByMessageId.has(messageId)) setReplies(messageId, replies);
    return replies;
  }

  function prepareChange(reply: Reply): PendingChange {
    const replies = getReplies(reply.replyTo);
    const isNew = !replies.some(({ id }) => id === reply.id);
    const nextReplies = isNew
      ? [...replies, reply]
      : replies.map((other) => (other.id === reply.id ? reply : other));
    return {
      writeRows: () => writeReply(database, reply),
      publish: (isSaved) => {
        if (isSaved) unsavedRepliesById.delete(reply.id);
        else unsavedRepliesById.set(reply.id, reply);
        setReplies(reply.replyTo, nextReplies);
        if (isNew && !reply.isOwn) arrivals.emit(reply);
      },
    };
  }

  function prepareReply({ packet, createdAtSteadyMs }: StoredPacket): PendingChange {
    const { id, replyTo } = packet;
    if (replyTo === undefined) throw new RangeError(`packet ${id} must have replyTo`);
    if (getReplies(replyTo).some((reply) => reply.id === id)) return NO_CHANGE;
    return prepareChange({
      id,
      replyTo,
      kind: packet.replyKind ?? 'coming',
      senderTag: sanitizeSenderTag(packet.tag ?? null),
      createdAtSteadyMs,
      isAgeLowerBound: isAgeLowerBound(packet),
      isOwn: false,
      isDelivered: false,
    });
  }

  clock.startInterval(() => {
    errorReporter.tryWrite('deleteOrphanedReplies', () =>
      deleteOrphanedReplies(database, steadyClock.getSteadyMs() - PACKET_LIFETIME_MS),
    );
  }, HOUR_MS);

  return {
    store,
    loadReplies,
    prepareChange,
    prepareReply,
    prepareRetry: () => ({
      writeRows: () => unsavedRepliesById.forEach((reply) => writeReply(database, reply)),
      publish: (isSaved) => {
        if (isSaved) unsavedRepliesById.clear();
      },
    }),
    subscribeToArrivals: arrivals.subscribe,
    resetState: () => {
      unsavedRepliesById.clear();
      store.setState({ repliesByMessageId: new Map() });
    },
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Emitter } from '../../core/createEmitter';
import { MAX_TTL, type Packet } from '../../core/mesh/packet';
import { sanitizeSenderTag } from '../../core/message/text';
import { convertToUnixSeconds, DAY_MS, HOUR_MS } from '../../core/time';
import {
  deleteOrphanedReplies,
  hasReply,
  insertReply,
  readReplies,
  type Reply,
} from '../../storage/replyRepository';
import { runTransaction } from '../../storage/runTransaction';
import { readSentMessage } from '../../storage/sentMessageRepository';
import { createEventQueue } from '../createEventQueue';
import { createRandomId } from '../createRandomId';
import { enableMesh } from './enableMesh';
import type { MeshContext } from './MeshContext';
import { requireSenderTag } from './requireValidText';

/** The wire text of a reply. A receiver shows its own translation. */
const REPLY_TEXT = "I'm coming";

export type { Reply };

export interface ReplyEvent {
  reply: Reply;
  /** The reply answers a message that this user sent. */
  isToOwnMessage: boolean;
}

export interface ReplyService {
  /** `changeCount` increases whenever a result of `getReplies` may have changed. */
  store: StoreApi<{ changeCount: number }>;
  /** In order of arrival, including the user's own. */
  getReplies: (messageId: string) => Reply[];
  /** Does nothing if the user has already replied to `messageId`. */
  sendReply: (messageId: string, senderTag: string | null) => void;
  /** Reports each reply from another phone, once. */
  subscribeToReplies: Emitter<ReplyEvent>['subscribe'];
}

interface ReplyServiceInternals {
  /** Records a reply together with `writePacket` in one transaction. Throws if that fails. */
  receiveReply: (packet: Packet, replyTo: string, writePacket: () => void) => void;
  resetState: () => void;
}

export function createReplyService(context: MeshContext): ReplyService & ReplyServiceInternals {
  const { database, errorReporter, origin, packetStore, steadyClock } = context;
  const { clock, randomSource } = context.ports;
  const store = createStore(() => ({ changeCount: 0 }));
  const events = createEventQueue<ReplyEvent>(errorReporter, 'handleReply');
  /** The user's replies that were sent although they could not be written. */
  let unsavedReplies: Reply[] = [];

  function publishChange(): void {
    store.setState(({ changeCount }) => ({ changeCount: changeCount + 1 }));
  }

  function getReplies(messageId: string): Reply[] {
    return [
      ...readReplies(database, messageId),
      ...unsavedReplies.filter(({ replyTo }) => replyTo === messageId),
    ];
  }

  function sendReply(replyTo: string, senderTag: string | null): void {
    if (getReplies(replyTo).some(({ isOwn }) => isOwn)) return;
    const id = createRandomId(randomSource);
    const tag = requireSenderTag(senderTag);
    const reply = { id, replyTo, senderTag: tag, receivedAt: clock.getUnixMs(), isOwn: true };
    const ts = convertToUnixSeconds(reply.receivedAt);
    const packet: Packet = { v: 1, id, origin, tag, text: REPLY_TEXT, ttl: MAX_TTL, hops: 0, ts, replyTo };
    enableMesh(context.settings);
    packetStore.saveOutgoingPacket({ packet, createdAtMs: steadyClock.getSteadyMs(), isOwn: true }, () =>
      insertReply(database, reply),
    );
    if (!hasReply(database, id)) unsavedReplies.push(reply);
    publishChange();
  }

  function receiveReply({ id, tag }: Packet, replyTo: string, writePacket: () => void): void {
    const senderTag = sanitizeSenderTag(tag ?? null);
    const reply = { id, replyTo, senderTag, receivedAt: clock.getUnixMs(), isOwn: false };
    const isNew = !hasReply(database, id);
    runTransaction(database, () => {
      writePacket();
      if (isNew) insertReply(database, reply);
    });
    if (!isNew) return;
    publishChange();
    const isToOwnMessage =
      (packetStore.getOwnPacket(replyTo) ?? readSentMessage(database, replyTo)) !== undefined;
    events.emit({ reply, isToOwnMessage });
  }

  clock.startInterval(() => {
    errorReporter.tryWrite('deleteOrphanedReplies', () =>
      deleteOrphanedReplies(database, clock.getUnixMs() - DAY_MS),
    );
  }, HOUR_MS);

  return {
    store,
    getReplies,
    sendReply,
    subscribeToReplies: events.subscribe,
    receiveReply,
    resetState: () => {
      unsavedReplies = [];
      publishChange();
    },
  };
}

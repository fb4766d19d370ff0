import { getSequence, type Packet } from '../../core/mesh/packet';
import { createLocationFields, readPacketLocation } from '../../core/mesh/packetMessage';
import { isRevisionDue } from '../../core/mesh/revisionRule';
import { SECRET_KEY_BYTE_COUNT, signPacket } from '../../core/mesh/signature';
import type { MessageLocation } from '../../core/message/message';
import { isSafeText, TEMPLATE_TEXTS } from '../../core/message/templates';
import { convertToUnixSeconds } from '../../core/time';
import {
  deleteMessageKey,
  type MessageKey,
  readMessageKeys,
  writeMessageKey,
} from '../../storage/messageKeyRepository';
import { runTransaction } from '../../storage/runTransaction';
import { markPacketSeen } from '../../storage/seenPacketRepository';
import {
  readSentMessage,
  updateSentMessageStatus,
  writeSentMessage,
} from '../../storage/sentMessageRepository';
import type { MeshContext } from './MeshContext';

/**
 * An earlier launch may have sent revisions that it could not write. "Safe" skips this many sequence
 * numbers for the messages of such a launch, so that it still supersedes them.
 */
const RESTART_SEQUENCE_GAP = 100_000;

interface Draft {
  text: string;
  tag: string | null;
  isLocationShared: boolean;
  location: MessageLocation | null;
}

/** Signs and persists this user's messages. Every `locatedAtSteadyMs` is on the steady clock. */
export interface OwnMessages {
  /** The keys of the messages that can still be revised, oldest first. */
  getKeys: () => MessageKey[];
  /** Returns the new id. */
  createMessage: (draft: Draft) => string;
  /** Returns whether it issued a revision. Without `latestLocation` the previous location is kept. */
  reviseIfDue: (id: string, latestLocation: MessageLocation | null) => boolean;
  /** Issues a revision without a location. When sharing is on, the next fix causes another. */
  setLocationShared: (id: string, isLocationShared: boolean) => void;
  /** Issues the final revision of every open message. Returns the id to broadcast. */
  issueSafe: (tag: string | null) => string;
  markStopped: (id: string) => void;
  markAcknowledged: (id: string) => void;
  /** Erases the keys of messages that expired or are already safe. Returns whether there were any. */
  eraseObsoleteKeys: () => boolean;
  /** Call it at launch. Returns the id of the broadcast that the previous launch left running. */
  recoverInterruptedId: () => string | undefined;
  resetState: () => void;
}

export function createOwnMessages(context: MeshContext): OwnMessages {
  const { database, errorReporter, origin, packetStore, steadyClock } = context;
  const { clock, randomSource } = context.ports;
  const keys = new Map(readMessageKeys(database).map((key) => [key.id, key]));
  const restoredIds = new Set(keys.keys());

  function signRevision(
    secretKey: Uint8Array,
    fields: Pick<Packet, 'text' | 'tag' | 'ts'> & { sequence: number },
    location: MessageLocation | null,
  ): Packet {
    const locationFields = createLocationFields(location, steadyClock.getSteadyMs());
    return signPacket({ v: 1, origin, ...fields, ...locationFields }, secretKey);
  }

  /** Writes every row of the message, so that a revision repairs an earlier write that failed. */
  function saveRevision(packet: Packet, key: MessageKey): void {
    const { id, text } = packet;
    const isFinal = isSafeText(text);
    if (isFinal) keys.delete(id);
    else keys.set(id, key);

    packetStore.saveOutgoingPacket({ packet, createdAtMs: steadyClock.getSteadyMs(), isOwn: true }, () => {
      const nowMs = clock.getUnixMs();
      if (isFinal) deleteMessageKey(database, id);
      else writeMessageKey(database, key);
      markPacketSeen(database, id, nowMs);
      if (readSentMessage(database, id)) return;
      writeSentMessage(database, { id, text, channel: 'mesh', sentAt: nowMs, status: 'sending' });
    });
  }

  function createMessage({ text, tag, isLocationShared, location }: Draft): string {
    const secretKey = randomSource.getRandomBytes(SECRET_KEY_BYTE_COUNT);
    const fields = { text, tag, ts: convertToUnixSeconds(clock.getUnixMs()), sequence: 1 };
    const packet = signRevision(secretKey, fields, isLocationShared ? location : null);
    saveRevision(packet, { id: packet.id, secretKey, isLocationShared, isBroadcasting: true });
    return packet.id;
  }

  function reviseLocation(key: MessageKey, packet: Packet, location: MessageLocation | null): void {
    const { text, tag, ts } = packet;
    saveRevision(
      signRevision(key.secretKey, { text, tag, ts, sequence: getSequence(packet) + 1 }, location),
      key,
    );
  }

  function reviseIfDue(id: string, latestLocation: MessageLocation | null): boolean {
    const key = keys.get(id);
    const current = packetStore.getOwnPacket(id);
    if (!key || !current) return false;
    const newLocation = key.isLocationShared ? latestLocation : null;
    if (!isRevisionDue(current, newLocation, steadyClock.getSteadyMs())) return false;

    reviseLocation(
      key,
      current.packet,
      newLocation ?? readPacketLocation(current.packet, current.createdAtMs),
    );
    return true;
  }

  function setLocationShared(id: string, isLocationShared: boolean): void {
    const key = keys.get(id);
    const current = packetStore.getOwnPacket(id);
    if (!key || !current || key.isLocationShared === isLocationShared) return;
    reviseLocation({ ...key, isLocationShared }, current.packet, null);
  }

  function issueSafe(tag: string | null): string {
    const text = TEMPLATE_TEXTS.safe;
    const ts = convertToUnixSeconds(clock.getUnixMs());
    let latestId: string | undefined;
    for (const key of [...keys.values()]) {
      const current = packetStore.getOwnPacket(key.id);
      if (!current) continue;
      const sequence = getSequence(current.packet) + (restoredIds.has(key.id) ? RESTART_SEQUENCE_GAP : 1);
      saveRevision(signRevision(key.secretKey, { text, tag, ts, sequence }, null), key);
      latestId = key.id;
    }
    return latestId ?? createMessage({ text, tag, isLocationShared: false, location: null });
  }

  function markStoppedIfUnacknowledged(id: string): void {
    if (readSentMessage(database, id)?.status === 'sending') updateSentMessageStatus(database, id, 'stopped');
  }

  function tryTransaction(operation: string, write: () => void): void {
    errorReporter.tryWrite(operation, () => runTransaction(database, write));
  }

  function markStopped(id: string): void {
    const key = keys.get(id);
    if (key) key.isBroadcasting = false;
    tryTransaction('markStopped', () => {
      if (key) writeMessageKey(database, key);
      markStoppedIfUnacknowledged(id);
    });
  }

  function eraseObsoleteKeys(): boolean {
    const obsoleteIds = [...keys.keys()].filter((id) => {
      const current = packetStore.getOwnPacket(id);
      return !current || isSafeText(current.packet.text);
    });
    for (const id of obsoleteIds) {
      keys.delete(id);
      tryTransaction('eraseMessageKey', () => {
        deleteMessageKey(database, id);
        markStoppedIfUnacknowledged(id);
      });
    }
    return obsoleteIds.length > 0;
  }

  function recoverInterruptedId(): string | undefined {
    eraseObsoleteKeys();
    const olderKeys = [...keys.values()];
    const latestKey = olderKeys.pop();
    // A new message ends the previous broadcast, so the flag of an older key means that its write failed.
    for (const key of olderKeys) if (key.isBroadcasting) markStopped(key.id);
    return latestKey?.isBroadcasting ? latestKey.id : undefined;
  }

  return {
    getKeys: () => [...keys.values()],
    createMessage,
    reviseIfDue,
    setLocationShared,
    issueSafe,
    markStopped,
    markAcknowledged: (id) =>
      errorReporter.tryWrite('markAcknowledged', () => updateSentMessageStatus(database, id, 'sent')),
    eraseObsoleteKeys,
    recoverInterruptedId,
    resetState: () => keys.clear(),
  };
}

import { createRateLimiter } from '../../core/mesh/createRateLimiter';
import { getSequence, getVersion, type Packet, type StoredPacket } from '../../core/mesh/packet';
import { convertToMessage } from '../../core/mesh/packetMessage';
import { isImprovement, mergePacket } from '../../core/mesh/relayRules';
import { isSameRevision } from '../../core/mesh/signature';
import type { IncomingMessage } from '../../core/message/message';
import { MINUTE_MS } from '../../core/time';
import { runTransaction } from '../../storage/runTransaction';
import { markPacketSeen } from '../../storage/seenPacketRepository';
import { createRoundRobinQueue } from './createRoundRobinQueue';
import type { MeshContext } from './MeshContext';

const SEEN_WRITE_DELAY_MS = MINUTE_MS;

export interface PacketReceiver {
  /**
   * Calls `onAccepted`, with the best copy known, once the packet is safely recorded. It is not called for
   * a packet that is over the rate limit, has a bad signature or could not be written.
   */
  receivePacket: (peerId: string, packet: Packet, onAccepted: (bestCopy: Packet) => void) => void;
  discardPendingPackets: () => void;
}

type ReceiveReply = (packet: Packet, replyTo: string, writePacket: () => void) => void;

export function createPacketReceiver(context: MeshContext, receiveReply: ReceiveReply): PacketReceiver {
  const { database, errorReporter, inbox, packetStore, steadyClock } = context;
  const { clock } = context.ports;
  const rateLimiter = createRateLimiter();
  const queue = createRoundRobinQueue(clock);
  const duplicateIds = new Set<string>();

  function readMessage({ packet, createdAtMs }: StoredPacket): IncomingMessage {
    return convertToMessage(packet, steadyClock.convertToUnixMs(createdAtMs));
  }

  /** Batches the update of "last seen", so that a duplicate costs no database write. */
  function refreshSeenId({ packet }: StoredPacket): void {
    if (packet.replyTo !== undefined) return;
    if (duplicateIds.size === 0) clock.startTimeout(writeDuplicateIds, SEEN_WRITE_DELAY_MS);
    duplicateIds.add(packet.id);
  }

  function writeDuplicateIds(): void {
    const ids = [...duplicateIds];
    duplicateIds.clear();
    errorReporter.tryWrite('writeDuplicateIds', () =>
      runTransaction(database, () => ids.forEach((id) => markPacketSeen(database, id, clock.getUnixMs()))),
    );
  }

  /** Returns the best copy after recording `packet`, or undefined if it was rejected. */
  function recordPacket(packet: Packet): Packet | undefined {
    const held = packetStore.getPacket(packet.id);
    // Another peer may have delivered it while it waited in the queue.
    if (held && !isImprovement(getVersion(packet), getVersion(held.packet))) return held.packet;
    const isVerified = (held && isSameRevision(packet, held.packet)) || context.verifyPacket(packet);
    if (!isVerified) return undefined;

    const merged = mergePacket(packet, held, steadyClock.getSteadyMs());
    const isNewRevision = !held || getSequence(packet) > getSequence(held.packet);
    const message = readMessage({ ...merged, packet });
    const isSaved = packetStore.saveReceivedPacket(merged, (writePacket) => {
      if (!isNewRevision) runTransaction(database, writePacket);
      else if (packet.replyTo === undefined) inbox.receiveMessage(message, writePacket);
      else receiveReply(packet, packet.replyTo, writePacket);
    });
    if (isSaved) return merged.packet;
    if (packet.replyTo === undefined) inbox.reportUnsavedMessage(message);
    return undefined;
  }

  function redeliverHeldMessages(): void {
    const heldMessages = packetStore
      .getPackets()
      .filter(({ isOwn, packet }) => !isOwn && packet.replyTo === undefined);
    errorReporter.tryWrite('redeliverHeldMessages', () => {
      for (const held of heldMessages) inbox.receiveMessage(readMessage(held));
    });
  }

  // The inbox is empty after a failover, and the repeats of a held packet would not refill it.
  context.storage.subscribeToFailover(() => clock.startTimeout(redeliverHeldMessages, 0));

  // A scan restores a deleted entry from the unsigned code, which may be older than the revision held here.
  inbox.subscribeToDecisions((decision) => {
    if (decision.outcome !== 'created' || decision.entry.channel !== 'qr') return;
    const held = packetStore.getPacket(decision.entry.id);
    if (!held || getSequence(held.packet) === 0) return;
    errorReporter.tryWrite('applyHeldRevision', () => inbox.receiveMessage(readMessage(held)));
  });

  return {
    receivePacket: (peerId, packet, onAccepted) => {
      const { id, origin } = packet;
      const held = packetStore.getPacket(id);
      if (held && !isImprovement(getVersion(packet), getVersion(held.packet))) {
        refreshSeenId(held);
        onAccepted(held.packet);
        return;
      }
      if (!held && !rateLimiter.tryAdmit({ id, origin, peerId, timeMs: steadyClock.getSteadyMs() })) return;
      queue.enqueueTask(peerId, () => {
        const bestCopy = recordPacket(packet);
        if (bestCopy) onAccepted(bestCopy);
      });
    },
    discardPendingPackets: queue.clearTasks,
  };
}

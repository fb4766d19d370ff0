import { createRateLimiter } from '../../core/mesh/createRateLimiter';
import { getSequence, getVersion, type Packet, type StoredPacket } from '../../core/mesh/packet';
import { convertToMessage } from '../../core/mesh/packetMessage';
import { isImprovement, mergePacket } from '../../core/mesh/relayRules';
import { isSameRevision } from '../../core/mesh/signature';
import type { IncomingMessage } from '../../core/message/message';
import { runTransaction } from '../../storage/runTransaction';
import { createRoundRobinQueue } from './createRoundRobinQueue';
import type { MeshContext } from './MeshContext';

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
  const { database, inbox, packetStore, steadyClock } = context;
  const { clock } = context.ports;
  const rateLimiter = createRateLimiter();
  const queue = createRoundRobinQueue(clock);

  function readMessage({ packet, createdAtMs }: StoredPacket): IncomingMessage {
    return convertToMessage(packet, createdAtMs);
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
    const isMessage = packet.replyTo === undefined;
    const prepared =
      isNewRevision && isMessage ? inbox.prepareMessage(readMessage({ ...merged, packet })) : undefined;
    const isSaved = packetStore.saveReceivedPacket(merged, (writePacket) => {
      if (isNewRevision && packet.replyTo !== undefined) receiveReply(packet, packet.replyTo, writePacket);
      else
        runTransaction(database, () => {
          writePacket();
          prepared?.writeRows();
        });
    });
    prepared?.publish(isSaved);
    inbox.recordPacketCopy(packet);
    return isSaved ? merged.packet : undefined;
  }

  // A scan restores a deleted entry from the unsigned code, which may be older than the revision held here.
  inbox.subscribeToDecisions((decision) => {
    if (decision.outcome !== 'created' || decision.entry.channel !== 'qr') return;
    const held = packetStore.getPacket(decision.entry.id);
    if (!held || getSequence(held.packet) === 0) return;
    inbox.receiveMessage(readMessage(held));
  });

  return {
    receivePacket: (peerId, packet, onAccepted) => {
      const { id, origin } = packet;
      const held = packetStore.getPacket(id);
      if (held && !isImprovement(getVersion(packet), getVersion(held.packet))) {
        if (isSameRevision(packet, held.packet)) inbox.recordPacketCopy(packet);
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

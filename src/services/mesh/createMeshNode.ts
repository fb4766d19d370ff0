import { createEmitter, type Emitter } from '../../core/createEmitter';
import { compileValidators, decodeFrame, encodePacket } from '../../core/mesh/frame';
import { createSummaryEntry, type Packet, type SummaryEntry } from '../../core/mesh/packet';
import { createCopy, inferSenderVersion, REPEAT_INTERVAL_MS } from '../../core/mesh/relayRules';
import type { MeshTransportEvent } from '../../ports/MeshTransport';
import type { PacketReceiver } from './createPacketReceiver';
import { createPeerLink, type PeerLink } from './createPeerLink';
import type { MeshContext } from './MeshContext';

/** Connects the transport's frames to the peer links and the packet receiver. */
export interface MeshNode {
  handleTransportEvent: (event: MeshTransportEvent) => void;
  /** Forgets every peer and every packet that waits for verification. */
  closeLinks: () => void;
  getPeerCount: () => number;
  /** Sends a stored packet to every peer, with its stored `ttl` and `hops`. */
  broadcastPacket: (id: string) => void;
  /** Hands a packet whose broadcast ended over to store and forward. */
  scheduleOffers: () => void;
  subscribeToSummaries: Emitter<{ peerId: string; entries: SummaryEntry[] }>['subscribe'];
}

export function createMeshNode(context: MeshContext, receiver: PacketReceiver): MeshNode {
  const { packetStore, steadyClock } = context;
  const { clock, meshTransport } = context.ports;
  const links = new Map<string, PeerLink>();
  const summaries = createEmitter<{ peerId: string; entries: SummaryEntry[] }>();

  function sendStoredPacket(id: string, sendFrame: (bytes: Uint8Array) => void): void {
    const stored = packetStore.getPacket(id);
    if (stored) sendFrame(encodePacket(createCopy(stored, stored.packet, steadyClock.getSteadyMs())));
  }

  function openLink(peerId: string): void {
    closeLink(peerId);
    const sendFrame = (bytes: Uint8Array): void => void meshTransport.sendFrame(peerId, bytes);
    for (const id of packetStore.pinnedIds) sendStoredPacket(id, sendFrame);
    links.set(peerId, createPeerLink({ clock, steadyClock, packetStore, sendFrame }));
    // Otherwise the first frame would pay for this and for the first verification in one turn.
    compileValidators();
  }

  function closeLink(peerId: string): void {
    links.get(peerId)?.closeLink();
    links.delete(peerId);
  }

  function receivePacket(peerId: string, packet: Packet): void {
    receiver.receivePacket(peerId, packet, (bestCopy) => {
      const link = links.get(peerId);
      link?.recordPeerVersion(packet.id, inferSenderVersion(packet));
      link?.acknowledgePacket(createSummaryEntry(bestCopy));
      // The copy may have revealed that the peer holds an older revision.
      link?.scheduleOffers();
    });
  }

  function receiveFrame(peerId: string, bytes: Uint8Array): void {
    const frame = decodeFrame(bytes);
    if (frame.kind === 'packet') receivePacket(peerId, frame.packet);
    if (frame.kind !== 'summary') return;
    links.get(peerId)?.receiveSummary(frame.entries);
    summaries.emit({ peerId, entries: frame.entries });
  }

  function scheduleOffers(): void {
    for (const link of links.values()) link.scheduleOffers();
  }

  packetStore.subscribe(scheduleOffers);

  return {
    handleTransportEvent: (event) => {
      if (event.type === 'peerFound') openLink(event.peerId);
      if (event.type === 'peerLost') closeLink(event.peerId);
      if (event.type === 'payloadReceived') receiveFrame(event.peerId, event.bytes);
    },
    closeLinks: () => {
      for (const peerId of links.keys()) closeLink(peerId);
      receiver.discardPendingPackets();
    },
    getPeerCount: () => links.size,
    broadcastPacket: (id) => {
      meshTransport.extendWakeLock(2 * REPEAT_INTERVAL_MS);
      for (const peerId of links.keys())
        sendStoredPacket(id, (bytes) => void meshTransport.sendFrame(peerId, bytes));
    },
    scheduleOffers,
    subscribeToSummaries: summaries.subscribe,
  };
}

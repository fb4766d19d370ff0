import { prepareVerification } from '../../core/mesh/ed25519';
import { decodeFrame } from '../../core/mesh/frame';
import type { SummaryEntry, TtlUpdate } from '../../core/mesh/frameTypes';
import { AUTHOR_TTL, getVersion, type Packet } from '../../core/mesh/packet';
import { getPacketValidator } from '../../core/mesh/parsePacket';
import { inferSenderVersion } from '../../core/mesh/relayRules';
import type { Clock } from '../../ports/Clock';
import type { FrameFormat, MeshTransport, MeshTransportEvent } from '../../ports/MeshTransport';
import type { SteadyClock } from '../time/createSteadyClock';
import type { PacketReceiver } from './createPacketReceiver';
import { createPeerLink, type PeerLink } from './createPeerLink';
import { LINK_PROFILES } from './linkProfiles';
import type { PacketAcknowledgement } from './MeshRelay';
import type { PacketStore } from './PacketStore';

/** Routes the transport's events to the link of each peer and to the packet receiver. */
export interface PeerLinks {
  links: ReadonlyMap<string, PeerLink>;
  handleTransportEvent: (event: MeshTransportEvent) => void;
  closeLinks: () => void;
}

interface Dependencies {
  clock: Clock;
  getRepeatedIds: () => string[];
  meshTransport: Pick<MeshTransport, 'sendFrame'>;
  onAcknowledgement: (acknowledgement: PacketAcknowledgement) => void;
  packetStore: PacketStore;
  receiver: PacketReceiver;
  steadyClock: SteadyClock;
}

export function createPeerLinks(dependencies: Dependencies): PeerLinks {
  const { clock, getRepeatedIds, meshTransport, onAcknowledgement, packetStore, receiver, steadyClock } =
    dependencies;
  const links = new Map<string, PeerLink>();
  let isPrepared = false;

  /** Compiles the schema and builds the Ed25519 table in separate turns of the event loop, before the first packet. */
  function prepareForPackets(): void {
    if (isPrepared) return;
    isPrepared = true;
    clock.startTimeout(() => {
      getPacketValidator();
      clock.startTimeout(prepareVerification, 0);
    }, 0);
  }

  function openLink(peerId: string, frameFormat: FrameFormat): void {
    closeLink(peerId);
    const sendFrame = (bytes: Uint8Array): Promise<void> => meshTransport.sendFrame(peerId, bytes);
    const link = createPeerLink({
      clock,
      packetStore,
      profile: LINK_PROFILES[frameFormat],
      sendFrame,
      steadyClock,
    });
    links.set(peerId, link);
    link.openLink(getRepeatedIds());
    prepareForPackets();
  }

  function closeLink(peerId: string): void {
    links.get(peerId)?.closeLink();
    links.delete(peerId);
  }

  function recordPeerVersion(peerId: string, entry: SummaryEntry): void {
    const version = links.get(peerId)?.recordPeerVersion(entry);
    const stored = packetStore.findPacket(entry.shortId);
    if (!version || !stored) return;
    const { id } = stored.packet;
    if (!stored.isOwn && !packetStore.isPinned(id)) return;
    const sequence = Math.max(version.revision, 0);
    onAcknowledgement({ id, sequence, peerId, isOriginalSender: version.ttl === AUTHOR_TTL });
  }

  function receivePacket(peerId: string, packet: Packet): void {
    receiver.receivePacket(peerId, packet, (version) => {
      const shortId = packetStore.getShortId(packet.id);
      recordPeerVersion(peerId, { shortId, ...inferSenderVersion(packet) });
      links.get(peerId)?.acknowledgePacket({ id: packet.id, shortId, ...version });
    });
  }

  function receiveTtlUpdates(peerId: string, updates: readonly TtlUpdate[]): void {
    for (const update of updates) recordPeerVersion(peerId, update);
    for (const stored of receiver.receiveTtlUpdates(updates)) {
      const { id } = stored.packet;
      links
        .get(peerId)
        ?.acknowledgePacket({ id, shortId: packetStore.getShortId(id), ...getVersion(stored) });
    }
  }

  function receiveFrame(peerId: string, bytes: Uint8Array): void {
    const frame = decodeFrame(bytes);
    if (frame.kind === 'packet') receivePacket(peerId, frame.packet);
    if (frame.kind === 'ttl-updates') receiveTtlUpdates(peerId, frame.updates);
    if ('entries' in frame) for (const entry of frame.entries) recordPeerVersion(peerId, entry);
    if (frame.kind === 'summary') links.get(peerId)?.handleSummaryFrame(frame.isLast);
  }

  return {
    links,
    handleTransportEvent: (event) => {
      if (event.type === 'peerFound') openLink(event.peerId, event.frameFormat);
      if (event.type === 'peerLost') closeLink(event.peerId);
      if (event.type === 'payloadReceived') receiveFrame(event.peerId, event.bytes);
    },
    closeLinks: () => {
      for (const peerId of links.keys()) closeLink(peerId);
      receiver.discardPendingPackets();
    },
  };
}

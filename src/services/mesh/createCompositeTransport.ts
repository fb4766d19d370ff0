import { createEmitter, type Emitter } from '../../core/createEmitter';
import type { FrameFormat, MeshTransport, MeshTransportEvent } from '../../ports/MeshTransport';

/** In order of preference: Bluetooth has backpressure, and survives a locked screen. */
export const TRANSPORT_NAMES = ['bluetooth', 'platform'] as const;

export type TransportName = (typeof TRANSPORT_NAMES)[number];

export interface Peer {
  peerId: string;
  frameFormat: FrameFormat;
  transportNames: TransportName[];
}

/** Presents both transports as one. A phone that both link is one peer, lost when its last link closes. */
export interface CompositeTransport extends Pick<
  MeshTransport,
  'extendWakeLock' | 'sendFrame' | 'subscribe'
> {
  /** Returns the same array until a link opens or closes. */
  getPeers: () => readonly Peer[];
  subscribeToPeers: Emitter<void>['subscribe'];
}

/** Carries link-local frames, which the relay neither stores nor forwards. */
export type PeerChannel = Pick<CompositeTransport, 'getPeers' | 'sendFrame' | 'subscribe'>;

export function createCompositeTransport(
  transports: Record<TransportName, MeshTransport>,
): CompositeTransport {
  const events = createEmitter<MeshTransportEvent>();
  const peerChanges = createEmitter();
  let peers: readonly Peer[] = [];

  function findPeer(peerId: string): Peer | undefined {
    return peers.find((peer) => peer.peerId === peerId);
  }

  function setLinked(peer: Peer, name: TransportName, isLinked: boolean): void {
    const transportNames = TRANSPORT_NAMES.filter((other) =>
      other === name ? isLinked : peer.transportNames.includes(other),
    );
    peers = peers
      .map((other) => (other === peer ? { ...peer, transportNames } : other))
      .filter((other) => other.transportNames.length > 0);
    if (transportNames.length === 0) events.emit({ type: 'peerLost', peerId: peer.peerId });
  }

  function handleEvent(name: TransportName, event: MeshTransportEvent): void {
    if (event.type === 'statusChanged') return;
    if (event.type === 'payloadReceived') {
      events.emit(event);
      return;
    }
    const peer = findPeer(event.peerId);
    if (peer) setLinked(peer, name, event.type === 'peerFound');
    else if (event.type === 'peerFound') {
      peers = [...peers, { peerId: event.peerId, frameFormat: event.frameFormat, transportNames: [name] }];
      events.emit(event);
    }
    peerChanges.emit();
  }

  for (const name of TRANSPORT_NAMES) transports[name].subscribe((event) => handleEvent(name, event));

  return {
    sendFrame: async (peerId, bytes) => {
      const name = findPeer(peerId)?.transportNames[0];
      if (name) await transports[name].sendFrame(peerId, bytes);
    },
    // The wake lock belongs to the process, and the Bluetooth radio is started whenever the mesh is on.
    extendWakeLock: transports.bluetooth.extendWakeLock,
    subscribe: events.subscribe,
    getPeers: () => peers,
    subscribeToPeers: peerChanges.subscribe,
  };
}

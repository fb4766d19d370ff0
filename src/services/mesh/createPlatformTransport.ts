import { decodeLinkFrame, encodeLinkFrame, type PeerIdentity } from '../../core/bluetooth/linkFrame';
import { createEmitter } from '../../core/createEmitter';
import { SECOND_MS } from '../../core/time';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { FrameFormat, MeshTransport, MeshTransportEvent } from '../../ports/MeshTransport';

/** Release 0.1 sends a summary, and later releases `hello`, as soon as a link opens. */
const FIRST_FRAME_TIMEOUT_MS = 2 * SECOND_MS;

interface PlatformLink {
  /** Null until the first frame or its timeout. */
  peerId: string | null;
  cancelTimeout: CancelTimer;
}

interface Dependencies {
  clock: Clock;
  identity: PeerIdentity;
  meshTransport: MeshTransport;
}

/**
 * Adds the `hello` exchange to `meshTransport`, so that a phone has the same peer id as over Bluetooth.
 * A peer without `hello` keeps the id that `meshTransport` gave it, and reads JSON.
 */
export function createPlatformTransport({ clock, identity, meshTransport }: Dependencies): MeshTransport {
  const events = createEmitter<MeshTransportEvent>();
  const linksById = new Map<string, PlatformLink>();
  let isStarted = false;

  /** A peer that restarts its transport opens a new link before the old one times out, so this is the newest. */
  function findLinkId(peerId: string): string | undefined {
    return [...linksById].filter(([, link]) => link.peerId === peerId).at(-1)?.[0];
  }

  function identifyLink(link: PlatformLink, peerId: string, frameFormat: FrameFormat): void {
    if (link.peerId === peerId) return;
    detachPeer(link);
    link.peerId = peerId;
    events.emit({ type: 'peerFound', peerId, frameFormat });
  }

  function detachPeer(link: PlatformLink): void {
    const { peerId } = link;
    link.cancelTimeout();
    link.peerId = null;
    if (peerId !== null && findLinkId(peerId) === undefined) events.emit({ type: 'peerLost', peerId });
  }

  function openLink(linkId: string): void {
    if (linksById.has(linkId)) return;
    const link: PlatformLink = {
      peerId: null,
      cancelTimeout: clock.startTimeout(() => identifyLink(link, linkId, 'json'), FIRST_FRAME_TIMEOUT_MS),
    };
    linksById.set(linkId, link);
    void meshTransport.sendFrame(linkId, encodeLinkFrame({ type: 'hello', identity }));
  }

  function closeLink(linkId: string): void {
    const link = linksById.get(linkId);
    linksById.delete(linkId);
    if (link) detachPeer(link);
  }

  function receiveFrame(linkId: string, bytes: Uint8Array): void {
    const link = linksById.get(linkId);
    const frame = decodeLinkFrame(bytes);
    if (link && frame?.type === 'hello') {
      identifyLink(link, frame.identity.peerId, 'compact');
      return;
    }
    if (link?.peerId === null) identifyLink(link, linkId, 'json');
    events.emit({ type: 'payloadReceived', peerId: link?.peerId ?? linkId, bytes });
  }

  meshTransport.subscribe((event) => {
    if (!isStarted) return;
    if (event.type === 'statusChanged') events.emit(event);
    if (event.type === 'peerFound') openLink(event.peerId);
    if (event.type === 'peerLost') closeLink(event.peerId);
    if (event.type === 'payloadReceived') receiveFrame(event.peerId, event.bytes);
  });

  return {
    startMesh: () => {
      isStarted = true;
      return meshTransport.startMesh();
    },
    stopMesh: () => {
      isStarted = false;
      [...linksById.keys()].forEach(closeLink);
      return meshTransport.stopMesh();
    },
    sendFrame: async (peerId, bytes) => {
      const linkId = findLinkId(peerId);
      if (linkId !== undefined) await meshTransport.sendFrame(linkId, bytes);
    },
    extendWakeLock: meshTransport.extendWakeLock,
    subscribe: events.subscribe,
  };
}

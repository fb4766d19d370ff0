import type { PeerIdentity } from '../../core/bluetooth/linkFrame';
import {
  type Admission,
  decideAdmission,
  type LinkSummary,
  selectDuplicateLink,
} from '../../core/bluetooth/linkRules';
import { createEmitter, type Emitter } from '../../core/createEmitter';
import { SECOND_MS } from '../../core/time';
import type { BluetoothRadio } from '../../ports/BluetoothRadio';
import type { CancelTimer } from '../../ports/Clock';
import type { MeshTransportEvent } from '../../ports/MeshTransport';
import { CHUNK_TIMEOUT_MS } from './createFrameWriter';
import type { LinkTimers } from './createLinkTimers';
import { type Link, type LinkEndReason, type LinkOpenedEvent, openLink } from './openLink';

/** The time in which the central disconnects one of two links. It first waits for the write of its `hello`. */
const DUPLICATE_TIMEOUT_MS = CHUNK_TIMEOUT_MS + 2 * SECOND_MS;

export interface EndedLink {
  deviceId: string;
  peer: PeerIdentity | null;
  ageMs: number;
  reason: LinkEndReason;
}

/** Turns links into peers: one active link per peer, within the connection limits. */
export interface LinkTable {
  addLink: (event: LinkOpenedEvent) => void;
  getLink: (linkId: string) => Link | undefined;
  /** Removes every link without a call to the radio, which has lost them. */
  clearLinks: () => void;
  sendFrame: (peerId: string, bytes: Uint8Array) => Promise<void>;
  /** Includes links that wait for `hello`. */
  getLinkCount: () => number;
  isLinked: (deviceId: string, peerId: string | null) => boolean;
  canAdmitOutgoingLink: () => boolean;
  subscribeToHellos: Emitter<{ deviceId: string; peerId: string }>['subscribe'];
  subscribeToEndedLinks: Emitter<EndedLink>['subscribe'];
}

interface Dependencies {
  identity: PeerIdentity;
  radio: BluetoothRadio;
  timers: LinkTimers;
  isPeerIdle: (peerId: string) => boolean;
  emitEvent: (event: MeshTransportEvent) => void;
}

export function createLinkTable(dependencies: Dependencies): LinkTable {
  const { identity, radio, timers, isPeerIdle, emitEvent } = dependencies;
  const linksById = new Map<string, Link>();
  const peersByLink = new Map<Link, PeerIdentity>();
  const activeLinksByPeerId = new Map<string, Link>();
  const duplicateTimeouts = new Map<Link, CancelTimer>();
  const hellos = createEmitter<{ deviceId: string; peerId: string }>();
  const endedLinks = createEmitter<EndedLink>();

  function getAdmission(newPeerId: string | null, isCentral: boolean): Admission<LinkSummary & Link> {
    const otherLinks = [...activeLinksByPeerId]
      .filter(([peerId]) => peerId !== newPeerId)
      .map(([peerId, link]) => ({
        ...link,
        ageMs: timers.getSteadyMs() - link.openedAtSteadyMs,
        isIdle: isPeerIdle(peerId),
        isIosPair: identity.platform === 'ios' && peersByLink.get(link)?.platform === 'ios',
      }));
    return decideAdmission(otherLinks, isCentral);
  }

  /** Makes `link` the active link of `peerId`, or closes it if no other link can be evicted. */
  function activateLink(peerId: string, link: Link): boolean {
    const admission = getAdmission(peerId, link.isCentral);
    if (admission.type === 'refuse') {
      link.closeLink('other');
      return false;
    }
    activeLinksByPeerId.set(peerId, link);
    if (admission.type === 'evict') admission.link.closeLink('rotation');
    return true;
  }

  /** Returns the links in the order of their `hello`. */
  function getPeerLinks(peerId: string): Link[] {
    return [...peersByLink].filter(([, peer]) => peer.peerId === peerId).map(([link]) => link);
  }

  function closeOlderLinks(peerId: string): void {
    for (const link of getPeerLinks(peerId).slice(0, -1)) link.closeLink('other');
  }

  function resolveDuplicate(peerId: string, olderLink: Link, newerLink: Link): void {
    const duplicate = selectDuplicateLink(olderLink, newerLink, identity.peerId < peerId);
    if (duplicate === olderLink && !activateLink(peerId, newerLink)) return;
    if (duplicate.isCentral) {
      // Without this phone's `hello` on `newerLink`, the peer could not recognise the duplicate.
      void newerLink.helloWrite.then(() => {
        // `duplicate` has become the active link if the other one ended during the write.
        if (activeLinksByPeerId.get(peerId) !== duplicate) duplicate.closeLink('other');
      });
      return;
    }
    // A peer that keeps both links open has only the newer: the older ended without a callback.
    const cancelTimeout = timers.startTimeout(() => closeOlderLinks(peerId), DUPLICATE_TIMEOUT_MS);
    duplicateTimeouts.get(duplicate)?.();
    duplicateTimeouts.set(duplicate, cancelTimeout);
  }

  function attachPeer(link: Link, peer: PeerIdentity): void {
    const { peerId } = peer;
    detachPeer(link);
    peersByLink.set(link, peer);
    hellos.emit({ deviceId: link.deviceId, peerId });
    const activeLink = activeLinksByPeerId.get(peerId);
    if (activeLink) resolveDuplicate(peerId, activeLink, link);
    else if (activateLink(peerId, link)) emitEvent({ type: 'peerFound', peerId, frameFormat: 'compact' });
  }

  function detachPeer(link: Link): void {
    const peerId = peersByLink.get(link)?.peerId;
    peersByLink.delete(link);
    duplicateTimeouts.get(link)?.();
    duplicateTimeouts.delete(link);
    if (peerId === undefined || activeLinksByPeerId.get(peerId) !== link) return;

    const duplicate = getPeerLinks(peerId).at(-1);
    if (duplicate && activateLink(peerId, duplicate)) return;
    activeLinksByPeerId.delete(peerId);
    emitEvent({ type: 'peerLost', peerId });
  }

  function addLink(event: LinkOpenedEvent): void {
    // A repeated MTU callback can repeat the event.
    if (linksById.has(event.linkId)) return;
    const link = openLink(event, {
      identity,
      radio,
      timers,
      onHello: (peer) => attachPeer(link, peer),
      onData: (peerId, bytes) => emitEvent({ type: 'payloadReceived', peerId, bytes }),
      onEnd: (reason) => {
        const peer = peersByLink.get(link) ?? null;
        linksById.delete(event.linkId);
        detachPeer(link);
        const ageMs = timers.getSteadyMs() - link.openedAtSteadyMs;
        endedLinks.emit({ deviceId: link.deviceId, peer, ageMs, reason });
      },
    });
    linksById.set(event.linkId, link);
  }

  /** Repeats the frame on the remaining link if a duplicate closes while it is in flight. */
  async function sendFrame(peerId: string, bytes: Uint8Array): Promise<void> {
    let link = activeLinksByPeerId.get(peerId);
    while (link && !(await link.sendData(bytes))) link = activeLinksByPeerId.get(peerId);
  }

  return {
    addLink,
    getLink: (linkId) => linksById.get(linkId),
    clearLinks: () => [...linksById.values()].forEach((link) => link.handleDisconnection()),
    sendFrame,
    getLinkCount: () => linksById.size,
    isLinked: (deviceId, peerId) =>
      (peerId !== null && activeLinksByPeerId.has(peerId)) ||
      [...linksById.values()].some((link) => link.deviceId === deviceId),
    canAdmitOutgoingLink: () => getAdmission(null, true).type !== 'refuse',
    subscribeToHellos: hellos.subscribe,
    subscribeToEndedLinks: endedLinks.subscribe,
  };
}

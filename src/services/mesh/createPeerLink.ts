import {
  encodePacket,
  encodeSummary,
  MAX_PACKET_BYTES,
  SUMMARY_ENTRIES_PER_FRAME,
} from '../../core/mesh/frame';
import {
  createSummaryEntry,
  getSequence,
  type PacketVersion,
  type StoredPacket,
  type SummaryEntry,
} from '../../core/mesh/packet';
import {
  ACKNOWLEDGEMENT_DELAY_MS,
  compareSendPriority,
  createCopy,
  decideOffer,
  getRetryDelayMs,
  isExpired,
  isImprovement,
  MAX_STORED_PACKET_COUNT,
  mergeVersions,
  type Route,
  SUMMARY_TIMEOUT_MS,
} from '../../core/mesh/relayRules';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { PacketStore } from './createPacketStore';
import type { SteadyClock } from '../time/createSteadyClock';

/** A backlog leaves in batches, so that it floods neither the JS thread nor the radio. */
const BATCH_SIZE = 10;
const BATCH_INTERVAL_MS = 50;
const MAX_PEER_VERSION_COUNT = 4 * MAX_STORED_PACKET_COUNT;

/** The exchange with one connected peer: rules 3 to 6 of docs/mesh.md. */
export interface PeerLink {
  receiveSummary: (entries: readonly SummaryEntry[]) => void;
  recordPeerVersion: (id: string, version: PacketVersion) => void;
  acknowledgePacket: (entry: SummaryEntry) => void;
  /** Sends, shortly, whatever the peer needs. */
  scheduleOffers: () => void;
  closeLink: () => void;
}

interface Dependencies {
  clock: Clock;
  steadyClock: SteadyClock;
  packetStore: PacketStore;
  sendFrame: (bytes: Uint8Array) => void;
}

interface Offer {
  stored: StoredPacket;
  route: Route;
  version: PacketVersion;
  /** How often this version was sent without an acknowledgement. */
  attemptCount: number;
  dueAtMs: number;
}

/** Sends this phone's summary at once. */
export function createPeerLink({ clock, steadyClock, packetStore, sendFrame }: Dependencies): PeerLink {
  const peerVersions = new Map<string, PacketVersion>();
  const acknowledgements = new Map<string, SummaryEntry>();
  let offers = new Map<string, Offer>();
  let isAwaitingSummary = true;
  let isBatchScheduled = false;
  let cancelAcknowledgements: CancelTimer | undefined;
  let cancelOfferTimer = clock.startTimeout(finishAwaitingSummary, SUMMARY_TIMEOUT_MS);

  function sendSummary(entries: readonly SummaryEntry[]): void {
    for (const frame of encodeSummary(entries)) sendFrame(frame);
  }

  function finishAwaitingSummary(): void {
    isAwaitingSummary = false;
    scheduleOffers();
  }

  function scheduleOffers(): void {
    if (isAwaitingSummary || isBatchScheduled) return;
    isBatchScheduled = true;
    cancelOfferTimer();
    cancelOfferTimer = clock.startTimeout(sendDueOffers, BATCH_INTERVAL_MS);
  }

  /** An offer keeps its retry schedule until the peer acknowledges it or a better copy replaces it. */
  function collectOffers(nowMs: number): Map<string, Offer> {
    const currentOffers = new Map<string, Offer>();
    for (const stored of packetStore.getPackets()) {
      const { id } = stored.packet;
      const route = decideOffer(stored, peerVersions.get(id), nowMs);
      // The repeats of a running broadcast take the place of offers and retries.
      if (!route || packetStore.pinnedIds.has(id)) continue;
      const version = { sequence: getSequence(stored.packet), ttl: route.ttl };
      const previous = offers.get(id);
      const isUnchanged = previous && !isImprovement(version, previous.version);
      currentOffers.set(
        id,
        isUnchanged ? previous : { stored, route, version, attemptCount: 0, dueAtMs: nowMs },
      );
    }
    return currentOffers;
  }

  function sendOffer(offer: Offer, nowMs: number): void {
    offer.attemptCount += 1;
    offer.dueAtMs = nowMs + getRetryDelayMs(offer.attemptCount);
    const bytes = encodePacket(createCopy(offer.stored, offer.route, nowMs));
    // Adding `ageSeconds` can push a foreign packet over the limit, and no peer would accept it then.
    if (bytes.length <= MAX_PACKET_BYTES) sendFrame(bytes);
  }

  function sendDueOffers(): void {
    isBatchScheduled = false;
    const nowMs = steadyClock.getSteadyMs();
    offers = collectOffers(nowMs);
    if (offers.size === 0) return;

    const dueOffers = [...offers.values()]
      .filter(({ dueAtMs }) => dueAtMs <= nowMs)
      .sort((first, second) => compareSendPriority(first.stored, second.stored));
    for (const offer of dueOffers.slice(0, BATCH_SIZE)) sendOffer(offer, nowMs);

    const nextDueAtMs = Math.min(...[...offers.values()].map(({ dueAtMs }) => dueAtMs));
    cancelOfferTimer = clock.startTimeout(sendDueOffers, Math.max(nextDueAtMs - nowMs, BATCH_INTERVAL_MS));
  }

  function recordPeerVersion(id: string, version: PacketVersion): void {
    peerVersions.set(id, mergeVersions(version, peerVersions.get(id)));
    if (peerVersions.size <= MAX_PEER_VERSION_COUNT) return;
    for (const knownId of peerVersions.keys()) {
      if (!packetStore.getPacket(knownId)) peerVersions.delete(knownId);
    }
  }

  function sendAcknowledgements(): void {
    cancelAcknowledgements = undefined;
    sendSummary([...acknowledgements.values()]);
    acknowledgements.clear();
  }

  const connectedAtMs = steadyClock.getSteadyMs();
  const heldPackets = packetStore.getPackets().filter((stored) => !isExpired(stored, connectedAtMs));
  sendSummary(heldPackets.map(({ packet }) => createSummaryEntry(packet)));

  return {
    receiveSummary: (entries) => {
      for (const [id, sequence, ttl] of entries) recordPeerVersion(id, { sequence, ttl });
      if (entries.length !== SUMMARY_ENTRIES_PER_FRAME) finishAwaitingSummary();
    },
    recordPeerVersion,
    acknowledgePacket: (entry) => {
      acknowledgements.set(entry[0], entry);
      cancelAcknowledgements ??= clock.startTimeout(sendAcknowledgements, ACKNOWLEDGEMENT_DELAY_MS);
    },
    scheduleOffers,
    closeLink: () => {
      cancelOfferTimer();
      cancelAcknowledgements?.();
    },
  };
}

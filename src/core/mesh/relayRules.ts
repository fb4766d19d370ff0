import type { AgeClock } from '../steadyTime';
import { MINUTE_MS, SECOND_MS } from '../time';
import { encodeAgeSeconds } from './encodeAgeSeconds';
import {
  AUTHOR_TTL,
  getRevision,
  getSequence,
  getVersion,
  isFromOriginalSender,
  MAX_TTL,
  type Packet,
  type PacketVersion,
  type StoredPacket,
} from './packet';

// The rule numbers are those of docs/mesh.md.

export const REPEAT_INTERVAL_MS = 10 * SECOND_MS;
const FIRST_RETRY_DELAY_MS = 10 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** The two fields that a phone sets on the copy that it sends. */
export type Route = Pick<Packet, 'ttl' | 'hops'>;

export interface Transmission extends Route {
  /** `ttl-update`: the peer has this revision, and only gains `ttl`. */
  type: 'packet' | 'ttl-update';
}

const ORIGIN_ROUTE: Route = { ttl: MAX_TTL, hops: 0 };

function getAgeMs({ createdAtSteadyMs }: StoredPacket, nowSteadyMs: number): number {
  return Math.max(0, nowSteadyMs - createdAtSteadyMs);
}

function addHop(hops: number): number {
  return Math.min(hops + 1, MAX_TTL);
}

/** Rule 1. An unsigned copy was created by this phone, so its `hops` already counts this link. */
export function getRepeatRoute({ packet, isOwn }: StoredPacket): Route {
  if (isOwn) return ORIGIN_ROUTE;
  return { ttl: MAX_TTL, hops: getSequence(packet) > 0 ? addHop(packet.hops) : packet.hops };
}

/** Rule 2: any other copy is a duplicate. */
export function hasHigherRevisionOrTtl(received: PacketVersion, stored: PacketVersion): boolean {
  return received.revision > stored.revision || received.ttl > stored.ttl;
}

/** Rule 2, applied to what a peer is known to store. */
export function mergeVersions(received: PacketVersion, stored = received): PacketVersion {
  return { revision: Math.max(received.revision, stored.revision), ttl: Math.max(received.ttl, stored.ttl) };
}

/** Rule 2: keeps the highest revision, and the highest `ttl` with that copy's `hops`. */
export function mergePackets(received: StoredPacket, stored = received): StoredPacket {
  const content = getRevision(received.packet) > getRevision(stored.packet) ? received : stored;
  const route = getVersion(received).ttl > getVersion(stored).ttl ? received : stored;
  return {
    ...stored,
    packet: { ...content.packet, ttl: route.packet.ttl, hops: route.packet.hops },
    createdAtSteadyMs: content.createdAtSteadyMs,
    isOffered: route.isOffered,
  };
}

/** Rules 4 and 5: returns what a peer with `peerVersion` needs of `stored`, or null if it needs nothing. */
export function decideTransmission(
  { packet, isOwn, isOffered }: StoredPacket,
  peerVersion: PacketVersion | undefined,
): Transmission | null {
  if (!isOffered) return null;
  const { ttl, hops } = isOwn ? ORIGIN_ROUTE : { ttl: packet.ttl - 1, hops: addHop(packet.hops) };
  if (!peerVersion) return ttl >= 1 ? { type: 'packet', ttl, hops } : null;
  const revision = getRevision(packet);
  if (peerVersion.revision < revision) return { type: 'packet', ttl: Math.max(ttl, 1), hops };
  // A peer with a newer revision sends that first, and then gains `ttl` from this phone's copy of it.
  if (peerVersion.revision > revision) return null;
  return ttl > peerVersion.ttl ? { type: 'ttl-update', ttl, hops } : null;
}

/** Returns the packet to send. Its age includes the time for which this phone has stored it. */
export function createCopy(stored: StoredPacket, { ttl, hops }: Route, clock: AgeClock): Packet {
  const wholeSeconds = Math.round(getAgeMs(stored, clock.getSteadyMs()) / SECOND_MS);
  return { ...stored.packet, ttl, hops, ageSeconds: encodeAgeSeconds(stored, wholeSeconds, clock) };
}

/** Returns what the peer that sent `copy` stores at least. Rule 5 sends `ttl` 1 without having stored 2. */
export function inferSenderVersion(copy: Packet): PacketVersion {
  const relayTtl = copy.ttl > 1 ? Math.min(copy.ttl + 1, MAX_TTL) : 1;
  return { revision: getRevision(copy), ttl: isFromOriginalSender(copy) ? AUTHOR_TTL : relayTtl };
}

/** Rule 6: 10, 20 and 40 s, then once a minute. */
export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
}

import { isSafeText } from '../message/templates';
import { SECOND_MS } from '../time';
import {
  getSequence,
  MAX_TTL,
  type Packet,
  PACKET_LIFETIME_MS,
  type PacketVersion,
  type StoredPacket,
} from './packet';

// The rule numbers are those of docs/mesh.md. `nowMs` is a time on the steady clock.

export const REPEAT_INTERVAL_MS = 10 * SECOND_MS;
export const SUMMARY_TIMEOUT_MS = 10 * SECOND_MS;
export const ACKNOWLEDGEMENT_DELAY_MS = SECOND_MS;
export const MAX_STORED_PACKET_COUNT = 500;
const FIRST_RETRY_DELAY_MS = 10 * SECOND_MS;

/** The two fields that a phone sets on the copy that it sends. */
export type Route = Pick<Packet, 'ttl' | 'hops'>;

export function getAgeMs({ createdAtMs }: StoredPacket, nowMs: number): number {
  return Math.max(0, nowMs - createdAtMs);
}

/** Rule 2: a packet is kept until it is 6 h old. */
export function isExpired(stored: StoredPacket, nowMs: number): boolean {
  return getAgeMs(stored, nowMs) >= PACKET_LIFETIME_MS;
}

/** Rule 2: a copy matters only if it has a higher sequence or a higher `ttl`. */
export function isImprovement(copy: PacketVersion, held: PacketVersion | undefined): boolean {
  return held === undefined || copy.sequence > held.sequence || copy.ttl > held.ttl;
}

/** Rule 2, applied to what a peer is known to hold. */
export function mergeVersions(copy: PacketVersion, held: PacketVersion | undefined): PacketVersion {
  return { sequence: Math.max(copy.sequence, held?.sequence ?? 0), ttl: Math.max(copy.ttl, held?.ttl ?? 0) };
}

/** Rule 2: keeps the highest sequence, and the highest `ttl` with that copy's `hops`. */
export function mergePacket(copy: Packet, held: StoredPacket | undefined, nowMs: number): StoredPacket {
  const received = { packet: copy, createdAtMs: nowMs - (copy.ageSeconds ?? 0) * SECOND_MS, isOwn: false };
  if (!held) return received;
  const { packet, createdAtMs } = getSequence(copy) > getSequence(held.packet) ? received : held;
  const { ttl, hops } = copy.ttl > held.packet.ttl ? copy : held.packet;
  return { packet: { ...packet, ttl, hops }, createdAtMs, isOwn: held.isOwn };
}

/** Rules 4 and 5: returns the route of the copy that the peer should get, or null if it needs none. */
export function decideRelay(packet: Packet, peerVersion: PacketVersion | undefined): Route | null {
  const route = { ttl: packet.ttl - 1, hops: Math.min(packet.hops + 1, MAX_TTL) };
  if (!peerVersion) return route.ttl >= 1 ? route : null;
  if (peerVersion.sequence < getSequence(packet)) return { ...route, ttl: Math.max(route.ttl, 1) };
  // A peer with a newer revision sends that first, and then gains `ttl` from this phone's copy of it.
  if (peerVersion.sequence > getSequence(packet)) return null;
  return route.ttl > peerVersion.ttl ? route : null;
}

/** Rule 1: the user's own call for help is sent only by its broadcast, but "Safe" and replies keep spreading. */
function decideOwnOffer(packet: Packet, peerVersion: PacketVersion | undefined): Route | null {
  if (!isSafeText(packet.text) && packet.replyTo === undefined) return null;
  const isNeeded = isImprovement({ sequence: getSequence(packet), ttl: MAX_TTL }, peerVersion);
  return isNeeded ? { ttl: MAX_TTL, hops: 0 } : null;
}

/** Returns the route on which a stored packet goes to a peer, or null if it does not. */
export function decideOffer(
  stored: StoredPacket,
  peerVersion: PacketVersion | undefined,
  nowMs: number,
): Route | null {
  if (isExpired(stored, nowMs)) return null;
  return stored.isOwn ? decideOwnOffer(stored.packet, peerVersion) : decideRelay(stored.packet, peerVersion);
}

/** Returns the packet to send: its age includes the time for which this phone held it. */
export function createCopy(stored: StoredPacket, { ttl, hops }: Route, nowMs: number): Packet {
  return { ...stored.packet, ttl, hops, ageSeconds: Math.round(getAgeMs(stored, nowMs) / SECOND_MS) };
}

/** Returns what the sender of `copy` holds at least. Rule 5 sends `ttl` 1 without having held 2. */
export function inferSenderVersion(copy: Packet): PacketVersion {
  return { sequence: getSequence(copy), ttl: copy.ttl > 1 ? copy.ttl + 1 : 1 };
}

/** Rule 6: 10 s after the first attempt, then doubling. */
export function getRetryDelayMs(attemptCount: number): number {
  return FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1);
}

/** Returns the oldest packet that is not the user's own. */
export function selectEviction(packets: readonly StoredPacket[]): StoredPacket | undefined {
  let oldest: StoredPacket | undefined;
  for (const stored of packets) {
    if (!stored.isOwn && (!oldest || stored.createdAtMs < oldest.createdAtMs)) oldest = stored;
  }
  return oldest;
}

/** Orders the user's own packets first, then the newest, since a link may end at any moment. */
export function compareSendPriority(first: StoredPacket, second: StoredPacket): number {
  return Number(second.isOwn) - Number(first.isOwn) || second.createdAtMs - first.createdAtMs;
}

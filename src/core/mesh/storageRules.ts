import { getMessageKind } from '../message/templates';
import { HOUR_MS } from '../time';
import { getSequence, PACKET_LIFETIME_MS, type Packet, type StoredPacket } from './packet';

// The rule numbers are those of docs/mesh.md.

const STANDALONE_SAFE_LIFETIME_MS = 6 * HOUR_MS;
export const MAX_PACKETS_PER_LINK = 5000;
/** Above `MAX_PACKETS_PER_LINK`, so that one faulty peer cannot fill the store. */
export const MAX_STORED_PACKET_COUNT = 6000;

/** A lower value is sent and verified earlier, and evicted later. */
export const PRIORITY = { own: 0, distress: 1, followUp: 2, other: 3 } as const;

export type Priority = (typeof PRIORITY)[keyof typeof PRIORITY];

export type IsStored = (id: string) => boolean;

function isDistress(packet: Packet): boolean {
  return packet.replyTo === undefined && getMessageKind(packet.text) === 'distress';
}

/** A "Safe" that closes an incident is a later revision of it, or an unsigned copy that states its age. */
function isStandaloneSafe(packet: Packet): boolean {
  if (packet.replyTo !== undefined || isDistress(packet)) return false;
  const sequence = getSequence(packet);
  return sequence === 0 ? !packet.incidentAgeSeconds : sequence === 1;
}

/** Rule 2. */
export function getExpirySteadyMs({ packet, createdAtSteadyMs }: StoredPacket): number {
  return createdAtSteadyMs + (isStandaloneSafe(packet) ? STANDALONE_SAFE_LIFETIME_MS : PACKET_LIFETIME_MS);
}

export function isExpired(stored: StoredPacket, nowSteadyMs: number): boolean {
  return nowSteadyMs >= getExpirySteadyMs(stored);
}

/** Rule 7. */
export function getPriority(
  { packet, isOwn }: Pick<StoredPacket, 'packet' | 'isOwn'>,
  isStored: IsStored,
): Priority {
  if (isOwn) return PRIORITY.own;
  if (isDistress(packet)) return PRIORITY.distress;
  const isFollowUp = packet.replyTo === undefined ? !isStandaloneSafe(packet) : isStored(packet.replyTo);
  return isFollowUp ? PRIORITY.followUp : PRIORITY.other;
}

/** Returns whether a packet counts in "Carrying N messages". */
export function isRelayedMessage({ packet, isOwn, isOffered }: StoredPacket): boolean {
  return !isOwn && isOffered && packet.replyTo === undefined;
}

/** Rule 8: the highest rank is evicted first. Within a priority, an unsigned packet ranks above a signed one. */
function getEvictionRank(stored: StoredPacket, isStored: IsStored): number {
  return 2 * getPriority(stored, isStored) + (getSequence(stored.packet) === 0 ? 1 : 0);
}

const SIGNED_DISTRESS_RANK = 2 * PRIORITY.distress;

/**
 * Rule 8: returns the packet to drop when a peer delivers the new id `received`, which may be `received`
 * itself, or undefined below the limits. `packets` excludes those that cannot be evicted.
 */
export function selectEviction(
  received: StoredPacket,
  packets: readonly StoredPacket[],
  isStored: IsStored,
): StoredPacket | undefined {
  const linkPackets = packets.filter(({ sourcePeerId }) => sourcePeerId === received.sourcePeerId);
  const isLinkFull = linkPackets.length >= MAX_PACKETS_PER_LINK;
  if (!isLinkFull && packets.length < MAX_STORED_PACKET_COUNT) return undefined;

  let victim = received;
  let victimRank = getEvictionRank(received, isStored);
  for (const candidate of isLinkFull ? linkPackets : packets) {
    const rank = getEvictionRank(candidate, isStored);
    if (rank <= SIGNED_DISTRESS_RANK && candidate.sourcePeerId !== received.sourcePeerId) continue;
    const isOlder = candidate.createdAtSteadyMs < victim.createdAtSteadyMs;
    if (rank < victimRank || (rank === victimRank && !isOlder)) continue;
    victim = candidate;
    victimRank = rank;
  }
  return victim;
}

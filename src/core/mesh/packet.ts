import { HOUR_MS } from '../time';

/** The origin sends with this `ttl`. It is also the upper bound of `hops`. */
export const MAX_TTL = 5;
/** The `ttl` that a phone reports for a packet that its user wrote. No copy can raise it. */
export const AUTHOR_TTL = MAX_TTL + 1;
export const MAX_SEQUENCE = 2 ** 31 - 1;
/** The revision of an unsigned packet with `ts` 0. */
export const MIN_REVISION = -(2 ** 32);
export const PACKET_LIFETIME_MS = 72 * HOUR_MS;
/**
 * Added to a whole `ageSeconds` that is only a lower bound. A relay cannot add a field for this, because the
 * signature covers unknown fields.
 */
export const LOWER_BOUND_FRACTION = 0.5;

/** The fields that a signature covers. A received packet may have more, which relays preserve. */
export interface PacketContent {
  /** 2 only for a reply with `replyKind`, which a version 1 reader must drop. */
  v: 1 | 2;
  id: string;
  /** Random per launch of the sending app. */
  origin: string;
  tag?: string | null;
  text: string;
  /** Unix seconds on the sender's clock, which may be wrong. */
  ts: number;
  // An invalid value in these seven fields does not invalidate the packet, so each is checked when it is read.
  lat?: unknown;
  lon?: unknown;
  accuracyMeters?: unknown;
  fixAgeSeconds?: unknown;
  /** The age of the incident when this revision was created. */
  incidentAgeSeconds?: unknown;
  /** The result of `encodeDetails`; omitted when it is 0. */
  details?: unknown;
  batteryPercent?: unknown;
  replyTo?: string;
  /** With `v` 2: the replier informed the emergency services. */
  replyKind?: 'reported';
  sequence?: number;
  /** Ed25519, in lower-case hexadecimal. */
  publicKey?: string;
}

export interface Packet extends PacketContent {
  ttl: number;
  hops: number;
  ageSeconds?: number;
  /** Ed25519, in lower-case hexadecimal. */
  signature?: string;
}

export interface StoredPacket {
  packet: Packet;
  /** Creation time of the revision. It replaces `packet.ageSeconds`. */
  createdAtSteadyMs: number;
  /** This user wrote the message or reply. */
  isOwn: boolean;
  /** If false, the packet leaves only while it is repeated: an own distress message, or a scanned packet. */
  isOffered: boolean;
  /** The peer that first delivered the id. */
  sourcePeerId?: string;
}

/** What a phone stores of one id. */
export interface PacketVersion {
  /** The result of `getRevision`. */
  revision: number;
  /** `AUTHOR_TTL` on the author's phone. */
  ttl: number;
}

/** An unsigned packet has sequence 0. */
export function getSequence(packet: PacketContent): number {
  return packet.sequence ?? 0;
}

/** Orders the packets of one id: unsigned ones, which are negative, by `ts`, then signed ones by `sequence`. */
export function getRevision(packet: PacketContent): number {
  const sequence = getSequence(packet);
  if (sequence > 0) return sequence;
  return Math.min(MIN_REVISION + Math.max(0, Math.floor(packet.ts)), -1);
}

/** A packet that is not offered has `ttl` 0, so that any copy from a peer raises it. */
export function getVersion({ packet, isOwn, isOffered }: StoredPacket): PacketVersion {
  const relayTtl = isOffered ? packet.ttl : 0;
  return { revision: getRevision(packet), ttl: isOwn ? AUTHOR_TTL : relayTtl };
}

export function isAgeLowerBound({ ageSeconds = 0 }: Packet): boolean {
  return ageSeconds % 1 === LOWER_BOUND_FRACTION;
}

/** Only the original sender transmits a signed packet with `hops` 0. */
export function isFromOriginalSender(packet: Packet): boolean {
  return getSequence(packet) > 0 && packet.hops === 0;
}

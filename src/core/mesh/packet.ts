import { HOUR_MS } from '../time';

/** The origin sends with this `ttl`. It is also the upper bound of `hops`. */
export const MAX_TTL = 5;
export const MAX_SEQUENCE = 2 ** 31 - 1;
export const PACKET_LIFETIME_MS = 6 * HOUR_MS;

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
  /** Creation time of the revision on the steady clock. It replaces `packet.ageSeconds`. */
  createdAtMs: number;
  /** This user wrote the message or reply. */
  isOwn: boolean;
}

/** What a phone holds of one id. */
export interface PacketVersion {
  sequence: number;
  ttl: number;
}

export type SummaryEntry = [id: string, sequence: number, ttl: number];

/** An unsigned packet has sequence 0. */
export function getSequence(packet: PacketContent): number {
  return packet.sequence ?? 0;
}

export function getVersion(packet: Packet): PacketVersion {
  return { sequence: getSequence(packet), ttl: packet.ttl };
}

export function createSummaryEntry(packet: Packet): SummaryEntry {
  return [packet.id, getSequence(packet), packet.ttl];
}

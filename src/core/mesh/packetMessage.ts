import { areCoordinatesValid } from '../geo/location';
import type { InboxEntry, IncomingMessage, MessageLocation } from '../message/message';
import { convertToUnixSeconds, HOUR_MS, SECOND_MS } from '../time';
import { getSequence, MAX_TTL, type Packet, PACKET_LIFETIME_MS, type PacketContent } from './packet';

/** Leaves a forwarded message an hour to spread, however old it is. */
const MAX_FORWARDED_AGE_MS = PACKET_LIFETIME_MS - HOUR_MS;
/** Rejects values that would overflow a date. */
const MAX_MEASUREMENT = 2 ** 32;
/** About 1 m. */
const COORDINATE_DECIMALS = 5;

type LocationFields = Pick<PacketContent, 'lat' | 'lon' | 'accuracyMeters' | 'fixAgeSeconds'>;

function readMeasurement(value: unknown): number | null {
  return typeof value === 'number' && value >= 0 && value <= MAX_MEASUREMENT ? value : null;
}

/** `createdAt` is the creation time of the revision. `locatedAt` is returned on the same clock. */
export function readPacketLocation(packet: PacketContent, createdAt: number): MessageLocation | null {
  const { lat, lon } = packet;
  if (typeof lat !== 'number' || typeof lon !== 'number' || !areCoordinatesValid({ lat, lon })) return null;
  const fixAgeSeconds = readMeasurement(packet.fixAgeSeconds);
  return {
    lat,
    lon,
    accuracyMeters: readMeasurement(packet.accuracyMeters),
    locatedAt: fixAgeSeconds === null ? null : Math.round(createdAt - fixAgeSeconds * SECOND_MS),
  };
}

/** The inverse of `readPacketLocation`. */
export function createLocationFields(location: MessageLocation | null, createdAt: number): LocationFields {
  if (!location || !areCoordinatesValid(location)) return {};
  const fields: LocationFields = {
    lat: Number(location.lat.toFixed(COORDINATE_DECIMALS)),
    lon: Number(location.lon.toFixed(COORDINATE_DECIMALS)),
  };
  const accuracyMeters = readMeasurement(location.accuracyMeters);
  if (accuracyMeters !== null) fields.accuracyMeters = Math.ceil(accuracyMeters);
  if (location.locatedAt !== null) {
    fields.fixAgeSeconds = Math.max(0, Math.round((createdAt - location.locatedAt) / SECOND_MS));
  }
  return fields;
}

/** `sentAt` is the creation time of the revision on this phone's wall clock. */
export function convertToMessage(packet: Packet, sentAt: number): IncomingMessage {
  return {
    id: packet.id,
    text: packet.text,
    channel: 'mesh',
    senderTag: packet.tag ?? null,
    hops: packet.hops,
    sequence: getSequence(packet),
    ts: packet.ts,
    sentAt,
    location: readPacketLocation(packet, sentAt),
  };
}

/** Returns the unsigned packet that carries an inbox entry into the mesh. `nowMs` is on the wall clock. */
export function createForwardedPacket(entry: InboxEntry, origin: string, nowMs: number): Packet {
  const ageMs = Math.min(Math.max(0, nowMs - (entry.sentAt ?? entry.receivedAt)), MAX_FORWARDED_AGE_MS);
  return {
    v: 1,
    id: entry.id,
    origin,
    tag: entry.senderTag,
    text: entry.text,
    ttl: MAX_TTL,
    hops: entry.channel === 'mesh' ? Math.min(entry.hops + 1, MAX_TTL) : 0,
    ts: entry.ts ?? convertToUnixSeconds(entry.receivedAt),
    ageSeconds: Math.round(ageMs / SECOND_MS),
    ...createLocationFields(entry.location, nowMs - ageMs),
  };
}

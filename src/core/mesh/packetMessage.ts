import { areCoordinatesValid } from '../geo/location';
import { decodeDetails, encodeDetails } from '../message/details';
import {
  type Channel,
  type InboxEntry,
  type IncomingMessage,
  type MessageLocation,
  UNKNOWN_TS,
} from '../message/message';
import { getMessageKind, getWireText } from '../message/templates';
import { SECOND_MS } from '../time';
import { getSequence, isAgeLowerBound, MAX_TTL, type Packet, type PacketContent } from './packet';

/** Rejects values that would overflow a date. */
const MAX_MEASUREMENT = 2 ** 32;
const MAX_BATTERY_PERCENT = 100;
/** About 1 m. */
const COORDINATE_DECIMALS = 5;

type LocationFields = Pick<PacketContent, 'lat' | 'lon' | 'accuracyMeters' | 'fixAgeSeconds'>;

function readMeasurement(value: unknown, maxValue = MAX_MEASUREMENT): number | null {
  return typeof value === 'number' && value >= 0 && value <= maxValue ? value : null;
}

function readTimeSteadyMs(ageSeconds: unknown, createdAtSteadyMs: number): number | null {
  const validAgeSeconds = readMeasurement(ageSeconds);
  return validAgeSeconds === null ? null : Math.round(createdAtSteadyMs - validAgeSeconds * SECOND_MS);
}

function getAgeSeconds(timeSteadyMs: number, createdAtSteadyMs: number): number {
  return Math.max(0, Math.round((createdAtSteadyMs - timeSteadyMs) / SECOND_MS));
}

/** `createdAtSteadyMs` is the creation time of the revision. */
export function readPacketLocation(packet: PacketContent, createdAtSteadyMs: number): MessageLocation | null {
  const { lat, lon } = packet;
  if (typeof lat !== 'number' || typeof lon !== 'number' || !areCoordinatesValid({ lat, lon })) return null;
  return {
    lat,
    lon,
    accuracyMeters: readMeasurement(packet.accuracyMeters),
    locatedAtSteadyMs: readTimeSteadyMs(packet.fixAgeSeconds, createdAtSteadyMs),
  };
}

/** The inverse of `readPacketLocation`. */
export function createLocationFields(
  location: MessageLocation | null,
  createdAtSteadyMs: number,
): LocationFields {
  if (!location || !areCoordinatesValid(location)) return {};
  const fields: LocationFields = {
    lat: Number(location.lat.toFixed(COORDINATE_DECIMALS)),
    lon: Number(location.lon.toFixed(COORDINATE_DECIMALS)),
  };
  const accuracyMeters = readMeasurement(location.accuracyMeters);
  if (accuracyMeters !== null) fields.accuracyMeters = Math.ceil(accuracyMeters);
  if (location.locatedAtSteadyMs !== null) {
    fields.fixAgeSeconds = getAgeSeconds(location.locatedAtSteadyMs, createdAtSteadyMs);
  }
  return fields;
}

/** `createdAtSteadyMs` is the creation time of the revision. */
export function convertToMessage(
  packet: Packet,
  createdAtSteadyMs: number,
  channel: Channel = 'mesh',
): IncomingMessage & { text: string } {
  const sequence = getSequence(packet);
  // A released phone sends no `incidentAgeSeconds`, but its first revision is the start.
  const incidentAgeSeconds = packet.incidentAgeSeconds ?? (sequence === 1 ? 0 : null);
  const batteryPercent = readMeasurement(packet.batteryPercent, MAX_BATTERY_PERCENT);
  const location = readPacketLocation(packet, createdAtSteadyMs);
  const message = {
    id: packet.id,
    kind: getMessageKind(packet.text),
    text: packet.text,
    details: packet.details === undefined ? null : decodeDetails(packet.details),
    batteryPercent: batteryPercent === null ? null : Math.round(batteryPercent),
    channel,
    senderTag: packet.tag ?? null,
    hops: packet.hops,
    sequence,
    ts: packet.ts,
    startedAtSteadyMs: readTimeSteadyMs(incidentAgeSeconds, createdAtSteadyMs),
    sentAtSteadyMs: createdAtSteadyMs,
    isAgeLowerBound: isAgeLowerBound(packet),
    location,
  };
  if (!message.isAgeLowerBound) return message;
  // Both times derive from `createdAtSteadyMs`, and would be shown as exact.
  return {
    ...message,
    startedAtSteadyMs: null,
    location: location && { ...location, locatedAtSteadyMs: null },
  };
}

/**
 * Returns the unsigned packet that carries an inbox entry into the mesh. Its `ageSeconds` is a lower bound
 * of the age of the message; the ages of the incident and the location are exact.
 */
export function createForwardedPacket(entry: InboxEntry, origin: string, nowSteadyMs: number): Packet {
  const sentAtSteadyMs = entry.sentAtSteadyMs ?? entry.receivedAtSteadyMs;
  // `fixAgeSeconds` cannot be negative, so the copy is no older than its location.
  const createdAtSteadyMs = Math.max(sentAtSteadyMs, entry.location?.locatedAtSteadyMs ?? -Infinity);
  const packet: Packet = {
    v: 1,
    id: entry.id,
    origin,
    tag: entry.senderTag,
    text: getWireText(entry),
    ttl: MAX_TTL,
    hops: entry.channel === 'mesh' ? Math.min(entry.hops + 1, MAX_TTL) : 0,
    ts: entry.ts ?? UNKNOWN_TS,
    ageSeconds: getAgeSeconds(createdAtSteadyMs, nowSteadyMs),
  };
  if (entry.startedAtSteadyMs !== null) {
    packet.incidentAgeSeconds = getAgeSeconds(entry.startedAtSteadyMs, createdAtSteadyMs);
  }
  if (entry.kind === 'safe') return packet;

  const detailsCode = encodeDetails(entry.details);
  if (detailsCode !== 0) packet.details = detailsCode;
  if (entry.batteryPercent !== null) packet.batteryPercent = entry.batteryPercent;
  return { ...packet, ...createLocationFields(entry.location, createdAtSteadyMs) };
}

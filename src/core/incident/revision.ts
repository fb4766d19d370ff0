import type { MeasuredCoordinates } from '../geo/location';
import type { Packet, PacketContent } from '../mesh/packet';
import { createLocationFields, readPacketLocation } from '../mesh/packetMessage';
import { decodeDetails, encodeDetails, type IncidentDetails } from '../message/details';
import type { MessageKind } from '../message/message';
import { getMessageKind } from '../message/templates';
import { SECOND_MS } from '../time';

export interface IncidentLocation extends MeasuredCoordinates {
  locatedAtSteadyMs: number;
}

export interface IncidentContent {
  kind: MessageKind;
  text: string;
  details: IncidentDetails;
  senderTag: string | null;
  batteryPercent: number | null;
  location: IncidentLocation | null;
}

export interface RevisionTimes {
  /** The start of the incident. */
  startedAtSteadyMs: number;
  createdAtSteadyMs: number;
}

export interface IncidentRevision extends IncidentContent, RevisionTimes {
  /** The same for every revision of an incident. */
  id: string;
  packet: Packet;
}

type ContentFields = Omit<PacketContent, 'v' | 'id' | 'origin' | 'ts' | 'sequence' | 'publicKey'>;

/** Omits each optional field that has no value. */
export function createContentFields(content: IncidentContent, times: RevisionTimes): ContentFields {
  const { text, senderTag, batteryPercent, location } = content;
  const details = encodeDetails(content.details);
  const incidentAgeSeconds = Math.ceil((times.createdAtSteadyMs - times.startedAtSteadyMs) / SECOND_MS);
  return {
    text,
    tag: senderTag,
    ...createLocationFields(location, times.createdAtSteadyMs),
    ...(incidentAgeSeconds > 0 && { incidentAgeSeconds }),
    ...(details !== 0 && { details }),
    ...(batteryPercent !== null && { batteryPercent }),
  };
}

function readLocation(packet: Packet, createdAtSteadyMs: number): IncidentLocation | null {
  const location = readPacketLocation(packet, createdAtSteadyMs);
  return location && { ...location, locatedAtSteadyMs: location.locatedAtSteadyMs ?? createdAtSteadyMs };
}

/** The inverse of `createContentFields`, so a revision never differs from what its packet transmits. */
export function readRevision(packet: Packet, times: RevisionTimes): IncidentRevision {
  return {
    id: packet.id,
    kind: getMessageKind(packet.text),
    text: packet.text,
    details: decodeDetails(packet.details),
    senderTag: packet.tag ?? null,
    batteryPercent: typeof packet.batteryPercent === 'number' ? packet.batteryPercent : null,
    location: readLocation(packet, times.createdAtSteadyMs),
    startedAtSteadyMs: times.startedAtSteadyMs,
    createdAtSteadyMs: times.createdAtSteadyMs,
    packet,
  };
}

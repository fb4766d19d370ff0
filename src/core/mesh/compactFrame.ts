import { encodeCBOR } from '@levischuck/tiny-cbor';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { parseCbor } from './cbor';
import { decodeCompactPacket, encodeCompactPacket } from './compactPacket';
import {
  type Frame,
  type FrameEncoder,
  isIntegerInRange,
  parseTuples,
  type SummaryEntry,
  type TtlUpdate,
} from './frameTypes';
import { AUTHOR_TTL, MAX_SEQUENCE, MAX_TTL, MIN_REVISION } from './packet';
import { SHORT_ID_BYTE_COUNT } from './shortId';

/** The first byte of a frame. One CBOR item follows it. The relay ignores `phoneTest`. */
export const FRAME_TYPES = {
  packet: 1,
  summary: 2,
  acknowledgements: 3,
  ttlUpdates: 4,
  phoneTest: 5,
} as const;
/** About 770 bytes, so that no frame occupies a slow link for long. */
const ENTRIES_PER_FRAME = 64;

function addFrameType(frameType: number, body: Uint8Array): Uint8Array {
  return concatBytes(Uint8Array.of(frameType), body);
}

function encodeEntries(frameType: number, entries: readonly SummaryEntry[]): Uint8Array {
  const tuples = entries.map(({ shortId, revision, ttl }) => [hexToBytes(shortId), revision, ttl]);
  return addFrameType(frameType, encodeCBOR(tuples));
}

export function encodeTtlUpdates(updates: readonly TtlUpdate[]): Uint8Array {
  const tuples = updates.map(({ shortId, revision, ttl, hops }) => [
    hexToBytes(shortId),
    revision,
    ttl,
    hops,
  ]);
  return addFrameType(FRAME_TYPES.ttlUpdates, encodeCBOR(tuples));
}

export const COMPACT_ENCODER: FrameEncoder = {
  entriesPerFrame: ENTRIES_PER_FRAME,
  encodePacket: (packet) => addFrameType(FRAME_TYPES.packet, encodeCompactPacket(packet)),
  encodeSummary: (entries) => encodeEntries(FRAME_TYPES.summary, entries),
  encodeAcknowledgements: (entries) => encodeEntries(FRAME_TYPES.acknowledgements, entries),
};

function parseEntry([shortId, revision, ttl]: unknown[]): SummaryEntry | null {
  if (!(shortId instanceof Uint8Array) || shortId.length !== SHORT_ID_BYTE_COUNT) return null;
  if (!isIntegerInRange(revision, MIN_REVISION, MAX_SEQUENCE)) return null;
  return isIntegerInRange(ttl, 0, AUTHOR_TTL) ? { shortId: bytesToHex(shortId), revision, ttl } : null;
}

function parseTtlUpdate(tuple: unknown[]): TtlUpdate | null {
  const entry = parseEntry(tuple);
  const [, , ttl, hops] = tuple;
  const isValid = entry && isIntegerInRange(ttl, 1, MAX_TTL) && isIntegerInRange(hops, 0, MAX_TTL);
  return isValid ? { ...entry, hops } : null;
}

export function decodeCompactFrame(bytes: Uint8Array): Frame | null {
  const frameType = bytes[0];
  if (frameType === undefined) return null;
  const body = bytes.subarray(1);
  switch (frameType) {
    case FRAME_TYPES.packet: {
      const packet = decodeCompactPacket(body);
      return packet && { kind: 'packet', packet };
    }
    case FRAME_TYPES.summary: {
      const entries = parseTuples(parseCbor(body), parseEntry);
      return entries && { kind: 'summary', entries, isLast: entries.length < ENTRIES_PER_FRAME };
    }
    case FRAME_TYPES.acknowledgements: {
      const entries = parseTuples(parseCbor(body), parseEntry);
      return entries && { kind: 'acknowledgements', entries };
    }
    case FRAME_TYPES.ttlUpdates: {
      const updates = parseTuples(parseCbor(body), parseTtlUpdate);
      return updates && { kind: 'ttl-updates', updates };
    }
    default:
      return null;
  }
}

import { MESSAGE_ID_PATTERN } from '../message/message';
import {
  type Frame,
  type FrameEncoder,
  isIntegerInRange,
  type OutgoingEntry,
  parseTuples,
  type SummaryEntry,
} from './frameTypes';
import { AUTHOR_TTL, MAX_SEQUENCE } from './packet';
import { encodeJson, parsePacket } from './parsePacket';
import { computeShortId } from './shortId';

/** An entry takes at most 82 bytes, so this many always fit in a frame. */
const ENTRIES_PER_FRAME = 96;

function encodeSummary(entries: readonly OutgoingEntry[]): Uint8Array {
  const summary = entries.map(({ id, revision, ttl }) => [id, Math.max(revision, 0), ttl]);
  return encodeJson({ v: 1, summary });
}

export const JSON_ENCODER: FrameEncoder = {
  entriesPerFrame: ENTRIES_PER_FRAME,
  encodePacket: encodeJson,
  encodeSummary,
  encodeAcknowledgements: encodeSummary,
};

/** Returns undefined unless `bytes` is JSON in UTF-8. */
function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return undefined;
  }
}

/** JSON does not order unsigned packets, so `revision` is 0 for any of them. */
function parseEntry([id, sequence, ttl]: unknown[]): SummaryEntry | null {
  if (typeof id !== 'string' || !MESSAGE_ID_PATTERN.test(id)) return null;
  if (!isIntegerInRange(sequence, 0, MAX_SEQUENCE) || !isIntegerInRange(ttl, 0, AUTHOR_TTL)) return null;
  return { shortId: computeShortId(id), revision: sequence, ttl };
}

export function decodeJsonFrame(bytes: Uint8Array): Frame | null {
  const value = parseJson(bytes);
  const packet = parsePacket(value);
  if (packet) return { kind: 'packet', packet };
  const { v, summary } = (value ?? {}) as { v?: unknown; summary?: unknown };
  const entries = v === 1 ? parseTuples(summary, parseEntry) : null;
  return entries && { kind: 'summary', entries, isLast: entries.length !== ENTRIES_PER_FRAME };
}

import { type } from 'arktype';
import { MESSAGE_ID_PATTERN } from '../message/message';
import { countCodePoints, MAX_SENDER_TAG_LENGTH, MAX_TEXT_LENGTH } from '../message/text';
import { SECOND_MS } from '../time';
import { getSequence, MAX_TTL, type Packet, PACKET_LIFETIME_MS, type SummaryEntry } from './packet';

const MAX_FRAME_BYTES = 8192;
export const MAX_PACKET_BYTES = 2048;
/** An entry takes at most 82 bytes, so this many always fit in a frame. */
export const SUMMARY_ENTRIES_PER_FRAME = 96;

export type Frame =
  { kind: 'packet'; packet: Packet } | { kind: 'summary'; entries: SummaryEntry[] } | { kind: 'malformed' };

interface Validators {
  isPacket: (value: unknown) => value is Packet;
  isSummary: (value: unknown) => value is { summary: SummaryEntry[] };
}

let compiledValidators: Validators | undefined;

function createValidators(): Validators {
  const id = type('string').matching(MESSAGE_ID_PATTERN);
  const sequence = type('0 <= number.integer <= 2147483647');
  const packet = type({
    v: '1',
    id,
    origin: '1 <= string <= 64',
    'tag?': 'string | null',
    text: 'string >= 1',
    ttl: 'number.integer >= 1',
    hops: 'number.integer >= 0',
    ts: 'number.safe',
    'ageSeconds?': 'number >= 0',
    'replyTo?': id,
    'sequence?': sequence,
    'publicKey?': /^[0-9a-f]{64}$/,
    'signature?': /^[0-9a-f]{128}$/,
  });
  const summary = type({ v: '1', summary: type([id, sequence, 'number.integer >= 0']).array() });
  return { isPacket: packet.allows, isSummary: summary.allows };
}

/** Compiles the schemas on the first call, so that launch does not pay for it. */
export function compileValidators(): Validators {
  compiledValidators ??= createValidators();
  return compiledValidators;
}

/** Returns undefined unless `bytes` is JSON in UTF-8. */
function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return undefined;
  }
}

function encodeJson(value: object): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

function hasValidLengths({ text, tag }: Packet): boolean {
  return countCodePoints(text) <= MAX_TEXT_LENGTH && countCodePoints(tag ?? '') <= MAX_SENDER_TAG_LENGTH;
}

/** A sequence above 0, a key and a signature occur together or not at all. */
function hasConsistentSignatureFields(packet: Packet): boolean {
  const isSigned = getSequence(packet) > 0;
  return (packet.publicKey !== undefined) === isSigned && (packet.signature !== undefined) === isSigned;
}

function clampRelayFields(packet: Packet): Packet {
  return {
    ...packet,
    ttl: Math.min(packet.ttl, MAX_TTL),
    hops: Math.min(packet.hops, MAX_TTL),
    ageSeconds: Math.min(packet.ageSeconds ?? 0, PACKET_LIFETIME_MS / SECOND_MS),
  };
}

/** Never throws. It does not verify the signature. */
export function decodeFrame(bytes: Uint8Array): Frame {
  if (bytes.length > MAX_FRAME_BYTES) return { kind: 'malformed' };
  const value = parseJson(bytes);
  const validators = compileValidators();
  if (validators.isPacket(value)) {
    const isValid =
      bytes.length <= MAX_PACKET_BYTES && hasValidLengths(value) && hasConsistentSignatureFields(value);
    return isValid ? { kind: 'packet', packet: clampRelayFields(value) } : { kind: 'malformed' };
  }
  return validators.isSummary(value) ? { kind: 'summary', entries: value.summary } : { kind: 'malformed' };
}

export function encodePacket(packet: Packet): Uint8Array {
  return encodeJson(packet);
}

/** The last frame is never full, even if it must be empty, so the receiver knows that the summary is complete. */
export function encodeSummary(entries: readonly SummaryEntry[]): Uint8Array[] {
  const frames: Uint8Array[] = [];
  for (let start = 0; start <= entries.length; start += SUMMARY_ENTRIES_PER_FRAME) {
    frames.push(encodeJson({ v: 1, summary: entries.slice(start, start + SUMMARY_ENTRIES_PER_FRAME) }));
  }
  return frames;
}

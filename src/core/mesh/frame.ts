import { type } from 'arktype';
import { MESSAGE_ID_PATTERN } from '../message/message';
import { MAX_SEQUENCE, type Packet, type SummaryEntry } from './packet';
import { encodeJson, getPacketValidator, parsePacket } from './parsePacket';

export { MAX_PACKET_BYTES } from './parsePacket';

const MAX_FRAME_BYTES = 8192;
/** An entry takes at most 82 bytes, so this many always fit in a frame. */
export const SUMMARY_ENTRIES_PER_FRAME = 96;

export type Frame =
  { kind: 'packet'; packet: Packet } | { kind: 'summary'; entries: SummaryEntry[] } | { kind: 'malformed' };

let compiledValidator: ((value: unknown) => value is { summary: SummaryEntry[] }) | undefined;

function getSummaryValidator(): (value: unknown) => value is { summary: SummaryEntry[] } {
  const id = type('string').matching(MESSAGE_ID_PATTERN);
  const sequence = type('number.integer >= 0').atMost(MAX_SEQUENCE);
  return type({ v: '1', summary: type([id, sequence, 'number.integer >= 0']).array() }).allows;
}

export function compileValidators(): void {
  getPacketValidator();
  compiledValidator ??= getSummaryValidator();
}

/** Returns undefined unless `bytes` is JSON in UTF-8. */
function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return undefined;
  }
}

/** Never throws. It does not verify the signature. */
export function decodeFrame(bytes: Uint8Array): Frame {
  if (bytes.length > MAX_FRAME_BYTES) return { kind: 'malformed' };
  const value = parseJson(bytes);
  const packet = parsePacket(value);
  if (packet) return { kind: 'packet', packet };
  compiledValidator ??= getSummaryValidator();
  return compiledValidator(value) ? { kind: 'summary', entries: value.summary } : { kind: 'malformed' };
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

import crc24 from 'crc/calculators/crc24';
import type { ToneSequence } from '../synthesizeTones';
import { getToneSequence, type TreeCode } from '../treeCode/treeCode';
import {
  decodeStatusPayload,
  decodeTestPayload,
  encodeStatusPayload,
  PAYLOAD_BIT_COUNT,
  type StatusContent,
} from './statusPayload';

const RADIX = 8;
const BITS_PER_VALUE = 3;
const BITS_PER_BYTE = 8;
const CRC_BIT_COUNT = 24;

export const STATUS_CODE: TreeCode = {
  symbolDurationMs: 210,
  toneCount: 320,
  // An irregular order that avoids the whistle's band and the basic frame's tones, whose echoes precede it.
  syncTones: [131, 262, 17, 229, 66, 301, 152, 109, 283, 244],
  getRadix: () => RADIX,
};

export const STATUS_VALUE_COUNT = (CRC_BIT_COUNT + PAYLOAD_BIT_COUNT) / BITS_PER_VALUE;
export const STATUS_SYMBOL_COUNT = STATUS_CODE.syncTones.length + STATUS_VALUE_COUNT;
export const STATUS_FRAME_DURATION_MS = STATUS_SYMBOL_COUNT * STATUS_CODE.symbolDurationMs;

function splitBits(bits: string, groupLength: number): number[] {
  return Array.from({ length: Math.ceil(bits.length / groupLength) }, (_, index) =>
    parseInt(bits.slice(index * groupLength, (index + 1) * groupLength).padEnd(groupLength, '0'), 2),
  );
}

function computeCrcBits(payloadBits: string): string {
  const bytes = Uint8Array.from(splitBits(payloadBits, BITS_PER_BYTE));
  return crc24(bytes).toString(2).padStart(CRC_BIT_COUNT, '0');
}

/**
 * Returns the CRC, then the payload. With the CRC first, frames that differ in any field differ in nearly
 * every tone, so the receiver can select the frames to sum.
 */
export function encodeStatusValues(status: StatusContent): number[] {
  const payloadBits = encodeStatusPayload(status);
  return splitBits(computeCrcBits(payloadBits) + payloadBits, BITS_PER_VALUE);
}

/** Returns null when the CRC does not match. */
export function decodeStatusValues(values: readonly number[]): StatusContent | null {
  const bits = values.map((value) => value.toString(2).padStart(BITS_PER_VALUE, '0')).join('');
  const payloadBits = bits.slice(CRC_BIT_COUNT);
  if (!bits.startsWith(computeCrcBits(payloadBits))) return null;
  return decodeTestPayload(payloadBits) ?? decodeStatusPayload(payloadBits);
}

export function getStatusFrameTones(status: StatusContent): ToneSequence {
  return getToneSequence(STATUS_CODE, encodeStatusValues(status));
}

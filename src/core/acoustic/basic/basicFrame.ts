import crc8 from 'crc/calculators/crc8';
import { decodeCharacters, encodePayload } from '../frameText';
import type { ToneSequence } from '../synthesizeTones';

export const ZERO_TONE_HZ = 1800;
export const ONE_TONE_HZ = 2200;
export const BIT_DURATION_MS = 20;
export const BITS_PER_BYTE = 8;

const PREAMBLE_BYTES = [0x1a, 0xcf, 0xfc, 0x1d];
/** The preamble and the length byte. */
export const HEADER_BYTE_COUNT = PREAMBLE_BYTES.length + 1;
const CRC_BYTE_COUNT = 1;

function convertToBits(bytes: Iterable<number>): boolean[] {
  return Array.from(bytes).flatMap((byte) =>
    Array.from({ length: BITS_PER_BYTE }, (_, index) => (byte & (0x80 >> index)) !== 0),
  );
}

export const PREAMBLE_BITS: readonly boolean[] = convertToBits(PREAMBLE_BYTES);

/** Reads the byte at `byteIndex`, most significant bit first. */
export function readByte(bits: readonly boolean[], byteIndex: number): number {
  return bits
    .slice(byteIndex * BITS_PER_BYTE, (byteIndex + 1) * BITS_PER_BYTE)
    .reduce((byte, bit) => 2 * byte + Number(bit), 0);
}

export function getBasicFrameBitCount(textLength: number): number {
  return (HEADER_BYTE_COUNT + textLength + CRC_BYTE_COUNT) * BITS_PER_BYTE;
}

export function getBasicFrameDurationMs(textLength: number): number {
  return getBasicFrameBitCount(textLength) * BIT_DURATION_MS;
}

/** Returns the preamble, the length byte, the text and the CRC-8. */
export function encodeBasicFrame(text: string): Uint8Array {
  const payload = encodePayload(text);
  return Uint8Array.of(...PREAMBLE_BYTES, ...payload, crc8(payload));
}

/** Returns the text of a whole frame, or null when its length, characters or CRC are invalid. */
export function decodeBasicFrame(bits: readonly boolean[]): string | null {
  const bytes = Array.from({ length: bits.length / BITS_PER_BYTE }, (_, index) => readByte(bits, index));
  const payload = bytes.slice(PREAMBLE_BYTES.length, -CRC_BYTE_COUNT);
  const [textLength, ...codes] = payload;
  if (textLength !== codes.length || crc8(Uint8Array.from(payload)) !== bytes.at(-1)) return null;
  return decodeCharacters(codes);
}

export function getBasicFrameTones(frameBytes: Uint8Array): ToneSequence {
  return {
    frequenciesHz: convertToBits(frameBytes).map((bit) => (bit ? ONE_TONE_HZ : ZERO_TONE_HZ)),
    toneDurationMs: BIT_DURATION_MS,
  };
}

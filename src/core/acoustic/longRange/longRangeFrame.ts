import crc24 from 'crc/calculators/crc24';
import { decodeCharacters, encodePayload, FIRST_PRINTABLE_CODE, MAX_FRAME_TEXT_LENGTH } from '../frameText';
import type { ToneSequence } from '../synthesizeTones';
import { getToneSequence, type TreeCode } from '../treeCode/treeCode';

const DIGIT_RADIX = 10;
const DIGITS_PER_CHARACTER = 2;
const CRC_DIGIT_COUNT = 8;

export const LONG_RANGE_CODE: TreeCode = {
  symbolDurationMs: 70,
  toneCount: 160,
  // An irregular order that no sweep follows. None of the tones is near a tone of the basic frame.
  syncTones: [58, 111, 69, 147, 96, 9, 130, 31],
  // The first value is the text length minus 1.
  getRadix: (valueIndex) => (valueIndex === 0 ? MAX_FRAME_TEXT_LENGTH : DIGIT_RADIX),
};

/** Returns the number of symbols after the sync tones: the length, the text and the CRC. */
export function getValueCount(textLength: number): number {
  return 1 + textLength * DIGITS_PER_CHARACTER + CRC_DIGIT_COUNT;
}

export function getLongRangeSymbolCount(textLength: number): number {
  return LONG_RANGE_CODE.syncTones.length + getValueCount(textLength);
}

export function getLongRangeFrameDurationMs(textLength: number): number {
  return getLongRangeSymbolCount(textLength) * LONG_RANGE_CODE.symbolDurationMs;
}

function convertToDigits(value: number, digitCount: number): number[] {
  return Array.from(String(value).padStart(digitCount, '0'), Number);
}

export function encodeValues(text: string): number[] {
  const payload = encodePayload(text);
  const textDigits = Array.from(payload.subarray(1)).flatMap((code) =>
    convertToDigits(code - FIRST_PRINTABLE_CODE, DIGITS_PER_CHARACTER),
  );
  return [text.length - 1, ...textDigits, ...convertToDigits(crc24(payload), CRC_DIGIT_COUNT)];
}

/** Returns the text of a whole frame's values, or null when its characters or CRC are invalid. */
export function decodeValues(values: readonly number[]): string | null {
  const codes: number[] = [];
  for (let index = 1; index < values.length - CRC_DIGIT_COUNT; index += DIGITS_PER_CHARACTER) {
    codes.push(FIRST_PRINTABLE_CODE + DIGIT_RADIX * (values[index] ?? 0) + (values[index + 1] ?? 0));
  }
  const receivedCrc = Number(values.slice(-CRC_DIGIT_COUNT).join(''));
  return crc24(Uint8Array.of(codes.length, ...codes)) === receivedCrc ? decodeCharacters(codes) : null;
}

export function getLongRangeFrameTones(text: string): ToneSequence {
  return getToneSequence(LONG_RANGE_CODE, encodeValues(text));
}

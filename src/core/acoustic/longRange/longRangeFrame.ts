import crc24 from 'crc/calculators/crc24';
import { decodeCharacters, encodePayload, FIRST_PRINTABLE_CODE, MAX_FRAME_TEXT_LENGTH } from '../frameText';
import type { ToneSequence } from '../synthesizeTones';

export const SYMBOL_DURATION_MS = 70;
export const TONE_COUNT = 160;
const LOWEST_TONE_HZ = 1500;
const TONE_SPACING_HZ = 15.625;

/** An irregular order that no sweep follows. None of the tones is near a tone of the basic frame. */
export const SYNC_TONES: readonly number[] = [58, 111, 69, 147, 96, 9, 130, 31];
export const INITIAL_STATE = 0;

const DIGIT_RADIX = 10;
const DIGITS_PER_CHARACTER = 2;
const CRC_DIGIT_COUNT = 8;

export function getToneFrequencyHz(tone: number): number {
  return LOWEST_TONE_HZ + tone * TONE_SPACING_HZ;
}

/** Returns the number of symbols after the sync tones: the length, the text and the CRC. */
export function getValueCount(textLength: number): number {
  return 1 + textLength * DIGITS_PER_CHARACTER + CRC_DIGIT_COUNT;
}

export function getLongRangeFrameDurationMs(textLength: number): number {
  return (SYNC_TONES.length + getValueCount(textLength)) * SYMBOL_DURATION_MS;
}

/** Returns the number of possible values at `valueIndex`. The first value is the text length minus 1. */
export function getRadix(valueIndex: number): number {
  return valueIndex === 0 ? MAX_FRAME_TEXT_LENGTH : DIGIT_RADIX;
}

/** Returns the tone that carries `value`. The state selects one of the evenly spaced sets of `radix` tones. */
export function getTone(state: number, value: number, radix: number): number {
  return (state + (value * TONE_COUNT) / radix) % TONE_COUNT;
}

/**
 * Hashes `value` into the 30-bit encoder state. Every later tone therefore depends on it, which is the
 * redundancy that corrects errors.
 */
export function getNextState(state: number, value: number): number {
  const product = Math.imul(state + value + 1, 0x9e3779b1);
  return Math.imul(product ^ (product >>> 15), 0x85ebca6b) >>> 2;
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

/** Returns the tone index of each symbol, sync tones included. */
export function encodeLongRangeFrame(text: string): number[] {
  const tones = [...SYNC_TONES];
  let state = INITIAL_STATE;
  for (const [valueIndex, value] of encodeValues(text).entries()) {
    tones.push(getTone(state, value, getRadix(valueIndex)));
    state = getNextState(state, value);
  }
  return tones;
}

export function getLongRangeFrameTones(text: string): ToneSequence {
  return {
    frequenciesHz: encodeLongRangeFrame(text).map(getToneFrequencyHz),
    toneDurationMs: SYMBOL_DURATION_MS,
  };
}

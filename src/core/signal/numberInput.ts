import type { NumberRange } from '../numberRange';
import { METRONOME_TEMPO_RANGE_BPM, TONE_FREQUENCY_RANGE_HZ } from './toneRanges';

export type NumberError =
  | { reason: 'empty' | 'not-a-number' | 'not-an-integer' }
  | { reason: 'out-of-range'; min: number; max: number };

export type ParsedNumber = { isValid: true; value: number } | { isValid: false; error: NumberError };

const GROUPED_INTEGER = /^[1-9]\d{0,2}([,.'’]\d{3})+$/;
const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?|\d*[.,]\d+)$/;
const KILOHERTZ_SUFFIX = /k(hz)?$/;
const MAX_INPUT_LENGTH = 32;

/** NFKC folds full-width digits and units. */
function normalizeInput(input: string): string {
  return input.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

/** Returns NaN for other text. The exponent is applied in decimal, so that 1.005 kHz is exactly 1005. */
function convertDecimal(text: string, exponent: number): number {
  if (text.length > MAX_INPUT_LENGTH || !DECIMAL_NUMBER.test(text)) return NaN;
  return Number(`${text.replace(',', '.')}e${exponent}`);
}

function convertNumber(text: string): number {
  return GROUPED_INTEGER.test(text) ? Number(text.replace(/\D/g, '')) : convertDecimal(text, 0);
}

function validateInteger(text: string, value: number, { min, max }: NumberRange): ParsedNumber {
  if (text === '') return { isValid: false, error: { reason: 'empty' } };
  if (Number.isNaN(value)) return { isValid: false, error: { reason: 'not-a-number' } };
  if (value < min || value > max) return { isValid: false, error: { reason: 'out-of-range', min, max } };
  if (!Number.isInteger(value)) return { isValid: false, error: { reason: 'not-an-integer' } };
  return { isValid: true, value };
}

/** Accepts whole hertz, such as `440`, `1,000 Hz` or `2.5 kHz`. */
export function parseFrequencyHz(input: string): ParsedNumber {
  const text = normalizeInput(input);
  const value = KILOHERTZ_SUFFIX.test(text)
    ? convertDecimal(text.replace(KILOHERTZ_SUFFIX, ''), 3)
    : convertNumber(text.replace(/hz$/, ''));
  return validateInteger(text, value, TONE_FREQUENCY_RANGE_HZ);
}

/** Accepts whole beats per minute, such as `120` or `120 BPM`. */
export function parseTempoBpm(input: string): ParsedNumber {
  const text = normalizeInput(input);
  return validateInteger(text, convertNumber(text.replace(/bpm$/, '')), METRONOME_TEMPO_RANGE_BPM);
}

/** Both bounds are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
}

export const TONE_FREQUENCY_RANGE_HZ: NumberRange = { min: 200, max: 8000 };
export const METRONOME_TEMPO_RANGE_BPM: NumberRange = { min: 20, max: 300 };

export type NumberError =
  | { reason: 'empty' | 'not-a-number' | 'not-an-integer' }
  | { reason: 'out-of-range'; min: number; max: number };

export type ParsedNumber = { isValid: true; value: number } | { isValid: false; error: NumberError };

const GROUPED_INTEGER = /^[1-9]\d{0,2}([,.'’]\d{3})+$/;
const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?|\d*[.,]\d+)$/;
const KILOHERTZ_SUFFIX = /k(hz)?$/;
const MAX_INPUT_LENGTH = 32;

/** Returns the nearest value in `range`. */
export function clampToRange(value: number, { min, max }: NumberRange): number {
  if (Number.isNaN(value)) throw new RangeError(`value must be between ${min} and ${max}; received NaN`);
  return Math.min(Math.max(value, min), max);
}

/** Returns `first`, `first + step` and so on, up to and including `last`. */
export function listSteps(first: number, last: number, step: number): number[] {
  return Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step);
}

/** The steps widen with the frequency, because pitch is heard on a logarithmic scale. */
export function listFrequenciesHz(): number[] {
  const { min, max } = TONE_FREQUENCY_RANGE_HZ;
  return [...listSteps(min, 990, 10), ...listSteps(1000, 2950, 50), ...listSteps(3000, max, 100)];
}

export function listTemposBpm(): number[] {
  return listSteps(METRONOME_TEMPO_RANGE_BPM.min, METRONOME_TEMPO_RANGE_BPM.max, 1);
}

/** Returns the neighbours of `value` in the ascending `steps`. Each is undefined at that end of the list. */
export function getAdjacentSteps(
  steps: readonly number[],
  value: number,
): { lower: number | undefined; higher: number | undefined } {
  return { lower: steps.filter((step) => step < value).pop(), higher: steps.find((step) => step > value) };
}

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

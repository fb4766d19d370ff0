import type { Pattern } from './pattern';

const MORSE_UNIT_MS = 200;
const DOT_MS = MORSE_UNIT_MS;
const DASH_MS = 3 * MORSE_UNIT_MS;
const ELEMENT_GAP_MS = MORSE_UNIT_MS;
const LETTER_GAP_MS = 3 * MORSE_UNIT_MS;
const REPEAT_GAP_MS = 7 * MORSE_UNIT_MS;

const LETTER_S = [DOT_MS, ELEMENT_GAP_MS, DOT_MS, ELEMENT_GAP_MS, DOT_MS];
const LETTER_O = [DASH_MS, ELEMENT_GAP_MS, DASH_MS, ELEMENT_GAP_MS, DASH_MS];

export const MORSE_SOS_PATTERN: Pattern = [
  ...LETTER_S,
  LETTER_GAP_MS,
  ...LETTER_O,
  LETTER_GAP_MS,
  ...LETTER_S,
  REPEAT_GAP_MS,
];

/** One second every 10 s, six times, then a minute of silence. The period is 111 s. */
export const ALPINE_DISTRESS_PATTERN: Pattern = [
  1000, 9000, 1000, 9000, 1000, 9000, 1000, 9000, 1000, 9000, 1000, 60_000,
];

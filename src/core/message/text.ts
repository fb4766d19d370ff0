export const MAX_TEXT_LENGTH = 140;
export const MAX_SENDER_TAG_LENGTH = 16;

const LINE_BREAKS_AND_TABS = /[\t\n\v\f\r\u0085\u2028\u2029]+/g;
const CONTROL_AND_BIDI_CHARACTERS = /[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;
/** With the `u` flag this range matches only unpaired surrogates, which UTF-8 cannot encode. */
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

export type TextError =
  | { reason: 'empty' }
  | { reason: 'too-long'; length: number; maxLength: number }
  | { reason: 'forbidden-character'; character: string };

export type ParsedText = { isValid: true; text: string } | { isValid: false; error: TextError };

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns single-line text without control or bidirectional-override characters. */
export function sanitizeText(text: string): string {
  return text
    .replace(LINE_BREAKS_AND_TABS, ' ')
    .replace(CONTROL_AND_BIDI_CHARACTERS, '')
    .replace(LONE_SURROGATES, '\uFFFD')
    .trim();
}

/** Returns the canonical form of typed text: sanitised and in NFC. */
export function normalizeText(input: string): string {
  return sanitizeText(input).normalize('NFC');
}

/** Accepts typed text of 1 to `maxLength` code points after normalisation. */
export function parseText(input: string, maxLength: number): ParsedText {
  const text = normalizeText(input);
  const length = countCodePoints(text);
  if (length === 0) return { isValid: false, error: { reason: 'empty' } };
  if (length > maxLength) return { isValid: false, error: { reason: 'too-long', length, maxLength } };
  return { isValid: true, text };
}

/** Accepts an empty tag. NFKC folds full-width forms; `|` is the QR field separator. */
export function parseSenderTag(input: string): ParsedText {
  const tag = sanitizeText(input.normalize('NFKC'))
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ');
  if (tag === '') return { isValid: true, text: '' };
  if (tag.includes('|')) return { isValid: false, error: { reason: 'forbidden-character', character: '|' } };
  return parseText(tag, MAX_SENDER_TAG_LENGTH);
}

export const MAX_TEXT_LENGTH = 140;
export const MAX_SENDER_TAG_LENGTH = 16;

const LINE_BREAKS_AND_TABS = /[\t\n\v\f\r\u0085\u2028\u2029]+/g;
const LINE_BREAK = /\r\n|[\v\f\r\u0085\u2028\u2029]/g;
/** Excludes the line feed and the tab. */
const CONTROL_AND_BIDI_CHARACTERS = /(?![\n\t])[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;
/** With the `u` flag this range matches only unpaired surrogates, which UTF-8 cannot encode. */
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;
const BLANK_TEXT = /^[\s\p{Cf}\p{Default_Ignorable_Code_Point}]*$/u;
const FULL_AND_HALF_WIDTH_FORMS = /[\uFF00-\uFFEF]+/g;

export type TextError =
  | { reason: 'empty' }
  | { reason: 'too-long'; length: number; maxLength: number }
  | { reason: 'forbidden-character'; character: string };

export type ParsedText = { isValid: true; text: string } | { isValid: false; error: TextError };

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes control and bidirectional-override characters, but keeps tabs, and line breaks as `\n`. */
export function sanitizeMultilineText(text: string): string {
  return text
    .replace(LINE_BREAK, '\n')
    .replace(CONTROL_AND_BIDI_CHARACTERS, '')
    .replace(LONE_SURROGATES, '\uFFFD')
    .trim();
}

/** Returns single-line text without control or bidirectional-override characters. */
export function sanitizeText(text: string): string {
  return sanitizeMultilineText(text.replace(LINE_BREAKS_AND_TABS, ' '));
}

/** Whether `text` has only whitespace and invisible characters. */
export function isBlankText(text: string): boolean {
  return BLANK_TEXT.test(text);
}

/** Returns the canonical form of typed text: sanitised and in NFC. */
export function normalizeText(input: string): string {
  return sanitizeText(input).normalize('NFC');
}

function validateLength(text: string, maxLength: number): ParsedText {
  if (isBlankText(text)) return { isValid: false, error: { reason: 'empty' } };
  const length = countCodePoints(text);
  if (length > maxLength) return { isValid: false, error: { reason: 'too-long', length, maxLength } };
  return { isValid: true, text };
}

/** Accepts typed text of 1 to `maxLength` code points after normalisation. */
export function parseText(input: string, maxLength: number): ParsedText {
  return validateLength(normalizeText(input), maxLength);
}

/** As `parseText`, but keeps line breaks and tabs. */
export function parseMultilineText(input: string, maxLength: number): ParsedText {
  return validateLength(sanitizeMultilineText(input).normalize('NFC'), maxLength);
}

/** Returns a tag as it is displayed and sent: sanitised, or null if it is blank. */
export function sanitizeSenderTag(senderTag: string | null): string | null {
  const tag = sanitizeText(senderTag ?? '');
  return isBlankText(tag) ? null : tag;
}

/** Accepts an empty tag. Refuses `|`, the QR field separator. */
export function parseSenderTag(input: string): ParsedText {
  // NFKC on the whole tag would also decompose Thai vowels and turn ´ into a space with an accent.
  const tag = sanitizeText(input)
    .replace(FULL_AND_HALF_WIDTH_FORMS, (forms) => forms.normalize('NFKC'))
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ');
  if (isBlankText(tag)) return { isValid: true, text: '' };
  if (tag.includes('|')) return { isValid: false, error: { reason: 'forbidden-character', character: '|' } };
  return parseText(tag, MAX_SENDER_TAG_LENGTH);
}

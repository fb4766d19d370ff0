import { countCodePoints, type ParsedText, parseMultilineText } from '../message/text';
import { createQrCodeSeries, type QrCode } from './qrCode';
import { countUtf8Bytes } from './utf8';

/** In code points. At 4 bytes each, the text still fits one code, whose capacity is 2,953 bytes. */
export const MAX_MAKER_TEXT_LENGTH = 500;

/** A larger code has modules under 2.6 points wide on the smallest screen, and decodes unreliably. */
const MAX_RELIABLE_BYTE_COUNT = 900;

export interface SavedQrCode {
  id: string;
  text: string;
  createdAt: number;
}

export function parseMakerText(input: string): ParsedText {
  return parseMultilineText(input, MAX_MAKER_TEXT_LENGTH);
}

/** Returns the length that the limit applies to. */
export function countMakerTextLength(input: string): number {
  const parsed = parseMakerText(input);
  if (parsed.isValid) return countCodePoints(parsed.text);
  return parsed.error.reason === 'too-long' ? parsed.error.length : 0;
}

/** Returns whether `text` should be shown as numbered parts by default, because its one code is hard to scan. */
export function isSingleCodeDense(text: string): boolean {
  return countUtf8Bytes(text) > MAX_RELIABLE_BYTE_COUNT;
}

/** Returns parts prefixed `1/2 `, or the one plain code if `text` has at most 300 bytes. */
export function createNumberedCodes(text: string): QrCode[] {
  return createQrCodeSeries(text, (numbering) => `${numbering} `);
}

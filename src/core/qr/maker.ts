import { countCodePoints, type ParsedText, parseMultilineText } from '../message/text';
import type { QrPart } from './payload';
import { createQrCodeSeries, MAX_CODE_BYTE_COUNT, type QrCode } from './qrCode';
import { countUtf8Bytes } from './utf8';

/** In code points. At 4 bytes each, the text still fits one code, whose capacity is 2,953 bytes. */
export const MAX_MAKER_TEXT_LENGTH = 500;

/** A larger code has modules under 2.6 points wide on the smallest screen, and decodes unreliably. */
const MAX_RELIABLE_BYTE_COUNT = 900;

const NUMBERED_PART_PATTERN = /^([1-9])\/([2-9]) ([^]+)$/;
/** A part has about half of 300 bytes or more, so a short text such as "1/2 price" is not one. */
const MIN_CHUNK_BYTE_COUNT = 120;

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

/** Returns null unless `content` is a part from `createNumberedCodes`. */
export function decodeNumberedPart(content: string): QrPart | null {
  if (countUtf8Bytes(content) > MAX_CODE_BYTE_COUNT) return null;
  const [, partNumber, partCount, chunk] = NUMBERED_PART_PATTERN.exec(content) ?? [];
  if (chunk === undefined || countUtf8Bytes(chunk) < MIN_CHUNK_BYTE_COUNT) return null;
  if (Number(partNumber) > Number(partCount)) return null;
  return { seriesId: ':text', partNumber: Number(partNumber), partCount: Number(partCount), chunk };
}

import { type ParsedText, parseMultilineText } from '../message/text';
import { createQrCodeSeries, type QrCode } from './qrCode';

/** In code points. At 4 bytes each, the text still fits one code, whose capacity is 2,953 bytes. */
export const MAX_MAKER_TEXT_LENGTH = 500;

export interface SavedQrCode {
  id: string;
  text: string;
  createdAt: number;
}

export function parseMakerText(input: string): ParsedText {
  return parseMultilineText(input, MAX_MAKER_TEXT_LENGTH);
}

/** Returns parts prefixed `1/2 `, or the one plain code if `text` has at most 300 bytes. */
export function createNumberedCodes(text: string): QrCode[] {
  return createQrCodeSeries(text, (numbering) => `${numbering} `);
}

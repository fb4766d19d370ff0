import { countUtf8Bytes, splitIntoChunks } from './utf8';

/** The size limit of a message's code and of each numbered part, header included. */
export const MAX_CODE_BYTE_COUNT = 300;

/** How long the carousel shows each code. */
export const CODE_DISPLAY_MS = 2000;

type ErrorCorrectionLevel = 'L' | 'M';

/** The rendering parameters of one code. */
export interface QrCode {
  content: string;
  errorCorrectionLevel: ErrorCorrectionLevel;
}

/** Level M tolerates glare and a cracked screen. A larger code takes L, because module size limits it first. */
function getDefaultLevel(content: string): ErrorCorrectionLevel {
  return countUtf8Bytes(content) > MAX_CODE_BYTE_COUNT ? 'L' : 'M';
}

export function createQrCode(content: string, errorCorrectionLevel = getDefaultLevel(content)): QrCode {
  return { content, errorCorrectionLevel };
}

/** Returns one code if `text` fits, else parts that each start with `formatHeader('1/2')`. */
export function createQrCodeSeries(text: string, formatHeader: (numbering: string) => string): QrCode[] {
  if (countUtf8Bytes(text) <= MAX_CODE_BYTE_COUNT) return [createQrCode(text)];
  const chunks = splitIntoChunks(text, MAX_CODE_BYTE_COUNT - countUtf8Bytes(formatHeader('9/9')));
  return chunks.map((chunk, index) => createQrCode(formatHeader(`${index + 1}/${chunks.length}`) + chunk));
}

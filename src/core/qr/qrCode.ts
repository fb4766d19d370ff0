import { countUtf8Bytes, splitIntoChunks } from './utf8';

/** The size limit of a message's code and of each numbered part, header included. */
const MAX_CODE_BYTE_COUNT = 300;

/** How long the carousel shows each code. */
export const CODE_DISPLAY_MS = 2000;

const QUIET_ZONE_MODULE_COUNT = 4;

// Symbol geometry and encoding modes of ISO/IEC 18004.
const VERSION_1_WIDTH_MODULES = 21;
const MODULES_PER_VERSION = 4;
const MIN_FUNCTION_MODULE_COUNT = 233;
const MAX_DATA_RATIO = { L: 0.81, M: 0.65 };
const BITS_PER_DIGIT = 10 / 3;
const BITS_PER_ALPHANUMERIC = 11 / 2;
const BITS_PER_BYTE = 8;

type ErrorCorrectionLevel = 'L' | 'M';

/** What a renderer needs to draw one code. */
export interface QrCode {
  content: string;
  errorCorrectionLevel: ErrorCorrectionLevel;
  /** The margin on each side, as a fraction of the symbol's width. It is at least four modules. */
  quietZoneRatio: number;
}

/** Returns the size of `content` with each character in its densest encoding mode. */
function getMinBitCount(content: string): number {
  const digitCount = content.match(/\d/g)?.length ?? 0;
  const alphanumericCount = content.match(/[A-Z $%*+./:-]/g)?.length ?? 0;
  const byteCount = countUtf8Bytes(content) - digitCount - alphanumericCount;
  return digitCount * BITS_PER_DIGIT + alphanumericCount * BITS_PER_ALPHANUMERIC + byteCount * BITS_PER_BYTE;
}

/** Returns a lower bound of the symbol's width in modules, which the renderer does not report. */
function getMinWidthModules(content: string, level: ErrorCorrectionLevel): number {
  const moduleCount = getMinBitCount(content) / MAX_DATA_RATIO[level] + MIN_FUNCTION_MODULE_COUNT;
  const versionIndex = Math.ceil((Math.sqrt(moduleCount) - VERSION_1_WIDTH_MODULES) / MODULES_PER_VERSION);
  return VERSION_1_WIDTH_MODULES + Math.max(0, versionIndex) * MODULES_PER_VERSION;
}

/** Level M tolerates glare and a cracked screen. A larger code takes L, because module size limits it first. */
function getDefaultLevel(content: string): ErrorCorrectionLevel {
  return countUtf8Bytes(content) > MAX_CODE_BYTE_COUNT ? 'L' : 'M';
}

export function createQrCode(content: string, errorCorrectionLevel = getDefaultLevel(content)): QrCode {
  const quietZoneRatio = QUIET_ZONE_MODULE_COUNT / getMinWidthModules(content, errorCorrectionLevel);
  return { content, errorCorrectionLevel, quietZoneRatio };
}

/** Returns one code if `text` fits, else parts that each start with `formatHeader('1/2')`. */
export function createQrCodeSeries(text: string, formatHeader: (numbering: string) => string): QrCode[] {
  if (countUtf8Bytes(text) <= MAX_CODE_BYTE_COUNT) return [createQrCode(text)];
  const chunks = splitIntoChunks(text, MAX_CODE_BYTE_COUNT - countUtf8Bytes(formatHeader('9/9')));
  return chunks.map((chunk, index) => createQrCode(formatHeader(`${index + 1}/${chunks.length}`) + chunk));
}

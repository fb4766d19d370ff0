import { encodeCBOR } from '@levischuck/tiny-cbor';
import { concatBytes } from '@noble/hashes/utils.js';
import { parseCbor } from '../mesh/cbor';
import { FRAME_TYPES } from '../mesh/compactFrame';
import { isIntegerInRange } from '../mesh/frameTypes';

export const TEST_ID_BYTE_COUNT = 4;

const TEST_ID_DIGIT_COUNT = 4;
const TEST_ID_VALUE_COUNT = 10 ** TEST_ID_DIGIT_COUNT;
const MAX_SIGNAL_CODE = 2 * TEST_ID_VALUE_COUNT - 1;
/** Product names, which no language translates. */
const PLATFORM_NAMES = { android: 'Android', ios: 'iPhone' } as const;
/** A phone outside the test shows the code as plain text, so it reads as a sentence. */
const QR_PREFIX = 'Test, not an emergency - ';
const PHONE_NAME_PATTERN = /^(Android|iPhone) (\d{4})$/;

/** The only data that a phone test transmits. */
export interface TestSignal {
  platform: keyof typeof PLATFORM_NAMES;
  /** Four decimal digits, random for each opening of the test. */
  testId: string;
}

export interface TestFrame {
  signal: TestSignal;
  /** For how long the sender has run the test with its mesh running. */
  elapsedMs: number;
}

function formatTestId(value: number): string {
  return String(value % TEST_ID_VALUE_COUNT).padStart(TEST_ID_DIGIT_COUNT, '0');
}

export function createTestSignal(platform: TestSignal['platform'], randomBytes: Uint8Array): TestSignal {
  return { platform, testId: formatTestId(randomBytes.reduce((value, byte) => value * 256 + byte, 0)) };
}

/** Such as `iPhone 4821`. */
export function getPhoneName({ platform, testId }: TestSignal): string {
  return `${PLATFORM_NAMES[platform]} ${testId}`;
}

/** The integer that the radio frame and the status frame carry. */
export function encodeSignalCode({ platform, testId }: TestSignal): number {
  return 2 * Number(testId) + (platform === 'ios' ? 1 : 0);
}

export function decodeSignalCode(code: number): TestSignal {
  return { platform: code % 2 === 1 ? 'ios' : 'android', testId: formatTestId(Math.floor(code / 2)) };
}

export function encodeTestFrame({ signal, elapsedMs }: TestFrame): Uint8Array {
  const body = encodeCBOR([encodeSignalCode(signal), Math.round(elapsedMs)]);
  return concatBytes(Uint8Array.of(FRAME_TYPES.phoneTest), body);
}

/** Returns null for any other frame. Never throws. */
export function decodeTestFrame(bytes: Uint8Array): TestFrame | null {
  const body = bytes[0] === FRAME_TYPES.phoneTest ? parseCbor(bytes.subarray(1)) : null;
  if (!Array.isArray(body)) return null;
  const [code, elapsedMs] = body;
  if (!isIntegerInRange(code, 0, MAX_SIGNAL_CODE)) return null;
  if (!isIntegerInRange(elapsedMs, 0, Number.MAX_SAFE_INTEGER)) return null;
  return { signal: decodeSignalCode(code), elapsedMs };
}

export function encodeTestQrContent(signal: TestSignal): string {
  return QR_PREFIX + getPhoneName(signal);
}

/** Returns null for any other content. */
export function decodeTestQrContent(content: string): TestSignal | null {
  if (!content.startsWith(QR_PREFIX)) return null;
  const [, platformName, testId] = PHONE_NAME_PATTERN.exec(content.slice(QR_PREFIX.length)) ?? [];
  if (testId === undefined) return null;
  return { platform: platformName === PLATFORM_NAMES.ios ? 'ios' : 'android', testId };
}

export const MAX_FRAME_TEXT_LENGTH = 32;
export const FIRST_PRINTABLE_CODE = 0x20;
const LAST_PRINTABLE_CODE = 0x7e;

export function isPrintableCode(code: number): boolean {
  return code >= FIRST_PRINTABLE_CODE && code <= LAST_PRINTABLE_CODE;
}

export function isValidTextLength(length: number): boolean {
  return length >= 1 && length <= MAX_FRAME_TEXT_LENGTH;
}

/** Returns the length byte and the character codes: the bytes that the CRC of either frame covers. */
export function encodePayload(text: string): Uint8Array {
  const codes = Array.from(text, (character) => character.charCodeAt(0));
  if (!isValidTextLength(codes.length) || !codes.every(isPrintableCode)) {
    throw new RangeError(
      `text must be 1 to ${MAX_FRAME_TEXT_LENGTH} printable ASCII characters; received ${JSON.stringify(text)}`,
    );
  }
  return Uint8Array.of(codes.length, ...codes);
}

/** Returns null when a code is not printable ASCII. */
export function decodeCharacters(codes: readonly number[]): string | null {
  return codes.every(isPrintableCode) ? String.fromCharCode(...codes) : null;
}

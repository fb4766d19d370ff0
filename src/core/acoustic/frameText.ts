export const MAX_FRAME_TEXT_LENGTH = 32;
export const FIRST_PRINTABLE_CODE = 0x20;
const LAST_PRINTABLE_CODE = 0x7e;

function isPrintableCode(code: number): boolean {
  return code >= FIRST_PRINTABLE_CODE && code <= LAST_PRINTABLE_CODE;
}

export function isValidTextLength(length: number): boolean {
  return length >= 1 && length <= MAX_FRAME_TEXT_LENGTH;
}

function createTextError(text: string, problem: string): RangeError {
  return new RangeError(
    `text must be 1 to ${MAX_FRAME_TEXT_LENGTH} printable ASCII characters; ${JSON.stringify(text)} ${problem}`,
  );
}

function formatCodePoint(character: string): string {
  return `U+${(character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0')}`;
}

/** Returns the first character that is not printable ASCII. */
export function findUnsupportedCharacter(text: string): string | undefined {
  return Array.from(text).find((character) => !isPrintableCode(character.charCodeAt(0)));
}

/** Returns the length byte and the character codes: the bytes that the CRC of either frame covers. */
export function encodePayload(text: string): Uint8Array {
  const character = findUnsupportedCharacter(text);
  if (character !== undefined) {
    throw createTextError(text, `contains ${JSON.stringify(character)} (${formatCodePoint(character)})`);
  }
  if (!isValidTextLength(text.length)) throw createTextError(text, `has ${text.length}`);
  return Uint8Array.of(text.length, ...new TextEncoder().encode(text));
}

/** Returns null when a code is not printable ASCII. */
export function decodeCharacters(codes: readonly number[]): string | null {
  return codes.every(isPrintableCode) ? String.fromCharCode(...codes) : null;
}

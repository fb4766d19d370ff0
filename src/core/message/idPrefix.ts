import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const PREFIX_LENGTH = 8;
const LEADING_HEX_DIGITS = /^[0-9a-f]{8}/;

/** Returns the first 32 bits of `id` as 8 hexadecimal digits. An id of another form is hashed first. */
export function getIdPrefix(id: string): string {
  const hexDigits = LEADING_HEX_DIGITS.test(id) ? id : bytesToHex(sha256(utf8ToBytes(id)));
  return hexDigits.slice(0, PREFIX_LENGTH);
}

export function isIdPrefix(id: string): boolean {
  return id.length === PREFIX_LENGTH && LEADING_HEX_DIGITS.test(id);
}

/** Returns whether the ids are equal, or one is the prefix of the other. */
export function isSameIncident(firstId: string, secondId: string): boolean {
  if (firstId === secondId) return true;
  return (isIdPrefix(firstId) || isIdPrefix(secondId)) && getIdPrefix(firstId) === getIdPrefix(secondId);
}

import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const SHORT_ID_BYTE_COUNT = 8;

/** Returns the hexadecimal form of the hash that stands for `id` in compact frames. */
export function computeShortId(id: string): string {
  return bytesToHex(sha256(utf8ToBytes(id)).subarray(0, SHORT_ID_BYTE_COUNT));
}

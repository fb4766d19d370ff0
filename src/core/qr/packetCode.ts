import { sha256 } from '@noble/hashes/sha2.js';
import { base32nopad } from '@scure/base';
import { decodeCompactPacket, encodeCompactPacket } from '../mesh/compactPacket';
import type { Packet } from '../mesh/packet';
import type { QrPart } from './payload';
import { createQrCode, type QrCode } from './qrCode';

// Every character is in the alphanumeric mode of QR, which takes 5.5 bits for 5 bits of Base32.
const CODE_PREFIX = 'SOS2:';
const PART_PATTERN = /^SOS2P:([A-Z2-7]{8}):([1-9])\/([1-9]):(\S+)$/;
const DIGEST_BYTE_COUNT = 5;
/** With the header of a part, this keeps a code within the 69 modules of a 300-byte one. */
const MAX_CHUNK_LENGTH = 440;
const MAX_PART_COUNT = 9;

/** Returns `SOS2:` and the compact packet in Base32. */
export function encodePacketCode(packet: Packet): string {
  return CODE_PREFIX + base32nopad.encode(encodeCompactPacket(packet));
}

/** Returns one code, or parts `SOS2P:digest:1/2:chunk`. Returns none if `packet` needs more than 9 parts. */
export function createPacketCodes(packet: Packet): QrCode[] {
  const content = encodePacketCode(packet);
  const partCount = Math.ceil(content.length / MAX_CHUNK_LENGTH);
  if (partCount === 1) return [createQrCode(content, 'M')];
  if (partCount > MAX_PART_COUNT) return [];

  // The digest distinguishes the parts of two revisions.
  const digest = base32nopad.encode(sha256(new TextEncoder().encode(content)).slice(0, DIGEST_BYTE_COUNT));
  const chunkLength = Math.ceil(content.length / partCount);
  return Array.from({ length: partCount }, (_, index) => {
    const chunk = content.slice(index * chunkLength, (index + 1) * chunkLength);
    return createQrCode(`SOS2P:${digest}:${index + 1}/${partCount}:${chunk}`, 'M');
  });
}

/** Returns null unless `content` encodes a valid packet. It does not verify the signature. */
export function decodePacketCode(content: string): Packet | null {
  const code = content.trim();
  if (!code.startsWith(CODE_PREFIX)) return null;
  try {
    return decodeCompactPacket(base32nopad.decode(code.slice(CODE_PREFIX.length)));
  } catch {
    // `base32nopad.decode` throws for a character outside its alphabet.
    return null;
  }
}

/** Returns null unless `content` is a part of a packet code. */
export function decodePacketPart(content: string): QrPart | null {
  const [, digest, partNumber, partCount, chunk] = PART_PATTERN.exec(content.trim()) ?? [];
  if (digest === undefined || chunk === undefined || Number(partNumber) > Number(partCount)) return null;
  return { seriesId: `:${digest}`, partNumber: Number(partNumber), partCount: Number(partCount), chunk };
}

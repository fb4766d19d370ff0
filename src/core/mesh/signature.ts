import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import canonicalize from 'canonicalize';
import { createMessageId, MESSAGE_ID_BYTE_COUNT } from '../message/message';
import { getEd25519 } from './ed25519';
import { MAX_TTL, type Packet, type PacketContent } from './packet';

export const SECRET_KEY_BYTE_COUNT = 32;

const UNSIGNED_FIELDS = ['ttl', 'hops', 'ageSeconds', 'signature'];

/** `publicKey` is in hexadecimal. */
export function deriveMessageId(publicKey: string): string {
  return createMessageId(sha256(hexToBytes(publicKey)).slice(0, MESSAGE_ID_BYTE_COUNT));
}

/** Returns the RFC 8785 form of the signed fields, or undefined if it has none, as for the number 1e999. */
export function getSignedJson(packet: PacketContent): string | undefined {
  const signedFields = Object.entries(packet).filter(([name]) => !UNSIGNED_FIELDS.includes(name));
  try {
    return canonicalize(Object.fromEntries(signedFields));
  } catch {
    return undefined;
  }
}

/** Returns the packet as its origin sends it. `secretKey` determines `id` and `publicKey`. */
export function signPacket(
  fields: Omit<PacketContent, 'id' | 'publicKey'> & { sequence: number },
  secretKey: Uint8Array,
): Packet {
  const publicKey = bytesToHex(getEd25519().getPublicKey(secretKey));
  const content = { ...fields, id: deriveMessageId(publicKey), publicKey };
  const signedJson = getSignedJson(content);
  if (signedJson === undefined) throw new RangeError('fields must contain only finite numbers');
  const signature = bytesToHex(getEd25519().sign(utf8ToBytes(signedJson), secretKey));
  return { ...content, ttl: MAX_TTL, hops: 0, signature };
}

/** Returns whether a decoded packet is unsigned, or is signed by the key that its id derives from. */
export function verifyPacket(packet: Packet): boolean {
  if (packet.publicKey === undefined || packet.signature === undefined) return true;
  const publicKey = hexToBytes(packet.publicKey);
  const signedJson = getSignedJson(packet);
  if (signedJson === undefined || deriveMessageId(packet.publicKey) !== packet.id) return false;
  return getEd25519().verify(hexToBytes(packet.signature), utf8ToBytes(signedJson), publicKey);
}

/** Returns whether the packets differ at most in the fields that a relay changes. */
export function isSameRevision(first: Packet, second: Packet): boolean {
  return first.signature === second.signature && getSignedJson(first) === getSignedJson(second);
}

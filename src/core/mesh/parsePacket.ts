import { type } from 'arktype';
import { MESSAGE_ID_PATTERN } from '../message/message';
import { countCodePoints, MAX_SENDER_TAG_LENGTH, MAX_TEXT_LENGTH } from '../message/text';
import { getSequence, MAX_SEQUENCE, MAX_TTL, type Packet } from './packet';

/** Of the JSON form without `ageSeconds`, which grows while a packet is stored. */
const MAX_PACKET_BYTES = 2048;
/** About 30 years. A larger value would overflow a date. */
const MAX_AGE_SECONDS = 10 ** 9;

let compiledValidator: ((value: unknown) => value is Packet) | undefined;

/** Compiles the schema on the first call, which keeps the work out of launch. */
export function getPacketValidator(): (value: unknown) => value is Packet {
  compiledValidator ??= type({
    v: '1 | 2',
    id: MESSAGE_ID_PATTERN,
    origin: '1 <= string <= 64',
    'tag?': 'string | null',
    text: 'string >= 1',
    ttl: 'number.integer >= 1',
    hops: 'number.integer >= 0',
    ts: 'number.safe',
    'ageSeconds?': 'number >= 0',
    'replyTo?': MESSAGE_ID_PATTERN,
    'sequence?': type('number.integer >= 0').atMost(MAX_SEQUENCE),
    'publicKey?': /^[0-9a-f]{64}$/,
    'signature?': /^[0-9a-f]{128}$/,
  }).allows;
  return compiledValidator;
}

export function encodeJson(value: object): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Returns Infinity if an unknown field is nested more deeply than `JSON.stringify` allows. */
function countJsonBytes(packet: Packet): number {
  try {
    return encodeJson({ ...packet, ageSeconds: undefined }).length;
  } catch {
    return Infinity;
  }
}

function hasValidLengths(packet: Packet): boolean {
  return (
    countCodePoints(packet.text) <= MAX_TEXT_LENGTH &&
    countCodePoints(packet.tag ?? '') <= MAX_SENDER_TAG_LENGTH &&
    countJsonBytes(packet) <= MAX_PACKET_BYTES
  );
}

/** A sequence above 0, a key and a signature occur together or not at all. */
function hasConsistentSignatureFields(packet: Packet): boolean {
  const isSigned = getSequence(packet) > 0;
  return (packet.publicKey !== undefined) === isSigned && (packet.signature !== undefined) === isSigned;
}

/** Version 2 exists only for the reply that a version 1 reader would show as "I'm coming". */
function hasValidVersion({ v, replyTo, replyKind }: Packet): boolean {
  return v === 1 || (replyTo !== undefined && replyKind === 'reported');
}

function clampRelayFields(packet: Packet): Packet {
  const clamped = { ...packet, ttl: Math.min(packet.ttl, MAX_TTL), hops: Math.min(packet.hops, MAX_TTL) };
  if (packet.ageSeconds !== undefined) clamped.ageSeconds = Math.min(packet.ageSeconds, MAX_AGE_SECONDS);
  return clamped;
}

/** Returns null unless `value` is a valid packet. It does not verify the signature. */
export function parsePacket(value: unknown): Packet | null {
  const isPacket = getPacketValidator();
  if (!isPacket(value)) return null;
  const isValid = hasValidVersion(value) && hasConsistentSignatureFields(value) && hasValidLengths(value);
  return isValid ? clampRelayFields(value) : null;
}

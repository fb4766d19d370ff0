import type { Packet } from '../../src/core/mesh/packet';
import { signPacket } from '../../src/core/mesh/signature';

const CONTENT = { v: 1, origin: 'origin-1', tag: 'Trail2', text: 'Injured', ts: 1718000000 } as const;

/** Returns an unsigned packet as its origin sends it. */
export function createPacket(fields: Partial<Packet> = {}): Packet {
  return { ...CONTENT, id: 'message-1', ttl: 5, hops: 0, ...fields };
}

/** Packets with the same `keyIndex`, from 0 to 255, are revisions of one message. */
export function createSignedPacket(fields: Partial<Packet> = {}, keyIndex = 1): Packet {
  const packet = signPacket({ ...CONTENT, sequence: 1, ...fields }, new Uint8Array(32).fill(keyIndex));
  return { ...packet, ttl: fields.ttl ?? 5, hops: fields.hops ?? 0 };
}

export function encodeJson(value: unknown) {
  return new TextEncoder().encode(JSON.stringify(value));
}

import { createPublicKey, verify } from 'node:crypto';
import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import vectors from '../../../docs/vectors/mesh.json';
import { createSignedPacket } from '../../../test/support/meshPackets';
import { decodeFrame } from './frame';
import { getSignedJson, signPacket, verifyPacket } from './signature';

function classifyFrame(json: string) {
  const frame = decodeFrame(utf8ToBytes(json));
  return frame.kind === 'packet' && !verifyPacket(frame.packet) ? 'unauthentic' : frame.kind;
}

describe('verifyPacket', () => {
  it('accepts the changes that a relay makes', () => {
    expect(verifyPacket({ ...createSignedPacket(), ttl: 2, hops: 3, ageSeconds: 900 })).toBe(true);
  });

  it.each([
    ['a changed text', { text: 'Safe' }],
    ['a changed sequence', { sequence: 2 }],
    ['an added location', { lat: 1, lon: 2 }],
    ['an added unknown field', { battery: 4 }],
    ['an added __proto__ field', JSON.parse('{"__proto__":{"lat":1,"lon":2}}')],
    ['a number without a canonical form', { lat: Infinity }],
    ['a signature that is not a curve point', { signature: 'f'.repeat(128) }],
  ])('rejects %s', (_description, fields) => {
    const packet = Object.fromEntries([...Object.entries(createSignedPacket()), ...Object.entries(fields)]);

    expect(verifyPacket(packet)).toBe(false);
  });
});

describe('docs/vectors/mesh.json', () => {
  it.each(vectors.signing)('reproduces $name', ({ secretKey, fields, packet }) => {
    expect(signPacket(fields, hexToBytes(secretKey))).toEqual(packet);
  });

  it.each(vectors.signing)('canonicalises $name', ({ packet, signedJson }) => {
    expect(getSignedJson(packet)).toBe(signedJson);
  });

  it.each(vectors.signing)('has a signature for $name that OpenSSL accepts', ({ packet, signedJson }) => {
    const x = Buffer.from(packet.publicKey, 'hex').toString('base64url');
    const key = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } });

    expect(verify(null, utf8ToBytes(signedJson), key, hexToBytes(packet.signature))).toBe(true);
  });

  it.each(vectors.frames)('classifies $name as $expected', ({ json, expected }) => {
    expect(classifyFrame(json)).toBe(expected);
  });
});

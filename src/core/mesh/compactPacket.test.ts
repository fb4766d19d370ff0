import { encodeCBOR } from '@levischuck/tiny-cbor';
import fc from 'fast-check';
import { createPacket, createSignedPacket, encodeJson } from '../../../test/support/meshPackets';
import { decodeCompactPacket, encodeCompactPacket } from './compactPacket';
import { getSignedJson, verifyPacket } from './signature';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const LOCATION = { lat: 46.56037, lon: -7.83851, accuracyMeters: 8, fixAgeSeconds: 2 };

function convertBothWays(packet) {
  return decodeCompactPacket(encodeCompactPacket(packet));
}

it('keeps the signature of a packet valid', () => {
  expect(verifyPacket(convertBothWays(createSignedPacket(LOCATION)))).toBe(true);
});

it('encodes a signed message with a tag and a location in 149 bytes', () => {
  const packet = createSignedPacket({ origin: '3f9c2a71b0de', ...LOCATION });

  expect(encodeCompactPacket(packet)).toHaveLength(149);
});

it.each([
  ['an id that is not a UUID', { id: 'camp-2' }],
  ['a UUID in upper case', { id: '56475AA7-5463-474C-8285-DF5DBF2BCAB7' }],
  ['an origin of odd length', { origin: 'abc' }],
  ['a null tag', { tag: null }],
  ['a text that starts with a byte order mark', { text: '\uFEFFLost' }],
  ['an unpaired surrogate', { tag: 'a\uD800' }],
  ['a text of one digit', { text: '3' }],
  ['a latitude with seven decimals', { lat: 46.5603712 }],
  ['a latitude that is a string', { lat: 'north' }],
  ['a fractional timestamp', { ts: 1718000000.25 }],
  ['an unknown field', { altitude: { meters: [1, null] } }],
  ['an age of 72 h', { ageSeconds: 259_200 }],
  ['version 2', { v: 2, replyTo: '56475aa7-5463-474c-8285-df5dbf2bcab7', replyKind: 'reported' }],
])('restores a packet with %s', (_description, fields) => {
  expect(convertBothWays(createPacket(fields))).toEqual(createPacket(fields));
});

it('restores an id that does not derive from the key', () => {
  expect(convertBothWays({ ...createSignedPacket(), id: 'camp-2' }).id).toBe('camp-2');
});

it('restores a field named __proto__', () => {
  const packet = JSON.parse(JSON.stringify(createPacket()).replace('{', '{"__proto__":{"a":1},'));

  expect(getSignedJson(convertBothWays(packet))).toBe(getSignedJson(packet));
});

it('restores the signed text for arbitrary values of optional and unknown fields', () => {
  const name = fc.constantFrom('lat', 'lon', 'details', 'batteryPercent', 'replyKind', 'constructor', 'x');
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.double({ noNaN: true }),
    fc.string({ unit: 'binary' }),
  );

  fc.assert(
    fc.property(fc.dictionary(name, value), (fields) => {
      const packet = JSON.parse(JSON.stringify(createPacket(fields)));
      fc.pre(encodeJson(packet).length <= 2048);
      expect(getSignedJson(convertBothWays(packet))).toBe(getSignedJson(packet));
    }),
    PROPERTY_OPTIONS,
  );
});

it('restores every coordinate of five decimals without an extra field', () => {
  fc.assert(
    fc.property(fc.integer({ min: -18_000_000, max: 18_000_000 }), (units) => {
      const packet = createPacket({ lon: Number((units / 100_000).toFixed(5)) });
      expect(convertBothWays(packet)).toEqual(packet);
      expect(encodeCompactPacket(packet).length).toBeLessThanOrEqual(48);
    }),
    PROPERTY_OPTIONS,
  );
});

it('rejects a packet whose JSON form exceeds 2 KiB', () => {
  expect(convertBothWays(createPacket({ padding: 'a'.repeat(2000) }))).toBeNull();
});

it('rejects an unknown key', () => {
  const bytes = encodeCompactPacket(createPacket());

  expect(decodeCompactPacket(Uint8Array.of(bytes[0] + 1, ...bytes.slice(1), 23, 0))).toBeNull();
});

it('rejects extra fields that are not a JSON object', () => {
  expect(decodeCompactPacket(encodeCBOR(new Map([[-1, '{']])))).toBeNull();
});

it('rejects every truncation of a packet', () => {
  const bytes = encodeCompactPacket(createSignedPacket(LOCATION));

  expect([...bytes.keys()].filter((length) => decodeCompactPacket(bytes.subarray(0, length)))).toEqual([]);
});

it('rejects arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 3000 }), (bytes) => decodeCompactPacket(bytes) === null),
    PROPERTY_OPTIONS,
  );
});

it('never yields altered signed content that verifies', () => {
  const packet = createSignedPacket(LOCATION);
  const bytes = encodeCompactPacket(packet);

  fc.assert(
    fc.property(fc.nat(bytes.length - 1), fc.nat(255), (index, byte) => {
      const decoded = decodeCompactPacket(bytes.with(index, byte));
      if (decoded && verifyPacket(decoded)) expect(getSignedJson(decoded)).toBe(getSignedJson(packet));
    }),
    { seed: 1, numRuns: 100 },
  );
});

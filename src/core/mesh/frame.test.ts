import fc from 'fast-check';
import { createPacket, createSignedPacket, encodeJson } from '../../../test/support/meshPackets';
import { decodeFrame, encodePacket, encodeSummary } from './frame';
import type { SummaryEntry } from './packet';
import { verifyPacket } from './signature';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

function decodeFields(fields: object) {
  return decodeFrame(encodeJson({ ...createPacket(), ...fields }));
}

describe('decodeFrame', () => {
  it.each([
    ['an unknown version', { v: 3 }],
    ['version 2 without a reply kind', { v: 2, replyTo: 'message-2' }],
    ['ttl 0', { ttl: 0 }],
    ['a fractional ttl', { ttl: 1.5 }],
    ['negative hops', { hops: -1 }],
    ['a negative age', { ageSeconds: -1 }],
    ['an empty id', { id: '' }],
    ['an id of 65 characters', { id: 'a'.repeat(65) }],
    ['an id that is not URL-safe', { id: 'a|b' }],
    ['no text', { text: undefined }],
    ['a text of 141 code points', { text: 'a'.repeat(141) }],
    ['a tag of 17 code points', { tag: 'a'.repeat(17) }],
    ['a sequence without a signature', { sequence: 2 }],
    ['a key without a signature', { sequence: 1, publicKey: 'a'.repeat(64) }],
    ['more than 2 KiB', { padding: 'a'.repeat(2048) }],
  ])('rejects a packet with %s', (_description, fields) => {
    expect(decodeFields(fields)).toEqual({ kind: 'malformed' });
  });

  it.each([
    ['140 emoji', { text: '🆘'.repeat(140) }],
    ['version 2 and the reply kind "reported"', { v: 2, replyTo: 'message-2', replyKind: 'reported' }],
    ['no tag', { tag: undefined }],
    ['a null tag', { tag: null }],
    ['invalid coordinates', { lat: 'north', lon: 999 }],
    ['an explicit sequence of 0', { sequence: 0 }],
  ])('accepts a packet with %s', (_description, fields) => {
    expect(decodeFields(fields).kind).toBe('packet');
  });

  it('clamps ttl and hops to 5', () => {
    expect(decodeFields({ ttl: 99, hops: 99 })).toMatchObject({ packet: { ttl: 5, hops: 5 } });
  });

  it('preserves unknown fields', () => {
    expect(decodeFields({ battery: { percent: 4 } })).toMatchObject({ packet: { battery: { percent: 4 } } });
  });

  it('rejects invalid UTF-8 inside a string', () => {
    const bytes = encodeJson(createPacket({ text: '#' })).map((byte) => (byte === 0x23 ? 0xff : byte));

    expect(decodeFrame(bytes)).toEqual({ kind: 'malformed' });
  });

  it('rejects arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 9000 }), (bytes) => decodeFrame(bytes).kind === 'malformed'),
      PROPERTY_OPTIONS,
    );
  });

  it('rejects arbitrary JSON', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (value) => decodeFrame(encodeJson(value)).kind === 'malformed'),
      PROPERTY_OPTIONS,
    );
  });

  it('never yields altered signed content that verifies', () => {
    const packet = createSignedPacket();
    const bytes = encodePacket(packet);

    fc.assert(
      fc.property(fc.nat(bytes.length - 1), fc.nat(255), (index, byte) => {
        const frame = decodeFrame(bytes.with(index, byte));
        if (frame.kind !== 'packet' || !verifyPacket(frame.packet)) return;
        expect({ ...frame.packet, ttl: 5, hops: 0 }).toEqual(packet);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('restores any text that encodePacket wrote', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', minLength: 1, maxLength: 140 }), (text) => {
        expect(decodeFrame(encodePacket(createPacket({ text })))).toMatchObject({ packet: { text } });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('encodeSummary', () => {
  const largestEntry: SummaryEntry = ['a'.repeat(64), 2147483647, 5];

  it('encodes an empty summary as one frame', () => {
    expect(encodeSummary([]).map(decodeFrame)).toEqual([{ kind: 'summary', entries: [] }]);
  });

  it('keeps the largest summary within 8 KiB a frame', () => {
    const frames = encodeSummary(Array(500).fill(largestEntry));

    expect(Math.max(...frames.map((frame) => frame.length))).toBeLessThanOrEqual(8192);
  });

  it('follows a full frame with an empty one', () => {
    const frames = encodeSummary(Array(96).fill(largestEntry)).map(decodeFrame);

    expect(frames).toMatchObject([{ entries: { length: 96 } }, { entries: [] }]);
  });
});

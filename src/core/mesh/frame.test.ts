import fc from 'fast-check';
import { createPacket, createSignedPacket, encodeJson } from '../../../test/support/meshPackets';
import { COMPACT_ENCODER, encodeTtlUpdates } from './compactFrame';
import { decodeFrame } from './frame';
import { JSON_ENCODER } from './jsonFrame';
import { computeShortId } from './shortId';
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
    ['2 KiB before its age is added', { padding: 'a'.repeat(1919), ageSeconds: 259_200 }],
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
    const bytes = JSON_ENCODER.encodePacket(packet);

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
        expect(decodeFrame(JSON_ENCODER.encodePacket(createPacket({ text })))).toMatchObject({
          packet: { text },
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe.each([
  ['JSON', JSON_ENCODER],
  ['compact', COMPACT_ENCODER],
])('a %s summary', (_format, encoder) => {
  const id = 'a'.repeat(64);
  const entry = { shortId: computeShortId(id), revision: 2147483647, ttl: 6 };
  const encodeEntries = (entryCount: number) =>
    encoder.encodeSummary(Array(entryCount).fill({ id, ...entry }));

  it('is the last frame when it is not full', () => {
    expect(decodeFrame(encodeEntries(1))).toEqual({ kind: 'summary', entries: [entry], isLast: true });
  });

  it('is the last frame when it is empty', () => {
    expect(decodeFrame(encodeEntries(0))).toEqual({ kind: 'summary', entries: [], isLast: true });
  });

  it('announces a further frame when it is full', () => {
    expect(decodeFrame(encodeEntries(encoder.entriesPerFrame))).toMatchObject({ isLast: false });
  });

  it.each([{ revision: 2 ** 31 }, { revision: 1.5 }, { ttl: 7 }, { ttl: -1 }])(
    'is malformed with %j',
    (fields) => {
      expect(decodeFrame(encoder.encodeSummary([{ id, ...entry, ...fields }]))).toEqual({
        kind: 'malformed',
      });
    },
  );
});

describe('a compact frame', () => {
  it.each([{ ttl: 6 }, { ttl: 0 }, { hops: 6 }, { shortId: 'ab' }])(
    'is malformed with a ttl update of %j',
    (fields) => {
      const update = { shortId: 'ab'.repeat(8), revision: 1, ttl: 2, hops: 3, ...fields };

      expect(decodeFrame(encodeTtlUpdates([update]))).toEqual({ kind: 'malformed' });
    },
  );

  it('is ignored if its type is unknown', () => {
    expect(decodeFrame(Uint8Array.of(0x0f, 0x80))).toEqual({ kind: 'malformed' });
  });

  it('causes no error with arbitrary bytes after a known type', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 4 }), fc.uint8Array(), (frameType, body) => {
        expect(() => decodeFrame(Uint8Array.of(frameType, ...body))).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is malformed if its arrays are nested 8,000 deep', () => {
    expect(decodeFrame(Uint8Array.of(2, ...Array(8000).fill(0x81), 0))).toEqual({ kind: 'malformed' });
  });
});

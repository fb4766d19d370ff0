import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { decodeLinkFrame, encodeLinkFrame, type LinkFrame } from './linkFrame';

const HELLO: LinkFrame = { type: 'hello', identity: { peerId: '0123456789abcdef', platform: 'ios' } };

describe.each<[string, LinkFrame]>([
  ['f101010123456789abcdef', HELLO],
  ['f20708', { type: 'data', bytes: Uint8Array.of(7, 8) }],
  ['f300', { type: 'close', reason: 'other' }],
  ['f301', { type: 'close', reason: 'rotation' }],
])('the vector %s', (hex, frame) => {
  it('is the encoding of its frame', () => {
    expect(bytesToHex(encodeLinkFrame(frame))).toBe(hex);
  });

  it('decodes to its frame', () => {
    expect(decodeLinkFrame(hexToBytes(hex))).toEqual(frame);
  });
});

it('reads the hello of a later version with further bytes', () => {
  expect(decodeLinkFrame(hexToBytes('f102010123456789abcdefffff'))).toEqual(HELLO);
});

it.each(['', 'f40000', '7b7d'])('ignores the unknown frame "%s"', (hex) => {
  expect(decodeLinkFrame(hexToBytes(hex))).toBeNull();
});

it('returns a whole peer id or null for any hello', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 14, size: 'max' }), (body) => {
      const frame = decodeLinkFrame(Uint8Array.of(0xf1, ...body));

      expect(frame?.identity.peerId.length).toBe(body.length < 10 ? undefined : 16);
    }),
    { seed: 14 },
  );
});

import fc from 'fast-check';
import jsQR from 'jsqr';
import { createSignedPacket } from '../../../test/support/meshPackets';
import { drawQrCode } from './drawQrCode';
import { createNumberedCodes } from './maker';
import { createPacketCodes } from './packetCode';
import { createMessageCodes } from './payload';
import { createQrCode } from './qrCode';

const WIDTH_POINTS = 288;
/** The lowest pixel density of a supported phone. */
const PIXELS_PER_POINT = 2;

function parseRuns(path) {
  return [...path.matchAll(/M(\d+) (\d+)\.5H(\d+)/g)].map((match) => match.slice(1).map(Number));
}

function scanCode(code, widthPixels = WIDTH_POINTS * PIXELS_PER_POINT) {
  const { path, widthModules } = drawQrCode(code);
  const convertToPixels = (modules) => Math.round((modules / widthModules) * widthPixels);
  const pixels = new Uint8ClampedArray(widthPixels * widthPixels * 4).fill(255);
  for (const [left, top, right] of parseRuns(path)) {
    for (let row = convertToPixels(top); row < convertToPixels(top + 1); row++) {
      const rowStart = row * widthPixels;
      pixels.fill(0, (rowStart + convertToPixels(left)) * 4, (rowStart + convertToPixels(right)) * 4);
    }
  }
  return jsQR(pixels, widthPixels, widthPixels, { inversionAttempts: 'dontInvert' })?.data;
}

const repeatToLength = (text, length) => [...text.repeat(length)].slice(0, length).join('');

const SAMPLES = [
  ['English', 'Two people at Camp 2, one with a broken leg.'],
  ['Japanese', '登山道から滑落して動けません。救助をお願いします。'],
  ['emoji', '🆘🚑🩹🧭🏔🥶'],
];

describe('a code that is 288 points wide', () => {
  it.each(SAMPLES)('scans for each part of the longest %s message', (_script, sample) => {
    const codes = createMessageCodes({
      id: repeatToLength('7f3c-a', 64),
      senderTag: repeatToLength(sample, 16),
      ts: 1718000000,
      text: repeatToLength(sample, 140),
      location: { lat: -45.12345, lon: -170.12345 },
    });

    expect(codes.map((code) => scanCode(code))).toEqual(codes.map(({ content }) => content));
  });

  it.each([7, 60, 140])('scans for each packet code of a message with %i Japanese characters', (length) => {
    const codes = createPacketCodes(createSignedPacket({ text: repeatToLength(SAMPLES[1][1], length) }));

    expect(codes.map((code) => scanCode(code))).toEqual(codes.map(({ content }) => content));
  });

  it('scans for the longest Japanese text that is not dense', () => {
    const text = repeatToLength(SAMPLES[1][1], 300);

    expect(scanCode(createQrCode(text))).toBe(text);
  });

  it('scans for each numbered part of 500 emoji', () => {
    const codes = createNumberedCodes(repeatToLength(SAMPLES[2][1], 500));

    expect(codes.map((code) => scanCode(code))).toEqual(codes.map(({ content }) => content));
  });
});

it.each(SAMPLES)(
  'fits 500 code points of %s in one code that decodes at four pixels a module',
  (_script, sample) => {
    const code = createQrCode(repeatToLength(sample, 500));

    expect(scanCode(code, 4 * drawQrCode(code).widthModules)).toBe(code.content);
  },
);

it('leaves a quiet zone of four modules around any content', () => {
  const contents = fc
    .constantFrom('0123456789', 'SOS 12', 'aB1 |', 'abc', '遭🆘')
    .chain((characters) =>
      fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength: 320, size: 'max' }),
    );

  fc.assert(
    fc.property(contents, (content) => {
      const { path, widthModules } = drawQrCode(createQrCode(content));
      const edges = parseRuns(path).flatMap(([left, top, right]) => [left, top, right, top + 1]);

      expect([Math.min(...edges), widthModules - Math.max(...edges)]).toEqual([4, 4]);
    }),
    { seed: 1, numRuns: 50 },
  );
});

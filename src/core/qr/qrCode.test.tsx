import { render } from '@testing-library/react-native';
import fc from 'fast-check';
import jsQR from 'jsqr';
import QRCode from 'react-native-qrcode-svg';
import { Path } from 'react-native-svg';
import { createSignedPacket } from '../../../test/support/meshPackets';
import { createNumberedCodes } from './maker';
import { createPacketCodes } from './packetCode';
import { createMessageCodes } from './payload';
import { createQrCode } from './qrCode';

const WIDTH_POINTS = 288;
/** The lowest pixel density of a supported phone. */
const PIXELS_PER_POINT = 2;

/** Returns the library's drawing: one horizontal stroke for each run of dark modules. */
function renderCode({ content, errorCorrectionLevel, quietZoneRatio }) {
  const quietZone = WIDTH_POINTS * quietZoneRatio;
  const view = render(
    <QRCode value={content} size={WIDTH_POINTS} ecl={errorCorrectionLevel} quietZone={quietZone} />,
  );
  const { d: path, strokeWidth: moduleSize } = view.UNSAFE_getByType(Path).props;
  view.unmount();
  return { path, moduleSize, quietZone };
}

function scanCode(code, widthPixels = WIDTH_POINTS * PIXELS_PER_POINT) {
  const { path, moduleSize, quietZone } = renderCode(code);
  const convertToPixels = (value) =>
    Math.round(((value + quietZone) / (WIDTH_POINTS + 2 * quietZone)) * widthPixels);
  const pixels = new Uint8ClampedArray(widthPixels * widthPixels * 4).fill(255);
  for (const match of path.matchAll(/M(\S+) (\S+) L(\S+)/g)) {
    const [left, middle, right] = match.slice(1).map(Number);
    for (
      let row = convertToPixels(middle - moduleSize / 2);
      row < convertToPixels(middle + moduleSize / 2);
      row++
    ) {
      pixels.fill(
        0,
        (row * widthPixels + convertToPixels(left)) * 4,
        (row * widthPixels + convertToPixels(right)) * 4,
      );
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
    const { moduleSize, quietZone } = renderCode(code);

    expect(scanCode(code, Math.round((4 * (WIDTH_POINTS + 2 * quietZone)) / moduleSize))).toBe(code.content);
  },
);

it('leaves a quiet zone of four to six modules around any content', () => {
  const contents = fc
    .constantFrom('0123456789', 'SOS 12', 'aB1 |', 'abc', '遭🆘')
    .chain((characters) =>
      fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength: 320, size: 'max' }),
    );

  fc.assert(
    fc.property(contents, (content) => {
      const { moduleSize, quietZone } = renderCode(createQrCode(content));

      expect(quietZone / moduleSize).toBeGreaterThan(3.999);
      expect(quietZone / moduleSize).toBeLessThan(6);
    }),
    { seed: 1, numRuns: 50 },
  );
});

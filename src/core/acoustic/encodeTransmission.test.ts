import vectors from '../../../docs/vectors/acoustic.json';
import { encodeBasicFrame } from './basic/basicFrame';
import { encodeTransmission, getTransmissionDurationMs } from './encodeTransmission';
import { decodeValues, encodeValues, LONG_RANGE_CODE } from './longRange/longRangeFrame';
import { encodeTones } from './treeCode/treeCode';

function getDurationMs({ samples, sampleRateHz }) {
  return (1000 * samples.length) / sampleRateHz;
}

function countCycles(samples) {
  return samples.filter((sample, index) => sample >= 0 && samples[index - 1] < 0).length;
}

describe.each(vectors)('test vector $text', ({ text, basicFrameHex, longRangeValues, longRangeTones }) => {
  it('matches the basic frame', () => {
    expect(Buffer.from(encodeBasicFrame(text)).toString('hex')).toBe(basicFrameHex);
  });

  it('matches the long-range values', () => {
    expect(encodeValues(text)).toEqual(longRangeValues);
  });

  it('matches the long-range tones', () => {
    expect(encodeTones(LONG_RANGE_CODE, encodeValues(text))).toEqual(longRangeTones);
  });

  it('fails the long-range CRC when a text digit changes', () => {
    expect(decodeValues(longRangeValues.with(2, longRangeValues[2] ^ 1))).toBeNull();
  });
});

describe('encodeTransmission', () => {
  it.each([
    ['basic', 14, 3200],
    ['basic', 32, 6080],
    ['long-range', 14, 3150],
    ['long-range', 32, 5670],
    ['both', 14, 6650],
  ])('renders %s with %i characters in %i ms', (frames, length, expectedMs) => {
    expect(getDurationMs(encodeTransmission('x'.repeat(length), frames))).toBe(expectedMs);
  });

  it('predicts the duration without rendering', () => {
    expect(getTransmissionDurationMs('HELP AT CAMP 2')).toBe(6650);
  });

  it('sends a zero at 1,800 Hz and a one at 2,200 Hz', () => {
    const { samples } = encodeTransmission('A', 'basic', 48_000);
    const countBitCycles = (bitIndex) =>
      countCycles(samples.subarray(bitIndex * 960 + 2, (bitIndex + 1) * 960 + 3));

    expect([1, 2, 3, 4, 5].map(countBitCycles)).toEqual([36, 36, 44, 44, 36]);
  });

  it('peaks at −1 dBFS', () => {
    const { samples } = encodeTransmission('A');

    expect(20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, sample)) / 32768)).toBeCloseTo(
      -1,
      1,
    );
  });

  it.each(['', 'x'.repeat(33), 'café', 'a\nb', '🆘'])('refuses %j', (text) => {
    expect(() => encodeTransmission(text)).toThrow('text must be 1 to 32 printable ASCII characters');
  });

  it.each([
    ['help 🆘', 'contains "🆘" (U+1F198)'],
    ['x'.repeat(33), 'has 33'],
  ])('names the cause of refusing %j', (text, expectedCause) => {
    expect(() => encodeTransmission(text)).toThrow(expectedCause);
  });
});

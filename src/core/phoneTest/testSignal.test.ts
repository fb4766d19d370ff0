import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { createRandom } from '../../../benchmarks/acoustic/channel/createRandom';
import { decodeTestPayload, encodeStatusPayload } from '../acoustic/status/statusPayload';
import { decodeFrame } from '../mesh/frame';
import {
  createTestSignal,
  decodeTestFrame,
  decodeTestQrContent,
  encodeTestFrame,
  encodeTestQrContent,
} from './testSignal';

const SIGNAL = { platform: 'ios', testId: '4821' } as const;
const SIGNALS = [
  SIGNAL,
  { platform: 'android', testId: '0000' },
  { platform: 'ios', testId: '9999' },
] as const;

it('pads a test id to four digits', () => {
  expect(createTestSignal('android', Uint8Array.of(0, 0, 0, 7)).testId).toBe('0007');
});

describe('the radio frame', () => {
  it('has the documented bytes', () => {
    expect(bytesToHex(encodeTestFrame({ signal: SIGNAL, elapsedMs: 1500.4 }))).toBe('05821925ab1905dc');
  });

  it.each(SIGNALS)('restores %j', (signal) => {
    expect(decodeTestFrame(encodeTestFrame({ signal, elapsedMs: 20 }))).toEqual({ signal, elapsedMs: 20 });
  });

  it('does not decode as a relay frame', () => {
    expect(decodeFrame(encodeTestFrame({ signal: SIGNAL, elapsedMs: 0 }))).toEqual({ kind: 'malformed' });
  });

  it.each([
    ['no bytes', ''],
    ['another frame type', '02821925ab1905dc'],
    ['a truncated body', '05821925'],
    ['a code above 19,999', '0582194e2000'],
    ['a negative time', '05820120'],
  ])('is rejected with %s', (_description, hex) => {
    expect(decodeTestFrame(hexToBytes(hex))).toBeNull();
  });

  it('decodes to null or to a four-digit test id with any byte replaced', () => {
    const random = createRandom(1);
    const bytes = encodeTestFrame({ signal: SIGNAL, elapsedMs: 1500 });
    const mutations = Array.from({ length: 400 }, (_, index) =>
      bytes.with(index % bytes.length, 1000 * random.getGaussian()),
    );

    const frames = mutations.map(decodeTestFrame);

    expect(frames.filter((frame) => frame && !/^\d{4}$/.test(frame.signal.testId))).toEqual([]);
  });
});

describe('the status payload', () => {
  it('has the code as its id, template 7 and nothing else', () => {
    expect(encodeStatusPayload(SIGNAL)).toBe(`00000000000000000010010110101011111${'0'.repeat(76)}`);
  });

  it.each(SIGNALS)('restores %j', (signal) => {
    expect(decodeTestPayload(encodeStatusPayload(signal))).toEqual(signal);
  });
});

describe('the QR content', () => {
  it('is the documented sentence', () => {
    expect(encodeTestQrContent(SIGNAL)).toBe('Test, not an emergency - iPhone 4821');
  });

  it.each(SIGNALS)('restores %j', (signal) => {
    expect(decodeTestQrContent(encodeTestQrContent(signal))).toEqual(signal);
  });

  it.each([
    'iPhone 4821',
    'Test, not an emergency - iPhone 48210',
    'SOS1|a1||1718000000|Test, not an emergency - iPhone 4821',
  ])('is not found in %j', (content) => {
    expect(decodeTestQrContent(content)).toBeNull();
  });
});

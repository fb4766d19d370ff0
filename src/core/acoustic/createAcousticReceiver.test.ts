import fc from 'fast-check';
import { applyWalking, createSyntheticRoom } from '../../../benchmarks/acoustic/channel/propagation';
import { createCorruptedTransmission } from '../../../dev/fakes/createCorruptedTransmission';
import {
  applyChannel,
  convertToFloat,
  createNoise,
  createSilence,
  receiveEvents,
  sliceClip,
} from '../../../test/support/acousticClips';
import { renderSignal } from '../signal/soundSignal';
import { createAcousticReceiver } from './createAcousticReceiver';
import { encodeTransmission } from './encodeTransmission';

const TEXT = 'HELP AT CAMP 2';
const MESSAGE = { type: 'message', text: TEXT };
const FAILURE = { type: 'failure' };

function createClip(frames, sampleRateHz = 16_000, text = TEXT) {
  return convertToFloat(encodeTransmission(text, frames, sampleRateHz));
}

function simulateChannel(frames, propagations, snrDb) {
  return applyChannel(createClip(frames, 48_000), propagations, snrDb);
}

function receiveOutcomes(clips, bufferLength) {
  return receiveEvents(clips, bufferLength).filter(({ type }) => type === 'message' || type === 'failure');
}

function receiveProgressRatios(clip) {
  return receiveEvents([clip])
    .filter(({ type }) => type === 'progress')
    .map(({ ratio }) => ratio);
}

describe.each(['basic', 'long-range'])('%s frame', (frames) => {
  it.each([16_000, 44_100, 48_000])('decodes at %i Hz', (sampleRateHz) => {
    expect(receiveOutcomes([createClip(frames, sampleRateHz)])).toEqual([MESSAGE]);
  });

  it('decodes at −100 dBFS', () => {
    expect(receiveOutcomes([convertToFloat(encodeTransmission(TEXT, frames), 1e-5)])).toEqual([MESSAGE]);
  });

  it('decodes across a change of sample rate', () => {
    const clips = [
      sliceClip(createClip(frames, 48_000), 0, 1.51),
      sliceClip(createClip(frames, 16_000), 1.51),
    ];

    expect(receiveOutcomes(clips)).toEqual([MESSAGE]);
  });

  it('decodes any printable text', () => {
    const property = fc.property(fc.string({ minLength: 1, maxLength: 32, size: 'max' }), (text) => {
      expect(receiveOutcomes([createClip(frames, 16_000, text)])).toEqual([{ type: 'message', text }]);
    });

    fc.assert(property, { seed: 1, numRuns: 3 });
  });

  it('reports progress that rises above 95%', () => {
    const ratios = receiveProgressRatios(createClip(frames)).slice(0, -1);

    expect(ratios).toEqual(ratios.toSorted((first, second) => first - second));
    expect(ratios.at(-1)).toBeGreaterThan(0.95);
  });

  it('clears the progress after the frame', () => {
    expect(receiveProgressRatios(createClip(frames)).at(-1)).toBeNull();
  });

  it('reports one failure when the sender stops halfway', () => {
    expect(receiveOutcomes([sliceClip(createClip(frames), 0, 1.6), createSilence(6)])).toEqual([FAILURE]);
  });
});

describe('input', () => {
  it.each([7, 1_000_000])('decodes buffers of %i samples', (bufferLength) => {
    expect(receiveOutcomes([createClip('long-range', 44_100)], bufferLength)).toEqual([MESSAGE]);
  });

  it('recovers from samples that are not finite', () => {
    const invalidClip = { samples: Float32Array.of(NaN, Infinity), sampleRateHz: 16_000 };

    expect(receiveOutcomes([invalidClip, createClip('long-range')])).toEqual([MESSAGE]);
  });

  it.each([0, 4000, NaN])('refuses a sample rate of %d', (sampleRateHz) => {
    const receiver = createAcousticReceiver(() => {});

    expect(() => receiver.pushSamples(new Float32Array(1), sampleRateHz)).toThrow(
      'sampleRateHz must be at least 8000',
    );
  });

  it('reports the level ten times a second on a decibel scale', () => {
    const clip = { samples: new Float32Array(8000).fill(0.01), sampleRateHz: 16_000 };

    const levels = receiveEvents([clip]).map(({ level }) => Number(level.toFixed(1)));

    expect(levels).toEqual([0.5, 0.5, 0.5, 0.5, 0.5, 0, 0, 0, 0, 0]);
  });
});

describe('transmissions', () => {
  it('reports one message for each repetition', () => {
    expect(receiveOutcomes([createClip('both'), createClip('both')])).toEqual([MESSAGE, MESSAGE]);
  });

  it('shows no progress for the basic frame of a decoded transmission', () => {
    const events = receiveEvents([createClip('both')]).filter(({ type }) => type !== 'level');

    expect(events.slice(-2)).toEqual([MESSAGE, { type: 'anonymous-text', text: TEXT }]);
  });

  it('falls back to the basic frame when the long-range frame is truncated', () => {
    const clip = createClip('both');
    clip.samples.fill(0, 0.7 * 16_000, 3.15 * 16_000);

    expect(receiveOutcomes([clip])).toEqual([MESSAGE]);
  });

  it.each([0.2, 0.5, 1.3, 2.6])(
    'reports a message or a failure when 300 ms are silent from %d s',
    (startSeconds) => {
      const clip = createClip('long-range');
      clip.samples.fill(0, startSeconds * 16_000, (startSeconds + 0.3) * 16_000);

      expect(receiveOutcomes([clip])).toHaveLength(1);
    },
  );

  it('reports a failure for a corrupted byte', () => {
    expect(receiveOutcomes([convertToFloat(createCorruptedTransmission(TEXT))])).toEqual([FAILURE]);
  });
});

describe('channels', () => {
  it('decodes the long-range frame at −17 dB while walking', () => {
    expect(receiveOutcomes([simulateChannel('long-range', [applyWalking], -17)])).toEqual([MESSAGE]);
  });

  it('decodes the long-range frame at −6 dB with 2 s of reverberation', () => {
    expect(receiveOutcomes([simulateChannel('long-range', [createSyntheticRoom(2, 0.1)], -6)])).toEqual([
      MESSAGE,
    ]);
  });

  it('decodes the basic frame at −8 dB while walking', () => {
    expect(receiveOutcomes([simulateChannel('basic', [applyWalking], -8)])).toEqual([MESSAGE]);
  });

  it('rejects a basic frame with uncertain bits although its CRC matches', () => {
    const clip = createClip('basic');
    for (let index = 1.5 * 16_000; index < 1.7 * 16_000; index++) clip.samples[index] *= 0.2;

    expect(receiveOutcomes([clip])).toEqual([FAILURE]);
  });

  it('reports only the level in noise', () => {
    const events = receiveEvents([{ samples: createNoise(160_000), sampleRateHz: 16_000 }]);

    expect(events.filter(({ type }) => type !== 'level')).toEqual([]);
  });

  it.each(['rescue-whistle', 'personal-alarm', 'siren'])('reports only the level for the %s', (id) => {
    const clip = sliceClip(convertToFloat(renderSignal({ kind: 'sound', id })), 0, 4);

    expect(receiveEvents([clip]).filter(({ type }) => type !== 'level')).toEqual([]);
  });
});

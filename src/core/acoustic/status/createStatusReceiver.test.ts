import { createRandom } from '../../../../benchmarks/acoustic/channel/createRandom';
import { applyWalking, createSyntheticRoom } from '../../../../benchmarks/acoustic/channel/propagation';
import {
  applyChannel,
  convertToFloat,
  createSilence,
  receiveEvents,
  sliceClip,
} from '../../../../test/support/acousticClips';
import { createTestStatus } from '../../../../test/support/createTestStatus';
import { getTextFrames, renderFrames } from '../encodeTransmission';
import { getStatusFrameTones } from './statusFrame';

const STATUS = createTestStatus();
const OTHER_STATUS = createTestStatus({ idPrefix: '00000001' });
const DECODED = { type: 'status', status: STATUS, text: null };
const FAINT = { type: 'faint' };
/** One frame does not decode at this level, and two or three do. */
const FAINT_SNR_DB = -26;

function createClip(status, sampleRateHz = 16_000, textFrames = []) {
  return convertToFloat(renderFrames([...textFrames, getStatusFrameTones(status)], sampleRateHz));
}

/** The frame starts after 0.5 s. The noise is white, and `snrDb` counts its power in 300–8,000 Hz. */
function createNoisyClip(status, snrDb, seed) {
  const { getUniform } = createRandom(seed);
  const frame = createClip(status).samples;
  const noiseAmplitude = 0.891 * Math.sqrt(1.5 * (8000 / 7700) * 10 ** (-snrDb / 10));
  const samples = new Float32Array(frame.length + 16_000);
  samples.set(frame, 8000);
  for (let index = 0; index < samples.length; index++)
    samples[index] += getUniform(-noiseAmplitude, noiseAmplitude);
  return { samples, sampleRateHz: 16_000 };
}

function simulateChannel(propagation, snrDb) {
  return applyChannel(createClip(STATUS, 48_000), [propagation], snrDb);
}

function receiveOutcomes(clips) {
  return receiveEvents([...clips, createSilence(3)]).filter(
    ({ type }) => type !== 'level' && type !== 'progress',
  );
}

describe('one frame', () => {
  it('decodes at 44.1 kHz', () => {
    expect(receiveOutcomes([createClip(STATUS, 44_100)])).toEqual([DECODED]);
  });

  it('decodes at −20 dB while walking', () => {
    expect(receiveOutcomes([simulateChannel(applyWalking, -20)])).toEqual([DECODED]);
  });

  it('decodes at −15 dB with 1.5 s of reverberation', () => {
    expect(receiveOutcomes([simulateChannel(createSyntheticRoom(1.5, 0.1), -15)])).toEqual([DECODED]);
  });

  it.each([1.3, 7])('decodes at −18 dB when 300 ms are silent from %d s', (startSeconds) => {
    const clip = createNoisyClip(STATUS, -18, 1);
    clip.samples.fill(0, startSeconds * 16_000, (startSeconds + 0.3) * 16_000);

    expect(receiveOutcomes([clip])).toEqual([DECODED]);
  });

  it.each([1.3, 7])('decodes at −18 dB when 100 ms of samples are lost at %d s', (startSeconds) => {
    const clip = createNoisyClip(STATUS, -18, 1);

    expect(receiveOutcomes([sliceClip(clip, 0, startSeconds), sliceClip(clip, startSeconds + 0.1)])).toEqual([
      DECODED,
    ]);
  });
});

describe('repeats', () => {
  it('reports a faint frame, then decodes the sum of repeats with unequal gaps', () => {
    const [first, second, third] = [1, 2, 3].map((seed) => createNoisyClip(STATUS, FAINT_SNR_DB, seed));

    const outcomes = receiveOutcomes([first, createSilence(1.234), second, third]);

    expect(outcomes[0]).toEqual(FAINT);
    expect(outcomes).toContainEqual(DECODED);
  });

  it('adds the repeats of two alternating senders separately', () => {
    const statuses = [STATUS, OTHER_STATUS, STATUS, OTHER_STATUS];

    const outcomes = receiveOutcomes(
      statuses.map((status, index) => createNoisyClip(status, FAINT_SNR_DB, index + 1)),
    );

    expect(outcomes).toEqual([FAINT, FAINT, DECODED, { ...DECODED, status: OTHER_STATUS }]);
  });

  it('does not report earlier content when the sender has changed its frame', () => {
    const changedStatus = createTestStatus({ incidentAgeMs: 1_200_000 });

    const outcomes = receiveOutcomes([
      createNoisyClip(STATUS, FAINT_SNR_DB, 1),
      createNoisyClip(changedStatus, FAINT_SNR_DB, 2),
    ]);

    expect(outcomes).toEqual([FAINT, FAINT]);
  });
});

describe('after text frames', () => {
  it.each(['basic', 'long-range'])('reports the text of the %s frame with the status', (frames) => {
    const text = 'Injured @46.56037,7.83851';
    const clip = createClip(STATUS, 16_000, getTextFrames(text));
    const basicStartIndex = 4.8 * 16_000;
    if (frames === 'basic') clip.samples.fill(0, 0, basicStartIndex);
    else clip.samples.fill(0, basicStartIndex, 10.1 * 16_000);

    expect(receiveOutcomes([clip])).toEqual([
      { type: 'message', text },
      { ...DECODED, text },
    ]);
  });

  it("does not attach a text to another sender's status", () => {
    const outcomes = receiveOutcomes([createClip(STATUS, 16_000, getTextFrames('Lost'))]);

    expect(outcomes.slice(1)).toEqual([DECODED, { type: 'anonymous-text', text: 'Lost' }]);
  });
});

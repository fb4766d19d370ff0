import { createRandom } from '../../benchmarks/acoustic/channel/createRandom';
import { createTrial } from '../../benchmarks/acoustic/channel/createTrial';
import { createAcousticReceiver } from '../../src/core/acoustic/createAcousticReceiver';

export function convertToFloat({ samples, sampleRateHz }, gain = 1) {
  return { samples: new Float32Array(samples).map((sample) => (gain * sample) / 32768), sampleRateHz };
}

export function sliceClip({ samples, sampleRateHz }, startSeconds, endSeconds = Infinity) {
  return { samples: samples.slice(startSeconds * sampleRateHz, endSeconds * sampleRateHz), sampleRateHz };
}

export function createSilence(seconds) {
  return { samples: new Float32Array(seconds * 16_000), sampleRateHz: 16_000 };
}

/** Gaussian noise with a power of 1 in 300–8,000 Hz at 48 kHz. */
export function createNoise(sampleCount) {
  const random = createRandom(1);
  return new Float32Array(sampleCount).map(() => Math.sqrt(24_000 / 7700) * random.getGaussian());
}

/** `clip` must have a sample rate of 48 kHz. */
export function applyChannel({ samples }, propagations, snrDb, seed = 1) {
  const trial = createTrial(samples, { propagations, noise: createNoise(800_000) }, seed);
  return { samples: trial.renderRecording(snrDb), sampleRateHz: 48_000 };
}

/** Feeds `clips` and 500 ms of silence to one receiver, and ends its input. */
export function receiveEvents(clips, bufferLength = 1600) {
  const events = [];
  const receiver = createAcousticReceiver((event) => events.push(event));
  for (const { samples, sampleRateHz } of [...clips, createSilence(0.5)]) {
    for (let start = 0; start < samples.length; start += bufferLength) {
      receiver.pushSamples(samples.subarray(start, start + bufferLength), sampleRateHz);
    }
  }
  receiver.finishInput();
  return events;
}

import type { AudioClip } from '../../src/ports/AudioOutput';
import type { TestPhone } from './createTestPhone';

const BUFFER_DURATION_SECONDS = 0.1;
/** A text is saved once its status frame is overdue. */
const TRAILING_SILENCE_SECONDS = 4;
/** About -26 dB, with noise 20 dB below it. */
const SIGNAL_GAIN = 0.05 / 32768;
const NOISE_AMPLITUDE = 0.005;

/** Plays `clip` into the phone's microphone, attenuated and over deterministic noise. */
export function playIntoMicrophone(
  { hardware }: Pick<TestPhone, 'hardware'>,
  { samples, sampleRateHz }: AudioClip,
) {
  let seed = 1;
  const recording = Float32Array.from(
    { length: samples.length + TRAILING_SILENCE_SECONDS * sampleRateHz },
    (_, index) => {
      seed = (seed * 48271) % 2147483647;
      return (samples[index] ?? 0) * SIGNAL_GAIN + (seed / 2147483647 - 0.5) * 2 * NOISE_AMPLITUDE;
    },
  );
  const bufferLength = sampleRateHz * BUFFER_DURATION_SECONDS;
  for (let offset = 0; offset < recording.length; offset += bufferLength) {
    hardware.feedMicrophone(recording.subarray(offset, offset + bufferLength), sampleRateHz);
  }
}

export function getLastPlayedClip({ hardware }: TestPhone) {
  return hardware.playbackRequests[hardware.playbackRequests.length - 1].clip;
}

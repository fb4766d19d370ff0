import { createAcousticReceiver } from '../../../src/core/acoustic/createAcousticReceiver';
import type { AudioClip } from '../../../src/ports/AudioOutput';
import { createCorruptedTransmission } from '../../fakes/createCorruptedTransmission';
import { INT16_FULL_SCALE } from './createSoundMixer';

function decodeClip({ samples, sampleRateHz }: AudioClip): string | undefined {
  const texts: string[] = [];
  const receiver = createAcousticReceiver((event) => {
    if (event.type === 'message') texts.push(event.text);
  });
  receiver.pushSamples(
    Float32Array.from(samples, (sample) => sample / INT16_FULL_SCALE),
    sampleRateHz,
  );
  return texts[0];
}

/** Replaces an acoustic transmission with its corrupted basic frame. Any other clip is returned unchanged. */
export function corruptClip(clip: AudioClip): AudioClip {
  const text = decodeClip(clip);
  if (text === undefined) return clip;

  // Trailing silence keeps the duration, and so the loop period, of the original.
  const { samples, sampleRateHz } = createCorruptedTransmission(text);
  const paddedSamples = new Int16Array(Math.ceil((clip.samples.length * sampleRateHz) / clip.sampleRateHz));
  paddedSamples.set(samples.subarray(0, paddedSamples.length));
  return { samples: paddedSamples, sampleRateHz };
}

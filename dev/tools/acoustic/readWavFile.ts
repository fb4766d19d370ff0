import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

export interface Recording {
  /** From −1 to 1. */
  samples: Float32Array;
  sampleRateHz: number;
}

/** Reads a WAV file of any bit depth, as the mean of its channels. */
export function readWavFile(path: string): Recording {
  const wav = new WaveFile(readFileSync(path));
  const { sampleRate, numChannels } = wav.fmt as { sampleRate: number; numChannels: number };
  wav.toBitDepth('32f');
  const interleavedSamples = wav.getSamples(true);
  const samples = new Float32Array(interleavedSamples.length / numChannels).map((_, index) => {
    let sum = 0;
    for (let channel = 0; channel < numChannels; channel++) {
      sum += interleavedSamples[index * numChannels + channel] ?? 0;
    }
    return sum / numChannels;
  });
  return { samples, sampleRateHz: sampleRate };
}

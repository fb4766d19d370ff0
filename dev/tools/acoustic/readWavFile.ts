import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

export interface Recording {
  /** From −1 to 1. */
  samples: Float32Array;
  sampleRateHz: number;
}

/** Reads the first channel of a WAV file of any bit depth. */
export function readWavFile(path: string): Recording {
  const wav = new WaveFile(readFileSync(path));
  const { sampleRate, numChannels } = wav.fmt as { sampleRate: number; numChannels: number };
  wav.toBitDepth('32f');
  const interleavedSamples = wav.getSamples(true);
  const samples = new Float32Array(interleavedSamples.length / numChannels).map(
    (_, index) => interleavedSamples[index * numChannels] ?? 0,
  );
  return { samples, sampleRateHz: sampleRate };
}

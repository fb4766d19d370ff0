import { SECOND_MS } from '../time';

/** −1 dBFS. */
const PEAK_AMPLITUDE = 0.891 * 0x7fff;
const RAMP_MS = 5;

export interface ToneSequence {
  frequenciesHz: readonly number[];
  toneDurationMs: number;
}

function applyRamps(samples: Int16Array, rampLength: number): void {
  for (let index = 0; index < rampLength; index++) {
    const mirroredIndex = samples.length - 1 - index;
    samples[index] = ((samples[index] ?? 0) * index) / rampLength;
    samples[mirroredIndex] = ((samples[mirroredIndex] ?? 0) * index) / rampLength;
  }
}

/** Renders the tones with continuous phase, and a ramp at each end of the sequence. */
export function synthesizeTones(
  { frequenciesHz, toneDurationMs }: ToneSequence,
  sampleRateHz: number,
): Int16Array {
  const { sin } = Math;
  const samplesPerTone = (toneDurationMs * sampleRateHz) / SECOND_MS;
  const samples = new Int16Array(Math.round(frequenciesHz.length * samplesPerTone));
  let phaseRadians = 0;
  let sampleIndex = 0;
  for (const [toneIndex, frequencyHz] of frequenciesHz.entries()) {
    const stepRadians = (2 * Math.PI * frequencyHz) / sampleRateHz;
    const endIndex = Math.round((toneIndex + 1) * samplesPerTone);
    for (; sampleIndex < endIndex; sampleIndex++) {
      samples[sampleIndex] = PEAK_AMPLITUDE * sin(phaseRadians);
      phaseRadians += stepRadians;
    }
    phaseRadians %= 2 * Math.PI;
  }
  applyRamps(samples, Math.round((RAMP_MS * sampleRateHz) / SECOND_MS));
  return samples;
}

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

/** Uses the recurrence sin(x + d) = 2 cos(d) sin(x) − sin(x − d), which is faster than `Math.sin` without a JIT. */
function writeSine(samples: Int16Array, phaseRadians: number, stepRadians: number): void {
  const coefficient = 2 * Math.cos(stepRadians);
  let previous = PEAK_AMPLITUDE * Math.sin(phaseRadians - stepRadians);
  let current = PEAK_AMPLITUDE * Math.sin(phaseRadians);
  for (let index = 0, length = samples.length; index < length; index++) {
    samples[index] = current;
    const next = coefficient * current - previous;
    previous = current;
    current = next;
  }
}

/** Renders the tones with continuous phase, and a ramp at each end of the sequence. */
export function synthesizeTones(
  { frequenciesHz, toneDurationMs }: ToneSequence,
  sampleRateHz: number,
): Int16Array {
  const samplesPerTone = (toneDurationMs * sampleRateHz) / SECOND_MS;
  const samples = new Int16Array(Math.round(frequenciesHz.length * samplesPerTone));
  let phaseRadians = 0;
  let startIndex = 0;
  for (const [toneIndex, frequencyHz] of frequenciesHz.entries()) {
    const stepRadians = (2 * Math.PI * frequencyHz) / sampleRateHz;
    const endIndex = Math.round((toneIndex + 1) * samplesPerTone);
    writeSine(samples.subarray(startIndex, endIndex), phaseRadians, stepRadians);
    phaseRadians = (phaseRadians + (endIndex - startIndex) * stepRadians) % (2 * Math.PI);
    startIndex = endIndex;
  }
  applyRamps(samples, Math.round((RAMP_MS * sampleRateHz) / SECOND_MS));
  return samples;
}

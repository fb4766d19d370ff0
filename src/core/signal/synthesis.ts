import { SECOND_MS } from '../time';
import { getPeriodMs, getPulses, type Pattern } from './pattern';

/** Every partial lies below 9 kHz, well under the Nyquist frequency of this rate. */
export const SAMPLE_RATE_HZ = 24_000;

/** −1 dBFS. */
const PEAK_AMPLITUDE = 32_767 * 10 ** (-1 / 20);
const RAMP_DURATION_MS = 5;

/** Returns the amplitude, in any unit, at a time since the start of a pulse. */
export type Waveform = (timeSeconds: number) => number;

/** Renders one on interval of a pattern, with its ramps. `sampleRateHz` defaults to `SAMPLE_RATE_HZ`. */
export type PulseRenderer = (durationMs: number, sampleRateHz?: number) => Int16Array;

export interface SoundDefinition {
  pattern: Pattern;
  renderPulse: PulseRenderer;
  /** A player may pause at the loop point. The longer the loop, the rarer that gap. */
  minLoopDurationMs: number;
}

function convertToSampleCount(durationMs: number, sampleRateHz: number = SAMPLE_RATE_HZ): number {
  return Math.round((durationMs * sampleRateHz) / SECOND_MS);
}

function sampleWaveform(waveform: Waveform, durationMs: number, sampleRateHz: number): Float32Array {
  const sampleCount = convertToSampleCount(durationMs, sampleRateHz);
  const samples = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) samples[index] = waveform(index / sampleRateHz);
  return samples;
}

function normalizePeak(samples: Float32Array): Int16Array {
  const sampleCount = samples.length;
  let peak = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index] ?? 0;
    if (sample > peak || -sample > peak) peak = Math.abs(sample);
  }
  const gain = PEAK_AMPLITUDE / peak;
  const normalizedSamples = new Int16Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) normalizedSamples[index] = (samples[index] ?? 0) * gain;
  return normalizedSamples;
}

/** Fades both ends in place, with a raised cosine. */
function applyRamps(samples: Float32Array | Int16Array, sampleRateHz: number): void {
  const rampSampleCount = convertToSampleCount(RAMP_DURATION_MS, sampleRateHz);
  for (let index = 0; index < rampSampleCount; index++) {
    const gain = (1 - Math.cos((Math.PI * index) / rampSampleCount)) / 2;
    const mirroredIndex = samples.length - 1 - index;
    samples[index] = (samples[index] ?? 0) * gain;
    samples[mirroredIndex] = (samples[mirroredIndex] ?? 0) * gain;
  }
}

/** Computes every sample of a pulse. For short waveforms that do not repeat. */
export function createTransientRenderer(waveform: Waveform): PulseRenderer {
  return (durationMs, sampleRateHz = SAMPLE_RATE_HZ) => {
    const samples = sampleWaveform(waveform, durationMs, sampleRateHz);
    applyRamps(samples, sampleRateHz);
    return normalizePeak(samples);
  };
}

/**
 * Computes `periodMs` of samples and copies them, which keeps long pulses fast without a JIT.
 * `periodMs` must contain a whole number of samples and of the waveform's cycles.
 */
export function createPeriodicRenderer(waveform: Waveform, periodMs: number): PulseRenderer {
  return (durationMs, sampleRateHz = SAMPLE_RATE_HZ) => {
    const period = normalizePeak(sampleWaveform(waveform, periodMs, sampleRateHz));
    const samples = new Int16Array(convertToSampleCount(durationMs, sampleRateHz));
    for (let offset = 0; offset < samples.length; offset += period.length) {
      samples.set(period.subarray(0, samples.length - offset), offset);
    }
    applyRamps(samples, sampleRateHz);
    return samples;
  };
}

/** Renders whole periods of the pattern, at `SAMPLE_RATE_HZ`. The first and last samples are 0. */
export function renderLoop({ pattern, renderPulse, minLoopDurationMs }: SoundDefinition): Int16Array {
  const periodMs = getPeriodMs(pattern);
  const periodCount = Math.ceil(minLoopDurationMs / periodMs);
  if (pattern.length === 1) return renderPulse(periodCount * periodMs);

  const loop = new Int16Array(convertToSampleCount(periodCount * periodMs));
  const samplesByDurationMs = new Map<number, Int16Array>();
  for (const { startMs, durationMs } of getPulses(pattern)) {
    const samples = samplesByDurationMs.get(durationMs) ?? renderPulse(durationMs);
    samplesByDurationMs.set(durationMs, samples);
    for (let periodIndex = 0; periodIndex < periodCount; periodIndex++) {
      loop.set(samples, convertToSampleCount(periodIndex * periodMs + startMs));
    }
  }
  return loop;
}

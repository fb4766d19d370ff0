import { SECOND_MS } from '../time';
import { createBandPassKernel, getTapCount, type Kernel } from './createBandPassKernel';
import { createDecimator } from './createDecimator';

/** Rate of the complex baseband signal. A tone of frequency f appears in it at f modulo this rate. */
export const BASEBAND_RATE_HZ = 4000;
/** Complex samples per block. A block holds interleaved real and imaginary parts. */
export const BLOCK_LENGTH = 70;
export const BLOCK_DURATION_MS = (BLOCK_LENGTH * SECOND_MS) / BASEBAND_RATE_HZ;

const MIN_SAMPLE_RATE_HZ = 8000;
/** A higher input rate is first decimated towards this one, which shortens the band-pass filter. */
const MIN_FILTER_RATE_HZ = 16_000;
/** Number of fractional delays, for input rates that are not a multiple of the baseband rate. */
const PHASE_COUNT = 16;

export interface Downconverter {
  pushSamples: (samples: Float32Array, sampleRateHz: number) => void;
}

/** Filters microphone samples to the modem's band and decimates them. `onBlock` gets a reused array. */
export function createDownconverter(onBlock: (block: Float64Array) => void): Downconverter {
  const block = new Float64Array(2 * BLOCK_LENGTH);
  let blockOffset = 0;
  let inputRateHz: number | undefined;
  let decimateSamples = createDecimator(1);
  let filterRateHz = MIN_FILTER_RATE_HZ;
  let kernels: Kernel[] = [];
  let pendingSamples = new Float32Array(0);
  /** Start of the next filter window in `pendingSamples`, in units of 1 / BASEBAND_RATE_HZ samples. */
  let position = 0;

  function setInputRate(sampleRateHz: number): void {
    if (!Number.isFinite(sampleRateHz) || sampleRateHz < MIN_SAMPLE_RATE_HZ) {
      throw new RangeError(`sampleRateHz must be at least ${MIN_SAMPLE_RATE_HZ}; received ${sampleRateHz}`);
    }
    const factor = Math.max(1, Math.floor(sampleRateHz / MIN_FILTER_RATE_HZ));
    inputRateHz = sampleRateHz;
    decimateSamples = createDecimator(factor);
    filterRateHz = sampleRateHz / factor;
    kernels = [];
    pendingSamples = new Float32Array(0);
  }

  function appendOutputSample(input: Float32Array, startIndex: number, { real, imaginary }: Kernel): void {
    let realSum = 0;
    let imaginarySum = 0;
    for (let tap = real.length - 1; tap >= 0; tap--) {
      const sample = input[startIndex + tap] ?? 0;
      realSum += sample * (real[tap] ?? 0);
      imaginarySum += sample * (imaginary[tap] ?? 0);
    }
    // One NaN would otherwise propagate to every later noise estimate.
    const isSumFinite = Number.isFinite(realSum);
    block[blockOffset++] = isSumFinite ? realSum : 0;
    block[blockOffset++] = isSumFinite ? imaginarySum : 0;
    if (blockOffset < block.length) return;
    blockOffset = 0;
    onBlock(block);
  }

  function pushSamples(inputSamples: Float32Array, sampleRateHz: number): void {
    if (sampleRateHz !== inputRateHz) setInputRate(sampleRateHz);
    const samples = decimateSamples(inputSamples);
    const input = new Float32Array(pendingSamples.length + samples.length);
    input.set(pendingSamples);
    input.set(samples, pendingSamples.length);

    const lastStartIndex = input.length - getTapCount(filterRateHz);
    let startIndex = 0;
    while (startIndex <= lastStartIndex) {
      const phase = Math.floor(((position % BASEBAND_RATE_HZ) * PHASE_COUNT) / BASEBAND_RATE_HZ);
      const kernel = (kernels[phase] ??= createBandPassKernel(filterRateHz, phase / PHASE_COUNT));
      appendOutputSample(input, startIndex, kernel);
      position += filterRateHz;
      startIndex = Math.floor(position / BASEBAND_RATE_HZ);
    }
    pendingSamples = input.slice(startIndex);
    position %= BASEBAND_RATE_HZ;
  }

  return { pushSamples };
}

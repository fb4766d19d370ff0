import { SECOND_MS } from '../time';

/** Rate of the complex baseband signal. A tone of frequency f appears in it at f modulo this rate. */
export const BASEBAND_RATE_HZ = 4000;
/** Complex samples per block. A block holds interleaved real and imaginary parts. */
export const BLOCK_LENGTH = 70;
export const BLOCK_DURATION_MS = (BLOCK_LENGTH * SECOND_MS) / BASEBAND_RATE_HZ;

const MIN_SAMPLE_RATE_HZ = 8000;
const CENTER_HZ = 2750;
const HALF_BANDWIDTH_HZ = 1500;
const FILTER_DURATION_SECONDS = 0.0015;
/** Number of fractional delays, for input rates that are not a multiple of the baseband rate. */
const PHASE_COUNT = 16;

interface Kernel {
  real: number[];
  imaginary: number[];
}

export interface Downconverter {
  sampleRateHz: number;
  pushSamples: (samples: Float32Array) => void;
}

/** Returns a complex band-pass filter: a Hamming-windowed sinc shifted to `CENTER_HZ`. */
function createKernel(tapCount: number, delaySamples: number, sampleRateHz: number): Kernel {
  const kernel: Kernel = { real: [], imaginary: [] };
  for (let tap = 0; tap < tapCount; tap++) {
    const offsetSamples = tap + 1 - delaySamples - tapCount / 2;
    const offsetSeconds = offsetSamples / sampleRateHz;
    const sincRadians = 2 * Math.PI * HALF_BANDWIDTH_HZ * offsetSeconds;
    const sinc = sincRadians === 0 ? 1 : Math.sin(sincRadians) / sincRadians;
    const taper = 0.54 + 0.46 * Math.cos((2 * Math.PI * offsetSamples) / tapCount);
    const gain = (sinc * taper) / tapCount;
    kernel.real.push(gain * Math.cos(2 * Math.PI * CENTER_HZ * offsetSeconds));
    kernel.imaginary.push(-gain * Math.sin(2 * Math.PI * CENTER_HZ * offsetSeconds));
  }
  return kernel;
}

/** Filters microphone samples to the modem's band and decimates them. `onBlock` gets a reused array. */
export function createDownconverter(
  sampleRateHz: number,
  onBlock: (block: Float64Array) => void,
): Downconverter {
  if (!Number.isFinite(sampleRateHz) || sampleRateHz < MIN_SAMPLE_RATE_HZ) {
    throw new RangeError(`sampleRateHz must be at least ${MIN_SAMPLE_RATE_HZ}; received ${sampleRateHz}`);
  }
  const tapCount = Math.round(FILTER_DURATION_SECONDS * sampleRateHz);
  const kernels: Kernel[] = [];
  const block = new Float64Array(2 * BLOCK_LENGTH);
  let blockOffset = 0;
  let pendingSamples = new Float32Array(0);
  /** Start of the next filter window in `pendingSamples`, in units of 1 / BASEBAND_RATE_HZ samples. */
  let position = 0;

  function filterWindow(input: Float32Array, startIndex: number): void {
    const phase = Math.floor(((position % BASEBAND_RATE_HZ) * PHASE_COUNT) / BASEBAND_RATE_HZ);
    const { real, imaginary } = (kernels[phase] ??= createKernel(
      tapCount,
      phase / PHASE_COUNT,
      sampleRateHz,
    ));
    let realSum = 0;
    let imaginarySum = 0;
    for (let tap = real.length - 1; tap >= 0; tap--) {
      const sample = input[startIndex + tap] ?? 0;
      realSum += sample * (real[tap] ?? 0);
      imaginarySum += sample * (imaginary[tap] ?? 0);
    }
    block[blockOffset++] = realSum;
    block[blockOffset++] = imaginarySum;
  }

  function pushSamples(samples: Float32Array): void {
    const input = new Float32Array(pendingSamples.length + samples.length);
    input.set(pendingSamples);
    input.set(samples, pendingSamples.length);

    let startIndex = 0;
    while (startIndex + tapCount <= input.length) {
      filterWindow(input, startIndex);
      position += sampleRateHz;
      startIndex = Math.floor(position / BASEBAND_RATE_HZ);
      if (blockOffset === block.length) {
        blockOffset = 0;
        onBlock(block);
      }
    }
    pendingSamples = input.slice(startIndex);
    position %= BASEBAND_RATE_HZ;
  }

  return { sampleRateHz, pushSamples };
}

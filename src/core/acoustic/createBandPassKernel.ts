const CENTER_HZ = 2750;
const HALF_BANDWIDTH_HZ = 1500;
const FILTER_DURATION_SECONDS = 0.0015;

export interface Kernel {
  real: Float32Array;
  imaginary: Float32Array;
}

export function getTapCount(sampleRateHz: number): number {
  return Math.round(FILTER_DURATION_SECONDS * sampleRateHz);
}

/** Returns a complex filter for the modem's band: a Hamming-windowed sinc, delayed by 0–1 `delaySamples`. */
export function createBandPassKernel(sampleRateHz: number, delaySamples: number): Kernel {
  const tapCount = getTapCount(sampleRateHz);
  const kernel = { real: new Float32Array(tapCount), imaginary: new Float32Array(tapCount) };
  for (let tap = 0; tap < tapCount; tap++) {
    const offsetSamples = tap + 1 - delaySamples - tapCount / 2;
    const radiansPerHz = (2 * Math.PI * offsetSamples) / sampleRateHz;
    const sincRadians = HALF_BANDWIDTH_HZ * radiansPerHz;
    const sinc = sincRadians === 0 ? 1 : Math.sin(sincRadians) / sincRadians;
    const taper = 0.54 + 0.46 * Math.cos((2 * Math.PI * offsetSamples) / tapCount);
    const gain = (sinc * taper) / tapCount;
    kernel.real[tap] = gain * Math.cos(CENTER_HZ * radiansPerHz);
    kernel.imaginary[tap] = -gain * Math.sin(CENTER_HZ * radiansPerHz);
  }
  return kernel;
}

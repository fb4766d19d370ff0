/** Returns the samples at 1 / `factor` of their rate. It keeps its state between buffers. */
export type Decimator = (samples: Float32Array) => Float32Array;

/** Filters with a triangular window of 2 `factor` − 1 taps, which needs two additions per input sample. */
export function createDecimator(factor: number): Decimator {
  if (factor === 1) return (samples) => samples;
  const gain = 1 / factor ** 2;
  const group = { count: 0, sum: 0, fallingSum: 0, previousRisingSum: 0 };

  return (samples) => {
    // Local variables are faster than shared ones without a JIT.
    let { count, sum, fallingSum, previousRisingSum } = group;
    const output = new Float32Array(Math.floor((count + samples.length) / factor));
    let outputIndex = 0;
    for (let index = 0, length = samples.length; index < length; index++) {
      sum += samples[index] ?? 0;
      fallingSum += sum;
      if (++count < factor) continue;
      output[outputIndex++] = gain * (previousRisingSum + fallingSum);
      previousRisingSum = factor * sum - fallingSum;
      count = 0;
      sum = 0;
      fallingSum = 0;
    }
    Object.assign(group, { count, sum, fallingSum, previousRisingSum });
    return output;
  };
}

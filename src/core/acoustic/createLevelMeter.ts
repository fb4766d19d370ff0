const REPORTS_PER_SECOND = 10;
/** The RMS levels that read as 0 and 1. */
const MIN_LEVEL_DBFS = -70;
const MAX_LEVEL_DBFS = -10;
/** The level is estimated from one sample in this many, which saves CPU time. */
const SAMPLE_STRIDE = 5;

export interface LevelMeter {
  pushSamples: (samples: Float32Array, sampleRateHz: number) => void;
}

function convertToLevel(meanSquare: number): number {
  if (Number.isNaN(meanSquare)) return 0;
  const level = (10 * Math.log10(meanSquare) - MIN_LEVEL_DBFS) / (MAX_LEVEL_DBFS - MIN_LEVEL_DBFS);
  return Math.min(1, Math.max(0, level));
}

/** Reports the input level, from 0 to 1 on a decibel scale. */
export function createLevelMeter(onLevel: (level: number) => void): LevelMeter {
  let squareSum = 0;
  let squareCount = 0;
  let firstIndex = 0;

  function pushSamples(samples: Float32Array, sampleRateHz: number): void {
    const squaresPerReport = Math.round(sampleRateHz / REPORTS_PER_SECOND / SAMPLE_STRIDE);
    let index = firstIndex;
    for (; index < samples.length; index += SAMPLE_STRIDE) {
      const sample = samples[index] ?? 0;
      squareSum += sample * sample;
      if (++squareCount < squaresPerReport) continue;
      onLevel(convertToLevel(squareSum / squareCount));
      squareSum = 0;
      squareCount = 0;
    }
    firstIndex = index - samples.length;
  }

  return { pushSamples };
}

import { COLUMN_COUNT } from './createSpectrumAnalyzer';

/** The local level of a column is the mean energy within this distance... */
const NEIGHBOR_RADIUS_COLUMNS = 24;
/** ...without the columns that a tone in it would fill. */
const GUARD_RADIUS_COLUMNS = 2;
/** Fraction by which the background level follows the local level in each row. */
const BACKGROUND_RATE = 0.04;
/** Limits the effect of one row on the background level, and the lag after a noise ends. */
const MAX_LEVEL_RATIO = 3;
/** The local level is a noisy estimate, so it counts only where it clearly exceeds the background. */
const LOCAL_LEVEL_WEIGHT = 0.75;
/** Avoids a division by zero in digital silence. */
const MIN_ENERGY = 1e-30;

/** Divides each energy, in place, by the noise level around it, so that noise has a mean of about 1. */
export type NoiseNormalizer = (energies: Float64Array) => void;

export function createNoiseNormalizer(): NoiseNormalizer {
  const backgroundLevels = new Float64Array(COLUMN_COUNT);
  const cumulativeEnergies = new Float64Array(COLUMN_COUNT + 1);

  return (energies) => {
    const { min, max } = Math;
    let total = 0;
    for (let column = 0; column < COLUMN_COUNT; column++) {
      total += energies[column] ?? 0;
      cumulativeEnergies[column + 1] = total;
    }
    for (let column = 0; column < COLUMN_COUNT; column++) {
      const start = max(0, column - NEIGHBOR_RADIUS_COLUMNS);
      const end = min(COLUMN_COUNT, column + NEIGHBOR_RADIUS_COLUMNS + 1);
      const guardStart = max(0, column - GUARD_RADIUS_COLUMNS);
      const guardEnd = min(COLUMN_COUNT, column + GUARD_RADIUS_COLUMNS + 1);
      const sum =
        (cumulativeEnergies[end] ?? 0) -
        (cumulativeEnergies[start] ?? 0) -
        (cumulativeEnergies[guardEnd] ?? 0) +
        (cumulativeEnergies[guardStart] ?? 0);
      const local = max(MIN_ENERGY, sum / (end - start - guardEnd + guardStart));
      let background = min(backgroundLevels[column] ?? 0, MAX_LEVEL_RATIO * local);
      if (background < local * 1e-3) background = local * 1e-3;
      background += BACKGROUND_RATE * (min(local, MAX_LEVEL_RATIO * background) - background);
      backgroundLevels[column] = background;
      energies[column] = (energies[column] ?? 0) / max(background, LOCAL_LEVEL_WEIGHT * local);
    }
  };
}

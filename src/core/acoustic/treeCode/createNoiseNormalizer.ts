/** The local level of a column is the mean energy within this distance in the same row. */
const NEIGHBOR_RADIUS_COLUMNS = 16;
/** The columns that a tone itself fills, which the local level leaves out. */
const GUARD_RADIUS_COLUMNS = 2;
/** Fraction by which the background level follows the local level in each row. */
const BACKGROUND_RATE = 0.04;
/** Limits how far a burst raises the background level, and how far that level lags when a noise ends. */
const MAX_LEVEL_RATIO = 3;
/** Limits how far the background level lags when a noise starts. */
const MIN_BACKGROUND_RATIO = 0.001;
/** The local level is a noisy estimate, so it counts only where it clearly exceeds the background. */
const LOCAL_LEVEL_WEIGHT = 0.75;
/** Avoids a division by zero in digital silence. */
const MIN_ENERGY = 1e-30;

/** Divides each energy, in place, by the noise level around it, so that noise has a mean of about 1. */
export type NoiseNormalizer = (energies: Float64Array) => void;

/** Writes the mean of each column's neighbours to `levels`. The row is mirrored at both ends. */
function measureLocalLevels(energies: Float64Array, levels: Float64Array): void {
  const lastColumn = energies.length - 1;
  const cumulativeEnergies = [0];
  let total = 0;
  for (let column = -NEIGHBOR_RADIUS_COLUMNS; column <= lastColumn + NEIGHBOR_RADIUS_COLUMNS; column++) {
    total += energies[column > lastColumn ? 2 * lastColumn - column : Math.abs(column)] ?? 0;
    cumulativeEnergies.push(total);
  }

  const sideLength = NEIGHBOR_RADIUS_COLUMNS - GUARD_RADIUS_COLUMNS;
  const upperOffset = NEIGHBOR_RADIUS_COLUMNS + GUARD_RADIUS_COLUMNS + 1;
  for (let column = 0; column <= lastColumn; column++) {
    const upperStart = column + upperOffset;
    const lowerSum = (cumulativeEnergies[column + sideLength] ?? 0) - (cumulativeEnergies[column] ?? 0);
    const upperSum =
      (cumulativeEnergies[upperStart + sideLength] ?? 0) - (cumulativeEnergies[upperStart] ?? 0);
    levels[column] = MIN_ENERGY + (lowerSum + upperSum) / (2 * sideLength);
  }
}

export function createNoiseNormalizer(columnCount: number): NoiseNormalizer {
  const localLevels = new Float64Array(columnCount);
  const backgroundLevels = new Float64Array(columnCount);

  return (energies) => {
    const { min, max } = Math;
    measureLocalLevels(energies, localLevels);
    for (let column = 0; column < energies.length; column++) {
      const local = localLevels[column] ?? 0;
      const previous = min(
        max(backgroundLevels[column] ?? 0, MIN_BACKGROUND_RATIO * local),
        MAX_LEVEL_RATIO * local,
      );
      const background = previous + BACKGROUND_RATE * (min(local, MAX_LEVEL_RATIO * previous) - previous);
      backgroundLevels[column] = background;
      energies[column] = (energies[column] ?? 0) / max(background, LOCAL_LEVEL_WEIGHT * local);
    }
  };
}

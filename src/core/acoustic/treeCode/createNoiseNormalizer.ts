/** The local level of a column is the mean energy within this distance in the same row. */
const LOCAL_RADIUS_COLUMNS = 16;
/** The columns that a tone itself fills, which the local level excludes. */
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

/** Writes the running total of `energies` to `totals`. The row is mirrored at both ends. */
function accumulateEnergies(energies: Float64Array, totals: Float64Array): void {
  const lastColumn = energies.length - 1;
  let total = 0;
  for (let index = 1, length = totals.length; index < length; index++) {
    const column = index - 1 - LOCAL_RADIUS_COLUMNS;
    const distance = column < 0 ? -column : column;
    total += energies[distance > lastColumn ? 2 * lastColumn - distance : distance] ?? 0;
    totals[index] = total;
  }
}

export function createNoiseNormalizer(columnCount: number): NoiseNormalizer {
  const totals = new Float64Array(columnCount + 2 * LOCAL_RADIUS_COLUMNS + 1);
  const backgroundLevels = new Float64Array(columnCount);

  // The limits are comparisons, because a call of Math.min or Math.max is slow without a JIT.
  return (energies) => {
    const sideLength = LOCAL_RADIUS_COLUMNS - GUARD_RADIUS_COLUMNS;
    const upperOffset = LOCAL_RADIUS_COLUMNS + GUARD_RADIUS_COLUMNS + 1;
    accumulateEnergies(energies, totals);
    for (let column = 0; column < columnCount; column++) {
      const upperStart = column + upperOffset;
      const lowerSum = (totals[column + sideLength] ?? 0) - (totals[column] ?? 0);
      const upperSum = (totals[upperStart + sideLength] ?? 0) - (totals[upperStart] ?? 0);
      const local = MIN_ENERGY + (lowerSum + upperSum) / (2 * sideLength);

      let background = backgroundLevels[column] ?? 0;
      if (background > MAX_LEVEL_RATIO * local) background = MAX_LEVEL_RATIO * local;
      else if (background < MIN_BACKGROUND_RATIO * local) background = MIN_BACKGROUND_RATIO * local;
      const maxTarget = MAX_LEVEL_RATIO * background;
      background += BACKGROUND_RATE * ((local < maxTarget ? local : maxTarget) - background);
      backgroundLevels[column] = background;

      const weightedLocal = LOCAL_LEVEL_WEIGHT * local;
      energies[column] = (energies[column] ?? 0) / (background > weightedLocal ? background : weightedLocal);
    }
  };
}

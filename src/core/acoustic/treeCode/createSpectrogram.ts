import { createNoiseNormalizer } from './createNoiseNormalizer';
import { createSpectrumAnalyzer, getColumnCount } from './createSpectrumAnalyzer';
import type { DecoderProfile } from './DecoderProfile';

/** A power of two that covers the sync tones, their echo context and the detection delay. */
const ROW_COUNT = 128;

/** The log-likelihood of a weak tone is close to linear in the normalised energy. */
const ENERGY_WEIGHT = 0.8;
const LOG_LIKELIHOOD_OFFSET = -2;
/** Above this energy the likelihood grows only quadratically, so that no interfering tone dominates. */
const KNEE_ENERGY = 7;
/** Allows for a tone that the room has cancelled. */
const MIN_LIKELIHOOD = 0.08;
/** Keeps the product of the sync tones' likelihoods finite. */
const MAX_LIKELIHOOD = 1e12;

/** The recent rows. Each cell holds the likelihood ratio of a tone to noise alone. */
export interface Spectrogram {
  /** Returns the index of the row that ends with `block`, or null if `block` does not complete a row. */
  pushBlock: (block: Float64Array) => number | null;
  getRow: (rowIndex: number) => Float32Array;
}

function getToneLikelihood(energy: number): number {
  if (energy <= KNEE_ENERGY) return MIN_LIKELIHOOD + Math.exp(ENERGY_WEIGHT * energy + LOG_LIKELIHOOD_OFFSET);
  const growth = 1 + (ENERGY_WEIGHT * (energy - KNEE_ENERGY)) / 2;
  return Math.min(getToneLikelihood(KNEE_ENERGY) * growth * growth, MAX_LIKELIHOOD);
}

export function createSpectrogram(profile: DecoderProfile): Spectrogram {
  const columnCount = getColumnCount(profile);
  const analyzeSpectrum = createSpectrumAnalyzer(profile);
  const normalizeNoise = createNoiseNormalizer(columnCount);
  const rows: Float32Array[] = [];
  let rowCount = 0;

  function getRow(rowIndex: number): Float32Array {
    return (rows[rowIndex & (ROW_COUNT - 1)] ??= new Float32Array(columnCount).fill(MIN_LIKELIHOOD));
  }

  function pushBlock(block: Float64Array): number | null {
    const energies = analyzeSpectrum(block);
    if (!energies) return null;
    normalizeNoise(energies);
    const row = getRow(rowCount);
    for (let column = 0; column < columnCount; column++)
      row[column] = getToneLikelihood(energies[column] ?? 0);
    return rowCount++;
  }

  return { pushBlock, getRow };
}

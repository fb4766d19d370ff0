import FFT from 'fft.js';
import { BASEBAND_RATE_HZ, BLOCK_DURATION_MS, BLOCK_LENGTH } from '../createDownconverter';
import { getToneFrequencyHz, SYMBOL_DURATION_MS, TONE_COUNT } from './longRangeFrame';

/** Each baseband block adds one row to the spectrogram. */
export const ROWS_PER_SYMBOL = SYMBOL_DURATION_MS / BLOCK_DURATION_MS;

const FFT_LENGTH = 512;
const COLUMN_WIDTH_HZ = BASEBAND_RATE_HZ / FFT_LENGTH;
/** Columns beyond the outermost tones, for Doppler shift. */
const MARGIN_COLUMN_COUNT = 4;
const FIRST_FFT_BIN = getToneFrequencyHz(0) / COLUMN_WIDTH_HZ - MARGIN_COLUMN_COUNT;

export function getColumn(frequencyHz: number): number {
  return Math.round(frequencyHz / COLUMN_WIDTH_HZ) - FIRST_FFT_BIN;
}

export const COLUMN_COUNT = getColumn(getToneFrequencyHz(TONE_COUNT - 1)) + MARGIN_COLUMN_COUNT + 1;

/** Takes the next block, and returns each column's energy over the last symbol period in a reused array. */
export type SpectrumAnalyzer = (block: Float64Array) => Float64Array;

export function createSpectrumAnalyzer(): SpectrumAnalyzer {
  const fft = new FFT(FFT_LENGTH);
  const windowEnd = 2 * BLOCK_LENGTH * ROWS_PER_SYMBOL;
  const paddedWindow = new Float64Array(2 * FFT_LENGTH);
  const spectrum = new Float64Array(2 * FFT_LENGTH);
  const energies = new Float64Array(COLUMN_COUNT);

  return (block) => {
    paddedWindow.copyWithin(0, block.length, windowEnd);
    paddedWindow.set(block, windowEnd - block.length);
    fft.transform(spectrum, paddedWindow);
    for (let column = 0; column < energies.length; column++) {
      const offset = 2 * ((FIRST_FFT_BIN + column) % FFT_LENGTH);
      const real = spectrum[offset] ?? 0;
      const imaginary = spectrum[offset + 1] ?? 0;
      energies[column] = real * real + imaginary * imaginary;
    }
    return energies;
  };
}

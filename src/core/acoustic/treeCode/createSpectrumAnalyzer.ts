import FFT from 'fft.js';
import { BASEBAND_RATE_HZ, BLOCK_DURATION_MS, BLOCK_LENGTH } from '../createDownconverter';
import type { DecoderProfile } from './DecoderProfile';
import { getToneFrequencyHz } from './treeCode';

function getFftBin({ fftLength }: DecoderProfile, frequencyHz: number): number {
  return Math.round((frequencyHz * fftLength) / BASEBAND_RATE_HZ);
}

function getFirstFftBin(profile: DecoderProfile): number {
  return getFftBin(profile, getToneFrequencyHz(profile.code, 0)) - profile.marginColumnCount;
}

export function getColumn(profile: DecoderProfile, frequencyHz: number): number {
  return getFftBin(profile, frequencyHz) - getFirstFftBin(profile);
}

export function getColumnCount(profile: DecoderProfile): number {
  const { code, marginColumnCount } = profile;
  return getColumn(profile, getToneFrequencyHz(code, code.toneCount - 1)) + marginColumnCount + 1;
}

/**
 * Takes the next block. `rowsPerSymbol` times per symbol period it returns each column's energy over the
 * last period, in a reused array, and otherwise null.
 */
export type SpectrumAnalyzer = (block: Float64Array) => Float64Array | null;

export function createSpectrumAnalyzer(profile: DecoderProfile): SpectrumAnalyzer {
  const { code, rowsPerSymbol, fftLength } = profile;
  const blocksPerSymbol = code.symbolDurationMs / BLOCK_DURATION_MS;
  const blocksPerRow = blocksPerSymbol / rowsPerSymbol;
  const firstFftBin = getFirstFftBin(profile);
  const fft = new FFT(fftLength);
  const windowEnd = 2 * BLOCK_LENGTH * blocksPerSymbol;
  const paddedWindow = new Float64Array(2 * fftLength);
  const spectrum = new Float64Array(2 * fftLength);
  const columnCount = getColumnCount(profile);
  const energies = new Float64Array(columnCount);
  let blockCount = 0;

  return (block) => {
    paddedWindow.copyWithin(0, block.length, windowEnd);
    paddedWindow.set(block, windowEnd - block.length);
    if (++blockCount % blocksPerRow !== 0) return null;

    fft.transform(spectrum, paddedWindow);
    for (let column = 0; column < columnCount; column++) {
      const offset = 2 * ((firstFftBin + column) % fftLength);
      const real = spectrum[offset] ?? 0;
      const imaginary = spectrum[offset + 1] ?? 0;
      energies[column] = real * real + imaginary * imaginary;
    }
    return energies;
  };
}

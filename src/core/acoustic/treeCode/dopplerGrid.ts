import { getColumn } from './createSpectrumAnalyzer';
import type { DecoderProfile } from './DecoderProfile';
import { getToneFrequencyHz } from './treeCode';

/** One step is a speed of 0.38 m/s. */
const DOPPLER_STEP = 0.0011;
const MAX_STEP_COUNT = 5;

/** Where the symbols of a frame lie in the spectrogram at one relative speed of the phones. */
export interface DopplerGrid {
  rowsPerSymbol: number;
  toneColumns: readonly number[];
}

export function createDopplerGrids(profile: DecoderProfile): DopplerGrid[] {
  return Array.from({ length: 2 * MAX_STEP_COUNT + 1 }, (_, index) => {
    const factor = 1 + (index - MAX_STEP_COUNT) * DOPPLER_STEP;
    return {
      rowsPerSymbol: profile.rowsPerSymbol / factor,
      toneColumns: Array.from({ length: profile.code.toneCount }, (__, tone) =>
        getColumn(profile, getToneFrequencyHz(profile.code, tone) * factor),
      ),
    };
  });
}

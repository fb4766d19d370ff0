import { createSpectrogram } from './createSpectrogram';
import { createSyncDetector, type SyncCandidate } from './createSyncDetector';
import type { DecoderProfile } from './DecoderProfile';
import { createDopplerGrids } from './dopplerGrid';
import { createEchoModel, LOOKAHEAD_SYMBOL_COUNT, scoreWithoutEcho } from './roomModels';

/** Reads the symbols of one sync candidate in order, from its first sync tone. */
export interface SymbolReader {
  startRow: number;
  /** Returns the likelihood ratio of each tone in the next symbol, or null until that symbol has arrived. */
  readSymbol: () => Float64Array | null;
}

/** Takes one baseband block, and returns a reader for each sync candidate that it completes. */
export type FrameFinder = (block: Float64Array) => SymbolReader[];

export function createFrameFinder(profile: DecoderProfile): FrameFinder {
  const { toneCount } = profile.code;
  const spectrogram = createSpectrogram(profile);
  const search = { profile, spectrogram, grids: createDopplerGrids(profile) };
  const syncDetectors = [
    createSyncDetector({
      ...search,
      roomModel: scoreWithoutEcho,
      candidateCount: profile.directCandidateCount,
    }),
    createSyncDetector({
      ...search,
      roomModel: createEchoModel(profile),
      candidateCount: profile.echoCandidateCount,
    }),
  ];
  let newestRow = 0;

  function createSymbolReader({ startRow, grid, roomModel }: SyncCandidate): SymbolReader {
    let symbolCount = 0;

    function readSymbol(): Float64Array | null {
      const row = Math.round(startRow + symbolCount * grid.rowsPerSymbol);
      if (row + LOOKAHEAD_SYMBOL_COUNT * profile.rowsPerSymbol > newestRow) return null;
      symbolCount++;
      const getLikelihood = roomModel(spectrogram, row);
      const likelihoods = new Float64Array(toneCount);
      for (let tone = 0; tone < toneCount; tone++)
        likelihoods[tone] = getLikelihood(grid.toneColumns[tone] ?? 0);
      return likelihoods;
    }

    return { startRow, readSymbol };
  }

  return (block) => {
    const row = spectrogram.pushBlock(block);
    if (row === null) return [];
    newestRow = row;
    return syncDetectors.flatMap((detectSync) => detectSync(row)).map(createSymbolReader);
  };
}

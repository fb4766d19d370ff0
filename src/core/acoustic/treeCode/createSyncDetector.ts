import type { Spectrogram } from './createSpectrogram';
import type { DecoderProfile } from './DecoderProfile';
import type { DopplerGrid } from './dopplerGrid';
import { LOOKAHEAD_SYMBOL_COUNT, type RoomModel } from './roomModels';

/** The smallest log-likelihood ratio of the sync tones that starts a decoder. */
const MIN_SYNC_SCORE = 6;
/** Candidates are collected until the best one is this many rows old. */
const PEAK_HOLD_ROW_COUNT = 3;

/** One hypothesis of a frame's timing, Doppler shift and room. */
export interface SyncCandidate {
  /** The row of the first sync tone. */
  startRow: number;
  grid: DopplerGrid;
  roomModel: RoomModel;
  score: number;
}

/** Call once per row. Returns the best candidates around a peak of the sync score, once it has passed. */
export type SyncDetector = (newestRow: number) => SyncCandidate[];

interface SyncDetectorOptions {
  spectrogram: Spectrogram;
  profile: DecoderProfile;
  grids: readonly DopplerGrid[];
  roomModel: RoomModel;
  candidateCount: number;
}

export function createSyncDetector({
  spectrogram,
  profile: { code, rowsPerSymbol },
  grids,
  roomModel,
  candidateCount,
}: SyncDetectorOptions): SyncDetector {
  const detectionDelayRows = (code.syncTones.length - 1 + LOOKAHEAD_SYMBOL_COUNT) * rowsPerSymbol;
  const syncColumns = code.syncTones.map((tone) => grids.map(({ toneColumns }) => toneColumns[tone] ?? 0));
  let candidates: SyncCandidate[] = [];

  /** Returns the likelihood ratio of the sync tones for each grid. */
  function scoreGrids(startRow: number): Float64Array {
    const likelihoods = new Float64Array(grids.length).fill(1);
    for (const [toneIndex, columns] of syncColumns.entries()) {
      const getLikelihood = roomModel(spectrogram, startRow + toneIndex * rowsPerSymbol);
      let likelihood = 0;
      for (let gridIndex = 0; gridIndex < columns.length; gridIndex++) {
        const column = columns[gridIndex] ?? 0;
        // Adjacent grids often share a column.
        if (gridIndex === 0 || column !== columns[gridIndex - 1]) likelihood = getLikelihood(column);
        likelihoods[gridIndex] = (likelihoods[gridIndex] ?? 0) * likelihood;
      }
    }
    return likelihoods;
  }

  return (newestRow) => {
    const startRow = newestRow - detectionDelayRows;
    const likelihoods = scoreGrids(startRow);
    grids.forEach((grid, gridIndex) => {
      const score = Math.log(likelihoods[gridIndex] ?? 0);
      if (score >= MIN_SYNC_SCORE) candidates.push({ startRow, grid, roomModel, score });
    });
    if (candidates.length === 0) return [];
    candidates = candidates.sort((first, second) => second.score - first.score).slice(0, candidateCount);

    const [best] = candidates;
    if (!best || startRow - best.startRow < PEAK_HOLD_ROW_COUNT) return [];
    return candidates.splice(0);
  };
}

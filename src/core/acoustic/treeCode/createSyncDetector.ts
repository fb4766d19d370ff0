import type { Spectrogram } from './createSpectrogram';
import { ROWS_PER_SYMBOL } from './createSpectrumAnalyzer';
import type { DopplerGrid } from './dopplerGrid';
import { LOOKAHEAD_ROW_COUNT, type RoomModel } from './roomModels';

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
  syncTones: readonly number[];
  grids: readonly DopplerGrid[];
  roomModel: RoomModel;
  candidateCount: number;
}

export function createSyncDetector({
  spectrogram,
  syncTones,
  grids,
  roomModel,
  candidateCount,
}: SyncDetectorOptions): SyncDetector {
  const detectionDelayRows = (syncTones.length - 1) * ROWS_PER_SYMBOL + LOOKAHEAD_ROW_COUNT;
  let candidates: SyncCandidate[] = [];

  function findCandidates(startRow: number): SyncCandidate[] {
    const scorers = syncTones.map((_, index) => roomModel(spectrogram, startRow + index * ROWS_PER_SYMBOL));
    return grids
      .map((grid) => {
        let likelihood = 1;
        for (let index = 0; index < syncTones.length; index++) {
          likelihood *= scorers[index]?.(grid.toneColumns[syncTones[index] ?? 0] ?? 0) ?? 0;
        }
        return { startRow, grid, roomModel, score: Math.log(likelihood) };
      })
      .filter(({ score }) => score >= MIN_SYNC_SCORE);
  }

  return (newestRow) => {
    const startRow = newestRow - detectionDelayRows;
    candidates = [...candidates, ...findCandidates(startRow)]
      .sort((first, second) => second.score - first.score)
      .slice(0, candidateCount);

    const [best] = candidates;
    if (!best || startRow - best.startRow < PEAK_HOLD_ROW_COUNT) return [];
    return candidates.splice(0);
  };
}

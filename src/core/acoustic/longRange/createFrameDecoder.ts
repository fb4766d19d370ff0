import { MAX_FRAME_TEXT_LENGTH } from '../frameText';
import { createRootPath, decodePath, extendPaths, isPathComplete, type Path } from './beamSearch';
import type { Spectrogram } from './createSpectrogram';
import type { SyncCandidate } from './createSyncDetector';
import { getValueCount, SYNC_TONES, TONE_COUNT } from './longRangeFrame';
import { LOOKAHEAD_ROW_COUNT } from './roomModels';

/** Probability that a symbol is lost, so that its strongest tone is unrelated to the frame. */
const ERASURE_PROBABILITY = 0.01;
/** The decoder stops when its score falls this far below its peak, in nats. */
const MAX_SCORE_DROP = 18;
/** The text length is trusted once a path has gained this much since the sync tones. */
const MIN_LENGTH_SCORE_GAIN = 6;

export interface DecoderStatus {
  isFinished: boolean;
  text: string | null;
  /** Evidence for a frame, in nats. Unrelated sound reaches a score of s with a probability near e^−s. */
  score: number;
  peakScore: number;
  /** The length on the path that reached `peakScore`, or the maximum while that is uncertain. */
  textLength: number;
  symbolCount: number;
}

/** Decodes one sync candidate, symbol by symbol. */
export interface FrameDecoder {
  startRow: number;
  status: Readonly<DecoderStatus>;
  /** Consumes every symbol that is complete at `newestRow`. */
  consumeSymbols: (newestRow: number) => void;
}

export function createFrameDecoder(spectrogram: Spectrogram, candidate: SyncCandidate): FrameDecoder {
  const { startRow, grid, roomModel } = candidate;
  const status: DecoderStatus = {
    isFinished: false,
    text: null,
    score: 0,
    peakScore: 0,
    textLength: MAX_FRAME_TEXT_LENGTH,
    symbolCount: 0,
  };
  const toneScores = new Float64Array(TONE_COUNT);
  let syncScore = 0;
  let paths: Path[] = [];

  const getNextRow = (): number => Math.round(startRow + status.symbolCount * grid.rowsPerSymbol);

  /** Scores each tone by the log of its share of the row's likelihood, relative to an equal share. */
  function scoreTones(): void {
    const getLikelihood = roomModel(spectrogram, getNextRow());
    let total = 0;
    for (let tone = 0; tone < TONE_COUNT; tone++) {
      total += toneScores[tone] = getLikelihood(grid.toneColumns[tone] ?? 0);
    }
    const scale = ((1 - ERASURE_PROBABILITY) * TONE_COUNT) / total;
    for (let tone = 0; tone < TONE_COUNT; tone++) {
      toneScores[tone] = Math.log(ERASURE_PROBABILITY + scale * (toneScores[tone] ?? 0));
    }
  }

  function consumeSyncSymbol(syncTone: number): void {
    syncScore += toneScores[syncTone] ?? 0;
    status.score = syncScore;
    status.peakScore = syncScore;
    paths = [createRootPath(syncScore)];
  }

  function recordPeak({ score, textLength }: Path): void {
    status.peakScore = score;
    if (score - syncScore >= MIN_LENGTH_SCORE_GAIN) status.textLength = textLength;
  }

  function consumeValueSymbol(valueIndex: number): void {
    const extendedPaths = extendPaths(paths, toneScores, valueIndex);
    paths = [];
    status.score = -Infinity;
    for (const path of extendedPaths) {
      status.score = Math.max(status.score, path.score);
      if (path.score > status.peakScore) recordPeak(path);
      if (isPathComplete(path, valueIndex + 1)) status.text ??= decodePath(path);
      else paths.push(path);
    }
    const isScoreTooLow = status.score < Math.max(0, status.peakScore - MAX_SCORE_DROP);
    status.isFinished = status.text !== null || paths.length === 0 || isScoreTooLow;
  }

  function consumeSymbols(newestRow: number): void {
    while (!status.isFinished && getNextRow() + LOOKAHEAD_ROW_COUNT <= newestRow) {
      scoreTones();
      const syncTone = SYNC_TONES[status.symbolCount];
      if (syncTone === undefined) consumeValueSymbol(status.symbolCount - SYNC_TONES.length);
      else consumeSyncSymbol(syncTone);
      status.symbolCount++;
    }
  }

  return { startRow, status, consumeSymbols };
}

export function getFrameSymbolCount({ textLength }: DecoderStatus): number {
  return SYNC_TONES.length + getValueCount(textLength);
}

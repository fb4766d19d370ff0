import { MAX_FRAME_TEXT_LENGTH } from '../frameText';
import { createRootPath, extendPaths, getPathValues, isFrameLost, type Path } from '../treeCode/beamSearch';
import type { SymbolReader } from '../treeCode/createFrameFinder';
import type { DecoderProfile } from '../treeCode/DecoderProfile';
import { convertToShares, getToneScore } from '../treeCode/toneScores';
import { decodeValues, getValueCount } from './longRangeFrame';

/** The text length is accepted once a path's score has risen by this many nats since the sync tones. */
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
  /** Consumes every symbol that has arrived. */
  consumeSymbols: () => void;
}

function getTextLength({ firstValue }: Path): number {
  return firstValue + 1;
}

export function createFrameDecoder(
  profile: DecoderProfile,
  { startRow, readSymbol }: SymbolReader,
): FrameDecoder {
  const { syncTones } = profile.code;
  const status: DecoderStatus = {
    isFinished: false,
    text: null,
    score: 0,
    peakScore: 0,
    textLength: MAX_FRAME_TEXT_LENGTH,
    symbolCount: 0,
  };
  let syncScore = 0;
  let paths: Path[] = [];

  function consumeSyncSymbol(shares: Float64Array, syncTone: number): void {
    syncScore += getToneScore(shares, syncTone);
    status.score = syncScore;
    status.peakScore = syncScore;
    paths = [createRootPath(syncScore)];
  }

  function recordPeak(path: Path): void {
    status.peakScore = path.score;
    if (path.score - syncScore >= MIN_LENGTH_SCORE_GAIN) status.textLength = getTextLength(path);
  }

  function consumeValueSymbol(shares: Float64Array, valueIndex: number): void {
    const extendedPaths = extendPaths(profile, paths, shares, valueIndex);
    paths = [];
    status.score = -Infinity;
    for (const path of extendedPaths) {
      status.score = Math.max(status.score, path.score);
      if (path.score > status.peakScore) recordPeak(path);
      const isComplete = getValueCount(getTextLength(path)) === valueIndex + 1;
      if (isComplete) status.text ??= decodeValues(getPathValues(path));
      else paths.push(path);
    }
    status.isFinished =
      status.text !== null || paths.length === 0 || isFrameLost(status.score, status.peakScore);
  }

  function consumeSymbols(): void {
    while (!status.isFinished) {
      const likelihoods = readSymbol();
      if (!likelihoods) return;
      const shares = convertToShares(likelihoods);
      const syncTone = syncTones[status.symbolCount];
      if (syncTone === undefined) consumeValueSymbol(shares, status.symbolCount - syncTones.length);
      else consumeSyncSymbol(shares, syncTone);
      status.symbolCount++;
    }
  }

  return { startRow, status, consumeSymbols };
}

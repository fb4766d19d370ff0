import { createFrameFinder, type SymbolReader } from '../treeCode/createFrameFinder';
import { LOOKAHEAD_SYMBOL_COUNT } from '../treeCode/roomModels';
import { convertToShares, getToneScore } from '../treeCode/toneScores';
import type { Frame } from './decodeFrame';
import type { Reception } from './Reception';
import { STATUS_CODE, STATUS_SYMBOL_COUNT, STATUS_VALUE_COUNT } from './statusFrame';
import { STATUS_PROFILE } from './statusProfile';

/** A candidate whose sync tones score less, in nats, is dropped. */
const MIN_SYNC_SCORE = 7;
/** Reading the sync tones stops when their score falls below this, in nats. */
const MIN_PARTIAL_SYNC_SCORE = -9;
/** The sync score from which a frame counts as detected, so that it shows progress and can be faint. */
const DETECTION_SCORE = 16;
/** Candidates that start within this many rows of each other are alignments of one frame. */
const SAME_FRAME_ROW_COUNT = 6;
const MAX_CAPTURE_COUNT = 8;

/** The time from a frame's last tone until `pushBlock` returns the frame. */
export const COLLECTION_DELAY_MS = LOOKAHEAD_SYMBOL_COUNT * STATUS_CODE.symbolDurationMs;

interface Capture extends Reception {
  reader: SymbolReader;
}

/** Finds status frames and stores their symbols. */
export interface FrameCollector {
  /** Takes one baseband block. Returns the frame that it completes. */
  pushBlock: (block: Float64Array) => Frame | null;
  /** Returns the received fraction of the strongest detected frame, or null when there is none. */
  getProgress: () => number | null;
}

export function isDetected({ syncScore }: Reception): boolean {
  return syncScore >= DETECTION_SCORE;
}

function scoreSyncTones({ readSymbol }: SymbolReader): number {
  let score = 0;
  for (const tone of STATUS_CODE.syncTones) {
    const likelihoods = readSymbol();
    if (likelihoods) score += getToneScore(convertToShares(likelihoods), tone);
    if (score < MIN_PARTIAL_SYNC_SCORE) break;
  }
  return score;
}

function isComplete({ symbols }: Capture): boolean {
  return symbols.length === STATUS_VALUE_COUNT;
}

export function createFrameCollector(): FrameCollector {
  const findFrames = createFrameFinder(STATUS_PROFILE);
  /** Their sync tones are scored one candidate per block, which bounds the work of a call. */
  const pendingReaders: SymbolReader[] = [];
  /** Sorted by descending sync score. */
  let captures: Capture[] = [];

  function startCapture(reader: SymbolReader): void {
    const syncScore = scoreSyncTones(reader);
    if (syncScore < MIN_SYNC_SCORE) return;
    captures = [...captures, { reader, syncScore, symbols: [] }]
      .sort((first, second) => second.syncScore - first.syncScore)
      .slice(0, MAX_CAPTURE_COUNT);
  }

  function takeCompleteFrame(): Frame | null {
    const startRow = captures.find(isComplete)?.reader.startRow;
    if (startRow === undefined) return null;
    const frame = captures.filter(
      ({ reader }) => Math.abs(reader.startRow - startRow) <= SAME_FRAME_ROW_COUNT,
    );
    if (!frame.every(isComplete)) return null;
    captures = captures.filter((capture) => !frame.includes(capture));
    return frame;
  }

  function pushBlock(block: Float64Array): Frame | null {
    pendingReaders.push(...findFrames(block));
    const reader = pendingReaders.shift();
    if (reader) startCapture(reader);
    for (const capture of captures) {
      const likelihoods = isComplete(capture) ? null : capture.reader.readSymbol();
      if (likelihoods) capture.symbols.push(convertToShares(likelihoods));
    }
    return takeCompleteFrame();
  }

  function getProgress(): number | null {
    const [best] = captures;
    if (!best || !isDetected(best)) return null;
    return (STATUS_CODE.syncTones.length + best.symbols.length) / STATUS_SYMBOL_COUNT;
  }

  return { pushBlock, getProgress };
}

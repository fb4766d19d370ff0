import {
  decodeValues,
  getNextState,
  getRadix,
  getTone,
  getValueCount,
  INITIAL_STATE,
} from './longRangeFrame';

const BEAM_WIDTH = 256;
/** A path this far below the best one, in nats, is dropped even when the beam has room. */
const MAX_SCORE_DEFICIT = 9;

/** One hypothesis of the values of a frame so far, as a linked list from the last value to the first. */
export interface Path {
  parent: Path | null;
  value: number;
  /** The encoder's state after `value`. */
  state: number;
  textLength: number;
  /** Log-likelihood of the path's tones plus the log of its prior probability, in nats. */
  score: number;
}

export function createRootPath(score: number): Path {
  return { parent: null, value: 0, state: INITIAL_STATE, textLength: 0, score };
}

function scoreBranches(paths: readonly Path[], toneScores: Float64Array, radix: number): Float64Array {
  const logPrior = -Math.log(radix);
  const scores = new Float64Array(paths.length * radix);
  let branchIndex = 0;
  for (const { state, score } of paths) {
    const baseScore = score + logPrior;
    for (let value = 0; value < radix; value++) {
      scores[branchIndex++] = baseScore + (toneScores[getTone(state, value, radix)] ?? 0);
    }
  }
  return scores;
}

function getScoreCutoff(scores: Float64Array): number {
  const ascendingScores = scores.slice().sort();
  const bestScore = ascendingScores[scores.length - 1] ?? 0;
  return Math.max(
    bestScore - MAX_SCORE_DEFICIT,
    ascendingScores[scores.length - 1 - BEAM_WIDTH] ?? -Infinity,
  );
}

/** Extends every path by every value at `valueIndex`, and returns the best results. */
export function extendPaths(paths: readonly Path[], toneScores: Float64Array, valueIndex: number): Path[] {
  const radix = getRadix(valueIndex);
  const scores = scoreBranches(paths, toneScores, radix);
  const cutoff = getScoreCutoff(scores);
  const survivors: Path[] = [];
  let branchIndex = 0;
  for (const parent of paths) {
    for (let value = 0; value < radix; value++) {
      const score = scores[branchIndex++] ?? 0;
      if (score <= cutoff) continue;
      const textLength = valueIndex === 0 ? value + 1 : parent.textLength;
      survivors.push({ parent, value, state: getNextState(parent.state, value), textLength, score });
    }
  }
  return survivors;
}

export function isPathComplete(path: Path, valueCount: number): boolean {
  return getValueCount(path.textLength) === valueCount;
}

/** Returns the text of a complete path, or null when its CRC does not match. */
export function decodePath(path: Path): string | null {
  const values: number[] = [];
  for (let node = path; node.parent; node = node.parent) values.push(node.value);
  return decodeValues(values.reverse());
}

import type { DecoderProfile } from './DecoderProfile';
import { getNextState, getTone, INITIAL_STATE } from './treeCode';

const BEAM_WIDTH = 256;
/** A search fails when its best score falls this far below its peak, in nats. */
const MAX_SCORE_DROP = 18;

/** One hypothesis of the values of a frame so far, as a linked list from the last value to the first. */
export interface Path {
  parent: Path | null;
  value: number;
  /** The encoder's state after `value`. */
  state: number;
  firstValue: number;
  /** Log-likelihood of the path's tones plus the log of its prior probability, in nats. */
  score: number;
}

export function createRootPath(score: number): Path {
  return { parent: null, value: 0, state: INITIAL_STATE, firstValue: 0, score };
}

function scoreBranches(paths: readonly Path[], shares: Float64Array, radix: number): Float64Array {
  const { log } = Math;
  const toneCount = shares.length;
  const toneScores = shares.map((share) => log(share / radix));
  const scores = new Float64Array(paths.length * radix);
  let branchIndex = 0;
  for (const { state, score } of paths) {
    for (let value = 0; value < radix; value++) {
      scores[branchIndex++] = score + (toneScores[getTone(state, value, radix, toneCount)] ?? 0);
    }
  }
  return scores;
}

function getScoreCutoff(scores: Float64Array, maxScoreDeficit: number): number {
  const ascendingScores = scores.slice().sort();
  const bestScore = ascendingScores[scores.length - 1] ?? 0;
  return Math.max(bestScore - maxScoreDeficit, ascendingScores[scores.length - 1 - BEAM_WIDTH] ?? -Infinity);
}

/** Extends every path by every value at `valueIndex`, and returns the best results. */
export function extendPaths(
  { code, maxScoreDeficit }: DecoderProfile,
  paths: readonly Path[],
  shares: Float64Array,
  valueIndex: number,
): Path[] {
  const radix = code.getRadix(valueIndex);
  const scores = scoreBranches(paths, shares, radix);
  const cutoff = getScoreCutoff(scores, maxScoreDeficit);
  const survivors: Path[] = [];
  let branchIndex = 0;
  for (const parent of paths) {
    for (let value = 0; value < radix; value++) {
      const score = scores[branchIndex++] ?? 0;
      if (score <= cutoff) continue;
      const firstValue = valueIndex === 0 ? value : parent.firstValue;
      survivors.push({ parent, value, state: getNextState(parent.state, value), firstValue, score });
    }
  }
  return survivors;
}

export function isFrameLost(bestScore: number, peakScore: number): boolean {
  return bestScore < Math.max(0, peakScore - MAX_SCORE_DROP);
}

export function getPathValues(path: Path): number[] {
  const values: number[] = [];
  for (let node = path; node.parent; node = node.parent) values.push(node.value);
  return values.reverse();
}

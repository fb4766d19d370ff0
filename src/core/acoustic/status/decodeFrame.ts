import { createRootPath, extendPaths, getPathValues, isFrameLost } from '../treeCode/beamSearch';
import { encodeTones } from '../treeCode/treeCode';
import { addReceptions, getSimilarity, scoreTones, type Reception } from './Reception';
import { decodeStatusValues, encodeStatusValues, STATUS_CODE } from './statusFrame';
import type { StatusContent } from './statusPayload';
import { STATUS_PROFILE } from './statusProfile';

/** An earlier frame is added if it is at least this similar, in nats. */
const MIN_SIMILARITY = 1;
/** The newest frame alone must give this much evidence for a result, in nats, so that no result is stale. */
const MIN_CONFIRMATION_SCORE = 10;
/** The CRC checks between two yields. */
const PATHS_PER_STEP = 32;

/** A computation that yields after at most about 2 ms of work without a JIT. */
export type Steps<Result> = Generator<void, Result>;

/** The alignments of one frame, best first. */
export type Frame = readonly Reception[];

export interface DecodedFrame {
  status: StatusContent;
  /** The earlier frames that were added. */
  addedFrames: Frame[];
}

function* searchStatus({ syncScore, symbols }: Reception): Steps<StatusContent | null> {
  let paths = [createRootPath(syncScore)];
  let peakScore = syncScore;
  for (const [valueIndex, shares] of symbols.entries()) {
    paths = extendPaths(STATUS_PROFILE, paths, shares, valueIndex);
    const bestScore = paths.reduce((best, { score }) => Math.max(best, score), -Infinity);
    peakScore = Math.max(peakScore, bestScore);
    if (isFrameLost(bestScore, peakScore)) return null;
    yield;
  }
  paths.sort((first, second) => second.score - first.score);
  for (const [index, path] of paths.entries()) {
    const status = decodeStatusValues(getPathValues(path));
    if (status) return status;
    if (index % PATHS_PER_STEP === 0) yield;
  }
  return null;
}

function* findSimilarReception(frame: Frame, sum: Reception): Steps<Reception | null> {
  let best: Reception | null = null;
  let bestSimilarity = MIN_SIMILARITY;
  for (const reception of frame) {
    const similarity = getSimilarity(sum, reception);
    if (similarity > bestSimilarity) [best, bestSimilarity] = [reception, similarity];
    yield;
  }
  return best;
}

function isConfirmed(reception: Reception, status: StatusContent): boolean {
  const tones = encodeTones(STATUS_CODE, encodeStatusValues(status)).slice(STATUS_CODE.syncTones.length);
  return scoreTones(reception, tones) >= MIN_CONFIRMATION_SCORE;
}

/** Decodes each alignment of `frame` in turn, added to those of `earlierFrames` that have the same tones. */
export function* decodeFrame(frame: Frame, earlierFrames: readonly Frame[]): Steps<DecodedFrame | null> {
  for (const reception of frame) {
    let sum = reception;
    const addedFrames: Frame[] = [];
    for (const earlierFrame of earlierFrames) {
      const similarReception = yield* findSimilarReception(earlierFrame, sum);
      if (!similarReception) continue;
      sum = addReceptions(sum, similarReception);
      addedFrames.push(earlierFrame);
      yield;
    }
    const status = yield* searchStatus(sum);
    if (status && isConfirmed(reception, status)) return { status, addedFrames };
  }
  return null;
}

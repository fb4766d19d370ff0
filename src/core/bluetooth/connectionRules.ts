import { MINUTE_MS, SECOND_MS } from '../time';

const MIN_BACKOFF_MS = 2 * SECOND_MS;
export const MAX_CONNECTION_BACKOFF_MS = 30 * SECOND_MS;
export const MAX_RADIO_BACKOFF_MS = 5 * MINUTE_MS;

/** Below this count a phone connects at once. It reserves capacity for incoming links, so that the topology converges. */
const TARGET_LINK_COUNT = 4;

/** A new packet starts a burst of fast rotation, which finds phones that no link reaches. */
export const BURST_DURATION_MS = MINUTE_MS;
/** Keeps a stream of new packets from making the burst permanent. */
export const MIN_BURST_INTERVAL_MS = 5 * MINUTE_MS;

/** Returns the delay after `failureCount` consecutive failures, from 1. */
export function getBackoffMs(failureCount: number, maxBackoffMs: number): number {
  return Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), maxBackoffMs);
}

/** Returns the minimum time from one outgoing link to the next attempt. `isUrgent`: sending, or in a burst. */
export function getRotationIntervalMs(linkCount: number, isUrgent: boolean): number {
  if (linkCount < TARGET_LINK_COUNT) return 0;
  return isUrgent ? 10 * SECOND_MS : MINUTE_MS;
}

export function getAttemptTimeoutMs(isIosInBackground: boolean): number {
  return (isIosInBackground ? 20 : 8) * SECOND_MS;
}

/** A discovered device whose peer, if known, has no link. */
export interface Candidate {
  deviceId: string;
  discoveredAtSteadyMs: number;
  failureCount: number;
  /** It advertises no peer id and has sent no `hello`: an iPhone, which is slow to find others while locked. */
  isUnidentified: boolean;
  /** The end of its backoff or cooldown. */
  readyAtSteadyMs: number;
}

/** Returns the ready candidate with the fewest failures, then an unidentified one, then the latest discovered. */
export function selectCandidate(candidates: readonly Candidate[], nowSteadyMs: number): Candidate | null {
  const [candidate] = candidates
    .filter(({ readyAtSteadyMs }) => readyAtSteadyMs <= nowSteadyMs)
    .sort(
      (first, second) =>
        first.failureCount - second.failureCount ||
        Number(second.isUnidentified) - Number(first.isUnidentified) ||
        second.discoveredAtSteadyMs - first.discoveredAtSteadyMs,
    );
  return candidate ?? null;
}

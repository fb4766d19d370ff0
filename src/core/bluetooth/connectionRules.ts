import { MINUTE_MS, SECOND_MS } from '../time';

const MIN_BACKOFF_MS = 2 * SECOND_MS;
export const MAX_CONNECTION_BACKOFF_MS = 30 * SECOND_MS;
export const MAX_RADIO_BACKOFF_MS = 5 * MINUTE_MS;

/** Below this count a phone connects at once. It leaves room for incoming links, so that a crowd settles. */
const TARGET_LINK_COUNT = 4;

/** Returns the delay after `failureCount` consecutive failures, from 1. */
export function getBackoffMs(failureCount: number, maxBackoffMs: number): number {
  return Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), maxBackoffMs);
}

/** Returns the minimum time from one outgoing link to the next attempt. */
export function getRotationIntervalMs(linkCount: number, isSending: boolean): number {
  if (linkCount < TARGET_LINK_COUNT) return 0;
  return isSending ? 10 * SECOND_MS : MINUTE_MS;
}

export function getAttemptTimeoutMs(isIosInBackground: boolean): number {
  return (isIosInBackground ? 20 : 8) * SECOND_MS;
}

/** A discovered device whose peer, if known, has no link. */
export interface Candidate {
  deviceId: string;
  seenAtSteadyMs: number;
  failureCount: number;
  /** The end of its backoff or cooldown. */
  readyAtSteadyMs: number;
}

/** Returns the ready candidate with the fewest failures, and of those the one seen last. */
export function selectCandidate(candidates: readonly Candidate[], nowSteadyMs: number): Candidate | null {
  const [candidate] = candidates
    .filter(({ readyAtSteadyMs }) => readyAtSteadyMs <= nowSteadyMs)
    .sort(
      (first, second) =>
        first.failureCount - second.failureCount || second.seenAtSteadyMs - first.seenAtSteadyMs,
    );
  return candidate ?? null;
}

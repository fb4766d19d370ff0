import type { PacketVersion } from '../../core/mesh/packet';
import { getRetryDelayMs } from '../../core/mesh/relayRules';
import type { CancelTimer, Clock } from '../../ports/Clock';

interface Attempt {
  version: PacketVersion;
  attemptCount: number;
  /** False once the timeout has elapsed. */
  isPending: boolean;
  cancelTimeout?: CancelTimer;
}

/** Rule 6: the transmissions to one peer that it has not acknowledged. */
export interface RetrySchedule {
  /** Returns how often `revision` was sent without an acknowledgement. */
  getAttemptCount: (id: string, revision: number) => number;
  /** Returns whether `revision` is being sent, or its timeout is running. */
  isPending: (id: string, revision: number) => boolean;
  /** The first attempts that are pending. Retries are not counted, so refused packets do not block others. */
  getInFlightCount: () => number;
  hasPendingAttempts: () => boolean;
  /** Returns the function that starts the timeout. Call that when the frame has left. */
  startAttempt: (id: string, version: PacketVersion) => () => void;
  /** Ends the attempt if the peer's `version` covers it. */
  acknowledgeVersion: (id: string, version: PacketVersion) => void;
  deleteAttempt: (id: string) => void;
  clearAttempts: () => void;
}

export function createRetrySchedule(clock: Clock, onTimeout: (id: string) => void): RetrySchedule {
  const attempts = new Map<string, Attempt>();
  const inFlightIds = new Set<string>();

  function findAttempt(id: string, revision: number): Attempt | undefined {
    const attempt = attempts.get(id);
    return attempt?.version.revision === revision ? attempt : undefined;
  }

  function deleteAttempt(id: string): void {
    attempts.get(id)?.cancelTimeout?.();
    attempts.delete(id);
    inFlightIds.delete(id);
  }

  function startAttempt(id: string, version: PacketVersion): () => void {
    const attemptCount = (findAttempt(id, version.revision)?.attemptCount ?? 0) + 1;
    const attempt: Attempt = { version, attemptCount, isPending: true };
    deleteAttempt(id);
    attempts.set(id, attempt);
    if (attemptCount === 1) inFlightIds.add(id);

    function handleTimeout(): void {
      attempt.isPending = false;
      inFlightIds.delete(id);
      onTimeout(id);
    }

    return () => {
      if (attempts.get(id) !== attempt) return;
      attempt.cancelTimeout = clock.startTimeout(handleTimeout, getRetryDelayMs(attemptCount));
    };
  }

  return {
    getAttemptCount: (id, revision) => findAttempt(id, revision)?.attemptCount ?? 0,
    isPending: (id, revision) => findAttempt(id, revision)?.isPending ?? false,
    getInFlightCount: () => inFlightIds.size,
    hasPendingAttempts: () => [...attempts.values()].some(({ isPending }) => isPending),
    startAttempt,
    acknowledgeVersion: (id, { revision, ttl }) => {
      const sentVersion = attempts.get(id)?.version;
      if (!sentVersion || revision < sentVersion.revision) return;
      if (revision > sentVersion.revision || ttl >= sentVersion.ttl) deleteAttempt(id);
    },
    deleteAttempt,
    clearAttempts: () => [...attempts.keys()].forEach(deleteAttempt),
  };
}

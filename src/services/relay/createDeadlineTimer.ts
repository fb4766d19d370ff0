import type { CancelTimer, Clock } from '../../ports/Clock';

/** One timeout that runs at the earliest deadline requested since it last ran. */
export interface DeadlineTimer {
  /** A `deadlineMs` of Infinity requests nothing. */
  requestDeadline: (deadlineMs: number) => void;
  cancelDeadline: () => void;
}

/** Deadlines are on the clock of `getNowMs`. */
export function createDeadlineTimer(
  clock: Clock,
  getNowMs: () => number,
  onDeadline: () => void,
): DeadlineTimer {
  let earliestDeadlineMs = Infinity;
  let cancelTimeout: CancelTimer | undefined;

  function cancelDeadline(): void {
    cancelTimeout?.();
    earliestDeadlineMs = Infinity;
  }

  function handleTimeout(): void {
    earliestDeadlineMs = Infinity;
    onDeadline();
  }

  return {
    requestDeadline: (deadlineMs) => {
      if (deadlineMs >= earliestDeadlineMs) return;
      cancelDeadline();
      earliestDeadlineMs = deadlineMs;
      cancelTimeout = clock.startTimeout(handleTimeout, Math.max(0, deadlineMs - getNowMs()));
    },
    cancelDeadline,
  };
}

import { Heap } from '@datastructures-js/heap';
import type { CancelTimer, Clock } from '../../src/ports/Clock';

const START_UNIX_MS = Date.UTC(2027, 0, 1);

interface Timer {
  callback: () => void;
  isCancelled: boolean;
}

export interface SimulatedClock extends Clock {
  /** Runs every timer that is due up to and including `endMonotonicMs`. Promises settle before the time advances. */
  runUntil: (endMonotonicMs: number) => Promise<void>;
}

/** Called from a promise callback, a tick runs once the microtask queue is empty. */
function settlePromises(): Promise<void> {
  return Promise.resolve().then(() => new Promise((resolve) => process.nextTick(resolve)));
}

/** A clock that starts at monotonic time 0 and ticks in whole milliseconds. Equal timers run in order of creation. */
export function createSimulatedClock(): SimulatedClock {
  const timersByDueMonotonicMs = new Map<number, Timer[]>();
  const dueTimesMonotonicMs = new Heap<number>((first, second) => first - second);
  let nowMonotonicMs = 0;

  function startTimeout(callback: () => void, delayMs: number): CancelTimer {
    const timer = { callback, isCancelled: false };
    const dueMonotonicMs = nowMonotonicMs + Math.max(0, Math.ceil(delayMs));
    const timers = timersByDueMonotonicMs.get(dueMonotonicMs) ?? [];
    if (timers.length === 0) dueTimesMonotonicMs.push(dueMonotonicMs);
    timers.push(timer);
    timersByDueMonotonicMs.set(dueMonotonicMs, timers);
    return () => {
      timer.isCancelled = true;
    };
  }

  function startInterval(callback: () => void, intervalMs: number): CancelTimer {
    let cancelTimeout = startTimeout(runCallback, intervalMs);
    function runCallback(): void {
      cancelTimeout = startTimeout(runCallback, intervalMs);
      callback();
    }
    return () => cancelTimeout();
  }

  async function runUntil(endMonotonicMs: number): Promise<void> {
    await settlePromises();
    while ((dueTimesMonotonicMs.root() ?? Infinity) <= endMonotonicMs) {
      nowMonotonicMs = dueTimesMonotonicMs.pop() ?? nowMonotonicMs;
      const timers = timersByDueMonotonicMs.get(nowMonotonicMs) ?? [];
      timersByDueMonotonicMs.delete(nowMonotonicMs);
      for (const timer of timers) if (!timer.isCancelled) timer.callback();
      await settlePromises();
    }
    nowMonotonicMs = Math.max(nowMonotonicMs, endMonotonicMs);
  }

  return {
    getUnixMs: () => START_UNIX_MS + nowMonotonicMs,
    getMonotonicMs: () => nowMonotonicMs,
    startTimeout,
    startInterval,
    runUntil,
  };
}

import type { Clock } from '../ports/Clock';

export function createSystemClock(): Clock {
  return {
    getUnixMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    startTimeout: (callback, delayMs) => {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    startInterval: (callback, intervalMs) => {
      const timer = setInterval(callback, intervalMs);
      return () => clearInterval(timer);
    },
  };
}

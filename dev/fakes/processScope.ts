import { setMaxListeners } from 'node:events';
import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../src/ports/Clock';

/** Aborting the controller kills the process. */
export function createProcessLifetime(): AbortController {
  const lifetime = new AbortController();
  setMaxListeners(Infinity, lifetime.signal);
  return lifetime;
}

/** Returns a clock whose timers stop firing once `signal` is aborted, as those of a killed process do. */
export function createProcessClock(signal: AbortSignal, clock: Clock): Clock {
  function guardCallback(callback: () => void): () => void {
    return () => {
      if (!signal.aborted) callback();
    };
  }

  return {
    ...clock,
    startTimeout: (callback, delayMs) => clock.startTimeout(guardCallback(callback), delayMs),
    startInterval: (callback, intervalMs) => {
      const cancelInterval = clock.startInterval(guardCallback(callback), intervalMs);
      signal.addEventListener('abort', cancelInterval);
      return cancelInterval;
    },
  };
}

/** Returns a view of `store` whose listeners are removed once `signal` is aborted. */
export function createProcessStore<State>(signal: AbortSignal, store: StoreApi<State>): StoreApi<State> {
  return {
    ...store,
    subscribe: (listener) => {
      const unsubscribe = store.subscribe(listener);
      signal.addEventListener('abort', unsubscribe);
      return unsubscribe;
    },
  };
}

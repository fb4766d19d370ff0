import type { BackgroundTimers } from '../../ports/BackgroundTimers';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import type { ReleaseLock } from './createDisplayService';

export interface BackgroundTimerService {
  /** While any lock exists, the timers of `Clock` also fire in the background. Android pauses them otherwise. */
  acquireLock: () => ReleaseLock;
}

interface Dependencies {
  backgroundTimers: BackgroundTimers;
  errorReporter: ErrorReporter;
}

export function createBackgroundTimerService({
  backgroundTimers,
  errorReporter,
}: Dependencies): BackgroundTimerService {
  const locks = new Set<symbol>();

  function applyLocks(): void {
    errorReporter.logRejection('setBackgroundTimersEnabled', backgroundTimers.setEnabled(locks.size > 0));
  }

  return {
    acquireLock: () => {
      const lock = Symbol('lock');
      locks.add(lock);
      applyLocks();
      return () => {
        if (locks.delete(lock)) applyLocks();
      };
    },
  };
}

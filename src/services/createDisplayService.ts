import type { Ports } from '../ports/Ports';
import { createSerialQueue } from './createSerialQueue';

/** `awake` only prevents sleep. `bright` and `dim` also override brightness; `bright` takes precedence. */
export type DisplayLockLevel = 'awake' | 'bright' | 'dim';

/** Calling it more than once has no further effect. */
export type ReleaseLock = () => void;

export interface DisplayService {
  acquireLock: (level: DisplayLockLevel) => ReleaseLock;
}

export function createDisplayService({
  appLifecycle,
  display,
  logger,
}: Pick<Ports, 'appLifecycle' | 'display' | 'logger'>): DisplayService {
  const locks = new Set<{ level: DisplayLockLevel }>();
  const enqueueTask = createSerialQueue(logger);

  function applyBrightness(): Promise<void> {
    // On iOS an override changes the whole device, so it must not outlast the foreground.
    if (appLifecycle.getStatus() !== 'active') return display.restoreBrightness();
    const levels = [...locks].map((lock) => lock.level);
    if (levels.includes('bright')) return display.maximizeBrightness();
    if (levels.includes('dim')) return display.minimizeBrightness();
    return display.restoreBrightness();
  }

  function applyLocks(): void {
    enqueueTask('applyBrightness', applyBrightness);
    enqueueTask('setKeepAwake', () => display.setKeepAwake(locks.size > 0));
  }

  appLifecycle.subscribe(applyLocks);

  return {
    acquireLock: (level) => {
      const lock = { level };
      locks.add(lock);
      applyLocks();
      return () => {
        if (locks.delete(lock)) applyLocks();
      };
    },
  };
}

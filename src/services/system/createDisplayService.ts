import type { Ports } from '../../ports/Ports';
import { createSerialQueue } from '../utilities/createSerialQueue';

/**
 * `awake` prevents sleep, and `bright` also maximizes brightness. `dim` only minimizes brightness.
 * `transmitting` is `awake` for a transmission that can continue without the display: `sleep` cancels it.
 */
export type DisplayLockLevel = 'awake' | 'bright' | 'dim' | 'transmitting' | 'sleep';

/** Calling it more than once has no further effect. */
export type ReleaseLock = () => void;

export interface DisplayService {
  acquireLock: (level: DisplayLockLevel) => ReleaseLock;
  /** Releases every lock. */
  resetState: () => void;
}

type Dependencies = Pick<Ports, 'appLifecycle' | 'display' | 'logger'>;

export function createDisplayService({ appLifecycle, display, logger }: Dependencies): DisplayService {
  const locks = new Set<{ level: DisplayLockLevel }>();
  const enqueueTask = createSerialQueue(logger);

  function hasLock(level: DisplayLockLevel): boolean {
    return [...locks].some((lock) => lock.level === level);
  }

  function isKeptAwake(): boolean {
    return hasLock('awake') || hasLock('bright') || (hasLock('transmitting') && !hasLock('sleep'));
  }

  function applyBrightness(): Promise<void> {
    // On iOS an override changes the whole device, so it must not outlast the foreground.
    if (appLifecycle.getStatus() !== 'active') return display.restoreBrightness();
    if (hasLock('bright')) return display.maximizeBrightness();
    if (hasLock('dim')) return display.minimizeBrightness();
    return display.restoreBrightness();
  }

  function applyLocks(): void {
    enqueueTask('applyBrightness', applyBrightness);
    enqueueTask('setKeepAwake', () => display.setKeepAwake(isKeptAwake()));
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
    resetState: () => {
      locks.clear();
      applyLocks();
    },
  };
}

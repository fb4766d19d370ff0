import { SECOND_MS } from '../../core/time';
import type { BluetoothRadio } from '../../ports/BluetoothRadio';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { SteadyClock } from '../time/createSteadyClock';

const WAKE_LOCK_RENEWAL_INTERVAL_MS = SECOND_MS;
const WAKE_LOCK_DURATION_MS = 1.5 * SECOND_MS;
/** A timer that is later than this was suspended with its process. */
const MAX_LATENESS_MS = SECOND_MS;
/** Lets the events that queued during a suspension arrive before a timeout fires. */
const RESUME_GRACE_MS = 2 * SECOND_MS;

export interface LinkTimers {
  getSteadyMs: SteadyClock['getSteadyMs'];
  /** Holds a wake lock until it fires or is cancelled. It is restarted once if the process was suspended. */
  startTimeout: Clock['startTimeout'];
  /** Holds no wake lock, so on a locked phone it fires with the first event after `delayMs`. */
  startDeferrableTimeout: Clock['startTimeout'];
}

interface Dependencies {
  clock: Pick<Clock, 'startTimeout'>;
  radio: Pick<BluetoothRadio, 'extendWakeLock'>;
  steadyClock: Pick<SteadyClock, 'getSteadyMs'>;
}

export function createLinkTimers({ clock, radio, steadyClock }: Dependencies): LinkTimers {
  const { getSteadyMs } = steadyClock;
  const pendingTimeouts = new Set<symbol>();
  let isRenewing = false;

  function renewWakeLock(): void {
    isRenewing = pendingTimeouts.size > 0;
    if (!isRenewing) return;
    radio.extendWakeLock(WAKE_LOCK_DURATION_MS);
    clock.startTimeout(renewWakeLock, WAKE_LOCK_RENEWAL_INTERVAL_MS);
  }

  function startTimeout(callback: () => void, delayMs: number): CancelTimer {
    const timeout = Symbol('timeout');
    const dueAtSteadyMs = getSteadyMs() + delayMs;

    function fireTimeout(): void {
      pendingTimeouts.delete(timeout);
      callback();
    }

    let cancelTimer = clock.startTimeout(() => {
      if (getSteadyMs() - dueAtSteadyMs <= MAX_LATENESS_MS) fireTimeout();
      else cancelTimer = clock.startTimeout(fireTimeout, RESUME_GRACE_MS);
    }, delayMs);
    pendingTimeouts.add(timeout);
    if (!isRenewing) renewWakeLock();

    return () => {
      pendingTimeouts.delete(timeout);
      cancelTimer();
    };
  }

  return { getSteadyMs, startTimeout, startDeferrableTimeout: clock.startTimeout };
}

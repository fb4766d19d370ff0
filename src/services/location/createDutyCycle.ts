import { getDistanceMeters } from '../../core/geo/direction';
import { getFixQuality } from '../../core/geo/fixQuality';
import type { LocationFix } from '../../core/geo/location';
import { doAccuracyCirclesOverlap } from '../../core/geo/shouldReplaceFix';
import { MINUTE_MS } from '../../core/time';
import type { CancelTimer, Clock } from '../../ports/Clock';

/** The device is stationary after `MIN_STATIONARY_MS` within this distance: slower than 1.5 km/h. */
const MAX_STATIONARY_DISTANCE_METERS = 25;
const MIN_STATIONARY_MS = MINUTE_MS;
/** Keeps the receiver on for under 5% of the time if it needs up to 15 s for a fix. */
const STATIONARY_OFF_MS = 5 * MINUTE_MS;
/** Covers a cold start under open sky. */
const SEARCH_TIMEOUT_MS = 2 * MINUTE_MS;
const SEARCH_RETRY_DELAY_MS = 10 * MINUTE_MS;

/** Switches the GPS receiver off while it yields nothing new: the device is stationary, or has no precise fix. */
export interface DutyCycle {
  /** Idempotent, and does not call `onChange`. While disabled, the receiver is never off. */
  setEnabled: (isEnabled: boolean) => void;
  addLiveFix: (fix: LocationFix) => void;
  isReceiverOff: () => boolean;
  /** Stays true during a recheck, until that finds movement or times out. */
  isStationary: () => boolean;
}

function hasMoved(referenceFix: LocationFix, fix: LocationFix): boolean {
  return (
    getDistanceMeters(referenceFix, fix) > MAX_STATIONARY_DISTANCE_METERS &&
    !doAccuracyCirclesOverlap(referenceFix, fix)
  );
}

/** Calls `onChange` when the receiver must be switched. */
export function createDutyCycle(clock: Clock, onChange: () => void): DutyCycle {
  let phase: 'disabled' | 'on' | 'off' = 'disabled';
  let isStationary = false;
  /** The first precise fix since the last movement. */
  let referenceFix: LocationFix | null = null;
  let cancelTimer: CancelTimer | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.startTimeout(callback, delayMs);
  }

  function startSearch(): void {
    phase = 'on';
    restartTimer(() => {
      isStationary = false;
      switchReceiverOff(SEARCH_RETRY_DELAY_MS);
    }, SEARCH_TIMEOUT_MS);
  }

  function switchReceiverOff(durationMs: number): void {
    phase = 'off';
    restartTimer(() => {
      startSearch();
      onChange();
    }, durationMs);
    onChange();
  }

  function addLiveFix(fix: LocationFix): void {
    if (phase !== 'on' || getFixQuality(fix, fix.measuredAtSteadyMs).isApproximate) return;
    if (!referenceFix || hasMoved(referenceFix, fix)) referenceFix = fix;
    isStationary = fix.measuredAtSteadyMs - referenceFix.measuredAtSteadyMs >= MIN_STATIONARY_MS;
    if (isStationary) switchReceiverOff(STATIONARY_OFF_MS);
    else startSearch();
  }

  function setEnabled(isEnabled: boolean): void {
    if (isEnabled) {
      if (phase === 'disabled') startSearch();
      return;
    }
    cancelTimer?.();
    phase = 'disabled';
    isStationary = false;
    referenceFix = null;
  }

  return { setEnabled, addLiveFix, isReceiverOff: () => phase === 'off', isStationary: () => isStationary };
}

import { hexToBytes } from '@noble/hashes/utils.js';
import { getBackoffMs, MAX_RADIO_BACKOFF_MS } from '../../core/bluetooth/connectionRules';
import type { PeerIdentity } from '../../core/bluetooth/linkFrame';
import { MINUTE_MS, SECOND_MS } from '../../core/time';
import type { AppLifecycle } from '../../ports/AppLifecycle';
import type { BluetoothRadio, RadioMode } from '../../ports/BluetoothRadio';
import type { CancelTimer } from '../../ports/Clock';
import type { LinkTimers } from './createLinkTimers';

/** Android ignores a sixth scan start within 30 s. */
const MIN_ANDROID_SCAN_INTERVAL_MS = 7 * SECOND_MS;
/** Android downgrades a scan after 10 min, and any scan can stop without a callback. */
const IDLE_SCAN_INTERVALS_MS: Record<RadioMode, number> = {
  'low-latency': 4 * MINUTE_MS,
  'low-power': 9 * MINUTE_MS,
};
const SENDING_SCAN_INTERVAL_MS = 15 * SECOND_MS;
/** The radio reports no success: a scan that has not failed within this time is running. */
const SCAN_FAILURE_TIMEOUT_MS = 2 * SECOND_MS;
/** A phone without a scan gets no event that would resume it, so the first retries hold a wake lock. */
const MAX_WAKE_LOCK_BACKOFF_MS = 8 * SECOND_MS;

/** Keeps the scan and the advertisement running, in the mode that the app's state requires. */
export interface Discovery {
  restartScan: () => void;
  startAdvertising: () => void;
  /** Applies a change of the app status or of `isSending`. */
  updateMode: () => void;
  handleFailure: (operation: 'scan' | 'advertise') => void;
  isScanFailing: () => boolean;
  stopDiscovery: () => void;
}

interface Dependencies {
  appLifecycle: AppLifecycle;
  identity: PeerIdentity;
  radio: Pick<BluetoothRadio, 'restartScan' | 'startAdvertising'>;
  timers: LinkTimers;
  isSending: () => boolean;
  onScanRecovered: () => void;
}

export function startDiscovery(dependencies: Dependencies): Discovery {
  const { appLifecycle, identity, radio, timers, isSending, onScanRecovered } = dependencies;
  const failureCounts = { scan: 0, advertise: 0 };
  let scanStartedAtSteadyMs = -Infinity;
  let advertisingMode: RadioMode | null = null;
  let cancelScanTimer: CancelTimer | undefined;
  let cancelRecoveryTimer: CancelTimer | undefined;
  let cancelAdvertisingTimer: CancelTimer | undefined;

  function getMode(): RadioMode {
    return isSending() || appLifecycle.getStatus() !== 'background' ? 'low-latency' : 'low-power';
  }

  function restartScan(): void {
    cancelScanTimer?.();
    const waitMs = scanStartedAtSteadyMs + MIN_ANDROID_SCAN_INTERVAL_MS - timers.getSteadyMs();
    if (identity.platform === 'android' && waitMs > 0) {
      cancelScanTimer = timers.startTimeout(restartScan, waitMs);
      return;
    }
    scanStartedAtSteadyMs = timers.getSteadyMs();
    radio.restartScan(getMode());
    const intervalMs = isSending() ? SENDING_SCAN_INTERVAL_MS : IDLE_SCAN_INTERVALS_MS[getMode()];
    cancelScanTimer = timers.startDeferrableTimeout(restartScan, intervalMs);
    if (failureCounts.scan > 0) startRecoveryTimer();
  }

  function startRecoveryTimer(): void {
    cancelRecoveryTimer?.();
    cancelRecoveryTimer = timers.startTimeout(() => {
      failureCounts.scan = 0;
      onScanRecovered();
    }, SCAN_FAILURE_TIMEOUT_MS);
  }

  function startAdvertising(): void {
    cancelAdvertisingTimer?.();
    advertisingMode = getMode();
    radio.startAdvertising(advertisingMode, hexToBytes(identity.peerId));
  }

  function updateMode(): void {
    // iOS refuses to start an advertisement in the background.
    const shouldAdvertise =
      identity.platform === 'ios' ? appLifecycle.getStatus() === 'active' : getMode() !== advertisingMode;
    if (shouldAdvertise) startAdvertising();
    restartScan();
  }

  function handleFailure(operation: 'scan' | 'advertise'): void {
    failureCounts[operation] += 1;
    const backoffMs = getBackoffMs(failureCounts[operation], MAX_RADIO_BACKOFF_MS);
    const startTimeout =
      backoffMs <= MAX_WAKE_LOCK_BACKOFF_MS ? timers.startTimeout : timers.startDeferrableTimeout;
    if (operation === 'advertise') {
      cancelAdvertisingTimer?.();
      cancelAdvertisingTimer = startTimeout(startAdvertising, backoffMs);
      return;
    }
    cancelRecoveryTimer?.();
    cancelScanTimer?.();
    cancelScanTimer = startTimeout(restartScan, backoffMs);
  }

  startAdvertising();
  restartScan();

  return {
    restartScan,
    startAdvertising,
    updateMode,
    handleFailure,
    isScanFailing: () => failureCounts.scan > 0,
    stopDiscovery: () => {
      cancelScanTimer?.();
      cancelRecoveryTimer?.();
      cancelAdvertisingTimer?.();
    },
  };
}

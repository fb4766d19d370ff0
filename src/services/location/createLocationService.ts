import { createStore, type StoreApi } from 'zustand/vanilla';
import { SECOND_MS } from '../../core/time';
import type { Translate } from '../../i18n/Translate';
import type { AppLifecycle } from '../../ports/AppLifecycle';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { LocationReading, LocationSource } from '../../ports/LocationSource';
import type { PermissionStatus } from '../../ports/Permissions';
import type { Unsubscribe } from '../../ports/Unsubscribe';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import type { PermissionService } from '../system/createPermissionService';
import type { SteadyClock } from '../time/createSteadyClock';
import { type Compass, createCompass } from './createCompass';
import { createFixSelector } from './createFixSelector';
import { createTracker, type TrackingMode } from './createTracker';
import type { LocationState, LocationStatus } from './locationState';

/** The location switch raises no event, and Android's quick settings change it while the app stays active. */
const SWITCH_POLL_INTERVAL_MS = 3 * SECOND_MS;

/** No method rejects, and only `requestPermission` prompts. */
export interface LocationService extends Compass {
  store: StoreApi<LocationState>;
  /** Updates `status` and `fix` without starting the GPS receiver. */
  loadLastKnownFix: () => Promise<void>;
  /** For a screen: runs the GPS receiver without a pause while the app is on screen. */
  startTracking: () => Unsubscribe;
  /** For a transmission: continues while the device is locked, and is subject to `setPowerSavingEnabled`. */
  startBackgroundTracking: () => Unsubscribe;
  setPowerSavingEnabled: (isEnabled: boolean) => void;
  requestPermission: () => Promise<PermissionStatus>;
  /** Clears the fix. Tracking ends when its callers stop it. */
  resetState: () => void;
}

interface Dependencies {
  appLifecycle: AppLifecycle;
  clock: Clock;
  errorReporter: ErrorReporter;
  locationSource: LocationSource;
  permissions: PermissionService;
  steadyClock: SteadyClock;
  t: Translate;
}

export function createLocationService(dependencies: Dependencies): LocationService {
  const { appLifecycle, clock, errorReporter, locationSource, permissions, steadyClock } = dependencies;
  const store = createStore<LocationState>(() => ({ status: 'undetermined', fix: null }));
  const fixSelector = createFixSelector(steadyClock);
  const tracker = createTracker({ ...dependencies, fixSelector, onChange: publishState });
  const trackingRequests = new Set<{ isBackground: boolean }>();
  let isPowerSavingEnabled = false;
  let isSwitchedOn = true;
  /** Incremented by `resetState`, so that a pending read does not restore the fix. */
  let resetCount = 0;
  let cancelPolling: CancelTimer | undefined;

  function getPermission(): PermissionStatus {
    return permissions.store.getState().location ?? 'undetermined';
  }

  function getStatus(): LocationStatus {
    const permission = getPermission();
    if (permission !== 'granted') return permission;
    if (!isSwitchedOn) return 'switched-off';
    return trackingRequests.size === 0 ? 'idle' : tracker.getStatus();
  }

  function publishState(): void {
    const state = { status: getStatus(), fix: fixSelector.getFix() };
    const { status, fix } = store.getState();
    if (state.status !== status || state.fix !== fix) store.setState(state);
  }

  function hasRequest(isBackground: boolean): boolean {
    return [...trackingRequests].some((request) => request.isBackground === isBackground);
  }

  function getTrackingMode(): TrackingMode {
    if (getPermission() !== 'granted' || !isSwitchedOn) return 'off';
    if (hasRequest(false) && appLifecycle.getStatus() !== 'background') return 'continuous';
    if (!hasRequest(true)) return 'off';
    return isPowerSavingEnabled ? 'intermittent' : 'continuous';
  }

  function updateTracker(): void {
    const needsBackgroundUpdates = getPermission() === 'granted' && hasRequest(true);
    // Background updates can start only on screen, so they stay enabled while the location switch is off.
    const canStart = isSwitchedOn && appLifecycle.getStatus() === 'active';
    if (canStart || !needsBackgroundUpdates) tracker.setBackgroundUpdatesEnabled(needsBackgroundUpdates);
    tracker.setMode(getTrackingMode());
    publishState();
  }

  async function refreshSwitch(): Promise<void> {
    try {
      isSwitchedOn = await locationSource.isEnabled();
    } catch (error) {
      errorReporter.logError('isLocationEnabled', error);
    }
    updateTracker();
  }

  async function readCachedReading(): Promise<LocationReading | null> {
    try {
      return await locationSource.getLastKnownFix();
    } catch (error) {
      errorReporter.logError('getLastKnownFix', error);
      return null;
    }
  }

  async function loadLastKnownFix(): Promise<void> {
    const initialResetCount = resetCount;
    await Promise.all([permissions.refreshPermission('location'), refreshSwitch()]);
    if (getPermission() !== 'granted' || !isSwitchedOn) return;
    const reading = await readCachedReading();
    if (reading && resetCount === initialResetCount) fixSelector.addCachedReading(reading);
    publishState();
  }

  function addTrackingRequest(request: { isBackground: boolean }): Unsubscribe {
    if (trackingRequests.size === 0) {
      cancelPolling = clock.startInterval(() => void refreshSwitch(), SWITCH_POLL_INTERVAL_MS);
    }
    trackingRequests.add(request);
    updateTracker();
    void loadLastKnownFix();

    return () => {
      trackingRequests.delete(request);
      if (trackingRequests.size === 0) cancelPolling?.();
      updateTracker();
    };
  }

  function resetState(): void {
    resetCount += 1;
    fixSelector.clearFix();
    tracker.setMode('off');
    updateTracker();
  }

  permissions.store.subscribe(({ location }, previousPermissions) => {
    if (location === previousPermissions.location) return;
    if (location !== 'granted') {
      resetState();
      return;
    }
    void loadLastKnownFix();
    updateTracker();
  });

  appLifecycle.subscribe((appStatus) => {
    if (getPermission() !== 'granted') return;
    updateTracker();
    // The user may have changed the location switch in the system settings.
    if (appStatus === 'active') void loadLastKnownFix();
  });

  return {
    ...createCompass(dependencies),
    store,
    loadLastKnownFix,
    startTracking: () => addTrackingRequest({ isBackground: false }),
    startBackgroundTracking: () => addTrackingRequest({ isBackground: true }),
    setPowerSavingEnabled: (isEnabled) => {
      isPowerSavingEnabled = isEnabled;
      updateTracker();
    },
    requestPermission: () => permissions.requestPermission('location'),
    resetState,
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import { isValidFix, type LocationFix } from '../../core/geo/location';
import { SECOND_MS } from '../../core/time';
import type { AppLifecycle } from '../../ports/AppLifecycle';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { LocationReading, LocationSource } from '../../ports/LocationSource';
import type { PermissionStatus } from '../../ports/Permissions';
import type { Unsubscribe } from '../../ports/Unsubscribe';
import type { ErrorReporter } from '../createErrorReporter';
import type { PermissionService } from '../createPermissionService';
import type { SteadyClock } from '../time/createSteadyClock';
import { type Compass, createCompass } from './createCompass';
import { createWatchController } from './createWatchController';

/** The location switch raises no event, and Android's quick settings change it while the app stays active. */
const SWITCH_POLL_INTERVAL_MS = 3 * SECOND_MS;

type TrackingStatus = 'searching' | 'located' | 'failed';

/** `idle`: location is available, but nothing is tracking. */
export type LocationStatus = 'undetermined' | 'refused' | 'switched-off' | 'idle' | TrackingStatus;

export interface LocationState {
  status: LocationStatus;
  /** The newest known fix, of any age: check it with `getFixQuality`. Null without the permission. */
  fix: LocationFix | null;
}

/** No method rejects, and only `requestPermission` prompts. */
export interface LocationService extends Compass {
  store: StoreApi<LocationState>;
  /** Updates `status` and `fix` without starting the GPS receiver. */
  loadLastKnownFix: () => Promise<void>;
  /** Runs the GPS receiver whenever location is available, until every caller has called its stop function. */
  startTracking: () => Unsubscribe;
  /** For a transmission. Call it while the app is on screen. */
  startBackgroundTracking: () => Unsubscribe;
  requestPermission: () => Promise<PermissionStatus>;
  resetState: () => void;
}

interface Dependencies {
  appLifecycle: AppLifecycle;
  clock: Clock;
  errorReporter: ErrorReporter;
  locationSource: LocationSource;
  permissions: PermissionService;
  steadyClock: SteadyClock;
}

export function createLocationService(dependencies: Dependencies): LocationService {
  const { appLifecycle, clock, errorReporter, locationSource, permissions, steadyClock } = dependencies;
  const store = createStore<LocationState>(() => ({ status: 'undetermined', fix: null }));
  const trackingHandles = new Set<symbol>();
  let trackingStatus: TrackingStatus = 'searching';
  let isSwitchedOn = true;
  /** Incremented by `resetState`, so that a pending read does not restore the fix. */
  let fixGeneration = 0;
  let cancelPolling: CancelTimer | undefined;

  const locationWatch = createWatchController<LocationReading>({
    startWatch: locationSource.watchLocation,
    onValue: ({ measuredAtUnixMs, ...reading }) => {
      if (!isValidFix(reading)) return;
      const fix = { ...reading, measuredAtSteadyMs: steadyClock.getSteadyMs() };
      trackingStatus = 'located';
      store.setState({ status: getStatus(), fix });
    },
    onStart: () => {
      if (trackingStatus === 'failed') setTrackingStatus('searching');
    },
    onError: (error) => {
      errorReporter.logError('watchLocation', error);
      setTrackingStatus('failed');
    },
  });

  function getPermission(): PermissionStatus {
    return permissions.store.getState().location ?? 'undetermined';
  }

  function getStatus(): LocationStatus {
    const permission = getPermission();
    if (permission !== 'granted') return permission;
    if (!isSwitchedOn) return 'switched-off';
    return trackingHandles.size === 0 ? 'idle' : trackingStatus;
  }

  function publishStatus(): void {
    const status = getStatus();
    if (status !== store.getState().status) store.setState({ status });
  }

  function setTrackingStatus(status: TrackingStatus): void {
    trackingStatus = status;
    publishStatus();
  }

  function updateWatch(): void {
    const isActive = getPermission() === 'granted' && isSwitchedOn && trackingHandles.size > 0;
    if (!isActive) trackingStatus = 'searching';
    locationWatch.setActive(isActive);
    publishStatus();
  }

  async function refreshSwitch(): Promise<void> {
    try {
      isSwitchedOn = await locationSource.isEnabled();
    } catch (error) {
      errorReporter.logError('isLocationEnabled', error);
    }
    updateWatch();
  }

  function storeLastKnownFix({ measuredAtUnixMs, ...reading }: LocationReading): void {
    const fix = { ...reading, measuredAtSteadyMs: steadyClock.convertFromUnixMs(measuredAtUnixMs) };
    const currentFix = store.getState().fix;
    if (isValidFix(fix) && (!currentFix || fix.measuredAtSteadyMs > currentFix.measuredAtSteadyMs))
      store.setState({ fix });
  }

  async function loadLastKnownFix(): Promise<void> {
    const startGeneration = fixGeneration;
    await Promise.all([permissions.refreshPermission('location'), refreshSwitch()]);
    if (getPermission() !== 'granted' || !isSwitchedOn) return;
    try {
      const fix = await locationSource.getLastKnownFix();
      if (fix && fixGeneration === startGeneration) storeLastKnownFix(fix);
    } catch (error) {
      errorReporter.logError('getLastKnownFix', error);
    }
  }

  function startTracking(): Unsubscribe {
    const handle = Symbol();
    if (trackingHandles.size === 0) {
      cancelPolling = clock.startInterval(() => void refreshSwitch(), SWITCH_POLL_INTERVAL_MS);
    }
    trackingHandles.add(handle);
    updateWatch();
    void loadLastKnownFix();

    return () => {
      trackingHandles.delete(handle);
      if (trackingHandles.size === 0) cancelPolling?.();
      updateWatch();
    };
  }

  function resetState(): void {
    fixGeneration += 1;
    if (trackingStatus === 'located') trackingStatus = 'searching';
    store.setState({ status: getStatus(), fix: null });
  }

  permissions.store.subscribe(({ location }, previousPermissions) => {
    if (location === previousPermissions.location) return;
    if (location === 'granted') void loadLastKnownFix();
    else resetState();
    updateWatch();
  });

  // The user may have changed the location switch in the system settings.
  appLifecycle.subscribe((appStatus) => {
    if (appStatus === 'active' && getPermission() === 'granted') void loadLastKnownFix();
  });

  return {
    ...createCompass(dependencies),
    store,
    loadLastKnownFix,
    startTracking,
    startBackgroundTracking: startTracking,
    requestPermission: () => permissions.requestPermission('location'),
    resetState,
  };
}

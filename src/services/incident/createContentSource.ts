import type { IncidentContent, IncidentLocation } from '../../core/incident/revision';
import { selectLocation } from '../../core/incident/revisionRule';
import { EMPTY_DETAILS } from '../../core/message/details';
import { TEMPLATE_TEXTS } from '../../core/message/templates';
import { sanitizeSenderTag } from '../../core/message/text';
import { MINUTE_MS, SECOND_MS } from '../../core/time';
import type { Battery } from '../../ports/Battery';
import type { Clock } from '../../ports/Clock';
import type { Unsubscribe } from '../../ports/Unsubscribe';
import type { Settings } from '../../storage/settingsRepository';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import type { LocationService } from '../location/createLocationService';
import type { LocationState } from '../location/locationState';
import type { SettingsService } from '../settings/createSettingsService';
import type { PermissionService } from '../system/createPermissionService';
import type { SteadyClock } from '../time/createSteadyClock';
import type { IncidentChanges } from './IncidentService';

/** The longest delay of a revision that is due. */
const CHECK_INTERVAL_MS = 10 * SECOND_MS;

/** Combines what the user chose with the settings, the location and the battery level. */
export interface ContentSource {
  /** `current` is null for a new incident. */
  getDistressContent: (current: IncidentContent | null, changes?: IncidentChanges) => IncidentContent;
  getSafeContent: () => IncidentContent;
  /** Returns the better of `current` and the latest fix, or null if the location is not shared. */
  getLocation: (current: IncidentLocation | null) => IncidentLocation | null;
  /** While true, the location and the battery level are measured and `onChange` is also called periodically. */
  setMeasuring: (isMeasuring: boolean) => void;
}

export interface ContentSourceDependencies {
  battery: Battery;
  clock: Clock;
  errorReporter: ErrorReporter;
  location: LocationService;
  permissions: PermissionService;
  settings: SettingsService;
  steadyClock: SteadyClock;
}

/** The value that the location switch shows and that applies to every channel. */
export function isLocationShared({ locationIncluded }: Settings, { status }: LocationState): boolean {
  return locationIncluded && status !== 'refused';
}

export function createContentSource(
  dependencies: ContentSourceDependencies,
  onChange: () => void,
): ContentSource {
  const { battery, clock, errorReporter, location, permissions, settings, steadyClock } = dependencies;
  let batteryPercent: number | null = null;
  let stopMeasuring: Unsubscribe | undefined;
  let stopTracking: Unsubscribe | undefined;

  function getLocation(current: IncidentLocation | null): IncidentLocation | null {
    const locationState = location.store.getState();
    if (!isLocationShared(settings.store.getState(), locationState)) return null;
    return selectLocation(current, locationState.fix, steadyClock.getSteadyMs());
  }

  function getSenderTag(): string | null {
    return sanitizeSenderTag(settings.store.getState().senderTag);
  }

  async function readBattery(): Promise<void> {
    const { levelPercent } = await battery.readBattery();
    if (!stopMeasuring) return;
    batteryPercent = levelPercent;
    onChange();
  }

  async function requestLocationIfUndetermined(): Promise<void> {
    if ((await permissions.refreshPermission('location')) === 'undetermined')
      await location.requestPermission();
  }

  function updateTracking(): void {
    const shouldTrack = stopMeasuring !== undefined && settings.store.getState().locationIncluded;
    if (shouldTrack === (stopTracking !== undefined)) return;
    stopTracking?.();
    stopTracking = shouldTrack ? location.startBackgroundTracking() : undefined;
    if (shouldTrack) void requestLocationIfUndetermined();
  }

  function startMeasuring(): Unsubscribe {
    const pollBattery = (): void => errorReporter.logRejection('readBattery', readBattery());
    const cancelChecks = clock.startInterval(onChange, CHECK_INTERVAL_MS);
    const cancelPolling = clock.startInterval(pollBattery, MINUTE_MS);
    pollBattery();
    return () => {
      cancelChecks();
      cancelPolling();
      batteryPercent = null;
    };
  }

  settings.store.subscribe(() => {
    updateTracking();
    onChange();
  });
  location.store.subscribe(() => onChange());

  return {
    getDistressContent: (current, changes = {}) => ({
      kind: 'distress',
      text: changes.text ?? current?.text ?? TEMPLATE_TEXTS.sos,
      details: changes.details ?? current?.details ?? EMPTY_DETAILS,
      senderTag: getSenderTag(),
      batteryPercent,
      location: getLocation(current?.location ?? null),
    }),
    getSafeContent: () => ({
      kind: 'safe',
      text: TEMPLATE_TEXTS.safe,
      details: EMPTY_DETAILS,
      senderTag: getSenderTag(),
      batteryPercent: null,
      location: null,
    }),
    getLocation,
    setMeasuring: (isMeasuring) => {
      if (isMeasuring === (stopMeasuring !== undefined)) return;
      stopMeasuring?.();
      stopMeasuring = isMeasuring ? startMeasuring() : undefined;
      updateTracking();
    },
  };
}

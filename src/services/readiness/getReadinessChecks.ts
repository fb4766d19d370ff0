import { hasListedNumbers } from '../../core/emergency/emergencyNumbers';
import type { BatteryReading } from '../../ports/Battery';
import type { PermissionName, PermissionStatus } from '../../ports/Permissions';
import type { PhonePlatform } from '../../ports/Ports';
import type { VolumeReading } from '../../ports/SystemVolume';
import type { CountryState } from '../country/createCountryService';
import { isFixableProblem, isMeshRunning, type MeshState } from '../mesh/meshState';

/** A signal raises the volume only where the platform allows it, so a lower one counts as not ready. */
const MIN_READY_VOLUME = 0.5;
const MIN_READY_BATTERY_PERCENT = 30;

export interface ReadinessInputs {
  platform: PhonePlatform;
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  isLocationSwitchedOff: boolean;
  isLocationIncluded: boolean;
  mesh: Pick<MeshState, 'status' | 'bluetoothStatus'>;
  battery: BatteryReading;
  /** Null if it could not be read. */
  volumeReading: VolumeReading | null;
  country: CountryState;
  /** The user's number applies in this country. */
  hasChosenNumber: boolean;
}

export interface PermissionCheck {
  id: PermissionName;
  state: PermissionStatus | 'switched-off';
  isReady: boolean;
}

export type ReadinessCheck =
  | PermissionCheck
  | { id: 'mesh'; isReady: boolean }
  | { id: 'locationIncluded'; isReady: boolean }
  | { id: 'battery'; percent: number; isReady: boolean }
  | { id: 'volume'; state: 'loud' | 'quiet' | 'external' | 'unknown'; percent: number; isReady: boolean }
  | { id: 'emergencyNumber'; state: 'chosen' | 'listed' | 'unconfirmed' | 'fallback'; isReady: boolean };

export function getCheckedPermissions(platform: PhonePlatform): PermissionName[] {
  const names: PermissionName[] = ['nearby', 'notifications', 'location', 'camera', 'microphone'];
  return platform === 'android' ? [...names, 'resetExemption'] : names;
}

/** The check fails while Bluetooth is off, even with a peer on the platform transport. */
function isMeshReady({ status, bluetoothStatus }: ReadinessInputs['mesh']): boolean {
  return isMeshRunning(status) && !isFixableProblem(bluetoothStatus);
}

/** An unknown level gives no check. */
function getBatteryChecks({ levelPercent }: BatteryReading): ReadinessCheck[] {
  if (levelPercent === null) return [];
  return [{ id: 'battery', percent: levelPercent, isReady: levelPercent >= MIN_READY_BATTERY_PERCENT }];
}

function getPermissionState(name: PermissionName, inputs: ReadinessInputs): PermissionCheck['state'] {
  const status = inputs.permissions[name] ?? 'undetermined';
  return name === 'location' && status === 'granted' && inputs.isLocationSwitchedOff
    ? 'switched-off'
    : status;
}

function getVolumeCheck(reading: VolumeReading | null): ReadinessCheck {
  if (!reading) return { id: 'volume', state: 'unknown', percent: 0, isReady: false };
  const percent = Math.round(reading.volume * 100);
  if (reading.route === 'external') return { id: 'volume', state: 'external', percent, isReady: false };
  const isReady = reading.volume >= MIN_READY_VOLUME;
  return { id: 'volume', state: isReady ? 'loud' : 'quiet', percent, isReady };
}

function getEmergencyNumberCheck({ country, hasChosenNumber }: ReadinessInputs): ReadinessCheck {
  if (hasChosenNumber) return { id: 'emergencyNumber', state: 'chosen', isReady: true };
  if (!hasListedNumbers(country.countryCode))
    return { id: 'emergencyNumber', state: 'fallback', isReady: false };
  // The region setting does not change when the user travels.
  const isReady = country.source !== 'region';
  return { id: 'emergencyNumber', state: isReady ? 'listed' : 'unconfirmed', isReady };
}

/** Returns the checks in display order. */
export function getReadinessChecks(inputs: ReadinessInputs): ReadinessCheck[] {
  const permissionChecks = getCheckedPermissions(inputs.platform).map((id) => {
    const state = getPermissionState(id, inputs);
    return { id, state, isReady: state === 'granted' };
  });
  return [
    { id: 'mesh', isReady: isMeshReady(inputs.mesh) },
    ...permissionChecks,
    { id: 'locationIncluded', isReady: inputs.isLocationIncluded },
    ...getBatteryChecks(inputs.battery),
    getVolumeCheck(inputs.volumeReading),
    getEmergencyNumberCheck(inputs),
  ];
}

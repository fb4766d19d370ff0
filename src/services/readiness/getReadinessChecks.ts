import { REGION_TABLE } from '../../core/emergency/regionTable';
import type { PermissionName, PermissionStatus } from '../../ports/Permissions';
import type { PhonePlatform } from '../../ports/Ports';
import type { VolumeReading } from '../../ports/SystemVolume';
import type { MeshStatus } from '../mesh/createMeshService';

/** A signal raises the volume only where the platform allows it, so a lower one counts as not ready. */
const MIN_READY_VOLUME = 0.5;

export interface ReadinessInputs {
  platform: PhonePlatform;
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  isLocationSwitchedOff: boolean;
  meshStatus: MeshStatus;
  /** Null if it could not be read. */
  volumeReading: VolumeReading | null;
  regionCode: string | null;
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
  | { id: 'volume'; state: 'loud' | 'quiet' | 'external' | 'unknown'; percent: number; isReady: boolean }
  | { id: 'emergencyNumber'; state: 'chosen' | 'regional' | 'fallback'; isReady: boolean };

export function getCheckedPermissions(platform: PhonePlatform): PermissionName[] {
  const names: PermissionName[] = ['nearby', 'notifications', 'location', 'camera', 'microphone'];
  return platform === 'android' ? [...names, 'resetExemption'] : names;
}

function isMeshRunning(meshStatus: MeshStatus): boolean {
  return meshStatus === 'searching' || meshStatus === 'connected';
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

function getEmergencyNumberCheck({ hasChosenNumber, regionCode }: ReadinessInputs): ReadinessCheck {
  if (hasChosenNumber) return { id: 'emergencyNumber', state: 'chosen', isReady: true };
  const listedRegionCodes = Object.keys(REGION_TABLE).flatMap((key) => key.split(' '));
  const isReady = listedRegionCodes.includes(regionCode?.toUpperCase() ?? '');
  return { id: 'emergencyNumber', state: isReady ? 'regional' : 'fallback', isReady };
}

/** Returns the checks in display order. */
export function getReadinessChecks(inputs: ReadinessInputs): ReadinessCheck[] {
  const permissionChecks = getCheckedPermissions(inputs.platform).map((id) => {
    const state = getPermissionState(id, inputs);
    return { id, state, isReady: state === 'granted' };
  });
  return [
    { id: 'mesh', isReady: isMeshRunning(inputs.meshStatus) },
    ...permissionChecks,
    getVolumeCheck(inputs.volumeReading),
    getEmergencyNumberCheck(inputs),
  ];
}

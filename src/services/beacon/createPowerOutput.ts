import type { PhonePlatform } from '../../ports/Ports';
import type { LocationService } from '../location/createLocationService';
import type { DisplayService, ReleaseLock } from '../system/createDisplayService';
import type { BeaconOutput, BeaconState } from './beaconState';

interface Dependencies {
  display: DisplayService;
  getState: () => BeaconState;
  location: Pick<LocationService, 'setPowerSavingEnabled'>;
  platform: PhonePlatform;
}

/** Keeps the display awake, and allows display sleep and GPS duty cycling while power saving is on. */
export function createPowerOutput({ display, getState, location, platform }: Dependencies): BeaconOutput {
  let releaseLocks: ReleaseLock[] = [];
  return {
    applyPlan: (plan) => {
      const isSaving = plan?.isPowerSavingEnabled ?? false;
      // iOS switches the torch off when the device locks, and two locked iPhones cannot discover each other.
      const canSleep = isSaving && platform === 'android' && getState().lightStatus !== 'screen';
      releaseLocks.forEach((release) => release());
      releaseLocks = [];
      if (plan) releaseLocks.push(display.acquireLock('transmitting'));
      if (canSleep) releaseLocks.push(display.acquireLock('sleep'));
      location.setPowerSavingEnabled(isSaving);
    },
  };
}

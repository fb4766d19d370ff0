import type { Unsubscribe } from '../../ports/Unsubscribe';
import type { LocationService } from '../location/createLocationService';
import type { BroadcastService } from '../mesh/BroadcastService';

/** Runs the GPS receiver during a broadcast that shares the location, and hands each fix to it. */
export function feedLocationToBroadcast(location: LocationService, broadcast: BroadcastService): void {
  let stopTracking: Unsubscribe | null = null;

  broadcast.store.subscribe(({ activeBroadcast }) => {
    if (activeBroadcast?.isLocationShared) {
      stopTracking ??= location.startTracking();
      return;
    }
    stopTracking?.();
    stopTracking = null;
  });

  location.store.subscribe(({ fix }, previousState) => {
    if (stopTracking && fix && fix !== previousState.fix) broadcast.updateLocation(fix);
  });
}

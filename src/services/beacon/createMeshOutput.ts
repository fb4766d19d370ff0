import type { BroadcastService } from '../broadcast/createBroadcastService';
import type { BeaconOutput } from './beaconState';

export function createMeshOutput(broadcast: BroadcastService): BeaconOutput {
  let isRunning = false;
  return {
    applyPlan: (plan) => {
      const isEnabled = plan?.isBroadcastEnabled ?? false;
      if (isEnabled === isRunning) return;
      isRunning = isEnabled;
      if (isEnabled) broadcast.startBroadcast();
      else broadcast.stopBroadcast();
    },
  };
}

import { isBatteryLow } from '../../core/signal/battery';
import { MINUTE_MS } from '../../core/time';
import type { Clock } from '../../ports/Clock';
import type { MeshService } from '../mesh/createMeshService';
import type { BatteryService } from '../signals/createBatteryService';

/** A link at the edge of its range can reconnect repeatedly, and a signal for each would drain the battery. */
const MIN_PEER_ARRIVAL_INTERVAL_MS = 2 * MINUTE_MS;

/** Calls `onArrival` when a peer comes into range. Returns the function that stops watching. */
export function watchPeerArrivals(
  mesh: Pick<MeshService, 'store'>,
  clock: Clock,
  onArrival: () => void,
): () => void {
  let arrivedAtMonotonicMs = -Infinity;
  return mesh.store.subscribe(({ peerCount }, previousState) => {
    if (peerCount <= previousState.peerCount) return;
    if (clock.getMonotonicMs() - arrivedAtMonotonicMs < MIN_PEER_ARRIVAL_INTERVAL_MS) return;
    arrivedAtMonotonicMs = clock.getMonotonicMs();
    onArrival();
  });
}

/** Calls `onDrop` when the level falls to a low value. A beacon that starts on a low battery thus signals fully first. */
export function watchLowBatteryDrop(battery: Pick<BatteryService, 'store'>, onDrop: () => void): () => void {
  return battery.store.subscribe(({ levelPercent, isCharging }, previousState) => {
    const hasDropped = levelPercent !== null && levelPercent < (previousState.levelPercent ?? 0);
    if (hasDropped && !isCharging && isBatteryLow(levelPercent)) onDrop();
  });
}

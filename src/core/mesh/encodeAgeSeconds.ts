import type { AgeClock } from '../steadyTime';
import { SECOND_MS } from '../time';
import { isAgeLowerBound, LOWER_BOUND_FRACTION, type StoredPacket } from './packet';
import { readPacketLocation } from './packetMessage';

/** Returns the time since which the ages in the packet have depended on this phone's clock. */
function getMeasuredSinceSteadyMs({ packet, createdAtSteadyMs, isOwn }: StoredPacket): number {
  if (isOwn) return readPacketLocation(packet, createdAtSteadyMs)?.locatedAtSteadyMs ?? createdAtSteadyMs;
  // A stored packet keeps the `ageSeconds` with which it arrived.
  return createdAtSteadyMs + (packet.ageSeconds ?? 0) * SECOND_MS;
}

/** Returns the `ageSeconds` of a copy of `stored` whose measured age is `wholeSeconds`. */
export function encodeAgeSeconds(
  stored: StoredPacket,
  wholeSeconds: number,
  clock: Pick<AgeClock, 'hasGapSince'>,
): number {
  const isLowerBound = isAgeLowerBound(stored.packet) || clock.hasGapSince(getMeasuredSinceSteadyMs(stored));
  return isLowerBound ? wholeSeconds + LOWER_BOUND_FRACTION : wholeSeconds;
}

import { getFixQuality } from '../geo/fixQuality';
import type { Coordinates } from '../geo/location';
import type { MessageLocation } from '../message/message';

/**
 * Returns the coordinates for a format without a fix age, whose receiver would treat stale ones as current.
 * A location of unknown age is returned as it was received.
 */
export function getFreshCoordinates(
  location: MessageLocation | null,
  nowSteadyMs: number,
): Coordinates | null {
  if (!location) return null;
  const { lat, lon, accuracyMeters, locatedAtSteadyMs } = location;
  const measuredAtSteadyMs = locatedAtSteadyMs ?? nowSteadyMs;
  return getFixQuality({ accuracyMeters, measuredAtSteadyMs }, nowSteadyMs).isStale ? null : { lat, lon };
}

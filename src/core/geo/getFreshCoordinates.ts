import { getFixQuality } from './fixQuality';
import type { Coordinates, LocationFix } from './location';

/** QR and sound carry no fix age, so a reader would take stale coordinates for current ones. */
export function getFreshCoordinates(fix: LocationFix | null, nowSteadyMs: number): Coordinates | null {
  if (!fix || getFixQuality(fix, nowSteadyMs).isStale) return null;
  return { lat: fix.lat, lon: fix.lon };
}

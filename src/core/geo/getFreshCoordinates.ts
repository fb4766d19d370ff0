import { getFixQuality } from './fixQuality';
import type { Coordinates, LocationFix } from './location';

/** QR and sound carry no fix age, so a reader would take stale coordinates for current ones. */
export function getFreshCoordinates(fix: LocationFix | null, nowMs: number): Coordinates | null {
  if (!fix || getFixQuality(fix, nowMs).isStale) return null;
  return { lat: fix.lat, lon: fix.lon };
}

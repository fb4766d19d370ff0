/** WGS 84 decimal degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export interface MeasuredCoordinates extends Coordinates {
  /** The radius of the accuracy circle, or null if unknown. */
  accuracyMeters: number | null;
}

export interface LocationFix extends MeasuredCoordinates {
  /** Above sea level, or null if unknown. */
  altitudeMeters: number | null;
  measuredAtSteadyMs: number;
}

export function areCoordinatesValid({ lat, lon }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** A receiver without a fix can report 0, 0 with no accuracy. */
export function isValidFix(fix: MeasuredCoordinates): boolean {
  const isPlaceholder = fix.lat === 0 && fix.lon === 0 && fix.accuracyMeters === null;
  return areCoordinatesValid(fix) && !isPlaceholder;
}

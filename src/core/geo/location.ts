/** WGS 84 decimal degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationFix extends Coordinates {
  accuracyMeters: number | null;
  altitudeMeters: number | null;
  /** Unix time of the measurement. */
  timeMs: number;
}

export function areCoordinatesValid({ lat, lon }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

import type { Coordinates } from '../geo/location';

const EARTH_RADIUS_METERS = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Offset {
  eastMeters: number;
  northMeters: number;
  distanceMeters: number;
}

/**
 * Returns `point` in the azimuthal equidistant projection around `origin`, which preserves distance and bearing.
 * geolib converts its arguments on each call, which is too slow for thousands of points without a JIT.
 */
export function getOffset(origin: Coordinates, point: Coordinates): Offset {
  const sinOriginLat = Math.sin(origin.lat * RADIANS_PER_DEGREE);
  const cosOriginLat = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const sinLat = Math.sin(point.lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const lonDelta = (point.lon - origin.lon) * RADIANS_PER_DEGREE;
  const cosLonDelta = Math.cos(lonDelta);

  const east = cosLat * Math.sin(lonDelta);
  const north = cosOriginLat * sinLat - sinOriginLat * cosLat * cosLonDelta;
  const sinAngle = Math.sqrt(east * east + north * north);
  const cosAngle = sinOriginLat * sinLat + cosOriginLat * cosLat * cosLonDelta;
  const distanceMeters = EARTH_RADIUS_METERS * Math.atan2(sinAngle, cosAngle);
  const scale = sinAngle === 0 ? 0 : distanceMeters / sinAngle;
  return { eastMeters: east * scale, northMeters: north * scale, distanceMeters };
}

import { getDistance, getGreatCircleBearing } from 'geolib';
import type { Coordinates } from './location';

const FULL_TURN_DEGREES = 360;
const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

function normalizeDegrees(degrees: number): number {
  return ((degrees % FULL_TURN_DEGREES) + FULL_TURN_DEGREES) % FULL_TURN_DEGREES;
}

/** Returns the great-circle distance in whole metres. */
export function getDistanceMeters(origin: Coordinates, destination: Coordinates): number {
  return getDistance(origin, destination);
}

/** Returns the initial great-circle bearing, clockwise from true north, in [0, 360). */
export function getBearingDegrees(origin: Coordinates, destination: Coordinates): number {
  return getGreatCircleBearing(origin, destination);
}

export function getCompassPoint(bearingDegrees: number): CompassPoint {
  const index = Math.round((normalizeDegrees(bearingDegrees) / FULL_TURN_DEGREES) * COMPASS_POINTS.length);
  // Bearings from 337.5° round to the index after the last point.
  return COMPASS_POINTS[index] ?? 'north';
}

/** Returns `000°` to `359°`. */
export function formatBearing(bearingDegrees: number): string {
  return `${String(normalizeDegrees(Math.round(bearingDegrees))).padStart(3, '0')}°`;
}

/** Returns the signed angle of the shorter rotation, in [-180, 180). Positive is clockwise. */
export function getRotationDegrees(fromDegrees: number, toDegrees: number): number {
  const halfTurnDegrees = FULL_TURN_DEGREES / 2;
  return normalizeDegrees(toDegrees - fromDegrees + halfTurnDegrees) - halfTurnDegrees;
}

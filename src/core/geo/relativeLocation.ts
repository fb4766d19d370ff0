import { type CompassPoint, getBearingDegrees, getCompassPoint, getDistanceMeters } from './direction';
import type { MeasuredCoordinates } from './location';

/** The error that is assumed for a location of unknown accuracy: a typical fix under open sky. */
const DEFAULT_ACCURACY_METERS = 10;
/** Above this distance `isWithinError` is false, however large the error is. */
const MAX_CLOSE_DISTANCE_METERS = 30;

export interface RelativeLocation {
  distanceMeters: number;
  bearingDegrees: number;
  compassPoint: CompassPoint;
  /** The distance is short and within the error of the two locations, so the bearing is noise. */
  isWithinError: boolean;
}

export function getRelativeLocation(
  origin: MeasuredCoordinates,
  destination: MeasuredCoordinates,
): RelativeLocation {
  const distanceMeters = getDistanceMeters(origin, destination);
  const bearingDegrees = getBearingDegrees(origin, destination);
  const errorMeters = Math.hypot(
    origin.accuracyMeters ?? DEFAULT_ACCURACY_METERS,
    destination.accuracyMeters ?? DEFAULT_ACCURACY_METERS,
  );
  return {
    distanceMeters,
    bearingDegrees,
    compassPoint: getCompassPoint(bearingDegrees),
    isWithinError: distanceMeters <= Math.min(errorMeters, MAX_CLOSE_DISTANCE_METERS),
  };
}

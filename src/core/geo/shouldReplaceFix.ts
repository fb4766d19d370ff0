import { getDistanceMeters } from './direction';
import type { MeasuredCoordinates } from './location';

/** The accuracy of consecutive satellite fixes varies below this radius. */
const MAX_SATELLITE_ACCURACY_METERS = 50;
const MUCH_COARSER_FACTOR = 3;

function isMuchCoarser(newFix: MeasuredCoordinates, currentFix: MeasuredCoordinates): boolean {
  if (currentFix.accuracyMeters === null) return false;
  if (newFix.accuracyMeters === null) return true;
  const limitMeters = Math.max(
    MAX_SATELLITE_ACCURACY_METERS,
    MUCH_COARSER_FACTOR * currentFix.accuracyMeters,
  );
  return newFix.accuracyMeters > limitMeters;
}

/** An unknown accuracy counts as a radius of 0. */
export function doAccuracyCirclesOverlap(first: MeasuredCoordinates, second: MeasuredCoordinates): boolean {
  return getDistanceMeters(first, second) <= (first.accuracyMeters ?? 0) + (second.accuracyMeters ?? 0);
}

/** Returns false if `newFix` is much coarser than `currentFix` and consistent with it. */
export function shouldReplaceFix(currentFix: MeasuredCoordinates, newFix: MeasuredCoordinates): boolean {
  return !isMuchCoarser(newFix, currentFix) || !doAccuracyCirclesOverlap(currentFix, newFix);
}

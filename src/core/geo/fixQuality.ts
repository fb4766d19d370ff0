import { MINUTE_MS } from '../time';
import type { LocationFix } from './location';

/** A walker covers more than `MAX_PRECISE_ACCURACY_METERS` in this time. */
const MAX_FRESH_AGE_MS = 2 * MINUTE_MS;
const MAX_PRECISE_ACCURACY_METERS = 100;

export interface FixQuality {
  /** Never negative. */
  ageMs: number;
  isStale: boolean;
  /** Also true when the accuracy is unknown. */
  isApproximate: boolean;
}

/** Classifies the age and the accuracy of a location, for both this phone's fix and a sender's. */
export function getFixQuality(
  { accuracyMeters, measuredAtSteadyMs }: Pick<LocationFix, 'accuracyMeters' | 'measuredAtSteadyMs'>,
  nowSteadyMs: number,
): FixQuality {
  const ageMs = Math.max(0, nowSteadyMs - measuredAtSteadyMs);
  return {
    ageMs,
    isStale: ageMs > MAX_FRESH_AGE_MS,
    isApproximate: accuracyMeters === null || accuracyMeters > MAX_PRECISE_ACCURACY_METERS,
  };
}

import { getFixQuality } from '../../core/geo/fixQuality';
import type { LocationFix } from '../../core/geo/location';

type UnavailableStatus = 'undetermined' | 'refused' | 'switched-off' | 'failed';

/**
 * `idle`: location is available, but nothing is tracking. `located`: live fixes are arriving.
 * `stationary`: power saving measured no movement, and rechecks at intervals.
 */
export type LocationStatus = UnavailableStatus | 'idle' | 'searching' | 'located' | 'stationary';

export interface LocationState {
  status: LocationStatus;
  /** The best known fix, of any age: check it with `getFixQuality`. Null without the permission. */
  fix: LocationFix | null;
}

export type LocationProblemType = UnavailableStatus | 'searching' | 'stale' | 'approximate';

/**
 * Returns why the fix is missing or unreliable, or null. An unavailable source takes precedence over a cached
 * fix.
 */
export function getLocationProblemType(
  { status, fix }: LocationState,
  nowSteadyMs: number,
): LocationProblemType | null {
  if (status === 'undetermined' || status === 'refused' || status === 'switched-off' || status === 'failed') {
    return status;
  }
  if (!fix) return 'searching';
  const { isStale, isApproximate } = getFixQuality(fix, nowSteadyMs);
  // While `stationary`, the fix ages by design and the user has nothing to correct.
  if (isStale && status !== 'stationary') return 'stale';
  return isApproximate ? 'approximate' : null;
}

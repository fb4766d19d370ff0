import { getDistanceMeters } from '../geo/direction';
import type { LocationFix } from '../geo/location';
import { doAccuracyCirclesOverlap, shouldReplaceFix } from '../geo/shouldReplaceFix';
import { encodeDetails } from '../message/details';
import type { AgeClock } from '../steadyTime';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import type { IncidentContent, IncidentLocation, IncidentRevision } from './revision';

/** Counted from the last transmission. */
export const INCIDENT_LIFETIME_MS = 3 * DAY_MS;
export const KEY_LIFETIME_MS = 30 * DAY_MS;
export const MIN_REVISION_INTERVAL_MS = MINUTE_MS;
export const MAX_REVISION_INTERVAL_MS = HOUR_MS;
/** Leaves 30 s for delivery before `getFixQuality` reports the location as stale. */
export const MIN_CONFIRMATION_INTERVAL_MS = 90 * SECOND_MS;

const MIN_MOVEMENT_METERS = 50;
const MIN_BATTERY_CHANGE_PERCENT = 10;
/** An older location is only the last known one, so the next measurement counts as the first fix. */
const MAX_FRESH_FIX_AGE_MS = MINUTE_MS;

/** Returns the location that the next revision carries. */
export function selectLocation(
  current: IncidentLocation | null,
  fix: LocationFix | null,
  nowSteadyMs: number,
): IncidentLocation | null {
  if (!fix || nowSteadyMs - fix.measuredAtSteadyMs >= INCIDENT_LIFETIME_MS) return current;
  if (current && (fix.measuredAtSteadyMs < current.locatedAtSteadyMs || !shouldReplaceFix(current, fix)))
    return current;
  const { lat, lon, accuracyMeters, measuredAtSteadyMs } = fix;
  return { lat, lon, accuracyMeters, locatedAtSteadyMs: measuredAtSteadyMs };
}

function hasMoved(sent: IncidentLocation, latest: IncidentLocation): boolean {
  return getDistanceMeters(sent, latest) >= MIN_MOVEMENT_METERS;
}

/**
 * Returns `sent`, with the time of `latest` if that measured the same location. Returns `latest` if it
 * contradicts `sent` by a distance that causes no revision.
 */
export function confirmLocation(sent: IncidentLocation, latest: IncidentLocation | null): IncidentLocation {
  if (!latest || hasMoved(sent, latest)) return sent;
  if (!doAccuracyCirclesOverlap(sent, latest)) return latest;
  return { ...sent, locatedAtSteadyMs: latest.locatedAtSteadyMs };
}

function isFreshAt({ locatedAtSteadyMs }: IncidentLocation, steadyMs: number): boolean {
  return steadyMs - locatedAtSteadyMs <= MAX_FRESH_FIX_AGE_MS;
}

function hasAccuracyHalved(sent: IncidentLocation, latest: IncidentLocation): boolean {
  // A packet carries whole metres, rounded up.
  return (
    latest.accuracyMeters !== null &&
    2 * Math.ceil(latest.accuracyMeters) <= (sent.accuracyMeters ?? Infinity)
  );
}

/** Returns whether `next` differs in a value that the user chooses, or gains or loses its location. */
export function hasContentChanged(current: IncidentContent, next: IncidentContent): boolean {
  return (
    current.text !== next.text ||
    current.senderTag !== next.senderTag ||
    encodeDetails(current.details) !== encodeDetails(next.details) ||
    (current.location === null) !== (next.location === null)
  );
}

function isLocationRevisionDue(current: IncidentRevision, next: IncidentContent, clock: AgeClock): boolean {
  const nowSteadyMs = clock.getSteadyMs();
  const { location: sent, createdAtSteadyMs } = current;
  const { location: latest } = next;
  if (!sent || !latest) return false;
  if (clock.hasGapSince(sent.locatedAtSteadyMs) && !clock.hasGapSince(latest.locatedAtSteadyMs)) return true;
  if (!isFreshAt(sent, createdAtSteadyMs) && isFreshAt(latest, nowSteadyMs)) return true;
  if (nowSteadyMs - createdAtSteadyMs < MIN_REVISION_INTERVAL_MS) return false;
  return hasMoved(sent, latest) || hasAccuracyHalved(sent, latest);
}

function isBatteryRevisionDue(
  current: IncidentRevision,
  next: IncidentContent,
  nowSteadyMs: number,
): boolean {
  if (next.batteryPercent === null) return false;
  // The level is read asynchronously, and details are always sent with it.
  if (current.batteryPercent === null) return encodeDetails(current.details) !== 0;
  if (nowSteadyMs - current.createdAtSteadyMs < MIN_REVISION_INTERVAL_MS) return false;
  return Math.abs(next.batteryPercent - current.batteryPercent) >= MIN_BATTERY_CHANGE_PERCENT;
}

/** Returns whether an incident that is being transmitted needs a revision with the content `next`. */
export function isRevisionDue(current: IncidentRevision, next: IncidentContent, clock: AgeClock): boolean {
  const nowSteadyMs = clock.getSteadyMs();
  return (
    hasContentChanged(current, next) ||
    nowSteadyMs - current.createdAtSteadyMs >= MAX_REVISION_INTERVAL_MS ||
    isLocationRevisionDue(current, next, clock) ||
    isBatteryRevisionDue(current, next, nowSteadyMs)
  );
}

/** Returns whether a fresh fix is at least `intervalMs` newer than the location of `current`. */
export function isConfirmationDue(
  { location: sent }: IncidentRevision,
  { location: latest }: IncidentContent,
  nowSteadyMs: number,
  intervalMs: number,
): boolean {
  if (!sent || !latest || !isFreshAt(latest, nowSteadyMs)) return false;
  return latest.locatedAtSteadyMs - sent.locatedAtSteadyMs >= intervalMs;
}

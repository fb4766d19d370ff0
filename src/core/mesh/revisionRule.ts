import { getDistanceMeters } from '../geo/direction';
import type { MessageLocation } from '../message/message';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { StoredPacket } from './packet';
import { readPacketLocation } from './packetMessage';
import { getAgeMs } from './relayRules';

const REFRESH_INTERVAL_MS = HOUR_MS;
const MIN_MOVEMENT_METERS = 50;
const MIN_MOVEMENT_INTERVAL_MS = MINUTE_MS;
/** An older location is only the last known one, so the next measurement counts as the first fix. */
const MAX_FRESH_FIX_AGE_MS = MINUTE_MS;

function isFreshAt({ locatedAtSteadyMs }: MessageLocation, timeMs: number): boolean {
  return locatedAtSteadyMs !== null && timeMs - locatedAtSteadyMs <= MAX_FRESH_FIX_AGE_MS;
}

/** Returns whether a running broadcast needs a new revision. Every time is on the steady clock. */
export function isRevisionDue(
  current: StoredPacket,
  location: MessageLocation | null,
  nowMs: number,
): boolean {
  const ageMs = getAgeMs(current, nowMs);
  if (ageMs >= REFRESH_INTERVAL_MS) return true;
  if (!location) return false;

  const sentLocation = readPacketLocation(current.packet, current.createdAtMs);
  if (!sentLocation) return true;
  if (!isFreshAt(sentLocation, current.createdAtMs) && isFreshAt(location, nowMs)) return true;
  return (
    ageMs >= MIN_MOVEMENT_INTERVAL_MS && getDistanceMeters(sentLocation, location) >= MIN_MOVEMENT_METERS
  );
}

import { getFixQuality } from '../geo/fixQuality';
import type { LocationFix } from '../geo/location';
import { getIdPrefix } from '../message/idPrefix';
import type { DirectContact, InboxEntry } from '../message/message';
import type { AgeClock } from '../steadyTime';
import { SECOND_MS } from '../time';

/** A sender repeats every 10 s, so this allows for two lost repeats. */
const DIRECT_RANGE_TIMEOUT_MS = 35 * SECOND_MS;
const REFERENCE_DIGIT_COUNT = 6;

/** Returns true for a distress entry whose `progress` is not `done`. */
export function isEntryOpen({ kind, progress }: InboxEntry): boolean {
  return kind === 'distress' && progress !== 'done';
}

/** Returns a number such as `482-913`. Every phone derives the same one, also from an id prefix. */
export function getEntryReference(id: string): string {
  const number = parseInt(getIdPrefix(id), 16) % 10 ** REFERENCE_DIGIT_COUNT;
  const digits = String(number).padStart(REFERENCE_DIGIT_COUNT, '0');
  return `${digits.slice(0, REFERENCE_DIGIT_COUNT / 2)}-${digits.slice(REFERENCE_DIGIT_COUNT / 2)}`;
}

/** Returns the start of the incident, or else the earliest time at which it is known to have existed. */
export function getWaitingSinceSteadyMs(entry: InboxEntry): number {
  return entry.startedAtSteadyMs ?? Math.min(entry.sentAtSteadyMs ?? Infinity, entry.receivedAtSteadyMs);
}

/** Returns when the sender signed the entry's revision. An unsigned message may be a forwarded copy, so it gives null. */
export function getSignedAtSteadyMs({
  sequence,
  sentAtSteadyMs,
  isAgeLowerBound,
}: InboxEntry): number | null {
  return sequence === 0 || isAgeLowerBound ? null : sentAtSteadyMs;
}

/** Returns the sender's last known transmission. */
export function getLastContactAtSteadyMs(entry: InboxEntry): number | null {
  const signedAtSteadyMs = getSignedAtSteadyMs(entry);
  const contactAtSteadyMs = entry.directContact?.contactAtSteadyMs ?? null;
  return signedAtSteadyMs === null
    ? contactAtSteadyMs
    : Math.max(signedAtSteadyMs, contactAtSteadyMs ?? -Infinity);
}

/** Keeps the location of the previous contact unless `fix` is fresh. */
export function createDirectContact(
  entry: InboxEntry,
  fix: LocationFix | null,
  nowSteadyMs: number,
): DirectContact {
  if (!fix || getFixQuality(fix, nowSteadyMs).isStale) {
    return {
      contactAtSteadyMs: nowSteadyMs,
      receiverLocation: entry.directContact?.receiverLocation ?? null,
    };
  }
  const { lat, lon, accuracyMeters, measuredAtSteadyMs } = fix;
  return {
    contactAtSteadyMs: nowSteadyMs,
    receiverLocation: { lat, lon, accuracyMeters, locatedAtSteadyMs: measuredAtSteadyMs },
  };
}

export function isInDirectRange({ directContact }: InboxEntry, clock: AgeClock): boolean {
  if (!directContact || clock.hasGapSince(directContact.contactAtSteadyMs)) return false;
  return clock.getSteadyMs() - directContact.contactAtSteadyMs <= DIRECT_RANGE_TIMEOUT_MS;
}

import {
  getLastContactAtSteadyMs,
  getSignedAtSteadyMs,
  getWaitingSinceSteadyMs,
  isInDirectRange,
} from '../core/inbox/entryStatus';
import type { Reply } from '../core/incident/reply';
import type { InboxEntry } from '../core/message/message';
import type { AgeClock } from '../core/steadyTime';
import { MINUTE_MS } from '../core/time';
import { formatAge } from './formatTime';
import type { Translate } from './Translate';

function describeMinimumAge(t: Translate, ageMs: number): string {
  return ageMs < MINUTE_MS ? t('inbox.age.unknown') : t('inbox.age.atLeast', { age: formatAge(t, ageMs) });
}

/** Returns "4 min ago", or "at least 4 min ago" if the phone has since been off for an unknown time. */
export function describeAge(t: Translate, clock: AgeClock, timeSteadyMs: number): string {
  const ageMs = clock.getSteadyMs() - timeSteadyMs;
  return clock.hasGapSince(timeSteadyMs) ? describeMinimumAge(t, ageMs) : formatAge(t, ageMs);
}

export function describeReplyAge(
  t: Translate,
  clock: AgeClock,
  { createdAtSteadyMs, isAgeLowerBound }: Reply,
): string {
  return isAgeLowerBound
    ? describeMinimumAge(t, clock.getSteadyMs() - createdAtSteadyMs)
    : describeAge(t, clock, createdAtSteadyMs);
}

function describeReceptionAge(t: Translate, clock: AgeClock, timeSteadyMs: number): string {
  return t('inbox.age.received', { age: describeAge(t, clock, timeSteadyMs) });
}

/** Returns the age of the incident, or of the "Safe" that closed it. A time of reception is labelled as such. */
export function describeEntryAge(t: Translate, clock: AgeClock, entry: InboxEntry): string {
  const { kind, startedAtSteadyMs, receivedAtSteadyMs } = entry;
  if (kind === 'safe') {
    const signedAtSteadyMs = getSignedAtSteadyMs(entry);
    if (signedAtSteadyMs !== null) return describeAge(t, clock, signedAtSteadyMs);
    return describeReceptionAge(t, clock, entry.unconfirmedSafeAtSteadyMs ?? receivedAtSteadyMs);
  }
  if (startedAtSteadyMs !== null) return describeAge(t, clock, startedAtSteadyMs);

  const waitingSinceSteadyMs = getWaitingSinceSteadyMs(entry);
  const wasCarried = receivedAtSteadyMs - waitingSinceSteadyMs >= MINUTE_MS;
  return wasCarried
    ? describeMinimumAge(t, clock.getSteadyMs() - waitingSinceSteadyMs)
    : describeReceptionAge(t, clock, receivedAtSteadyMs);
}

/** Describes a current direct contact, or else the age of the last contact. Returns null if that is unknown. */
export function describeContact(t: Translate, clock: AgeClock, entry: InboxEntry): string | null {
  const lastContactAtSteadyMs = getLastContactAtSteadyMs(entry);
  if (lastContactAtSteadyMs === null) return null;
  if (isInDirectRange(entry, clock)) return t('inbox.inDirectRange');
  return t('inbox.lastHeard', { age: describeAge(t, clock, lastContactAtSteadyMs) });
}

import { getDistanceMeters } from '../geo/direction';
import type { AgeClock } from '../steadyTime';
import { MINUTE_MS, SECOND_MS } from '../time';
import { CONDITIONS, EMPTY_DETAILS, encodeDetails } from './details';
import { isIdPrefix } from './idPrefix';
import type { InboxEntry, IncomingMessage, MessageLocation } from './message';
import { TEMPLATE_TEXTS } from './templates';

/** The coarsest format rounds coordinates to this distance. */
const MAX_ROUNDING_METERS = 5;
/** Each QR scan overstates the age of a revision by up to 30 s. This allows for two scans. */
const MAX_REVISION_TIME_ERROR_MS = MINUTE_MS;

/** Simultaneous readings of this phone's clocks. */
export interface ReceptionTime extends Pick<AgeClock, 'hasGapSince'> {
  nowSteadyMs: number;
  nowUnixMs: number;
}

export function createEntry(message: IncomingMessage, nowSteadyMs: number): InboxEntry {
  const isSafe = message.kind === 'safe';
  return {
    ...message,
    text: message.text ?? (isSafe ? TEMPLATE_TEXTS.safe : TEMPLATE_TEXTS.sos),
    details: message.details ?? EMPTY_DETAILS,
    receivedAtSteadyMs: nowSteadyMs,
    isRead: false,
    progress: 'open',
    unconfirmedSafeAtSteadyMs: isSafe && message.sequence === 0 ? nowSteadyMs : null,
    directContact: null,
  };
}

function selectEarlier(firstMs: number | null, secondMs: number | null): number | null {
  return firstMs === null || secondMs === null ? (firstMs ?? secondMs) : Math.min(firstMs, secondMs);
}

function selectLater(firstMs: number | null, secondMs: number | null): number | null {
  return firstMs === null || secondMs === null ? (firstMs ?? secondMs) : Math.max(firstMs, secondMs);
}

function hasSignedLocation({ sequence, location }: InboxEntry): boolean {
  return sequence > 0 && location !== null && !location.isUnconfirmed;
}

/** Returns false if the order is uncertain. A time from before a clock gap is later than the true time. */
function isMeasuredAfter(
  { locatedAtSteadyMs }: MessageLocation,
  { sentAtSteadyMs }: IncomingMessage,
  time: ReceptionTime,
): boolean {
  if (locatedAtSteadyMs === null || sentAtSteadyMs === null) return false;
  if (time.hasGapSince(locatedAtSteadyMs)) return false;
  return locatedAtSteadyMs > sentAtSteadyMs + MAX_REVISION_TIME_ERROR_MS;
}

/**
 * Returns the unsigned `location`, marked as unconfirmed, if the signed `revision` cannot have withdrawn it:
 * the revision is the first of its incident, or precedes the measurement.
 */
function selectUnconfirmedLocation(
  location: MessageLocation | null,
  revision: IncomingMessage,
  time: ReceptionTime,
): MessageLocation | null {
  if (!location || revision.kind === 'safe') return null;
  const isUnaffected = revision.sequence === 1 || isMeasuredAfter(location, revision, time);
  return isUnaffected ? { ...location, isUnconfirmed: true } : null;
}

/** A signed revision is complete, so it also removes an earlier location, a tag or details. */
function applySignedRevision(entry: InboxEntry, message: IncomingMessage, time: ReceptionTime): InboxEntry {
  const isSafe = message.kind === 'safe';
  const { unconfirmedSafeAtSteadyMs } = entry;
  const isSafeNoteObsolete = isSafe || (message.sentAtSteadyMs ?? 0) > (unconfirmedSafeAtSteadyMs ?? 0);
  const isSentTimeExact = entry.sequence > 0 && !entry.isAgeLowerBound;
  const unsignedLocation = hasSignedLocation(entry) ? null : entry.location;
  const location = message.location ?? selectUnconfirmedLocation(unsignedLocation, message, time);
  return {
    ...entry,
    ...message,
    ts: location?.isUnconfirmed ? selectLater(entry.ts, message.ts) : message.ts,
    text: isSafe ? entry.text : (message.text ?? entry.text),
    details: isSafe ? entry.details : (message.details ?? EMPTY_DETAILS),
    startedAtSteadyMs: message.startedAtSteadyMs ?? entry.startedAtSteadyMs,
    sentAtSteadyMs: selectLater(message.sentAtSteadyMs, isSentTimeExact ? entry.sentAtSteadyMs : null),
    location,
    unconfirmedSafeAtSteadyMs: isSafeNoteObsolete ? null : unconfirmedSafeAtSteadyMs,
  };
}

/** Returns the time of a location for ordering only. It falls back on the sender's clock, then on the reception. */
function estimateLocatedAtSteadyMs(
  { location, ts }: IncomingMessage,
  receivedAtSteadyMs: number,
  { nowSteadyMs, nowUnixMs }: ReceptionTime,
): number {
  const sentAtSteadyMs = ts === null ? Infinity : ts * SECOND_MS - nowUnixMs + nowSteadyMs;
  return location?.locatedAtSteadyMs ?? Math.min(sentAtSteadyMs, receivedAtSteadyMs);
}

/** Both values of `ts` are from the sender's clock, so they are comparable however wrong that clock is. */
function hasEarlierTimestamp(message: IncomingMessage, entry: InboxEntry): boolean {
  return message.ts !== null && entry.ts !== null && message.ts < entry.ts;
}

function hasEarlierLocation(message: IncomingMessage, entry: InboxEntry, time: ReceptionTime): boolean {
  if (!message.location || !entry.location) return false;
  const hasNoFixTime =
    message.location.locatedAtSteadyMs === null && entry.location.locatedAtSteadyMs === null;
  if (hasNoFixTime && message.ts !== null && entry.ts !== null) return message.ts < entry.ts;
  return (
    estimateLocatedAtSteadyMs(message, time.nowSteadyMs, time) <
    estimateLocatedAtSteadyMs(entry, entry.receivedAtSteadyMs, time)
  );
}

/** Returns whether `copy` is `original` in a format without accuracy and time. */
function isBareCopy(copy: MessageLocation, original: MessageLocation): boolean {
  const isBare = copy.accuracyMeters === null && copy.locatedAtSteadyMs === null;
  const isOriginalBare = original.accuracyMeters === null && original.locatedAtSteadyMs === null;
  return isBare && !isOriginalBare && getDistanceMeters(copy, original) <= MAX_ROUNDING_METERS;
}

/** An unsigned format also omits a location that is merely stale, so its absence removes nothing. */
function selectLocation(
  entry: InboxEntry,
  message: IncomingMessage,
  time: ReceptionTime,
): MessageLocation | null {
  if (!message.location || !entry.location) return message.location ?? entry.location;
  if (isBareCopy(entry.location, message.location)) return message.location;
  const isObsolete = hasEarlierLocation(message, entry, time) || isBareCopy(message.location, entry.location);
  return isObsolete ? entry.location : message.location;
}

function applyUnsignedDistress(entry: InboxEntry, message: IncomingMessage, time: ReceptionTime): InboxEntry {
  // An entry that began as "Safe" has no distress text yet.
  const storedText = entry.text === TEMPLATE_TEXTS.safe ? TEMPLATE_TEXTS.sos : entry.text;
  const filledEntry: InboxEntry = {
    ...entry,
    senderTag: entry.senderTag ?? message.senderTag,
    startedAtSteadyMs: entry.startedAtSteadyMs ?? message.startedAtSteadyMs,
    sentAtSteadyMs: selectEarlier(entry.sentAtSteadyMs, message.sentAtSteadyMs),
    location: selectLocation(entry, message, time),
  };
  if (hasEarlierTimestamp(message, entry)) return filledEntry;
  // Without `ts` the order is unknown, so a distress message takes precedence over "Safe".
  if (message.ts === null && entry.kind === 'distress' && hasEarlierLocation(message, entry, time)) {
    // A status frame rounds its age up, so a later frame can give the same fix an earlier time.
    if (hasSameCoordinates(message, entry)) return addContent(filledEntry, message);
    return { ...filledEntry, details: selectKnownDetails(entry, message) };
  }
  return {
    ...filledEntry,
    kind: 'distress',
    text: message.text ?? storedText,
    details: message.details ?? entry.details,
    batteryPercent: message.batteryPercent ?? entry.batteryPercent,
    senderTag: message.senderTag ?? entry.senderTag,
    ts: message.ts ?? entry.ts,
    unconfirmedSafeAtSteadyMs: null,
  };
}

/** The only change that an unsigned distress message makes to a signed entry. */
function addUnconfirmedLocation(
  entry: InboxEntry,
  message: IncomingMessage,
  time: ReceptionTime,
): InboxEntry {
  if (hasSignedLocation(entry)) return entry;
  const location = selectUnconfirmedLocation(message.location, entry, time);
  if (!location) return entry;
  // `ts` orders the locations that have no time of their own.
  const ts = selectLater(entry.ts, message.ts);
  return { ...entry, ts, location: selectLocation(entry, { ...message, location }, time) };
}

function hasSameCoordinates({ location }: IncomingMessage, entry: InboxEntry): boolean {
  if (!location || !entry.location) return false;
  return getDistanceMeters(location, entry.location) <= MAX_ROUNDING_METERS;
}

/** For a `message` that may be earlier or later than `entry`: applies its non-null fields, and clears none. */
function addContent(entry: InboxEntry, { text, details }: IncomingMessage): InboxEntry {
  const { personCount, conditions, floor } = details ?? EMPTY_DETAILS;
  return {
    ...entry,
    text: text === null || text === TEMPLATE_TEXTS.sos ? entry.text : text,
    details: {
      personCount: personCount ?? entry.details.personCount,
      conditions: CONDITIONS.filter(
        (name) => conditions.includes(name) || entry.details.conditions.includes(name),
      ),
      floor: floor ?? entry.details.floor,
    },
  };
}

function selectKnownDetails(entry: InboxEntry, message: IncomingMessage): InboxEntry['details'] {
  return encodeDetails(entry.details) === 0 ? (message.details ?? entry.details) : entry.details;
}

function applyUnsignedSafe(entry: InboxEntry, message: IncomingMessage, nowSteadyMs: number): InboxEntry {
  if (entry.kind === 'safe' || hasEarlierTimestamp(message, entry)) return entry;
  const unconfirmedSafeAtSteadyMs = entry.unconfirmedSafeAtSteadyMs ?? nowSteadyMs;
  if (entry.sequence > 0) return { ...entry, unconfirmedSafeAtSteadyMs };
  return { ...entry, kind: 'safe', ts: message.ts ?? entry.ts, unconfirmedSafeAtSteadyMs };
}

/** Merges `message` into `entry`. Both belong to the same incident. */
export function mergeMessage(entry: InboxEntry, message: IncomingMessage, time: ReceptionTime): InboxEntry {
  if (message.sequence > entry.sequence) return applySignedRevision(entry, message, time);
  if (message.sequence > 0) return entry;

  const identifiedEntry = isIdPrefix(entry.id) ? { ...entry, id: message.id } : entry;
  if (message.kind === 'safe') return applyUnsignedSafe(identifiedEntry, message, time.nowSteadyMs);
  if (entry.sequence > 0) return addUnconfirmedLocation(entry, message, time);
  return applyUnsignedDistress(identifiedEntry, message, time);
}

/** Returns the one entry for `id`. `provisionalEntry` holds text and coordinates that arrived without an id. */
export function adoptProvisionalEntry(
  provisionalEntry: InboxEntry,
  entry: InboxEntry | undefined,
  id: string,
): InboxEntry {
  if (!entry) return { ...provisionalEntry, id };
  if (entry.sequence > 0 || provisionalEntry.kind === 'safe') return entry;
  return { ...entry, text: provisionalEntry.text, location: entry.location ?? provisionalEntry.location };
}

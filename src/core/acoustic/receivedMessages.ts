import { getDistanceMeters } from '../geo/direction';
import type { Coordinates } from '../geo/location';
import { getIdPrefix } from '../message/idPrefix';
import { type InboxEntry, type IncomingMessage, UNSIGNED_MESSAGE_DEFAULTS } from '../message/message';
import { findTemplateId, getMessageKind, getWireText, TEMPLATE_TEXTS } from '../message/templates';
import { DAY_MS } from '../time';
import { parseAcousticText, type ParsedAcousticText } from './acousticText';
import type { Status } from './status/statusPayload';

const ANONYMOUS_ID_PREFIX = 'sound-';
/** The same text from within this distance is from the same sender, whose fix has drifted. */
const MAX_DRIFT_METERS = 30;
/** After this time the same text is attributed to another sender, so that an old entry cannot hide a new one. */
const MAX_MATCH_AGE_MS = DAY_MS;

interface KnownMessage extends Pick<InboxEntry, 'kind' | 'text'> {
  location: Coordinates | null;
}

/** Returns whether the text is typed or has a location. A template without one does not identify a sender. */
export function isDistinctive({ text, coordinates }: ParsedAcousticText): boolean {
  return coordinates !== null || findTemplateId(text) === undefined;
}

export function isSameMessage(received: ParsedAcousticText, known: KnownMessage): boolean {
  if (received.text !== getWireText(known)) return false;
  const location = known.kind === 'safe' ? null : known.location;
  if (received.coordinates && location)
    return getDistanceMeters(received.coordinates, location) <= MAX_DRIFT_METERS;
  // A typed text may be too long for a location suffix, so that only its status frame has the location.
  return findTemplateId(received.text) === undefined || (!received.coordinates && !location);
}

function findMatchingEntries(
  received: ParsedAcousticText,
  entries: readonly InboxEntry[],
  nowSteadyMs: number,
): InboxEntry[] {
  return entries.filter(
    (entry) =>
      nowSteadyMs - (entry.sentAtSteadyMs ?? entry.receivedAtSteadyMs) <= MAX_MATCH_AGE_MS &&
      (entry.channel === 'acoustic' || isDistinctive(received)) &&
      isSameMessage(received, entry),
  );
}

/** Converts a text that no status frame identified. It takes the id of the entry that it repeats, if any. */
export function convertAnonymousText(
  frameText: string,
  entries: readonly InboxEntry[],
  nowSteadyMs: number,
): IncomingMessage {
  const received = parseAcousticText(frameText);
  const { text, coordinates } = received;
  const [repeatedEntry] = findMatchingEntries(received, entries, nowSteadyMs);
  // The id is reproducible, so that a deleted entry stays deleted, but it changes each day.
  const dayIndex = Math.floor(nowSteadyMs / MAX_MATCH_AGE_MS);
  return {
    ...UNSIGNED_MESSAGE_DEFAULTS,
    id: repeatedEntry?.id ?? ANONYMOUS_ID_PREFIX + getIdPrefix(`day ${dayIndex}: ${frameText}`),
    kind: getMessageKind(text),
    text,
    channel: 'acoustic',
    location: coordinates && { ...coordinates, accuracyMeters: null, locatedAtSteadyMs: null },
  };
}

/** Returns the wire text, or null for a typed text whose frames are missing. */
export function getStatusText({ templateId }: Status, frameText: string | null): string | null {
  if (templateId !== null) return TEMPLATE_TEXTS[templateId];
  return frameText === null ? null : parseAcousticText(frameText).text;
}

/** `frameText` is the text that preceded the status frame. Each time is the earliest that the frame allows. */
export function convertStatus(
  status: Status,
  frameText: string | null,
  nowSteadyMs: number,
): IncomingMessage {
  const getSteadyMs = (ageMs: number | null): number | null => (ageMs === null ? null : nowSteadyMs - ageMs);
  const { location } = status;
  return {
    ...UNSIGNED_MESSAGE_DEFAULTS,
    id: status.idPrefix,
    kind: status.templateId === 'safe' ? 'safe' : 'distress',
    text: getStatusText(status, frameText),
    details: status.details,
    channel: 'acoustic',
    startedAtSteadyMs: getSteadyMs(status.incidentAgeMs),
    location: location && {
      lat: location.lat,
      lon: location.lon,
      accuracyMeters: location.accuracyMeters,
      locatedAtSteadyMs: getSteadyMs(location.ageMs),
    },
  };
}

/** Returns the id of the entry that an earlier transmission created, when only its text frames decoded. */
export function findAnonymousEntryId(
  status: Status,
  frameText: string | null,
  entries: readonly InboxEntry[],
  nowSteadyMs: number,
): string | undefined {
  const text = getStatusText(status, frameText);
  if (text === null) return undefined;
  const received = frameText === null ? { text, coordinates: status.location } : parseAcousticText(frameText);
  return findMatchingEntries(received, entries, nowSteadyMs).find(({ id }) =>
    id.startsWith(ANONYMOUS_ID_PREFIX),
  )?.id;
}

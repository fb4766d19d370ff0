import type { Coordinates } from '../geo/location';
import type { InboxEntry } from '../message/message';
import { getUrgencyScore } from '../message/urgency';
import { getWaitingSinceSteadyMs } from './entryStatus';
import { getOffset } from './getOffset';

export const SORT_ORDERS = ['urgency', 'distance', 'waiting'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

/** Greater than any distance. The difference of two infinities would be NaN. */
const UNKNOWN_DISTANCE_METERS = Number.MAX_SAFE_INTEGER;

function getSortKey(entry: InboxEntry, order: SortOrder, origin: Coordinates | null): number {
  if (order === 'urgency') return -getUrgencyScore(entry);
  if (order === 'waiting') return 0;
  return origin && entry.location
    ? getOffset(origin, entry.location).distanceMeters
    : UNKNOWN_DISTANCE_METERS;
}

/** Sorts by descending urgency, ascending distance or ascending start time. The start time breaks a tie. */
export function sortEntries(
  entries: readonly InboxEntry[],
  order: SortOrder,
  origin: Coordinates | null,
): InboxEntry[] {
  return entries
    .map((entry) => ({ entry, key: getSortKey(entry, order, origin), since: getWaitingSinceSteadyMs(entry) }))
    .sort((first, second) => first.key - second.key || first.since - second.since)
    .map(({ entry }) => entry);
}

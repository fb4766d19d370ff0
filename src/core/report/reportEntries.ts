import { sortEntries } from '../inbox/sortEntries';
import type { InboxEntry, MessageLocation } from '../message/message';
import { getUrgencyScore } from '../message/urgency';

export type ReportFormat = 'text' | 'gpx' | 'sms';

/** About 8 segments. Carriers and messaging apps truncate or convert much longer texts. */
export const MAX_SMS_ENTRY_COUNT = 5;

/** Returns the sender's location, or else this phone's location at the last direct contact. */
export function getReportLocation({ location, directContact }: InboxEntry): MessageLocation | null {
  return location ?? directContact?.receiverLocation ?? null;
}

/** Returns the entries that `format` can carry: unreported ones first, each group in order of urgency. */
export function selectReportEntries(entries: readonly InboxEntry[], format: ReportFormat): InboxEntry[] {
  const sortedEntries = sortEntries(entries, 'urgency', null);
  const orderedEntries = sortedEntries
    .filter(({ progress }) => progress === 'open')
    .concat(sortedEntries.filter(({ progress }) => progress !== 'open'));
  if (format === 'sms') return orderedEntries.slice(0, MAX_SMS_ENTRY_COUNT);
  if (format === 'gpx') return orderedEntries.filter((entry) => getReportLocation(entry) !== null);
  return orderedEntries;
}

/** False if `currentEntry` has become more urgent than `sharedEntry`, since the report lacks that revision. */
export function canMarkReported(sharedEntry: InboxEntry, currentEntry: InboxEntry | undefined): boolean {
  if (currentEntry?.kind !== 'distress' || currentEntry.progress !== 'open') return false;
  return getUrgencyScore(currentEntry) <= getUrgencyScore(sharedEntry);
}

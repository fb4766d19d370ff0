import type { InboxEntry } from './message';
import type { DistressAlert } from './MessageAlert';
import { getUrgencyScore } from './urgency';

/** Selects the most urgent of `entries`, and the last in a tie. Returns null for an empty list. */
export function createDistressAlert(entries: readonly InboxEntry[]): DistressAlert | null {
  if (entries.length === 0) return null;
  const entry = entries.reduce((selectedEntry, candidate) =>
    getUrgencyScore(candidate) >= getUrgencyScore(selectedEntry) ? candidate : selectedEntry,
  );
  return { type: 'distress', entry, entryCount: entries.length };
}

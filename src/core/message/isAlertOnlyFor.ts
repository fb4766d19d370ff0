import { isSameIncident } from './idPrefix';
import type { MessageAlert } from './MessageAlert';

/** Returns whether `alert` reports the entry with `entryId` and no other entry. */
export function isAlertOnlyFor(alert: MessageAlert | null, entryId: string): boolean {
  if (!alert || alert.type === 'reply' || !isSameIncident(alert.entry.id, entryId)) return false;
  return alert.type === 'safe' || alert.entryCount === 1;
}

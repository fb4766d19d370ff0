import type { MessageAlert } from './MessageAlert';

/** Returns whether `alert` reports the entry with `entryId` and no other message. */
export function isAlertOnlyFor(alert: MessageAlert | null, entryId: string): boolean {
  if (!alert || alert.type === 'reply' || alert.entryId !== entryId) return false;
  return alert.type === 'safe' || alert.messageCount === 1;
}

import { areCoordinatesValid } from '../geo/location';
import { createEntry, mergeMessage, type ReceptionTime } from './mergeMessage';
import type { InboxEntry, IncomingMessage } from './message';
import { isBlankText, sanitizeSenderTag, sanitizeText } from './text';
import { getUrgencyScore } from './urgency';

export interface InboxContext extends ReceptionTime {
  /** The entry of the message's incident, if there is one. */
  entry: InboxEntry | undefined;
  /** The id has been received before. Without an entry, the user has deleted it. */
  isSeen: boolean;
  isOwnMessage: boolean;
}

/** `escalated` is an update that makes the entry more urgent. */
export type InboxDecision =
  | { outcome: 'created' | 'updated' | 'escalated' | 'marked-safe' | 'duplicate'; entry: InboxEntry }
  | { outcome: 'deleted' | 'own-message'; entry?: undefined };

/** Replaces a text with no visible character. Every channel can carry it, so the entry can be forwarded. */
const BLANK_TEXT_REPLACEMENT = '?';

/** A lower `ts` derives from `UNKNOWN_TS`, which a forwarding phone increments with each changed copy. */
const MIN_KNOWN_TS = 1_000_000;

function sanitizeMessageText(text: string): string {
  const sanitizedText = sanitizeText(text);
  return isBlankText(sanitizedText) ? BLANK_TEXT_REPLACEMENT : sanitizedText;
}

function sanitizeMessage(message: IncomingMessage): IncomingMessage {
  const { text, ts, location } = message;
  return {
    ...message,
    text: text === null ? null : sanitizeMessageText(text),
    ts: ts !== null && ts >= MIN_KNOWN_TS ? ts : null,
    senderTag: sanitizeSenderTag(message.senderTag),
    location: location && areCoordinatesValid(location) ? location : null,
  };
}

function classifyChange(entry: InboxEntry, mergedEntry: InboxEntry): InboxDecision {
  // The merge spreads `entry` first, so the order of the keys is the same.
  if (JSON.stringify(mergedEntry) === JSON.stringify(entry)) return { outcome: 'duplicate', entry };
  if (entry.kind === 'distress' && mergedEntry.kind === 'safe') {
    return { outcome: 'marked-safe', entry: mergedEntry };
  }
  if (getUrgencyScore(mergedEntry) > getUrgencyScore(entry)) {
    return { outcome: 'escalated', entry: { ...mergedEntry, isRead: false, progress: 'open' } };
  }
  return { outcome: 'updated', entry: mergedEntry };
}

/** Returns the inbox change for a message from any channel. */
export function decideInboxChange(incomingMessage: IncomingMessage, context: InboxContext): InboxDecision {
  if (context.isOwnMessage) return { outcome: 'own-message' };
  const message = sanitizeMessage(incomingMessage);
  if (context.entry) return classifyChange(context.entry, mergeMessage(context.entry, message, context));
  // A scan is a deliberate action, so it restores a deleted entry.
  if (context.isSeen && message.channel !== 'qr') return { outcome: 'deleted' };
  return { outcome: 'created', entry: createEntry(message, context.nowSteadyMs) };
}

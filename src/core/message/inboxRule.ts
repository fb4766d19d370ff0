import { areCoordinatesValid } from '../geo/location';
import { appendLocationSuffix } from './locationSuffix';
import type { InboxEntry, IncomingMessage } from './message';
import { isSafeText } from './templates';
import { isBlankText, sanitizeSenderTag, sanitizeText } from './text';

export interface InboxContext {
  /** The entry with the message's id, if there is one. */
  entry: InboxEntry | undefined;
  isSeen: boolean;
  isOwnMessage: boolean;
  nowMs: number;
}

export type InboxDecision =
  | { outcome: 'created' | 'updated' | 'marked-safe'; entry: InboxEntry }
  | { outcome: 'duplicate' | 'own-message' };

/** Replaces a text with no visible character. Every channel can carry it, so the entry can be forwarded. */
const BLANK_TEXT_REPLACEMENT = '?';

/** Returns the copy of `message` that may be displayed. */
export function sanitizeMessage(message: IncomingMessage): IncomingMessage {
  const text = sanitizeText(message.text);
  const { location } = message;
  return {
    ...message,
    text: isBlankText(text) ? BLANK_TEXT_REPLACEMENT : text,
    senderTag: sanitizeSenderTag(message.senderTag),
    location: location && areCoordinatesValid(location) ? location : null,
  };
}

function decideNewEntry(message: IncomingMessage, { isSeen, nowMs }: InboxContext): InboxDecision {
  // A scan is a deliberate action, so it restores a deleted entry.
  if (isSeen && message.channel !== 'qr') return { outcome: 'duplicate' };
  const entry = { ...message, receivedAt: nowMs, isRead: false, isSafe: isSafeText(message.text) };
  return { outcome: 'created', entry };
}

/** Compares locations at the five decimals that a code carries. A scan without a location keeps the entry's. */
function isScanUnchanged(scan: IncomingMessage, entry: InboxEntry): boolean {
  const scannedText = appendLocationSuffix(scan.text, scan.location ?? entry.location);
  return (
    scan.senderTag === entry.senderTag && scannedText === appendLocationSuffix(entry.text, entry.location)
  );
}

function decideRevision(message: IncomingMessage, entry: InboxEntry): InboxDecision {
  const isNewerRevision = message.sequence > entry.sequence;
  if (isSafeText(message.text)) {
    if (!isNewerRevision) return { outcome: 'duplicate' };
    return { outcome: 'marked-safe', entry: { ...entry, sequence: message.sequence, isSafe: true } };
  }

  if (message.channel === 'qr' && isScanUnchanged(message, entry)) return { outcome: 'duplicate' };

  const isUnsignedRepeat = message.channel !== 'mesh' && entry.sequence === 0;
  if (!isNewerRevision && !isUnsignedRepeat) return { outcome: 'duplicate' };
  return {
    outcome: 'updated',
    entry: {
      ...entry,
      ...message,
      sentAt: entry.sentAt ?? message.sentAt,
      location: message.location ?? entry.location,
      isSafe: false,
    },
  };
}

/** Decides what a message from any channel changes in the inbox. */
export function decideInboxChange(incomingMessage: IncomingMessage, context: InboxContext): InboxDecision {
  if (context.isOwnMessage) return { outcome: 'own-message' };
  const message = sanitizeMessage(incomingMessage);
  return context.entry ? decideRevision(message, context.entry) : decideNewEntry(message, context);
}

import { v4 as createUuid } from 'uuid';
import type { Coordinates } from '../geo/location';

export type Channel = 'mesh' | 'acoustic' | 'qr';

export type MessageKind = 'distress' | 'safe';

export const MESSAGE_ID_PATTERN = /^[\w.~-]{1,64}$/;
export const MESSAGE_ID_BYTE_COUNT = 16;

export interface MessageLocation extends Coordinates {
  accuracyMeters: number | null;
  /** Time of the fix on this phone's clock, or null when the channel does not carry it. */
  locatedAt: number | null;
}

/** A decoded message from any channel. Its strings and coordinates are not yet sanitised. */
export interface IncomingMessage {
  id: string;
  text: string;
  channel: Channel;
  senderTag: string | null;
  hops: number;
  /** The signed revision number, or 0 for an unsigned message. */
  sequence: number;
  /** Unix seconds on the sender's clock, which may be wrong. Null for an acoustic message. */
  ts: number | null;
  /** Creation time of this revision on this phone's clock, or null when the channel does not carry it. */
  sentAt: number | null;
  location: MessageLocation | null;
}

export interface InboxEntry extends IncomingMessage {
  receivedAt: number;
  isRead: boolean;
  /** The sender signed a "Safe" revision, or the message itself is "Safe". */
  isSafe: boolean;
}

export function createMessageId(randomBytes: Uint8Array): string {
  return createUuid({ random: randomBytes });
}

import { v4 as createUuid } from 'uuid';
import type { Coordinates } from '../geo/location';
import type { IncidentDetails } from './details';

export type Channel = 'mesh' | 'acoustic' | 'qr';

export type MessageKind = 'distress' | 'safe';

export const MESSAGE_ID_PATTERN = /^[\w.~-]{1,64}$/;
export const MESSAGE_ID_BYTE_COUNT = 16;
/** The `ts` with which a message is forwarded if it arrived without one. */
export const UNKNOWN_TS = 0;

export interface MessageLocation extends Coordinates {
  accuracyMeters: number | null;
  /** The time of the measurement, or null if the format lacks it. */
  locatedAtSteadyMs: number | null;
  /** Only on a signed entry: the location is from an unsigned message. */
  isUnconfirmed?: boolean;
}

/** A decoded message from any channel, not yet sanitised. A field is null if the format lacks it. */
export interface IncomingMessage {
  /** The incident's id, or its `getIdPrefix` if the format carries no more. */
  id: string;
  kind: MessageKind;
  text: string | null;
  details: IncidentDetails | null;
  batteryPercent: number | null;
  channel: Channel;
  senderTag: string | null;
  hops: number;
  /** The signed revision number, or 0 for an unsigned message. */
  sequence: number;
  /** Unix seconds on the sender's clock, which may be wrong. */
  ts: number | null;
  startedAtSteadyMs: number | null;
  /** The sender's last known transmission. An unsigned message may have been sent before it. */
  sentAtSteadyMs: number | null;
  /** A phone that stored the message was off for an unknown time, so it was sent before `sentAtSteadyMs`. */
  isAgeLowerBound: boolean;
  location: MessageLocation | null;
}

/** The optional fields of a message in a format that carries none of them. */
export const UNSIGNED_MESSAGE_DEFAULTS = {
  details: null,
  batteryPercent: null,
  senderTag: null,
  hops: 0,
  sequence: 0,
  ts: null,
  startedAtSteadyMs: null,
  sentAtSteadyMs: null,
  isAgeLowerBound: false,
  location: null,
} satisfies Partial<IncomingMessage>;

/** The local handling state of an entry. It is never transmitted. */
export type EntryProgress = 'open' | 'reported' | 'done';

/** The last reception without a relay in between. */
export interface DirectContact {
  contactAtSteadyMs: number;
  /** This phone's location at the last such reception for which it had a fresh fix. */
  receiverLocation: MessageLocation | null;
}

export interface InboxEntry extends IncomingMessage {
  /** The last distress text, also after `kind` has become `safe`. */
  text: string;
  details: IncidentDetails;
  /** The first reception. */
  receivedAtSteadyMs: number;
  isRead: boolean;
  progress: EntryProgress;
  /** When an unsigned "Safe" arrived. It does not close a signed entry. */
  unconfirmedSafeAtSteadyMs: number | null;
  directContact: DirectContact | null;
}

export function createMessageId(randomBytes: Uint8Array): string {
  return createUuid({ random: randomBytes });
}

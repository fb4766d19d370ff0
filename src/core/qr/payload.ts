import { type } from 'arktype';
import type { Coordinates } from '../geo/location';
import { appendLocationSuffix, splitLocationSuffix } from '../message/locationSuffix';
import { type IncomingMessage, MESSAGE_ID_PATTERN, UNSIGNED_MESSAGE_DEFAULTS } from '../message/message';
import { getMessageKind } from '../message/templates';
import {
  countCodePoints,
  isBlankText,
  MAX_SENDER_TAG_LENGTH,
  MAX_TEXT_LENGTH,
  sanitizeText,
} from '../message/text';
import { createQrCodeSeries, type QrCode } from './qrCode';

const PAYLOAD_PREFIX = 'SOS1';
const PART_PREFIX = 'SOS1P';
const SEPARATOR = '|';
/** Replaces a separator in a forwarded tag, which the mesh allows. */
const SEPARATOR_SUBSTITUTE = '¦';

export interface QrMessage {
  id: string;
  senderTag: string | null;
  /** Unix seconds. */
  ts: number;
  text: string;
  location: Coordinates | null;
}

export interface QrPart {
  /** Equal for the parts of one content. Only the series of a `SOS1` payload has a valid message id. */
  seriesId: string;
  /** From 1 to `partCount`. */
  partNumber: number;
  partCount: number;
  chunk: string;
}

// The length constraints of arktype count UTF-16 units, and the limits count code points.
const payloadSchema = type({
  id: MESSAGE_ID_PATTERN,
  tag: type('string').narrow((tag) => countCodePoints(tag) <= MAX_SENDER_TAG_LENGTH),
  ts: /^-?\d{1,16}$/,
  text: type('string').narrow(
    (text) => !isBlankText(sanitizeText(text)) && countCodePoints(text) <= MAX_TEXT_LENGTH,
  ),
});

const partSchema = type({ id: MESSAGE_ID_PATTERN, numbering: /^[1-9]\/[1-9]$/, chunk: 'string > 0' });

/** Returns `SOS1|id|tag|ts|text`, with the location as a suffix of the text. */
export function encodePayload({ id, senderTag, ts, text, location }: QrMessage): string {
  const tag = (senderTag ?? '').replaceAll(SEPARATOR, SEPARATOR_SUBSTITUTE);
  return [PAYLOAD_PREFIX, id, tag, Math.floor(ts), appendLocationSuffix(text, location)].join(SEPARATOR);
}

/** Returns the carousel's codes: the payload, or its parts `SOS1P|id|1/2|chunk`. */
export function createMessageCodes(message: QrMessage): QrCode[] {
  return createQrCodeSeries(encodePayload(message), (numbering) =>
    [PART_PREFIX, message.id, numbering, ''].join(SEPARATOR),
  );
}

/** Removes the byte-order mark and final line break that some generators add. A final space may be text. */
function trimCode(content: string): string {
  return content.replace(/^\uFEFF|[\r\n]{1,8}$/g, '');
}

/** Returns null unless `content` is a valid payload. */
export function decodePayload(content: string): IncomingMessage | null {
  const [prefix, id, tag, ts, ...textSegments] = trimCode(content).split(SEPARATOR);
  if (prefix !== PAYLOAD_PREFIX) return null;

  const { text, coordinates } = splitLocationSuffix(textSegments.join(SEPARATOR));
  const fields = { id, tag, ts, text };
  if (!payloadSchema.allows(fields)) return null;
  return {
    ...UNSIGNED_MESSAGE_DEFAULTS,
    id: fields.id,
    kind: getMessageKind(text),
    text,
    channel: 'qr',
    senderTag: fields.tag === '' ? null : fields.tag,
    ts: Number(fields.ts),
    location: coordinates && { ...coordinates, accuracyMeters: null, locatedAtSteadyMs: null },
  };
}

/** Returns null unless `content` is a valid part. */
export function decodePart(content: string): QrPart | null {
  const [prefix, id, numbering, ...chunkSegments] = trimCode(content).split(SEPARATOR);
  const fields = { id, numbering, chunk: chunkSegments.join(SEPARATOR) };
  if (prefix !== PART_PREFIX || !partSchema.allows(fields)) return null;

  const partNumber = Number(fields.numbering[0]);
  const partCount = Number(fields.numbering[2]);
  return partNumber <= partCount ? { seriesId: fields.id, partNumber, partCount, chunk: fields.chunk } : null;
}

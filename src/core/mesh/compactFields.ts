import type { CBORType } from '@levischuck/tiny-cbor';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { MESSAGE_ID_BYTE_COUNT } from '../message/message';

/** `encodeValue` returns undefined for a value that `decodeValue` would not restore exactly. */
interface FieldCodec {
  encodeValue: (value: unknown) => CBORType;
  decodeValue: (item: CBORType) => unknown;
}

const HEX_PATTERN = /^([0-9a-f]{2})+$/;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
/** UTF-8 cannot encode an unpaired surrogate, and a decoder removes a leading byte order mark. */
const LOSSY_TEXT_PATTERN = /^\uFEFF|[\uD800-\uDFFF]/u;
const UNITS_PER_DEGREE = 100_000;
/** The index is the wire value, so the list never changes. */
const INDEXED_TEXTS: readonly unknown[] = ['SOS – need help', 'Injured', 'Lost', 'Safe', "I'm coming"];

function encodeScalar(value: unknown): CBORType {
  if (typeof value === 'string') return LOSSY_TEXT_PATTERN.test(value) ? undefined : value;
  return value === null || Number.isFinite(value) ? (value as number | null) : undefined;
}

function decodeScalar(item: CBORType): unknown {
  return encodeScalar(item);
}

const scalarCodec: FieldCodec = { encodeValue: encodeScalar, decodeValue: decodeScalar };

const hexCodec: FieldCodec = {
  encodeValue: (value) =>
    typeof value === 'string' && HEX_PATTERN.test(value) ? hexToBytes(value) : encodeScalar(value),
  decodeValue: (item) => (item instanceof Uint8Array ? bytesToHex(item) : decodeScalar(item)),
};

const uuidCodec: FieldCodec = {
  encodeValue: (value) =>
    typeof value === 'string' && UUID_PATTERN.test(value)
      ? hexToBytes(value.replace(/-/g, ''))
      : encodeScalar(value),
  decodeValue: (item) =>
    item instanceof Uint8Array && item.length === MESSAGE_ID_BYTE_COUNT
      ? bytesToHex(item).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')
      : decodeScalar(item),
};

const textCodec: FieldCodec = {
  encodeValue: (value) => {
    if (INDEXED_TEXTS.includes(value)) return INDEXED_TEXTS.indexOf(value);
    return typeof value === 'string' ? encodeScalar(value) : undefined;
  },
  decodeValue: (item) => (typeof item === 'number' ? INDEXED_TEXTS[item] : decodeScalar(item)),
};

const coordinateCodec: FieldCodec = {
  encodeValue: (value) => {
    if (typeof value !== 'number') return undefined;
    const units = Math.round(value * UNITS_PER_DEGREE);
    return Number.isSafeInteger(units) && units / UNITS_PER_DEGREE === value ? units : undefined;
  },
  decodeValue: (item) => (Number.isSafeInteger(item) ? Number(item) / UNITS_PER_DEGREE : undefined),
};

/** The index is the CBOR key. The list never changes: a later field is encoded as an extra field. */
export const COMPACT_FIELDS: readonly (readonly [name: string, codec: FieldCodec])[] = [
  ['v', scalarCodec],
  ['id', uuidCodec],
  ['origin', hexCodec],
  ['tag', scalarCodec],
  ['text', textCodec],
  ['ts', scalarCodec],
  ['ttl', scalarCodec],
  ['hops', scalarCodec],
  ['ageSeconds', scalarCodec],
  ['sequence', scalarCodec],
  ['publicKey', hexCodec],
  ['signature', hexCodec],
  ['lat', coordinateCodec],
  ['lon', coordinateCodec],
  ['accuracyMeters', scalarCodec],
  ['fixAgeSeconds', scalarCodec],
  ['incidentAgeSeconds', scalarCodec],
  ['details', scalarCodec],
  ['batteryPercent', scalarCodec],
  ['replyTo', uuidCodec],
  ['replyKind', scalarCodec],
];

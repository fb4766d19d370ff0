import { type CBORType, encodeCBOR } from '@levischuck/tiny-cbor';
import { parseCbor } from './cbor';
import { COMPACT_FIELDS } from './compactFields';
import type { Packet } from './packet';
import { parsePacket } from './parsePacket';
import { deriveMessageId } from './signature';

/** Its value is a JSON object, as text, with each field that has no key or that its codec cannot encode. */
const EXTRA_FIELDS_KEY = -1;
const PUBLIC_KEY_PATTERN = /^[0-9a-f]{64}$/;

/** Returns the values that the decoder assumes for omitted fields. */
function getDefaultFields(publicKey: unknown): Record<string, unknown> {
  const hasKey = typeof publicKey === 'string' && PUBLIC_KEY_PATTERN.test(publicKey);
  return hasKey ? { v: 1, id: deriveMessageId(publicKey) } : { v: 1 };
}

/** Returns a CBOR map from which `decodeCompactPacket` restores every field, so the signature stays valid. */
export function encodeCompactPacket(packet: Packet): Uint8Array {
  const defaultFields = getDefaultFields(packet.publicKey);
  const remainingFields = new Map<string, unknown>(
    Object.entries(packet).filter(([name, value]) => value !== undefined && value !== defaultFields[name]),
  );
  const items = new Map<number, CBORType>();
  for (const [key, [name, codec]] of COMPACT_FIELDS.entries()) {
    const item = codec.encodeValue(remainingFields.get(name));
    if (item === undefined) continue;
    items.set(key, item);
    remainingFields.delete(name);
  }
  if (remainingFields.size > 0) {
    items.set(EXTRA_FIELDS_KEY, JSON.stringify(Object.fromEntries(remainingFields)));
  }
  return encodeCBOR(items);
}

function parseExtraFields(item: CBORType): object | null {
  if (item === undefined) return {};
  if (typeof item !== 'string' || !item.startsWith('{')) return null;
  try {
    return JSON.parse(item) as object;
  } catch {
    return null;
  }
}

/** Returns null unless `bytes` holds a valid packet. Never throws. It does not verify the signature. */
export function decodeCompactPacket(bytes: Uint8Array): Packet | null {
  const items = parseCbor(bytes);
  if (!(items instanceof Map)) return null;
  const extraFields = parseExtraFields(items.get(EXTRA_FIELDS_KEY));
  if (!extraFields) return null;
  items.delete(EXTRA_FIELDS_KEY);

  const fields: Record<string, unknown> = {};
  for (const [key, item] of items) {
    const field = typeof key === 'number' ? COMPACT_FIELDS[key] : undefined;
    const value = field?.[1].decodeValue(item);
    if (!field || value === undefined) return null;
    fields[field[0]] = value;
  }
  return parsePacket({ ...getDefaultFields(fields.publicKey), ...extraFields, ...fields });
}

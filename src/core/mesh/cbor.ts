import { type CBORType, decodeCBOR } from '@levischuck/tiny-cbor';

/** Returns undefined unless `bytes` is exactly one well-formed CBOR item. */
export function parseCbor(bytes: Uint8Array): CBORType {
  try {
    return decodeCBOR(new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength));
  } catch {
    return undefined;
  }
}

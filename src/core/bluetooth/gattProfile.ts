import { hexToBytes } from '@noble/hashes/utils.js';

export const SERVICE_UUID = 'c9efd64b-3f31-402c-8ea1-86f4c65791ea';
export const CHARACTERISTIC_UUID = '1c48bcf1-6a38-4100-8ea9-c389799e72ea';

const OVERFLOW_AREA_TYPE = 0x01;
const OVERFLOW_BITMAP_BYTE_COUNT = 16;
const OVERFLOW_CRC_POLYNOMIAL = 0x09;

export interface OverflowFilter {
  data: Uint8Array;
  mask: Uint8Array;
}

/** Returns the index, from 0 to 127, of the bit that iOS sets for `serviceUuid` in its overflow area. */
export function getOverflowBitIndex(serviceUuid: string): number {
  let crc = 0;
  for (const byte of hexToBytes(serviceUuid.replaceAll('-', ''))) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = ((crc << 1) ^ (crc & 0x80 ? OVERFLOW_CRC_POLYNOMIAL : 0)) & 0xff;
    }
  }
  return crc & 0x7f;
}

/** Masks only the type byte and the bit of `serviceUuid`, because other apps set further bits. */
export function createOverflowFilter(serviceUuid: string): OverflowFilter {
  const bitIndex = getOverflowBitIndex(serviceUuid);
  const data = new Uint8Array(1 + OVERFLOW_BITMAP_BYTE_COUNT);
  data[0] = OVERFLOW_AREA_TYPE;
  data[1 + (bitIndex >> 3)] = 1 << (bitIndex & 7);
  const mask = data.slice();
  mask[0] = 0xff;
  return { data, mask };
}

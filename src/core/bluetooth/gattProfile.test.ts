import { bytesToHex } from '@noble/hashes/utils.js';
import { createOverflowFilter, getOverflowBitIndex, SERVICE_UUID } from './gattProfile';

it('matches byte 10, bit 0x40 for the published UUID of the NHS COVID-19 app', () => {
  const { data, mask } = createOverflowFilter('c1f5983c-fa94-4ac8-8e2e-bb86d6de9b21');

  expect([bytesToHex(data), bytesToHex(mask)]).toEqual([
    '0100000000000000000040000000000000',
    'ff00000000000000000040000000000000',
  ]);
});

it('avoids bit 66, which triggers Apple Watch setup prompts', () => {
  expect(getOverflowBitIndex(SERVICE_UUID)).not.toBe(66);
});

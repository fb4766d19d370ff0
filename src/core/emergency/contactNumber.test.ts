import fc from 'fast-check';
import { formatContactNumber, parseContactNumber } from './contactNumber';

it.each([
  ['+41 79 123 45 67', null, '+41791234567'],
  ['079 123 45 67', 'CH', '+41791234567'],
  ['+41 (0)79 123 45 67', 'US', '+41791234567'],
  ['0041 79 123 45 67', 'US', '+41791234567'],
  ['011 41 79 123 45 67', 'US', '+41791234567'],
  [' (202) 555-0142 ', 'US', '+12025550142'],
  ['０９０ー１２３４ー５６７８', 'JP', '+819012345678'],
])('parses %p in the region %p as %s', (input, regionCode, phoneNumber) => {
  expect(parseContactNumber(input, regionCode)).toEqual({ isValid: true, phoneNumber });
});

it.each([
  ['  ', 'CH', 'empty'],
  ['079 123 45 67', null, 'unknown-country'],
  ['079 123 45 67', 'ZZ', 'unknown-country'],
  ['112', 'CH', 'unknown-country'],
  ['+41 79 123', 'CH', 'invalid-number'],
  ['079 123 45 67;1', 'CH', 'forbidden-character'],
])('refuses %p in the region %p as %s', (input, regionCode, reason) => {
  expect(parseContactNumber(input, regionCode)).toMatchObject({ isValid: false, error: { reason } });
});

it('parses its own formatted result in any region to the same number', () => {
  const subscriberNumber = fc.stringMatching(/^\d{7}$/);
  const property = fc.property(subscriberNumber, fc.constantFrom('US', 'JP', null), (digits, regionCode) => {
    const phoneNumber = `+4179${digits}`;
    expect(parseContactNumber(formatContactNumber(phoneNumber), regionCode)).toEqual({
      isValid: true,
      phoneNumber,
    });
  });

  fc.assert(property, { seed: 1 });
});

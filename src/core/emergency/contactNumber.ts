import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { parsePhoneNumber, type PhoneNumberError } from './phoneNumber';

export type ContactNumberError = PhoneNumberError | { reason: 'unknown-country' | 'invalid-number' };

export type ParsedContactNumber =
  { isValid: true; phoneNumber: string } | { isValid: false; error: ContactNumberError };

/**
 * Returns the number in E.164 form, which works from any country. A number typed without a country code
 * takes that of the first of `countryCodes` in which it is valid.
 */
export function parseContactNumber(input: string, countryCodes: readonly string[]): ParsedContactNumber {
  const parsed = parsePhoneNumber(input);
  if (!parsed.isValid) return parsed;
  const digits = parsed.phoneNumber;
  const candidates = [
    ...countryCodes.filter(isSupportedCountry).map((country) => parsePhoneNumberFromString(digits, country)),
    // People also write the international prefix as 00 where the network's own prefix differs.
    parsePhoneNumberFromString(digits.replace(/^00/, '+')),
  ];
  const phoneNumber = candidates.find((candidate) => candidate?.isValid())?.number;
  if (phoneNumber !== undefined) return { isValid: true, phoneNumber };
  return { isValid: false, error: { reason: digits.startsWith('+') ? 'invalid-number' : 'unknown-country' } };
}

/** Returns a number in E.164 form with its usual grouping, such as `+41 79 123 45 67`. */
export function formatContactNumber(phoneNumber: string): string {
  return parsePhoneNumberFromString(phoneNumber)?.formatInternational() ?? phoneNumber;
}

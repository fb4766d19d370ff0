import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { parsePhoneNumber, type PhoneNumberError } from './phoneNumber';

export type ContactNumberError = PhoneNumberError | { reason: 'unknown-country' | 'invalid-number' };

export type ParsedContactNumber =
  { isValid: true; phoneNumber: string } | { isValid: false; error: ContactNumberError };

/** Returns the number in E.164 form, which works from any country. `regionCode` applies if it has no country code. */
export function parseContactNumber(input: string, regionCode: string | null): ParsedContactNumber {
  const parsed = parsePhoneNumber(input);
  if (!parsed.isValid) return parsed;
  const digits = parsed.phoneNumber;
  const region = regionCode !== null && isSupportedCountry(regionCode) ? regionCode : undefined;
  // Accepts 00 as the international prefix, also in a region whose own prefix differs.
  const candidates = [digits, digits.replace(/^00/, '+')].map((text) =>
    parsePhoneNumberFromString(text, region),
  );
  const phoneNumber = candidates.find((candidate) => candidate?.isValid())?.number;
  if (phoneNumber !== undefined) return { isValid: true, phoneNumber };
  return { isValid: false, error: { reason: digits.startsWith('+') ? 'invalid-number' : 'unknown-country' } };
}

/** Returns a number in E.164 form with its usual grouping, such as `+41 79 123 45 67`. */
export function formatContactNumber(phoneNumber: string): string {
  return parsePhoneNumberFromString(phoneNumber)?.formatInternational() ?? phoneNumber;
}

const MIN_DIGIT_COUNT = 2;
/** The limit of ITU-T E.164. */
const MAX_DIGIT_COUNT = 15;

/** Spaces, invisible format characters, dashes (with the minus and Japanese long-vowel signs) and punctuation. */
const SEPARATORS = /[\s\p{Cf}\p{Pd}\u2212\u30FC./()]/gu;
/** The "(0)" of "+41 (0)33 …" is not dialled. */
const TRUNK_PREFIX = /^([^\d]*\+\d{1,3}[^\d(]*)\(0\)/;
/** The zero of each script whose keypad types its own digits: Arabic, Persian, Devanagari, Bengali, Thai, Myanmar. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

export type PhoneNumberError =
  | { reason: 'empty' }
  | { reason: 'forbidden-character'; character: string }
  | { reason: 'misplaced-plus' }
  | { reason: 'too-short'; minLength: number }
  | { reason: 'too-long'; length: number; maxLength: number };

export type ParsedPhoneNumber =
  { isValid: true; phoneNumber: string } | { isValid: false; error: PhoneNumberError };

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

function findError(phoneNumber: string): PhoneNumberError | undefined {
  if (phoneNumber === '') return { reason: 'empty' };

  const character = /[^\d+]/u.exec(phoneNumber)?.[0];
  if (character !== undefined) return { reason: 'forbidden-character', character };
  if (phoneNumber.includes('+', 1)) return { reason: 'misplaced-plus' };

  const { length } = phoneNumber.replace('+', '');
  if (length < MIN_DIGIT_COUNT) return { reason: 'too-short', minLength: MIN_DIGIT_COUNT };
  if (length > MAX_DIGIT_COUNT) return { reason: 'too-long', length, maxLength: MAX_DIGIT_COUNT };
  return undefined;
}

/** Returns ASCII digits with an optional leading `+`, which need no escaping in a `tel:` URL. */
export function parsePhoneNumber(input: string): ParsedPhoneNumber {
  const phoneNumber = input
    .normalize('NFKC')
    .replace(/\p{Nd}/gu, convertToAsciiDigit)
    .replace(TRUNK_PREFIX, '$1')
    .replace(SEPARATORS, '');
  const error = findError(phoneNumber);
  return error ? { isValid: false, error } : { isValid: true, phoneNumber };
}

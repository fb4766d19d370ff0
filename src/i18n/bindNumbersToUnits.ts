/** In a right-to-left language, the end of an isolate follows the last digit. */
const SPACE_AFTER_NUMBER = /(\d\u2069?) (?=\D)/g;

/**
 * Replaces the space between a number and the next word with a no-break space. For display only:
 * the character is not in the GSM alphabet, so an SMS that contains it needs more parts.
 */
export function bindNumbersToUnits(text: string): string {
  return text.replace(SPACE_AFTER_NUMBER, '$1\u00A0');
}

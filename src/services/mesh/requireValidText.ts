import {
  MAX_TEXT_LENGTH,
  type ParsedText,
  parseSenderTag,
  parseText,
  sanitizeSenderTag,
} from '../../core/message/text';

// The composer reports invalid input to the user. Here it is a programming error, and peers would drop the packet.

function unwrapText(parameterName: string, result: ParsedText): string {
  if (!result.isValid) throw new RangeError(`${parameterName} is invalid: ${JSON.stringify(result.error)}`);
  return result.text;
}

export function requireMessageText(text: string): string {
  return unwrapText('text', parseText(text, MAX_TEXT_LENGTH));
}

/** Returns null for an empty tag. */
export function requireSenderTag(senderTag: string | null): string | null {
  return sanitizeSenderTag(unwrapText('senderTag', parseSenderTag(senderTag ?? '')));
}

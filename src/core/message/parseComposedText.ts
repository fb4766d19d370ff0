import { composeAcousticText, MAX_ACOUSTIC_TEXT_LENGTH } from '../acoustic/acousticText';
import type { Channel } from './message';
import { MAX_TEXT_LENGTH, type ParsedText, parseText } from './text';

export function getMaxTextLength(channel: Channel): number {
  return channel === 'acoustic' ? MAX_ACOUSTIC_TEXT_LENGTH : MAX_TEXT_LENGTH;
}

/** Checks typed text against the limits of `channel`. The result has no location suffix. */
export function parseComposedText(channel: Channel, input: string): ParsedText {
  return channel === 'acoustic' ? composeAcousticText(input, null) : parseText(input, MAX_TEXT_LENGTH);
}

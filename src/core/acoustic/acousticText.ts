import { areCoordinatesValid, type Coordinates } from '../geo/location';
import { appendLocationSuffix, splitLocationSuffix } from '../message/locationSuffix';
import { TEMPLATE_TEXTS } from '../message/templates';
import { normalizeText, parseText, type TextError } from '../message/text';
import { findUnsupportedCharacter, MAX_FRAME_TEXT_LENGTH } from './frameText';

export const MAX_ACOUSTIC_TEXT_LENGTH = MAX_FRAME_TEXT_LENGTH;

const SOS_TEXT = 'SOS - need help';
/** The full template with a location suffix would exceed the length limit. */
const SOS_TEXT_BEFORE_LOCATION = 'SOS';

export type ComposedAcousticText =
  | {
      isValid: true;
      /** The exact text to transmit. */
      text: string;
      /** False when no valid coordinates were given, or when their suffix does not fit. */
      hasLocation: boolean;
    }
  | { isValid: false; error: TextError };

export interface ParsedAcousticText {
  text: string;
  coordinates: Coordinates | null;
}

/** Replaces the punctuation that phone keyboards substitute while the user types. */
function convertTypography(text: string): string {
  return text
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u2018-\u201B\u2032]/g, "'")
    .replace(/[\u201C-\u201F\u2033«»]/g, '"')
    .replace(/…/g, '...')
    .replace(/\s/g, ' ');
}

/** Converts typed text or a template to printable ASCII, and appends the location if it fits. */
export function composeAcousticText(input: string, coordinates: Coordinates | null): ComposedAcousticText {
  const text = convertTypography(normalizeText(input));
  const character = findUnsupportedCharacter(text);
  if (character !== undefined) return { isValid: false, error: { reason: 'forbidden-character', character } };

  const parsed = parseText(text, MAX_ACOUSTIC_TEXT_LENGTH);
  if (!parsed.isValid) return parsed;
  if (!coordinates || !areCoordinatesValid(coordinates)) return { ...parsed, hasLocation: false };

  const locatedText = appendLocationSuffix(text === SOS_TEXT ? SOS_TEXT_BEFORE_LOCATION : text, coordinates);
  if (locatedText.length > MAX_ACOUSTIC_TEXT_LENGTH) return { ...parsed, hasLocation: false };
  return { isValid: true, text: locatedText, hasLocation: true };
}

/** Separates the location from received text, and restores the SOS template. */
export function parseAcousticText(receivedText: string): ParsedAcousticText {
  const { text, coordinates } = splitLocationSuffix(receivedText);
  const isSosTemplate = text === SOS_TEXT || (text === SOS_TEXT_BEFORE_LOCATION && coordinates !== null);
  return { text: isSosTemplate ? TEMPLATE_TEXTS.sos : text, coordinates };
}

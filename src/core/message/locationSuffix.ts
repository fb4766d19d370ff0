import { areCoordinatesValid, type Coordinates } from '../geo/location';

const DECIMAL_COUNT = 5;
/** Exactly five decimals, so that ordinary text such as "meet @5,30" is not a location. */
const LOCATION_SUFFIX = / @(-?\d{1,2}\.\d{5}),(-?\d{1,3}\.\d{5})$/;

export interface LocatedText {
  text: string;
  coordinates: Coordinates | null;
}

function formatDegrees(degrees: number): string {
  // The second `toFixed` removes the sign of a value that rounds to zero.
  return Number(degrees.toFixed(DECIMAL_COUNT)).toFixed(DECIMAL_COUNT);
}

/** Returns `Injured @46.56037,7.83851`, or `text` alone if `coordinates` is null or out of range. */
export function appendLocationSuffix(text: string, coordinates: Coordinates | null): string {
  if (!coordinates || !areCoordinatesValid(coordinates)) return text;
  return `${text} @${formatDegrees(coordinates.lat)},${formatDegrees(coordinates.lon)}`;
}

/** Removes one final, in-range suffix. A suffix with no text before it stays text. */
export function splitLocationSuffix(text: string): LocatedText {
  const match = LOCATION_SUFFIX.exec(text);
  if (!match) return { text, coordinates: null };

  const remainingText = text.slice(0, match.index);
  const coordinates = { lat: Number(match[1]), lon: Number(match[2]) };
  if (remainingText.trim() === '' || !areCoordinatesValid(coordinates)) return { text, coordinates: null };
  return { text: remainingText, coordinates };
}

import { forward as convertToMgrs } from 'mgrs';
import type { Coordinates } from './location';

const DEGREE_DECIMAL_COUNT = 5;
const MINUTE_DECIMAL_COUNT = 3;
const MINUTES_PER_DEGREE = 60;
const MIN_MGRS_LATITUDE = -80;
const MAX_MGRS_LATITUDE = 84;
/** Zone (2), latitude band (1), 100 km square (2), easting (5) and northing (5). */
const MGRS_LENGTH = 15;

export interface FormattedCoordinates {
  /** One line, for a card or the clipboard. */
  text: string;
  /** The two halves of `text`, for large type. */
  lines: readonly [string, string];
}

type FormatMagnitude = (absoluteDegrees: number) => string;

function joinLines(firstLine: string, secondLine: string): FormattedCoordinates {
  return { text: `${firstLine} ${secondLine}`, lines: [firstLine, secondLine] };
}

function formatWithHemispheres(
  { lat, lon }: Coordinates,
  formatMagnitude: FormatMagnitude,
): FormattedCoordinates {
  function formatAxis(degrees: number, positiveLetter: string, negativeLetter: string): string {
    const magnitude = formatMagnitude(Math.abs(degrees));
    const isNegative = degrees < 0 && magnitude !== formatMagnitude(0);
    return `${magnitude} ${isNegative ? negativeLetter : positiveLetter}`;
  }
  return joinLines(formatAxis(lat, 'N', 'S'), formatAxis(lon, 'E', 'W'));
}

function formatMinutesMagnitude(absoluteDegrees: number): string {
  // Rounding before the split carries 59.9996′ into the next degree.
  const totalMinutes = Number((absoluteDegrees * MINUTES_PER_DEGREE).toFixed(MINUTE_DECIMAL_COUNT));
  const degrees = Math.floor(totalMinutes / MINUTES_PER_DEGREE);
  const minutes = (totalMinutes % MINUTES_PER_DEGREE).toFixed(MINUTE_DECIMAL_COUNT);
  return `${degrees}° ${minutes.padStart('00.000'.length, '0')}′`;
}

/** Returns `46.55832 N 7.83521 E`, with a decimal point in every locale. */
export function formatDecimalDegrees(coordinates: Coordinates): FormattedCoordinates {
  return formatWithHemispheres(coordinates, (degrees) => degrees.toFixed(DEGREE_DECIMAL_COUNT));
}

/** Returns `46° 33.499′ N 7° 50.113′ E`, with a decimal point in every locale. */
export function formatDegreesAndMinutes(coordinates: Coordinates): FormattedCoordinates {
  return formatWithHemispheres(coordinates, formatMinutesMagnitude);
}

/** Returns a 1 m reference such as `18S UJ 23486 06483`, or null in the polar caps, which have no UTM zone. */
export function formatMgrs({ lat, lon }: Coordinates): FormattedCoordinates | null {
  if (lat < MIN_MGRS_LATITUDE || lat > MAX_MGRS_LATITUDE) return null;
  const reference = convertToMgrs([lon, lat]).padStart(MGRS_LENGTH, '0');
  return joinLines(
    `${reference.slice(0, 3)} ${reference.slice(3, 5)}`,
    `${reference.slice(5, 10)} ${reference.slice(10)}`,
  );
}

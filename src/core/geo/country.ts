import type * as CountryCoder from '@rapideditor/country-coder';
import { getTimezone } from 'countries-and-timezones';
import type { Coordinates } from './location';

/** Codes that ISO 3166-1 reserves for a part of a country, such as the Canary Islands, or for a union. */
const RESERVED_CODES = ['CP', 'CQ', 'DG', 'EA', 'EU', 'FX', 'IC', 'UN'];
/** country-coder maps Crimea to RU, and ISO 3166 maps it to UA. */
const CRIMEA_WIKIDATA_ID = 'Q7835';

/**
 * Returns the ISO 3166-1 alpha-2 code of the country or territory, or null on the high seas.
 * The first call indexes the borders, which takes about 50 ms without a JIT.
 */
export function findCountryByCoordinates({ lat, lon }: Coordinates): string | null {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import would index the borders at launch.
  const { isIn, iso1A2Codes } = require('@rapideditor/country-coder') as typeof CountryCoder;
  if (isIn([lon, lat], CRIMEA_WIKIDATA_ID)) return 'UA';
  // The codes are ordered from the smallest area to the largest.
  return iso1A2Codes([lon, lat]).find((code) => !RESERVED_CODES.includes(code)) ?? null;
}

/** Returns the country of the city that names the IANA `timeZone`, or null for a zone such as UTC. */
export function findCountryByTimeZone(timeZone: string): string | null {
  return getTimezone(timeZone)?.countries[0] ?? null;
}

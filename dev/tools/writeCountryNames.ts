// Writes the Unicode CLDR country names of each app language from Node's ICU, because Hermes has no `Intl.DisplayNames`.
import { writeFileSync } from 'node:fs';
import { getAllCountries } from 'countries-and-timezones';
import { LANGUAGES } from '../../src/i18n/locales';

const I18N_DIRECTORY = 'src/i18n';
/** Ascension, Tristan da Cunha and Kosovo have telephone networks but no assigned ISO 3166-1 code. */
const COUNTRY_CODES = [...Object.keys(getAllCountries()), 'AC', 'TA', 'XK'];
/** Their long names carry an administrative suffix, such as "SAR China". */
const SHORT_NAME_CODES = ['HK', 'MO'];

function serializeNames(language: string): string {
  const longNames = new Intl.DisplayNames(language, { type: 'region' });
  const shortNames = new Intl.DisplayNames(language, { type: 'region', style: 'short' });
  const collator = new Intl.Collator(language);
  return COUNTRY_CODES.map((code) => ({
    code,
    name: (SHORT_NAME_CODES.includes(code) ? shortNames : longNames).of(code) ?? code,
  }))
    .sort((first, second) => collator.compare(first.name, second.name))
    .map(({ code, name }) => `${code}:${name}`)
    .join('|');
}

const namesByLanguage = Object.fromEntries(LANGUAGES.map((language) => [language, serializeNames(language)]));
writeFileSync(`${I18N_DIRECTORY}/countryNames.json`, `${JSON.stringify(namesByLanguage, null, 2)}\n`);

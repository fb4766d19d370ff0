import { REGION_TABLE } from '../core/emergency/regionTable';
import { getCountryName, searchCountries } from './countries';
import countryNames from './countryNames.json';
import { LANGUAGES } from './locales';

it('has names for each language of the app', () => {
  expect(Object.keys(countryNames).sort()).toEqual([...LANGUAGES].sort());
});

it.each(Object.keys(countryNames))('names each country of the number table in %s', (language) => {
  const codes = Object.keys(REGION_TABLE).flatMap((key) => key.split(' '));

  expect(codes.filter((code) => getCountryName(code, language) === code)).toEqual([]);
});

it.each([
  ['en', 'Switzerland'],
  ['es', 'Suiza'],
  ['ja', 'スイス'],
])('names CH in %s', (language, name) => {
  expect(getCountryName('CH', language)).toBe(name);
});

it.each([
  [' JAPON ', 'es', 'JP'],
  ['japan', 'ja', 'JP'],
  ['すいす', 'ja', 'CH'],
  ['ﾄﾞｲﾂ', 'ja', 'DE'],
  ["cote d'ivoire", 'en', 'CI'],
  ['india', 'en', 'IN'],
  ['us', 'es', 'US'],
  ['nz', 'en', 'NZ'],
  ['zealand', 'en', 'NZ'],
])('ranks first for "%s" in %s the country %s', (query, language, code) => {
  expect(searchCountries(query, language)[0].code).toBe(code);
});

it.each(['', ' ', '(', 'Atlantis'])('finds no country for "%s"', (query) => {
  expect(searchCountries(query, 'en')).toEqual([]);
});

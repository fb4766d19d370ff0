import countryNames from './countryNames.json';

/** One `code:name|code:name` string per language, sorted by name. `npm run country-names` writes it. */
const SERIALIZED_NAMES: Partial<Record<string, string>> = countryNames;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

export interface Country {
  code: string;
  name: string;
}

function listCountries(language: string): Country[] {
  const entries = (SERIALIZED_NAMES[language] ?? countryNames.en).split('|');
  return entries.map((entry) => ({ code: entry.slice(0, 2), name: entry.slice(3) }));
}

export function getCountryName(countryCode: string, language: string): string {
  return listCountries(language).find(({ code }) => code === countryCode)?.name ?? countryCode;
}

/** Removes the differences of case, width, accents, punctuation and kana type. */
function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s'’.&()-]/g, '')
    .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET));
}

/** Matches the name in `language` or in English. Returns a matching code first, then prefix matches, then the rest. */
export function searchCountries(query: string, language: string): Country[] {
  const searchText = normalizeName(query);
  if (searchText === '') return [];
  const englishNames = new Map(listCountries('en').map(({ code, name }) => [code, name]));
  const candidates = listCountries(language).map((country) => ({
    country,
    names: [country.name, englishNames.get(country.code) ?? ''].map(normalizeName),
  }));
  const matches = [
    ...candidates.filter(({ country }) => country.code.toLowerCase() === searchText),
    ...candidates.filter(({ names }) => names.some((name) => name.startsWith(searchText))),
    ...candidates.filter(({ names }) => names.some((name) => name.includes(searchText))),
  ];
  return [...new Set(matches)].map(({ country }) => country);
}

import { getCountryLanguage, selectLanguage } from './selectLanguage';

it.each([
  [['ja-JP'], { language: 'ja', languageTag: 'ja-JP' }],
  [['es-419', 'en-US'], { language: 'es', languageTag: 'es-419' }],
  [['ca-ES', 'es-ES'], { language: 'es', languageTag: 'es-ES' }],
  [['sv-SE'], { language: 'en', languageTag: 'sv-SE' }],
  [[], { language: 'en', languageTag: 'en' }],
])('selects the language for %j', (languageTags, expected) => {
  expect(selectLanguage(languageTags)).toEqual(expected);
});

it.each([
  ['zh-CN', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-Hant-US', 'zh-Hant'],
  ['yue-HK', 'zh-Hant'],
  ['hi-Latn-IN', 'en'],
  ['tl-PH', 'fil'],
  ['fi-FI', 'en'],
  ['in-ID', 'id'],
  ['ar-EG-u-nu-arab', 'ar'],
])('selects by the script and region of %s the language %s', (languageTag, expectedLanguage) => {
  expect(selectLanguage([languageTag]).language).toBe(expectedLanguage);
});

it.each([
  ['BR', 'pt'],
  ['TW', 'zh-Hant'],
  ['NO', 'en'],
])('returns for the country %s the language %s', (countryCode, expectedLanguage) => {
  expect(getCountryLanguage(countryCode)).toBe(expectedLanguage);
});

import { createI18n, selectLocale } from './createI18n';

it.each([
  [['ja-JP'], { language: 'ja', languageTag: 'ja-JP' }],
  [['es-419', 'en-US'], { language: 'es', languageTag: 'es-419' }],
  [['ca-ES', 'es-ES'], { language: 'es', languageTag: 'es-ES' }],
  [['de-CH'], { language: 'en', languageTag: 'de-CH' }],
  [[], { language: 'en', languageTag: 'en' }],
])('selects the locale for %j', (languageTags, expected) => {
  expect(selectLocale(languageTags)).toEqual(expected);
});

it.each([
  ['en', 1, '1 phone in range'],
  ['en', 2, '2 phones in range'],
  ['es', 1, '1 teléfono al alcance'],
  ['es', 2, '2 teléfonos al alcance'],
  ['es', 1_000_000, '1000000 de teléfonos al alcance'],
  ['ja', 1, '範囲内に1台'],
])('selects the plural form in %s for a count of %i', (language, count, expected) => {
  expect(createI18n(language).t('mesh.phonesInRange', { count })).toBe(expected);
});

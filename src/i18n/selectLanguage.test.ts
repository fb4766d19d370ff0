import { selectLanguage } from './selectLanguage';

it.each([
  [['ja-JP'], { language: 'ja', languageTag: 'ja-JP' }],
  [['es-419', 'en-US'], { language: 'es', languageTag: 'es-419' }],
  [['ca-ES', 'es-ES'], { language: 'es', languageTag: 'es-ES' }],
  [['de-CH'], { language: 'en', languageTag: 'de-CH' }],
  [[], { language: 'en', languageTag: 'en' }],
])('selects the language for %j', (languageTags, expected) => {
  expect(selectLanguage(languageTags)).toEqual(expected);
});

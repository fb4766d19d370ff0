import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { TEMPLATE_TEXTS } from '../core/message/templates';
import { createI18n } from './createI18n';
import { getLocale, LANGUAGES } from './locales';
import en from './texts/en.json';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.*?\}\}/g;
/** Names, abbreviations and unit symbols, which a translation may keep. */
const INVARIANT_WORDS =
  /\b(SOS Beacon|SOS|QR|Pro|Morse|Tempo|Bluetooth|Wi-Fi|GPS|GPX|SMS|MGRS|CPR|BPM|Hz|km|ft|mi|m|s|N)\b/g;
/** A language in Latin script may share a short text, such as "Text" or "Name", with English. */
const MAX_LOANWORD_COUNT = 2;

/** Returns the texts by their dotted key. */
function flattenTexts(texts: object, prefix = ''): Record<string, string> {
  const entries = Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : Object.entries(flattenTexts(value, `${prefix}${name}.`)),
  );
  return Object.fromEntries(entries);
}

const removePluralSuffix = (key: string) => key.replace(PLURAL_SUFFIX, '');
const getKeyStems = (texts: object) => [...new Set(Object.keys(texts).map(removePluralSuffix))].sort();
/** A word can stand for the count in the forms for 0, 1 and 2, as it does in Arabic. */
const getPlaceholders = (key: string, text: string) =>
  (text.match(PLACEHOLDER) ?? [])
    .filter((placeholder) => placeholder !== '{{count}}' || !/_(zero|one|two)$/.test(key))
    .sort();
const countWords = (text: string) =>
  text
    .replace(PLACEHOLDER, '')
    .replace(INVARIANT_WORDS, '')
    .match(/[\p{L}\p{M}]+/gu)?.length ?? 0;

const englishTexts = flattenTexts(en);
const TRANSLATIONS = LANGUAGES.filter((language) => language !== 'en').map((language) => ({
  language,
  texts: flattenTexts(getLocale(language).loadTexts()),
}));

/** A plural form that English lacks corresponds to its `other`. */
function getEnglishText(key: string) {
  return englishTexts[key] ?? englishTexts[`${removePluralSuffix(key)}_other`];
}

describe.each(TRANSLATIONS)('the $language texts', ({ texts }) => {
  it('have exactly the English keys', () => {
    expect(getKeyStems(texts)).toEqual(getKeyStems(englishTexts));
  });

  it('have the placeholders of the English texts', () => {
    const keys = Object.keys(texts);

    const actual = keys.map((key) => [key, getPlaceholders(key, texts[key])]);

    expect(actual).toEqual(keys.map((key) => [key, getPlaceholders(key, getEnglishText(key))]));
  });

  it('are not blank', () => {
    expect(Object.keys(texts).filter((key) => texts[key].trim() === '')).toEqual([]);
  });

  it('contain no English sentence', () => {
    const untranslatedKeys = Object.keys(texts).filter(
      (key) => texts[key] === getEnglishText(key) && countWords(texts[key]) > MAX_LOANWORD_COUNT,
    );

    expect(untranslatedKeys).toEqual([]);
  });
});

/** A language whose words do not vary with the count has no plural suffixes. i18next then uses the bare key. */
const INFLECTED_TRANSLATIONS = TRANSLATIONS.filter(({ texts }) =>
  Object.keys(texts).some((key) => PLURAL_SUFFIX.test(key)),
);

it.each([{ language: 'en', texts: englishTexts }, ...INFLECTED_TRANSLATIONS])(
  'has exactly the CLDR plural forms of $language',
  ({ language, texts }) => {
    createI18n(language);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishTexts)
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) => pluralCategories.map((category) => `${removePluralSuffix(key)}_${category}`));

    const pluralKeys = Object.keys(texts).filter((key) => PLURAL_SUFFIX.test(key));

    expect(new Set(pluralKeys)).toEqual(new Set(expectedKeys));
  },
);

it.each(LANGUAGES)('has a text for every count in %s', (language) => {
  const { exists } = createI18n(language);
  const pluralKeys = Object.keys(englishTexts)
    .filter((key) => key.endsWith('_other'))
    .map(removePluralSuffix);

  const missingKeys = pluralKeys.filter((key) =>
    [0, 1, 2, 5, 11, 100].some((count) => !exists(key, { count })),
  );

  expect(missingKeys).toEqual([]);
});

const NON_LATIN_TRANSLATIONS = TRANSLATIONS.filter(({ language }) => getLocale(language).script !== 'Latn');

it.each(NON_LATIN_TRANSLATIONS)('writes every $language text with words in its own script', ({ texts }) => {
  const latinOnlyKeys = Object.keys(texts).filter(
    (key) => countWords(texts[key]) > 0 && !/(?!\p{sc=Latin})\p{L}/u.test(texts[key]),
  );

  expect(latinOnlyKeys).toEqual([]);
});

it('shows each template in English as its wire text', () => {
  expect(en.common.templates).toEqual(TEMPLATE_TEXTS);
});

function readSourceFiles() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'));
}

/** Returns a pattern per key-like string literal. An interpolation matches any one segment of a key. */
function findKeyPatterns(source: string) {
  const keyPrefix = /keyPrefix: '(.+?)'/.exec(source)?.[1];
  const literals = source.replace(/\$\{(?!t\().+?\}/g, '*').matchAll(/['`]([a-z][\w.*-]*)['`]/g);
  return [...literals]
    .flatMap(([, literal]) => (keyPrefix ? [literal, `${keyPrefix}.${literal}`] : [literal]))
    .map((literal) => literal.replaceAll('.', '\\.').replaceAll('*', '[^.]+'));
}

it('has no English key that the source does not use', () => {
  const usedKeyPattern = new RegExp(`^(${readSourceFiles().flatMap(findKeyPatterns).join('|')})$`);

  const unusedKeys = getKeyStems(englishTexts).filter(
    (key) => !usedKeyPattern.test(key) && !key.startsWith('permissionPrompts.'),
  );

  expect(unusedKeys).toEqual([]);
});

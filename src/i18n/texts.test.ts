import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { TEMPLATE_TEXTS } from '../core/message/templates';
import { createI18n } from './createI18n';
import { en } from './en';
import { es } from './es';
import { ja } from './ja';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const LOCALES_DIRECTORY = path.join(__dirname, '../../assets/locales');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.*?\}\}/g;
/** Names, abbreviations and unit symbols, which a translation may keep. */
const INVARIANT_WORDS = /\b(SOS Beacon|SOS|QR|Pro|Morse|Tempo|BPM|Hz|km|ft|mi|m|s|N)\b/g;

/** Returns the texts by their dotted key. */
function flattenTexts(texts: object, prefix = ''): Record<string, string> {
  const entries = Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : Object.entries(flattenTexts(value, `${prefix}${name}.`)),
  );
  return Object.fromEntries(entries);
}

/** Includes the iOS permission texts, which are outside the bundle. */
function loadAllTexts(language: string, texts: object) {
  const permissionTexts = JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, `${language}.json`), 'utf8'));
  return flattenTexts({ ...texts, permissionTexts });
}

const removePluralSuffix = (key: string) => key.replace(PLURAL_SUFFIX, '');
const getKeyStems = (texts: object) => [...new Set(Object.keys(texts).map(removePluralSuffix))].sort();
const getPlaceholders = (text: string) => (text.match(PLACEHOLDER) ?? []).sort();
const hasWords = (text: string) => /\p{L}/u.test(text.replace(PLACEHOLDER, '').replace(INVARIANT_WORDS, ''));

const englishTexts = loadAllTexts('en', en);
const japaneseTexts = loadAllTexts('ja', ja);
const TRANSLATIONS = [
  { language: 'ja', texts: japaneseTexts },
  { language: 'es', texts: loadAllTexts('es', es) },
];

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

    const actual = keys.map((key) => [key, getPlaceholders(texts[key])]);

    expect(actual).toEqual(keys.map((key) => [key, getPlaceholders(getEnglishText(key))]));
  });

  it('are neither blank nor left in English', () => {
    const untranslatedKeys = Object.entries(texts)
      .filter(([key, text]) => text.trim() === '' || (text === getEnglishText(key) && hasWords(text)))
      .map(([key]) => key);

    expect(untranslatedKeys).toEqual([]);
  });
});

it.each([{ language: 'en', texts: englishTexts }, ...TRANSLATIONS])(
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

it('writes every Japanese text with words in Japanese script', () => {
  const latinOnlyKeys = Object.entries(japaneseTexts)
    .filter(([, text]) => hasWords(text) && !/[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/u.test(text))
    .map(([key]) => key);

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

  const unusedKeys = getKeyStems(flattenTexts(en)).filter((key) => !usedKeyPattern.test(key));

  expect(unusedKeys).toEqual([]);
});

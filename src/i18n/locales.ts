/* eslint-disable @typescript-eslint/no-require-imports -- `require` evaluates a module on demand and synchronously. */

export interface Locale {
  /** In English, for developer tools. */
  name: string;
  /** ISO 15924. */
  script: string;
  /** The space-separated ISO 3166-1 codes of the countries in which a passer-by most likely reads it. */
  countryCodes: string;
  /** The platforms convert to capitals without the language's rules, which would turn its `i` into `I`. */
  hasDottedCapitalI?: true;
  loadTexts: () => unknown;
  loadPluralRules: () => unknown;
}

/** Every language of the app, by BCP 47 tag. All but English are machine-translated. */
export const LOCALES = {
  en: {
    name: 'English',
    script: 'Latn',
    countryCodes: '',
    loadTexts: (): unknown => require('./texts/en.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/en.js'),
  },
  es: {
    name: 'Spanish',
    script: 'Latn',
    countryCodes: 'AR BO CL CO CR CU DO EC ES GQ GT HN MX NI PA PE PR PY SV UY VE',
    loadTexts: (): unknown => require('./texts/es.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/es.js'),
  },
  ja: {
    name: 'Japanese',
    script: 'Jpan',
    countryCodes: 'JP',
    loadTexts: (): unknown => require('./texts/ja.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/ja.js'),
  },
} satisfies Record<string, Locale>;

export type Language = keyof typeof LOCALES;

export const LANGUAGES = Object.keys(LOCALES) as Language[];
export const DEFAULT_LANGUAGE: Language = 'en';

export function getLocale(language: Language): Locale {
  return LOCALES[language];
}

export function isRightToLeft(language: Language): boolean {
  return getLocale(language).script === 'Arab';
}

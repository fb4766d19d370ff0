/* eslint-disable @typescript-eslint/no-require-imports -- `require` evaluates a module on demand and synchronously. */

export interface Locale {
  /** In English, for developer tools. */
  name: string;
  /** ISO 15924. */
  script: string;
  /** The space-separated ISO 3166-1 codes of the countries for which it is the default language. */
  countryCodes: string;
  /** The platforms convert to capitals without the language's rules, which would turn its `i` into `I`. */
  hasDottedCapitalI?: true;
  loadTexts: () => unknown;
  loadPluralRules: () => unknown;
}

/** Every language of the app, by BCP 47 tag. All but English are machine-translated. */
export const LOCALES = {
  ar: {
    name: 'Arabic',
    script: 'Arab',
    countryCodes: 'AE BH DZ EG EH IQ JO KW LB LY MA MR OM PS QA SA SD SY TN YE',
    loadTexts: (): unknown => require('./texts/ar.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/ar.js'),
  },
  de: {
    name: 'German',
    script: 'Latn',
    countryCodes: 'AT CH DE LI',
    loadTexts: (): unknown => require('./texts/de.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/de.js'),
  },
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
  fa: {
    name: 'Persian',
    script: 'Arab',
    countryCodes: 'AF IR',
    loadTexts: (): unknown => require('./texts/fa.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/fa.js'),
  },
  fil: {
    name: 'Filipino',
    script: 'Latn',
    countryCodes: 'PH',
    loadTexts: (): unknown => require('./texts/fil.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/fil.js'),
  },
  fr: {
    name: 'French',
    script: 'Latn',
    countryCodes:
      'BF BI BJ BL CD CF CG CI CM DJ FR GA GF GN GP HT KM LU MC MF MG ML MQ NC NE PF PM RE SN TD TG WF YT',
    loadTexts: (): unknown => require('./texts/fr.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/fr.js'),
  },
  hi: {
    name: 'Hindi',
    script: 'Deva',
    countryCodes: 'IN',
    loadTexts: (): unknown => require('./texts/hi.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/hi.js'),
  },
  id: {
    name: 'Indonesian',
    script: 'Latn',
    countryCodes: 'ID',
    loadTexts: (): unknown => require('./texts/id.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/id.js'),
  },
  it: {
    name: 'Italian',
    script: 'Latn',
    countryCodes: 'IT SM VA',
    loadTexts: (): unknown => require('./texts/it.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/it.js'),
  },
  ja: {
    name: 'Japanese',
    script: 'Jpan',
    countryCodes: 'JP',
    loadTexts: (): unknown => require('./texts/ja.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/ja.js'),
  },
  ko: {
    name: 'Korean',
    script: 'Kore',
    countryCodes: 'KP KR',
    loadTexts: (): unknown => require('./texts/ko.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/ko.js'),
  },
  pt: {
    name: 'Portuguese',
    script: 'Latn',
    countryCodes: 'AO BR CV GW MZ PT ST TL',
    loadTexts: (): unknown => require('./texts/pt.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/pt.js'),
  },
  ru: {
    name: 'Russian',
    script: 'Cyrl',
    countryCodes: 'BY KG KZ RU',
    loadTexts: (): unknown => require('./texts/ru.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/ru.js'),
  },
  th: {
    name: 'Thai',
    script: 'Thai',
    countryCodes: 'TH',
    loadTexts: (): unknown => require('./texts/th.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/th.js'),
  },
  tr: {
    name: 'Turkish',
    script: 'Latn',
    countryCodes: 'TR',
    hasDottedCapitalI: true,
    loadTexts: (): unknown => require('./texts/tr.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/tr.js'),
  },
  uk: {
    name: 'Ukrainian',
    script: 'Cyrl',
    countryCodes: 'UA',
    loadTexts: (): unknown => require('./texts/uk.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/uk.js'),
  },
  vi: {
    name: 'Vietnamese',
    script: 'Latn',
    countryCodes: 'VN',
    loadTexts: (): unknown => require('./texts/vi.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/vi.js'),
  },
  'zh-Hans': {
    name: 'Simplified Chinese',
    script: 'Hans',
    countryCodes: 'CN',
    loadTexts: (): unknown => require('./texts/zh-Hans.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/zh.js'),
  },
  'zh-Hant': {
    name: 'Traditional Chinese',
    script: 'Hant',
    countryCodes: 'HK MO TW',
    loadTexts: (): unknown => require('./texts/zh-Hant.json'),
    loadPluralRules: (): unknown => require('@formatjs/intl-pluralrules/locale-data/zh.js'),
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

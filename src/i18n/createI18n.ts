import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';
import { createInstance, type i18n as I18n } from 'i18next';
import { en } from './en';
import { es } from './es';
import { ja } from './ja';

const RESOURCES = { en: { translation: en }, es: { translation: es }, ja: { translation: ja } };
const DEFAULT_LANGUAGE = 'en';

interface Locale {
  /** Selects the texts. */
  language: string;
  /** Selects the number and date formats. */
  languageTag: string;
}

/** Returns the first of the user's languages that the app has texts for. */
export function selectLocale(languageTags: readonly string[]): Locale {
  const locales = languageTags.map((languageTag) => ({
    language: languageTag.split('-')[0] ?? '',
    languageTag,
  }));
  const supportedLocale = locales.find(({ language }) => language in RESOURCES);
  return supportedLocale ?? { language: DEFAULT_LANGUAGE, languageTag: languageTags[0] ?? DEFAULT_LANGUAGE };
}

export function createI18n(language: string): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: RESOURCES,
    initAsync: false,
    // There is one namespace, and a key may contain a colon, as `30:2` does.
    nsSeparator: false,
    // React Native renders strings as text, so HTML escaping would corrupt names such as "Tom & Jo".
    interpolation: { escapeValue: false },
  });
  return i18n;
}

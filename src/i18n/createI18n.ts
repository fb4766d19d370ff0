import '@formatjs/intl-pluralrules/polyfill-force.js';
import { type BackendModule, createInstance, type i18n as I18n, type ResourceKey } from 'i18next';
import { isolateRightToLeftText, isolateText } from './isolateText';
import { getLocale, isRightToLeft, type Language } from './locales';

/** Loads a language synchronously, when it is first selected. */
const BUNDLE_BACKEND: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, _namespace, callback) => {
    const locale = getLocale(language as Language);
    locale.loadPluralRules();
    callback(null, locale.loadTexts() as ResourceKey);
  },
};

export function createI18n(language: Language): I18n {
  const i18n = createInstance().use(BUNDLE_BACKEND);
  void i18n.init({
    lng: language,
    load: 'currentOnly',
    // A test checks that every language has every key.
    fallbackLng: false,
    initAsync: false,
    // There is one namespace, and a key may contain a colon, as `30:2` does.
    nsSeparator: false,
    // Replaces HTML escaping: an inserted value, such as a sender's tag, cannot reorder its sentence.
    interpolation: {
      escape: (value) =>
        isRightToLeft(i18n.language as Language) ? isolateText(value) : isolateRightToLeftText(value),
    },
  });
  return i18n;
}

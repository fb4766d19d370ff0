import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createFormatter, type Formatter } from '../../i18n/createFormatter';
import { createI18n } from '../../i18n/createI18n';
import type { Language } from '../../i18n/locales';
import { selectLanguage } from '../../i18n/selectLanguage';
import type { Translate } from '../../i18n/Translate';
import type { Ports } from '../../ports/Ports';
import type { Preferences } from '../../ports/SystemPreferences';

export interface LocalizationState extends Preferences {
  language: Language;
  formatter: Formatter;
}

export interface LocalizationService {
  store: StoreApi<LocalizationState>;
  i18n: I18n;
  /** Always translates into the current language. */
  t: Translate;
}

export function createLocalizationService({
  systemPreferences,
  logger,
}: Pick<Ports, 'systemPreferences' | 'logger'>): LocalizationService {
  const initialPreferences = systemPreferences.getPreferences();
  const i18n = createI18n(selectLanguage(initialPreferences.languageTags).language);
  const store = createStore(() => createState(initialPreferences));

  function createState(preferences: Preferences): LocalizationState {
    const { language, languageTag } = selectLanguage(preferences.languageTags);
    return {
      ...preferences,
      language,
      formatter: createFormatter(i18n.t, languageTag, preferences.isMetric),
    };
  }

  systemPreferences.subscribe((preferences) => {
    const { language } = selectLanguage(preferences.languageTags);
    if (language !== i18n.language) {
      i18n.changeLanguage(language).catch((error: unknown) => logger.logError('changeLanguage', error));
    }
    store.setState(createState(preferences));
  });

  return { store, i18n, t: i18n.t };
}

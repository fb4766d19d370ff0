import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createI18n, selectLanguage } from '../i18n/createI18n';
import type { Translate } from '../i18n/Translate';
import type { Ports } from '../ports/Ports';
import type { Preferences } from '../ports/SystemPreferences';

export interface LocalizationService {
  store: StoreApi<Preferences>;
  i18n: I18n;
  /** Always translates into the current language. */
  t: Translate;
}

export function createLocalizationService({
  systemPreferences,
  logger,
}: Pick<Ports, 'systemPreferences' | 'logger'>): LocalizationService {
  const store = createStore(() => systemPreferences.getPreferences());
  const i18n = createI18n(selectLanguage(store.getState().languageTags));

  systemPreferences.subscribe((preferences) => {
    store.setState(preferences);
    const language = selectLanguage(preferences.languageTags);
    if (language === i18n.language) return;
    i18n.changeLanguage(language).catch((error: unknown) => logger.logError('changeLanguage', error));
  });

  return { store, i18n, t: i18n.t };
}

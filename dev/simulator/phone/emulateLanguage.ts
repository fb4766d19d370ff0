import { isRightToLeft } from '../../../src/i18n/locales';
import type { LocalizationService } from '../../../src/services/settings/createLocalizationService';

/** A phone selects fonts and line breaks by the app's language. A page needs these attributes for it. */
export function emulateLanguage({ store }: LocalizationService): void {
  function applyLanguage(): void {
    const { language } = store.getState();
    document.documentElement.lang = language;
    document.documentElement.dir = isRightToLeft(language) ? 'rtl' : 'ltr';
  }

  applyLanguage();
  store.subscribe(applyLanguage);
}

import { createContext, useContext } from 'react';
import type { Language } from '../i18n/locales';
import type { Translate } from '../i18n/Translate';

export interface Translation {
  /** Its identity changes with `language`. */
  t: Translate;
  language: Language;
}

export const TranslationContext = createContext<Translation | null>(null);

export function useTranslation(): Translation {
  const translation = useContext(TranslationContext);
  if (!translation) throw new Error('useTranslation must be called inside TranslationContext');
  return translation;
}

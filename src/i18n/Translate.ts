import type { TFunction } from 'i18next';
import type englishTexts from './texts/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    nsSeparator: false;
    resources: { translation: typeof englishTexts };
  }
}

/** Accepts only the keys of the English texts. */
export type Translate = TFunction;

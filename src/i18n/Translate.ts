import type { TFunction } from 'i18next';
import type { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    nsSeparator: false;
    resources: { translation: typeof en };
  }
}

/** Accepts only the keys of the English texts. */
export type Translate = TFunction;

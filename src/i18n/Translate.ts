import type { TFunction } from 'i18next';
import type { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Accepts only the keys of the English texts. */
export type Translate = TFunction;

import type { en } from './en';

/** Replaces the plural suffix of an English key with each of `PluralForm`. Other keys are unchanged. */
type TranslatedKey<Key, PluralForm extends string> = Key extends `${infer Stem}_${'one' | 'other'}`
  ? `${Stem}_${PluralForm}`
  : Key;

/** Has exactly the keys of `English`, so that a missing or extra key is a compile error. */
type Texts<English, PluralForm extends string> = {
  [Key in keyof English as TranslatedKey<Key, PluralForm>]: English[Key] extends string
    ? string
    : Texts<English[Key], PluralForm>;
};

export type JapaneseTexts = Texts<typeof en, 'other'>;

/** `many` applies to multiples of one million. */
export type SpanishTexts = Texts<typeof en, 'one' | 'many' | 'other'>;

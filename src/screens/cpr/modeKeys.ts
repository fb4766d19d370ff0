/** A translation key cannot contain the colon of `30:2`, which i18next reads as a namespace separator. */
export const MODE_KEYS = { 'hands-only': 'handsOnly', '30:2': 'withBreaths' } as const;

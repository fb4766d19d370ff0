// Hermes lacks these APIs. Removing them makes a test fail as the phone would.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'RelativeTimeFormat');
Reflect.deleteProperty(Intl, 'Segmenter');
Reflect.deleteProperty(Intl, 'ListFormat');
Object.defineProperty(globalThis, 'crypto', { value: undefined, configurable: true });

import { createI18n } from './createI18n';

it.each([
  ['en', 1, '1 phone in range'],
  ['en', 2, '2 phones in range'],
  ['es', 1, '1 teléfono al alcance'],
  ['es', 2, '2 teléfonos al alcance'],
  ['es', 1_000_000, '1000000 de teléfonos al alcance'],
  ['ja', 1, '範囲内に1台'],
])('selects the plural form in %s for a count of %i', (language, count, expected) => {
  expect(createI18n(language).t('mesh.phonesInRange', { count })).toBe(expected);
});

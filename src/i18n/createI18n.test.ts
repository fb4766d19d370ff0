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

it('isolates a right-to-left value in a left-to-right sentence', () => {
  expect(createI18n('en').t('alerts.safe', { name: 'مريم' })).toBe('\u2068مريم\u2069 is safe');
});

it('isolates a phone number in a right-to-left sentence', () => {
  expect(createI18n('ar').t('call.call', { phoneNumber: '+41 117' })).toContain('\u2068+41 117\u2069');
});

it('loads only the selected language', () => {
  expect(Object.keys(createI18n('de').store.data)).toEqual(['de']);
});

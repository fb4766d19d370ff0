import { findCountryByCoordinates, findCountryByTimeZone } from './country';

it.each([
  ['Mount Fuji', 35.3606, 138.7274, 'JP'],
  ['El Paso', 31.7587, -106.487, 'US'],
  ['Ciudad Juárez', 31.738, -106.487, 'MX'],
  ['Strasbourg', 48.583, 7.75, 'FR'],
  ['Kehl', 48.573, 7.815, 'DE'],
  ['Foz do Iguaçu', -25.54, -54.58, 'BR'],
  ['Ciudad del Este', -25.51, -54.62, 'PY'],
  ['Hong Kong', 22.3, 114.17, 'HK'],
  ['Shenzhen', 22.54, 114.06, 'CN'],
  ['Réunion', -21.1, 55.5, 'RE'],
  ['Tenerife', 28.3, -16.5, 'ES'],
  ['Paris', 48.86, 2.35, 'FR'],
  ['Simferopol', 44.95, 34.1, 'UA'],
  ['the sea 5 km off Rio de Janeiro', -23.03, -43.2, 'BR'],
  ['the mid-Atlantic', 30, -40, null],
])('finds the country of %s', (_name, lat, lon, countryCode) => {
  expect(findCountryByCoordinates({ lat, lon })).toBe(countryCode);
});

it.each([
  ['Asia/Tokyo', 'JP'],
  ['Europe/Zurich', 'CH'],
  ['Europe/Oslo', 'NO'],
  ['Asia/Calcutta', 'IN'],
  ['UTC', null],
  ['GMT+09:00', null],
])('finds the country of the time zone %s', (timeZone, countryCode) => {
  expect(findCountryByTimeZone(timeZone)).toBe(countryCode);
});

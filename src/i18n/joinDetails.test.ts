import { joinDetails } from './joinDetails';

it('skips absent parts', () => {
  expect(joinDetails('Trail2', null, false, '', 'Mesh')).toBe('Trail2 · Mesh');
});

it('isolates every part when one is right-to-left', () => {
  expect(joinDetails('مريم 12', 'Mesh')).toBe('\u2068مريم 12\u2069 · \u2068Mesh\u2069');
});

it('does not nest a joined right-to-left line in another isolate', () => {
  expect(joinDetails('أنت', joinDetails('8 م', 'الآن'))).toBe(joinDetails('أنت', '8 م', 'الآن'));
});

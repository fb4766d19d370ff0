import fc from 'fast-check';
import { appendLocationSuffix, splitLocationSuffix } from './locationSuffix';

describe('appendLocationSuffix', () => {
  it.each([
    [{ lat: 46.560372, lon: 7.838506 }, 'Lost @46.56037,7.83851'],
    [{ lat: -33.9, lon: -70 }, 'Lost @-33.90000,-70.00000'],
    [{ lat: -0.000001, lon: -0 }, 'Lost @0.00000,0.00000'],
    [{ lat: 90, lon: -180 }, 'Lost @90.00000,-180.00000'],
  ])('formats %j with five decimals', (coordinates, expectedText) => {
    expect(appendLocationSuffix('Lost', coordinates)).toBe(expectedText);
  });

  it.each([null, { lat: 91, lon: 0 }, { lat: NaN, lon: 0 }])('appends nothing for %j', (coordinates) => {
    expect(appendLocationSuffix('Lost', coordinates)).toBe('Lost');
  });

  it('writes a decimal point in a decimal-comma locale', () => {
    const germanFormat = new Intl.NumberFormat('de-DE', { minimumFractionDigits: 5 });
    const formatSpy = jest.spyOn(Number.prototype, 'toLocaleString').mockImplementation(function () {
      return germanFormat.format(this);
    });

    const text = appendLocationSuffix('Lost', { lat: 46.5, lon: 7.8 });
    formatSpy.mockRestore();

    expect(text).toBe('Lost @46.50000,7.80000');
  });
});

describe('splitLocationSuffix', () => {
  it.each([
    'Meet @5,30',
    'Lost @46.5,7.8',
    'Lost @46,56037,7,83851',
    'Lost @90.00001,7.83851',
    'Lost @46.56037,180.00001',
    'Lost @46.56037,7.83851 at noon',
    'Lost@46.56037,7.83851',
    ' @46.56037,7.83851',
  ])('leaves %j as text', (text) => {
    expect(splitLocationSuffix(text)).toEqual({ text, coordinates: null });
  });

  it('removes only the last of two suffixes', () => {
    expect(splitLocationSuffix('Car @1.00000,2.00000 @3.00000,4.00000')).toEqual({
      text: 'Car @1.00000,2.00000',
      coordinates: { lat: 3, lon: 4 },
    });
  });

  it('recovers any text, and coordinates to five decimals', () => {
    const createDegreesArbitrary = (max) =>
      fc.oneof(fc.constantFrom(0, -0, max, -max), fc.double({ min: -max, max, noNaN: true }));
    const texts = fc
      .string({ unit: fc.constantFrom(...'a|@ ,.-1遭🆘') })
      .filter((text) => text.trim() !== '');

    fc.assert(
      fc.property(texts, createDegreesArbitrary(90), createDegreesArbitrary(180), (text, lat, lon) => {
        const result = splitLocationSuffix(appendLocationSuffix(text, { lat, lon }));

        expect(result.text).toBe(text);
        expect(Math.abs(result.coordinates.lat - lat)).toBeLessThan(0.0000051);
        expect(Math.abs(result.coordinates.lon - lon)).toBeLessThan(0.0000051);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

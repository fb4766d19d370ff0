import fc from 'fast-check';
import { toPoint } from 'mgrs';
import { formatDecimalDegrees, formatDegreesAndMinutes, formatMgrs } from './coordinateFormats';
import { getDistanceMeters } from './direction';

const createDegreesArbitrary = (min, max) =>
  fc.integer({ min: min * 1e7, max: max * 1e7 }).map((value) => value / 1e7);

describe('formatDecimalDegrees', () => {
  it.each([
    [46.55832, 7.83521, '46.55832 N 7.83521 E'],
    [-33.9, -180, '33.90000 S 180.00000 W'],
    [-0.000001, -0, '0.00000 N 0.00000 E'],
  ])('formats %d, %d as %s', (lat, lon, text) => {
    expect(formatDecimalDegrees({ lat, lon }).text).toBe(text);
  });

  it('has one line per axis', () => {
    expect(formatDecimalDegrees({ lat: 1, lon: -2 }).lines).toEqual(['1.00000 N', '2.00000 W']);
  });
});

describe('formatDegreesAndMinutes', () => {
  it.each([
    [46.55832, 7.83521, '46° 33.499′ N 7° 50.113′ E'],
    [-1.05, -0.5, '1° 03.000′ S 0° 30.000′ W'],
    [45.9999999, -179.9999999, '46° 00.000′ N 180° 00.000′ W'],
    [-0.000001, -0.000001, '0° 00.000′ N 0° 00.000′ E'],
  ])('formats %d, %d as %s', (lat, lon, text) => {
    expect(formatDegreesAndMinutes({ lat, lon }).text).toBe(text);
  });

  it('prints minutes below 60 that equal the input within rounding', () => {
    fc.assert(
      fc.property(createDegreesArbitrary(0, 180), (lon) => {
        const [, whole, minutes] = /^(\d+)° ([0-5]\d\.\d{3})′ E$/.exec(
          formatDegreesAndMinutes({ lat: 0, lon }).lines[1],
        );

        expect(Math.abs(Number(whole) * 60 + Number(minutes) - lon * 60)).toBeLessThan(0.000501);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('formatMgrs', () => {
  it.each([
    [0, 0, '31N AA 66021 00000'],
    [0, -177, '01N EA 00000 00000'],
  ])('formats %d, %d as %s', (lat, lon, text) => {
    expect(formatMgrs({ lat, lon }).text).toBe(text);
  });

  it.each([90, 84.00001, -80.00001, -90])('returns null at the polar latitude %d', (lat) => {
    expect(formatMgrs({ lat, lon: 0 })).toBeNull();
  });

  it('names a square within 3 m of any other location', () => {
    fc.assert(
      fc.property(createDegreesArbitrary(-80, 84), createDegreesArbitrary(-180, 180), (lat, lon) => {
        const [decodedLon, decodedLat] = toPoint(formatMgrs({ lat, lon }).text.replaceAll(' ', ''));

        expect(getDistanceMeters({ lat, lon }, { lat: decodedLat, lon: decodedLon })).toBeLessThan(3);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

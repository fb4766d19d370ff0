import { convertToDistanceUnit, convertToSmallUnit } from './length';

it.each([
  [340, true, 340, 'meter'],
  [999.6, true, 1, 'kilometer'],
  [1234, true, 1.2, 'kilometer'],
  [25_400, true, 25, 'kilometer'],
  [100, false, 328, 'foot'],
  [2000, false, 1.2, 'mile'],
])('convertToDistanceUnit converts %d m with isMetric %s to %d %s', (meters, isMetric, value, unit) => {
  expect(convertToDistanceUnit(meters, isMetric)).toEqual({ value, unit });
});

it.each([
  [2061, 2061],
  [-28, -28],
  [-0.2, 0],
])('convertToSmallUnit converts the altitude %d m to %d m', (meters, value) => {
  expect(convertToSmallUnit(meters, true)).toEqual({ value, unit: 'meter' });
});

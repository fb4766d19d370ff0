import { shouldReplaceFix } from './shouldReplaceFix';

const METERS_PER_DEGREE = 111_320;

function createFix(accuracyMeters, northMeters = 0) {
  return { lat: 46 + northMeters / METERS_PER_DEGREE, lon: 7, accuracyMeters };
}

it.each([
  [1500, 5, 30, true],
  [8, 2000, 900, false],
  [8, 2000, 2100, true],
  [4, 50, 0, true],
  [4, 51, 0, false],
  [100, 300, 0, true],
  [100, 301, 0, false],
  [8, null, 0, false],
  [8, null, 900, true],
  [null, 2000, 0, true],
])('for ±%s m followed by ±%s m at a distance of %d m returns %s', (current, next, northMeters, expected) => {
  expect(shouldReplaceFix(createFix(current), createFix(next, northMeters))).toBe(expected);
});

import { estimateRemainingMs, isBatteryLow } from './battery';

it.each([
  [0, true],
  [10, true],
  [11, false],
  [null, false],
])('isBatteryLow(%s) is %s', (levelPercent, expected) => {
  expect(isBatteryLow(levelPercent)).toBe(expected);
});

it('estimates nothing from one drop', () => {
  expect(estimateRemainingMs([{ monotonicMs: 0, levelPercent: 40 }])).toBeNull();
});

it('extrapolates steps of 5%', () => {
  const drops = [
    { monotonicMs: 0, levelPercent: 40 },
    { monotonicMs: 600_000, levelPercent: 35 },
  ];

  expect(estimateRemainingMs(drops)).toBe(4_200_000);
});

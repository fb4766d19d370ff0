import { getPulses, getRemainingGapMs } from './pattern';

const PATTERN = [100, 200, 300, 400];

it.each([
  [0, 0],
  [100, 200],
  [599, 0],
  [750, 250],
  [1150, 150],
])('returns the remaining gap at %i ms', (elapsedMs, expectedMs) => {
  expect(getRemainingGapMs(PATTERN, elapsedMs)).toBe(expectedMs);
});

it('lists the on intervals of one period', () => {
  expect(getPulses(PATTERN)).toEqual([
    { startMs: 0, durationMs: 100 },
    { startMs: 300, durationMs: 300 },
  ]);
});

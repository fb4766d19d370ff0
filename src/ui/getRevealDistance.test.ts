import { getRevealDistance } from './getRevealDistance';

it.each([
  ['inside the viewport', { top: 150, height: 100 }, 0],
  ['below the viewport', { top: 450, height: 100 }, 150],
  ['above the viewport', { top: 20, height: 100 }, -80],
  ['taller than the viewport', { top: 450, height: 500 }, 350],
])('returns the scroll distance for a target %s', (_name, target, expectedDistance) => {
  expect(getRevealDistance(target, { top: 100, height: 300 })).toBe(expectedDistance);
});

import { createI18n } from './createI18n';
import { formatAge, formatElapsedTime } from './formatTime';

it.each([
  [-3_600_000, 'just now'],
  [59_999, 'just now'],
  [60_000, '1 min ago'],
  [3_600_000, '1 h ago'],
  [86_400_000, '1 day ago'],
  [172_800_000, '2 days ago'],
])('formats an age of %i ms as "%s"', (ageMs, expected) => {
  expect(formatAge(createI18n('en').t, ageMs)).toBe(expected);
});

it.each([
  [-1000, '00:00'],
  [190_999, '03:10'],
  [3_790_000, '1:03:10'],
])('formats %i ms elapsed as "%s"', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});

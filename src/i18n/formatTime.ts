import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../core/time';
import type { Translate } from './Translate';

/** Returns "just now", "4 min ago" and so on. A negative `ageMs`, from a changed clock, is "just now". */
export function formatAge(t: Translate, ageMs: number): string {
  if (ageMs < MINUTE_MS) return t('common.age.now');
  if (ageMs < HOUR_MS) return t('common.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('common.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
}

/** Returns `03:10`, or `1:03:10` from one hour. */
export function formatElapsedTime(elapsedMs: number): string {
  const durationMs = Math.max(0, elapsedMs);
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutesAndSeconds = [(durationMs % HOUR_MS) / MINUTE_MS, (durationMs % MINUTE_MS) / SECOND_MS]
    .map((value) => String(Math.floor(value)).padStart(2, '0'))
    .join(':');
  return hours === 0 ? minutesAndSeconds : `${hours}:${minutesAndSeconds}`;
}

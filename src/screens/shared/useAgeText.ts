import { useTranslation } from 'react-i18next';
import { formatAge } from '../../i18n/formatTime';
import { useClockValue } from './useClockValue';

/** Returns the current age of a Unix time, such as "4 min ago". */
export function useAgeText(timeMs: number): string;
export function useAgeText(timeMs: number | null): string | undefined;
export function useAgeText(timeMs: number | null): string | undefined {
  const { t } = useTranslation();
  return useClockValue((clock) => (timeMs === null ? undefined : formatAge(t, clock.getUnixMs() - timeMs)));
}

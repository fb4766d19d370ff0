import { describeAge } from '../../../i18n/describeEntryTime';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';
import { useClockValue } from './useClockValue';

/** Returns the current age of a time on the steady clock, such as "4 min ago". */
export function useAgeText(timeSteadyMs: number): string;
export function useAgeText(timeSteadyMs: number | null): string | undefined;
export function useAgeText(timeSteadyMs: number | null): string | undefined {
  const { t } = useTranslation();
  const { steadyClock } = useServices();
  return useClockValue(() => (timeSteadyMs === null ? undefined : describeAge(t, steadyClock, timeSteadyMs)));
}

import type { LocationFix } from '../../../core/geo/location';
import { formatAge } from '../../../i18n/formatTime';
import { useTranslation } from '../../../ui/useTranslation';
import { useClockValue } from '../time/useClockValue';
import { useServices } from '../useServices';

/** Returns the current age of `fix`, such as "4 min ago". */
export function useFixAgeText(fix: LocationFix | null): string | undefined {
  const { t } = useTranslation();
  const { steadyClock } = useServices();
  return useClockValue(() =>
    fix ? formatAge(t, steadyClock.getSteadyMs() - fix.measuredAtSteadyMs) : undefined,
  );
}

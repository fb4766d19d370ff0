import { useStore } from 'zustand';
import { HOUR_MS, MINUTE_MS } from '../../core/time';
import { joinDetails } from '../../i18n/joinDetails';
import type { Translate } from '../../i18n/Translate';
import { useTranslation } from '../../ui/useTranslation';
import { useServices } from '../shared/useServices';

/** Rounds down, so that the text never exceeds the estimate. */
function formatRemainingTime(t: Translate, remainingMs: number): string {
  if (remainingMs < 2 * HOUR_MS)
    return t('beacon.remainingMinutes', { count: Math.floor(remainingMs / MINUTE_MS) });
  return t('beacon.remainingHours', { count: Math.floor(remainingMs / HOUR_MS) });
}

/** Returns a text such as "41% · about 5 h at this rate", or undefined while the level is unknown. */
export function useBatterySummary(): string | undefined {
  const { t } = useTranslation();
  const { levelPercent, remainingMs } = useStore(useServices().battery.store);
  if (levelPercent === null) return undefined;
  return joinDetails(
    t('beacon.batteryLevel', { value: levelPercent }),
    remainingMs !== null && formatRemainingTime(t, remainingMs),
  );
}

import { SECOND_MS } from '../../core/time';
import { formatElapsedTime } from '../../i18n/formatTime';
import { useTranslation } from '../../ui/useTranslation';
import { useClockValue } from '../shared/time/useClockValue';
import { useServices } from '../shared/useServices';

/** A shorter gap lies between two pulses of one signal. */
export const MIN_COUNTDOWN_MS = 2 * SECOND_MS;

/** Returns a text such as "Next signal in 07:42", or null while neither the light nor the whistle runs. */
export function useNextSignalText(): string | null {
  const { t } = useTranslation();
  const { beacon } = useServices();
  return useClockValue(() => {
    const gapMs = Math.min(beacon.getLightGapMs() ?? Infinity, beacon.getWhistleGapMs() ?? Infinity);
    if (gapMs === Infinity) return null;
    return gapMs < MIN_COUNTDOWN_MS
      ? t('beacon.signalling')
      : t('beacon.nextSignal', { time: formatElapsedTime(gapMs) });
  });
}

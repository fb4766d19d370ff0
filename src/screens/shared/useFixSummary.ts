import { useTranslation } from 'react-i18next';
import type { LocationFix } from '../../core/geo/location';
import { formatAge } from '../../i18n/formatTime';
import { joinDetails } from '../../i18n/joinDetails';
import { useClockValue } from './useClockValue';
import { useFormatter } from './useFormatter';

/** Returns the accuracy and age that accompany every position, such as "±8 m · just now". */
export function useFixSummary(fix: LocationFix | null, hasAltitude = false): string | undefined {
  const { t } = useTranslation();
  const { formatShortLength } = useFormatter();
  const age = useClockValue((clock) => fix && formatAge(t, clock.getTimeMs() - fix.timeMs));
  if (!fix) return undefined;

  const { accuracyMeters, altitudeMeters } = fix;
  return joinDetails(
    accuracyMeters === null ? t('common.position.unknownAccuracy') : `±${formatShortLength(accuracyMeters)}`,
    hasAltitude && altitudeMeters !== null && formatShortLength(altitudeMeters),
    age,
  );
}

import type { LocationFix } from '../../../core/geo/location';
import { joinDetails } from '../../../i18n/joinDetails';
import { useTranslation } from '../../../ui/useTranslation';
import { useFormatter } from '../useFormatter';
import { useFixAgeText } from './useFixAgeText';

/** Returns the accuracy and age that accompany every location, such as "±8 m · just now". */
export function useFixSummary(fix: LocationFix | null, hasAltitude = false): string | undefined {
  const { t } = useTranslation();
  const { formatAccuracy, formatShortLength } = useFormatter();
  const age = useFixAgeText(fix);
  if (!fix) return undefined;

  const { accuracyMeters, altitudeMeters } = fix;
  return joinDetails(
    accuracyMeters === null ? t('common.position.unknownAccuracy') : formatAccuracy(accuracyMeters),
    hasAltitude && altitudeMeters !== null && formatShortLength(altitudeMeters),
    age,
  );
}

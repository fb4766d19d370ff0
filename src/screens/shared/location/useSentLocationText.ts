import type { MessageLocation } from '../../../core/message/message';
import { describeConfirmation } from '../../../i18n/describeDistance';
import { joinDetails } from '../../../i18n/joinDetails';
import { useTranslation } from '../../../ui/useTranslation';
import { useAgeText } from '../time/useAgeText';
import { useFormatter } from '../useFormatter';

/** Returns the accuracy and age of a transmitted location, such as "±8 m · 3 h ago", as far as they are known. */
export function useSentLocationText(location: MessageLocation | null): string {
  const { t } = useTranslation();
  const { formatAccuracy } = useFormatter();
  const age = useAgeText(location?.locatedAtSteadyMs ?? null);
  if (!location) return '';
  const { accuracyMeters } = location;
  return joinDetails(
    accuracyMeters === null ? t('common.position.unknownAccuracy') : formatAccuracy(accuracyMeters),
    age,
    describeConfirmation(t, location),
  );
}

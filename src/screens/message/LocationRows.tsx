import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { formatDecimalDegrees } from '../../core/geo/coordinateFormats';
import type { MessageLocation } from '../../core/message/message';
import { describeConfirmation } from '../../i18n/describeDistance';
import { joinDetails } from '../../i18n/joinDetails';
import { DetailRow } from '../../ui/DetailRow';
import { useTranslation } from '../../ui/useTranslation';
import { useCoordinatesText } from '../shared/location/useCoordinatesText';
import { useAgeText } from '../shared/time/useAgeText';
import { useFormatter } from '../shared/useFormatter';
import { useServices } from '../shared/useServices';

export function LocationRows({ label, location }: { label: string; location: MessageLocation }): ReactNode {
  const { t } = useTranslation();
  const { formatAccuracy } = useFormatter();
  const { copyText } = useServices().systemApps;
  const { accuracyMeters, locatedAtSteadyMs } = location;
  const age = useAgeText(locatedAtSteadyMs);
  const accuracy = accuracyMeters === null ? t('location.unknown') : formatAccuracy(accuracyMeters);
  const isQualityUnknown = accuracyMeters === null && locatedAtSteadyMs === null;
  const { text } = formatDecimalDegrees(location);
  const displayText = useCoordinatesText(location);

  return (
    <>
      <DetailRow
        label={label}
        value={displayText}
        action={{ label: t('location.copy'), icon: Copy, onPress: () => copyText(text) }}
      />
      <DetailRow
        label={t(isQualityUnknown ? 'message.accuracyAndAge' : 'location.accuracy')}
        value={joinDetails(accuracy, age, describeConfirmation(t, location))}
      />
    </>
  );
}

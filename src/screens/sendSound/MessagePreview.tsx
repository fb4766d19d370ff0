import { memo, type ReactNode } from 'react';
import type { TransmissionPlan } from '../../core/acoustic/planTransmission';
import { getStatusText } from '../../core/acoustic/receivedMessages';
import type { StatusLocation } from '../../core/acoustic/status/statusPayload';
import { TEMPLATE_TEXTS } from '../../core/message/templates';
import { describeDetails } from '../../i18n/describeDetails';
import { formatAge } from '../../i18n/formatTime';
import { joinDetails } from '../../i18n/joinDetails';
import { translateMessageText } from '../../i18n/translateMessageText';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useTranslation } from '../../ui/useTranslation';
import { useCoordinatesText } from '../shared/location/useCoordinatesText';
import { useFormatter } from '../shared/useFormatter';

function LocationLines({ location }: { location: StatusLocation }): ReactNode {
  const { t } = useTranslation();
  const { formatAccuracy } = useFormatter();
  const { accuracyMeters, ageMs } = location;
  return (
    <Column>
      <Text variant="compact">{useCoordinatesText(location)}</Text>
      <Text variant="detail" tone="secondary">
        {joinDetails(
          accuracyMeters === null ? t('common.position.unknownAccuracy') : formatAccuracy(accuracyMeters),
          ageMs !== null && formatAge(t, ageMs),
        )}
      </Text>
    </Column>
  );
}

/** Shows what a receiver decodes from `plan`, in the user's language. */
export const MessagePreview = memo(function MessagePreview({ plan }: { plan: TransmissionPlan }): ReactNode {
  const { t } = useTranslation();
  const { isTextLarge } = useTheme();
  const { status, frameText } = plan;
  const details = describeDetails(t, status.details);

  return (
    <Column gap="sm">
      <Text variant={isTextLarge ? 'title' : 'headline'}>
        {translateMessageText(t, getStatusText(status, frameText) ?? TEMPLATE_TEXTS.sos)}
      </Text>
      {details.length > 0 && <Text>{joinDetails(...details)}</Text>}
      {status.location && <LocationLines location={status.location} />}
      {!status.location && status.templateId !== 'safe' && (
        <Text variant="detail" tone="secondary">
          {t('acoustic.noLocation')}
        </Text>
      )}
    </Column>
  );
});

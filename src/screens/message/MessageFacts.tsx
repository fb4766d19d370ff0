import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDecimalDegrees } from '../../core/geo/coordinateFormats';
import type { InboxEntry, MessageLocation } from '../../core/message/message';
import { SECOND_MS } from '../../core/time';
import { joinDetails } from '../../i18n/joinDetails';
import { DetailRow } from '../../ui/DetailRow';
import { Column } from '../../ui/layout';
import { describeChannel } from '../shared/describeEntry';
import { useAgeText } from '../shared/useAgeText';
import { useCoordinatesText } from '../shared/useCoordinatesText';
import { useCopyText } from '../shared/useCopyText';
import { useFormatter } from '../shared/useFormatter';
import { useServices } from '../shared/useServices';

function LocationRows({ location }: { location: MessageLocation }): ReactNode {
  const { t } = useTranslation();
  const { formatAccuracy } = useFormatter();
  const copyText = useCopyText();
  const { accuracyMeters, locatedAtSteadyMs } = location;
  const age = useAgeText(locatedAtSteadyMs);
  const accuracy = accuracyMeters === null ? t('location.unknown') : formatAccuracy(accuracyMeters);
  const isQualityUnknown = accuracyMeters === null && locatedAtSteadyMs === null;
  const { text } = formatDecimalDegrees(location);
  const displayText = useCoordinatesText(location);

  return (
    <>
      <DetailRow
        label={t('message.position')}
        value={displayText}
        action={{ label: t('location.copy'), icon: Copy, onPress: () => copyText(text) }}
      />
      <DetailRow
        label={t(isQualityUnknown ? 'message.accuracyAndAge' : 'location.accuracy')}
        value={joinDetails(accuracy, age)}
      />
    </>
  );
}

/** `ts` is a fallback: the sender's clock may be wrong, and its value may be outside the range of a date. */
function SentRow({ entry: { sentAtSteadyMs, ts } }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { steadyClock } = useServices();
  if (sentAtSteadyMs !== null)
    return (
      <DetailRow
        label={t('message.sent')}
        value={formatDateTime(steadyClock.convertToUnixMs(sentAtSteadyMs))}
      />
    );

  const senderTimeMs = ts === null ? NaN : new Date(ts * SECOND_MS).getTime();
  if (Number.isNaN(senderTimeMs)) return null;
  return <DetailRow label={t('message.sentBySenderClock')} value={formatDateTime(senderTimeMs)} />;
}

export function MessageFacts({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { steadyClock } = useServices();
  return (
    <Column>
      {entry.location && <LocationRows location={entry.location} />}
      <DetailRow label={t('message.cameBy')} value={describeChannel(t, entry)} />
      <SentRow entry={entry} />
      <DetailRow
        label={t('message.received')}
        value={formatDateTime(steadyClock.convertToUnixMs(entry.receivedAtSteadyMs))}
      />
    </Column>
  );
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { getEntryReference } from '../../core/inbox/entryStatus';
import type { InboxEntry } from '../../core/message/message';
import { describeDetails } from '../../i18n/describeDetails';
import { describeEntryAge } from '../../i18n/describeEntryTime';
import { joinDetails } from '../../i18n/joinDetails';
import { translateMessageText } from '../../i18n/translateMessageText';
import { Callout } from '../../ui/Callout';
import { CardRow } from '../../ui/CardRow';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { useTranslation } from '../../ui/useTranslation';
import { MessageHeading } from '../shared/message/MessageHeading';
import { EntryExportButtons } from '../shared/report/EntryExportButtons';
import { useClockValue } from '../shared/time/useClockValue';
import { useServices } from '../shared/useServices';
import { DistanceSummary } from './DistanceSummary';
import { MessageMetadata } from './MessageMetadata';
import { ProgressControl } from './ProgressControl';
import { ReplyList } from './ReplyList';
import { ReportButton } from './ReportButton';
import { SenderDirection } from './SenderDirection';
import { SenderSearch } from './SenderSearch';

function SafeNotice({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  if (entry.kind === 'safe' && entry.sequence > 0) {
    return <CardRow icon={CircleCheck} title={t('inbox.safeNow')} detail={t('message.safeBody')} />;
  }
  if (entry.kind === 'distress' && entry.unconfirmedSafeAtSteadyMs === null) return null;
  return (
    <Callout
      isWarning
      title={t('inbox.unconfirmedSafe')}
      text={t(`inbox.unconfirmedSafeBodies.${entry.kind}`)}
    />
  );
}

function SenderLocation({ entry }: { entry: InboxEntry }): ReactNode {
  return entry.location ? (
    <SenderDirection senderLocation={entry.location} />
  ) : (
    <SenderSearch entry={entry} />
  );
}

export function MessageContent({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { steadyClock } = useServices();
  const age = useClockValue(() => describeEntryAge(t, steadyClock, entry));
  const isCompact = useIsCompactLayout();
  const isDistress = entry.kind === 'distress';
  const details = joinDetails(...describeDetails(t, entry.details));
  return (
    <>
      <Column gap="xs">
        {isCompact && isDistress && entry.location && <DistanceSummary senderLocation={entry.location} />}
        <MessageHeading
          text={translateMessageText(t, entry.text)}
          detail={joinDetails(
            `#${getEntryReference(entry.id)}`,
            entry.senderTag ?? t('common.senderTag.none'),
            age,
          )}
        />
      </Column>
      {isDistress && details !== '' && (
        <Text weight="bold" tone="accent">
          {details}
        </Text>
      )}
      <SafeNotice entry={entry} />
      {isDistress && <SenderLocation entry={entry} />}
      {isDistress && <EntryExportButtons entry={entry} />}
      <ReplyList messageId={entry.id} />
      <MessageMetadata entry={entry} />
      {isDistress && entry.sequence > 0 && <ReportButton entry={entry} />}
      {isDistress && <ProgressControl entry={entry} />}
      {isDistress && entry.sequence === 0 && (
        <Text variant="detail" tone="secondary">
          {t('inbox.unsignedNote')}
        </Text>
      )}
    </>
  );
}

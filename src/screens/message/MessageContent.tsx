import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InboxEntry } from '../../core/message/message';
import { joinDetails } from '../../i18n/joinDetails';
import { translateMessageText } from '../../i18n/translateMessageText';
import { Callout } from '../../ui/Callout';
import { CardRow } from '../../ui/CardRow';
import { Text } from '../../ui/Text';
import { describeEntryAge } from '../shared/describeEntry';
import { MessageHeading } from '../shared/MessageHeading';
import { useClockValue } from '../shared/useClockValue';
import { useServices } from '../shared/useServices';
import { MessageFacts } from './MessageFacts';
import { ReplyList } from './ReplyList';
import { SenderDirection } from './SenderDirection';

function SenderState({ entry: { kind, location } }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  if (kind === 'safe')
    return (
      <CardRow isHighlighted icon={CircleCheck} title={t('inbox.safeNow')} detail={t('message.safeBody')} />
    );
  if (location) return <SenderDirection senderLocation={location} />;
  return <Callout icon={MapPinOff} title={t('message.noPositionTitle')} text={t('message.noPositionBody')} />;
}

export function MessageContent({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { steadyClock } = useServices();
  const age = useClockValue(() => describeEntryAge(t, entry, steadyClock.getSteadyMs()));
  return (
    <>
      <MessageHeading
        text={translateMessageText(t, entry.text)}
        detail={joinDetails(entry.senderTag ?? t('common.senderTag.none'), age)}
      />
      <SenderState entry={entry} />
      <ReplyList messageId={entry.id} />
      <MessageFacts entry={entry} />
      {entry.sequence === 0 && entry.kind === 'distress' && (
        <Text variant="detail" tone="secondary">
          {t('message.noUpdates')}
        </Text>
      )}
    </>
  );
}

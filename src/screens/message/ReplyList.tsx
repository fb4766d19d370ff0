import Footprints from 'lucide-react-native/icons/footprints';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactNode } from 'react';
import { getReplyStatus, type Reply } from '../../core/incident/reply';
import { describeReply } from '../../i18n/describeAlert';
import { joinDetails } from '../../i18n/joinDetails';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useTranslation } from '../../ui/useTranslation';
import { useReplies } from '../shared/message/useReplies';
import { useReplyAgeText } from '../shared/message/useReplyAgeText';
import { useClockValue } from '../shared/time/useClockValue';
import { useServices } from '../shared/useServices';
import { OWN_REPLY_KEYS } from './useOwnReply';

const REPLY_ICONS = { coming: Footprints, reported: PhoneCall };
const STATUS_KEYS = {
  waiting: 'message.replyWaiting',
  delivered: 'message.replySent',
  expired: 'message.replyExpired',
} as const;

function ReplyRow({ reply }: { reply: Reply }): ReactNode {
  const { t } = useTranslation();
  const { steadyClock } = useServices();
  const age = useReplyAgeText(reply);
  const status = useClockValue(() => getReplyStatus(reply, steadyClock.getSteadyMs()));
  return (
    <ListRow
      icon={REPLY_ICONS[reply.kind]}
      title={reply.isOwn ? t(OWN_REPLY_KEYS[reply.kind]) : describeReply(t, reply)}
      detail={joinDetails(age, reply.isOwn && t(STATUS_KEYS[status]))}
    />
  );
}

export function ReplyList({ messageId }: { messageId: string }): ReactNode {
  const { t } = useTranslation();
  const replies = useReplies(messageId);
  if (replies.length === 0) return null;
  return (
    <Section title={t('message.replies')} gap="none">
      {replies.map((reply) => (
        <ReplyRow key={reply.id} reply={reply} />
      ))}
    </Section>
  );
}

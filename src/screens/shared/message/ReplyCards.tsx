import Footprints from 'lucide-react-native/icons/footprints';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import type { ReactNode } from 'react';
import type { Reply } from '../../../core/incident/reply';
import { describeReply } from '../../../i18n/describeAlert';
import { joinDetails } from '../../../i18n/joinDetails';
import { CardRow } from '../../../ui/CardRow';
import { useTranslation } from '../../../ui/useTranslation';
import { useOpenRevision } from '../incident/useOpenRevision';
import { useReplyAgeText } from './useReplyAgeText';

const MAX_CARD_COUNT = 3;

const REPLY_ICONS = { coming: Footprints, reported: PhoneOutgoing };

function ReplyCard({ reply }: { reply: Reply }): ReactNode {
  const { t } = useTranslation();
  const age = useReplyAgeText(reply);
  const isIncidentOpen = useOpenRevision()?.id === reply.replyTo;
  return (
    <CardRow
      isHighlighted={isIncidentOpen}
      icon={REPLY_ICONS[reply.kind]}
      title={describeReply(t, reply)}
      detail={joinDetails(age, isIncidentOpen && t('alerts.keepSignalling'))}
    />
  );
}

interface Props {
  replies: readonly Reply[];
  maxCount?: number;
}

/** The latest replies to the user's own message, newest first. */
export function ReplyCards({ replies, maxCount = MAX_CARD_COUNT }: Props): ReactNode {
  return [...replies]
    .sort((first, second) => first.createdAtSteadyMs - second.createdAtSteadyMs)
    .slice(-maxCount)
    .reverse()
    .map((reply) => <ReplyCard key={reply.id} reply={reply} />);
}

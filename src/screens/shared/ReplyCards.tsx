import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeReply } from '../../i18n/describeAlert';
import { joinDetails } from '../../i18n/joinDetails';
import type { Reply } from '../../services/mesh/createReplyService';
import { CardRow } from '../../ui/CardRow';
import { useAgeText } from './useAgeText';

const MAX_CARD_COUNT = 3;

function ReplyCard({ reply }: { reply: Reply }): ReactNode {
  const { t } = useTranslation();
  const age = useAgeText(reply.receivedAt);
  return (
    <CardRow
      isHighlighted
      icon={Footprints}
      title={describeReply(t, reply.senderTag)}
      detail={joinDetails(age, t('alerts.keepSignalling'))}
    />
  );
}

/** The latest replies to the user's own message, newest first. */
export function ReplyCards({ replies }: { replies: readonly Reply[] }): ReactNode {
  return replies
    .slice(-MAX_CARD_COUNT)
    .reverse()
    .map((reply) => <ReplyCard key={reply.id} reply={reply} />);
}

import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reply } from '../../core/incident/reply';
import { describeReply } from '../../i18n/describeAlert';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useAgeText } from '../shared/useAgeText';
import { useReplies } from '../shared/useReplies';

function ReplyRow({ reply }: { reply: Reply }): ReactNode {
  const { t } = useTranslation();
  const age = useAgeText(reply.createdAtSteadyMs);
  return (
    <ListRow
      icon={Footprints}
      title={reply.isOwn ? t('inbox.ownReply') : describeReply(t, reply)}
      detail={age}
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

import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import Forward from 'lucide-react-native/icons/forward';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useState } from 'react';
import type { InboxEntry } from '../../core/message/message';
import { Button } from '../../ui/Button';
import { Pair } from '../../ui/layout';
import { Toast } from '../../ui/Toast';
import { useTranslation } from '../../ui/useTranslation';
import { CallButton } from '../shared/call/CallButton';
import { useMeshStatus } from '../shared/mesh/useMeshStatus';
import { ForwardSheet } from './ForwardSheet';
import { useOwnReply } from './useOwnReply';

/** `isDelivered` means that a peer acknowledged the reply, not that the sender has it. */
function ReplyStatus({ isDelivered }: { isDelivered: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isRunning, title, action } = useMeshStatus();
  if (isDelivered) {
    return <Toast icon={Check} title={t('message.replySent')} detail={t('message.replySentDetail')} />;
  }
  const detail = isRunning ? t('message.replyWaitingDetail') : title;
  return <Toast icon={Hourglass} title={t('message.replyWaiting')} detail={detail} action={action} />;
}

function ReplyButton({ messageId }: { messageId: string }): ReactNode {
  const { t } = useTranslation();
  const { status, sendReply } = useOwnReply(messageId, 'coming');
  if (status === 'waiting' || status === 'delivered')
    return <ReplyStatus isDelivered={status === 'delivered'} />;
  return (
    <>
      {status === 'expired' && <Toast icon={Hourglass} title={t('message.replyExpired')} />}
      <Button variant="primary" icon={Footprints} label={t('message.sendReply')} onPress={sendReply} />
    </>
  );
}

export function MessageActions({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const [isForwardSheetOpen, setIsForwardSheetOpen] = useState(false);
  const canReply = entry.kind === 'distress' && entry.sequence > 0;
  return (
    <>
      <Pair isAlwaysSideBySide>
        <Button
          icon={Forward}
          label={t('message.forward.title')}
          onPress={() => setIsForwardSheetOpen(true)}
        />
        <CallButton casualtyLocation={entry.location} />
      </Pair>
      {canReply && <ReplyButton messageId={entry.id} />}
      {isForwardSheetOpen && <ForwardSheet entry={entry} onClose={() => setIsForwardSheetOpen(false)} />}
    </>
  );
}

import CircleStop from 'lucide-react-native/icons/circle-stop';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { AppScreen } from '../shared/AppScreen';
import { AddDetailsButton } from '../shared/details/AddDetailsButton';
import { goBack } from '../shared/goBack';
import { LocationSwitchRow } from '../shared/LocationSwitchRow';
import { LocationWarning } from '../shared/LocationWarning';
import { MeshWarning } from '../shared/MeshWarning';
import { ReplyCards } from '../shared/ReplyCards';
import { SafePromptSheet } from '../shared/SafePromptSheet';
import { useObservedBroadcast } from '../shared/useObservedBroadcast';
import { useRepliesToOwnMessage } from '../shared/useRepliesToOwnMessage';
import { useServices } from '../shared/useServices';
import { BroadcastScreen } from './BroadcastScreen';
import { DeliveryProgress } from './DeliveryProgress';
import { MessageCard } from '../shared/MessageCard';

export function SendingScreen(): ReactNode {
  const { t } = useTranslation();
  const { broadcast, incident } = useServices();
  const { revision, isDelivered } = useStore(incident.store);
  const progress = useObservedBroadcast();
  const replies = useRepliesToOwnMessage(revision?.id);
  const [isSafeSheetOpen, setIsSafeSheetOpen] = useState(false);
  const isDistress = revision?.kind === 'distress';

  function stopBroadcast(): void {
    broadcast.stopBroadcast();
    if (isDistress) setIsSafeSheetOpen(true);
    else goBack();
  }

  if (!revision || !progress) {
    const body = t(isDelivered ? 'send.stoppedBody' : 'send.undeliveredBody');
    return (
      <AppScreen
        title={t('send.sendingTitle')}
        actions={<Button label={t('common.done')} onPress={goBack} />}
      >
        <ReplyCards replies={replies} />
        <EmptyState icon={CircleStop} title={t('send.stoppedTitle')} body={body} />
        {isSafeSheetOpen && <SafePromptSheet onDecline={goBack} onSent={() => setIsSafeSheetOpen(false)} />}
      </AppScreen>
    );
  }

  return (
    <BroadcastScreen
      title={t('send.sendingTitle')}
      activity="broadcast"
      progress={progress}
      onStop={stopBroadcast}
    >
      <MessageCard {...revision} />
      <MeshWarning />
      <ReplyCards replies={replies} />
      <Column>
        <AddDetailsButton />
      </Column>
      {isDistress && !revision.location && <LocationSwitchRow />}
      {isDistress && <LocationWarning />}
      <DeliveryProgress progress={progress} replyCount={isDistress ? replies.length : null} />
    </BroadcastScreen>
  );
}

import CircleStop from 'lucide-react-native/icons/circle-stop';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { useTranslation } from '../../ui/useTranslation';
import { AddDetailsButton } from '../shared/details/AddDetailsButton';
import { AppScreen } from '../shared/frame/AppScreen';
import { goBack } from '../shared/frame/goBack';
import { SafePromptSheet } from '../shared/incident/SafePromptSheet';
import { LocationSwitchRow } from '../shared/location/LocationSwitchRow';
import { LocationWarning } from '../shared/location/LocationWarning';
import { MeshWarning } from '../shared/mesh/MeshWarning';
import { useObservedBroadcast } from '../shared/mesh/useObservedBroadcast';
import { MessageCard } from '../shared/message/MessageCard';
import { ReplyCards } from '../shared/message/ReplyCards';
import { useRepliesToOwnMessage } from '../shared/message/useRepliesToOwnMessage';
import { useServices } from '../shared/useServices';
import { BroadcastScreen } from './BroadcastScreen';
import { DeliveryProgress } from './DeliveryProgress';

export function SendingScreen(): ReactNode {
  const { t } = useTranslation();
  const { broadcast, incident } = useServices();
  const { revision, isDelivered } = useStore(incident.store);
  const { isTextLarge } = useTheme();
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
      <MeshWarning />
      <ReplyCards replies={replies} />
      {!isTextLarge && <MessageCard {...revision} />}
      <Column>
        <AddDetailsButton />
      </Column>
      {isDistress && !revision.location && <LocationSwitchRow />}
      {isDistress && <LocationWarning />}
      <DeliveryProgress progress={progress} replyCount={isDistress ? replies.length : null} />
      {/* At a large text size, the message would push the delivery status out of view. */}
      {isTextLarge && <MessageCard {...revision} />}
    </BroadcastScreen>
  );
}

import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { getWireText } from '../../core/message/templates';
import { joinDetails } from '../../i18n/joinDetails';
import { translateMessageText } from '../../i18n/translateMessageText';
import type { ForwardedBroadcast } from '../../services/broadcast/createForwardingService';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useTranslation } from '../../ui/useTranslation';
import { AppScreen } from '../shared/frame/AppScreen';
import { goBack } from '../shared/frame/goBack';
import { MeshWarning } from '../shared/mesh/MeshWarning';
import { MessageCard } from '../shared/message/MessageCard';
import { getMessageIcon } from '../shared/message/templateIcons';
import { useServices } from '../shared/useServices';
import { BroadcastScreen } from './BroadcastScreen';
import { DeliveryProgress } from './DeliveryProgress';

function BroadcastList({ broadcasts }: { broadcasts: readonly ForwardedBroadcast[] }): ReactNode {
  const { t } = useTranslation();
  if (broadcasts.length === 0) return null;
  return (
    <Section title={t('send.alsoForwarding')} gap="none">
      {broadcasts.map(({ id, entry, progress: { acknowledgedPeerCount: count } }) => (
        <ListRow
          key={id}
          icon={getMessageIcon(getWireText(entry))}
          title={translateMessageText(t, getWireText(entry))}
          maxTitleLineCount={2}
          detail={joinDetails(
            entry.senderTag,
            count > 0 ? t('send.steps.stored', { count }) : t('send.noPhoneReached'),
          )}
          onPress={() => router.setParams({ id })}
        />
      ))}
    </Section>
  );
}

/** Shows the forwarded broadcast of the `id` parameter, or the newest one, and lists the others. */
export function ForwardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { forwarding } = useServices();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { broadcasts } = useStore(forwarding.store);
  const selected = id === undefined ? broadcasts.at(-1) : broadcasts.find((broadcast) => broadcast.id === id);
  const otherBroadcasts = broadcasts.filter((broadcast) => broadcast !== selected);
  const title = t('send.forwardingTitle');
  useFocusEffect(forwarding.observeProgress);

  if (!selected) {
    return (
      <AppScreen
        title={title}
        ownActivity="forwarding"
        actions={<Button label={t('common.done')} onPress={goBack} />}
      >
        <EmptyState icon={CircleStop} title={t('send.stoppedTitle')} body={t('send.notForwardingBody')} />
        <BroadcastList broadcasts={otherBroadcasts} />
      </AppScreen>
    );
  }

  const { entry, progress } = selected;
  // The mesh forwards the signed packet, which lacks an unconfirmed location.
  const isLocationSent = entry.kind === 'distress' && !entry.location?.isUnconfirmed;

  function stopForwarding(): void {
    forwarding.stopForwarding(entry.id);
    goBack();
  }

  return (
    <BroadcastScreen title={title} activity="forwarding" progress={progress} onStop={stopForwarding}>
      <MessageCard {...entry} text={getWireText(entry)} location={isLocationSent ? entry.location : null} />
      <MeshWarning />
      <DeliveryProgress progress={progress} replyCount={null} />
      <BroadcastList broadcasts={otherBroadcasts} />
    </BroadcastScreen>
  );
}

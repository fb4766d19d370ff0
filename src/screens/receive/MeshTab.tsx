import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { StatusLabel } from '../../ui/StatusLabel';
import { Text } from '../../ui/Text';
import { MeshLimitNote } from '../shared/MeshLimitNote';
import { PeerCount } from '../shared/PeerCount';
import { useMeshStatus } from '../shared/useMeshStatus';
import { useServices } from '../shared/useServices';

export function MeshTab(): ReactNode {
  const { t } = useTranslation();
  const { isRunning, peerCount, title, body } = useMeshStatus();
  const relayedMessageCount = useStore(useServices().mesh.store, (state) => state.relayedMessageCount);
  if (!isRunning) return <EmptyState icon={Waypoints} title={title} body={body} />;

  return (
    <>
      <Card isFlexible>
        <StatusLabel text={t('receive.listening')} />
        <PeerCount
          count={peerCount}
          title={peerCount > 0 ? t('receive.phonesInRange', { count: peerCount }) : title}
          detail={relayedMessageCount > 0 ? t('receive.carrying', { count: relayedMessageCount }) : undefined}
        />
        <Text variant="detail" tone="secondary">
          {body}
        </Text>
      </Card>
      <MeshLimitNote />
    </>
  );
}

export function MeshActions(): ReactNode {
  const { t } = useTranslation();
  const { action } = useMeshStatus();
  if (action) return <Button variant="primary" {...action} />;
  return <Button icon={Inbox} label={t('receive.openInbox')} onPress={() => router.dismissTo('/inbox')} />;
}

import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { TransportStatus } from '../../services/mesh/createTransportSupervisor';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { StatusLabel } from '../../ui/StatusLabel';
import { Text } from '../../ui/Text';
import { useTranslation } from '../../ui/useTranslation';
import { MeshLimitNote } from '../shared/mesh/MeshLimitNote';
import { MeshWarning } from '../shared/mesh/MeshWarning';
import { useMeshStatus } from '../shared/mesh/useMeshStatus';
import { useServices } from '../shared/useServices';
import { MeshDiagram } from './MeshDiagram';
import { usePlatformLeaseWhileVisible } from './usePlatformLeaseWhileVisible';

function MeshDetails(): ReactNode {
  const { t } = useTranslation();
  const { mesh, platform } = useServices();
  const state = useStore(mesh.store);

  function describeTransport(status: TransportStatus, peerCount: number): string {
    if (peerCount > 0) return t('receive.linkedPhones', { count: peerCount });
    if (status === 'running' || status === 'starting') return t('receive.transportStates.on');
    if (status === 'permission-refused') return t('receive.transportStates.refused');
    const isUnavailable = status === 'unsupported' || status === 'failed';
    return t(isUnavailable ? 'receive.transportStates.unavailable' : 'receive.transportStates.off');
  }

  return (
    <Column>
      <DetailRow
        label={t('receive.bluetooth')}
        value={describeTransport(state.bluetoothStatus, state.bluetoothPeerCount)}
      />
      <DetailRow
        label={t(`receive.platformTransport.${platform}`)}
        value={describeTransport(state.platformStatus, state.platformPeerCount)}
      />
      {state.relayedMessageCount > 0 && (
        <DetailRow
          label={t('receive.carrying')}
          value={t('receive.messages', { count: state.relayedMessageCount })}
        />
      )}
    </Column>
  );
}

export function MeshTab(): ReactNode {
  const { t } = useTranslation();
  const { isRunning, peerCount, title, body } = useMeshStatus();
  usePlatformLeaseWhileVisible();
  if (!isRunning) return <EmptyState icon={Waypoints} title={title} body={body} />;

  return (
    <>
      <MeshWarning />
      <Card isFlexible>
        <StatusLabel text={t('receive.listening')} />
        <Column gap="lg" justify="center" isFlexible>
          <MeshDiagram peerCount={peerCount} />
          <Column gap="xs">
            <Text variant="title" align="center" isHeading>
              {title}
            </Text>
            <Text variant="detail" tone="secondary" align="center">
              {body}
            </Text>
          </Column>
        </Column>
      </Card>
      <MeshDetails />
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

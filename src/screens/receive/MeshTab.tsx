import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { StatusDot } from '../../ui/StatusDot';
import { Text } from '../../ui/Text';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { useMeshStatus } from '../shared/useMeshStatus';
import { useServices } from '../shared/useServices';

export function MeshTab(): ReactNode {
  const { t } = useTranslation();
  const { isRunning, peerCount, title, body } = useMeshStatus();
  const relayedMessageCount = useStore(useServices().mesh.store, (state) => state.relayedMessageCount);
  const isCompactHeight = useIsCompactHeight();
  if (!isRunning) return <EmptyState icon={Waypoints} title={title} body={body} />;

  return (
    <>
      <Card isFlexible>
        <Row gap="sm">
          <StatusDot />
          <Text variant="label" tone="secondary">
            {t('receive.listening')}
          </Text>
        </Row>
        <Column align="center" justify="center" isFlexible>
          <Text variant={isCompactHeight ? 'display' : 'hero'} tone={peerCount > 0 ? 'accent' : 'secondary'}>
            {peerCount}
          </Text>
          <Text variant={isCompactHeight ? 'title' : 'headline'} align="center">
            {peerCount > 0 ? t('receive.phonesInRange', { count: peerCount }) : title}
          </Text>
          {relayedMessageCount > 0 && (
            <Text variant="detail" tone="secondary" align="center">
              {t('receive.carrying', { count: relayedMessageCount })}
            </Text>
          )}
        </Column>
        <Text variant="detail" tone="secondary">
          {body}
        </Text>
      </Card>
      <Callout text={t('mesh.platformLimit')} />
    </>
  );
}

export function MeshActions(): ReactNode {
  const { t } = useTranslation();
  const { action } = useMeshStatus();
  if (action) return <Button variant="primary" {...action} />;
  return <Button icon={Inbox} label={t('receive.openInbox')} onPress={() => router.dismissTo('/inbox')} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { goBack } from '../shared/goBack';
import { useServices } from '../shared/useServices';
import { BroadcastLayout } from './BroadcastLayout';

export function ForwardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { broadcast } = useServices();
  const forwardedBroadcast = useStore(broadcast.store, (state) => state.forwardedBroadcast);

  function stopForwarding(): void {
    broadcast.stopForwarding();
    goBack();
  }

  return (
    <BroadcastLayout
      title={t('send.forwardingTitle')}
      activity="forwarding"
      broadcast={forwardedBroadcast}
      onStop={stopForwarding}
    />
  );
}

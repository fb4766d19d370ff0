import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isSafeText } from '../../core/message/templates';
import { Callout } from '../../ui/Callout';
import { MeshWarning } from '../shared/MeshWarning';
import { useServices } from '../shared/useServices';

/** Says whether a running "Safe" has left the phone, so that the user can wait for that before deleting. */
export function SafeDelivery(): ReactNode {
  const { t } = useTranslation();
  const peerCount = useStore(useServices().broadcast.store, ({ activeBroadcast }) =>
    activeBroadcast && isSafeText(activeBroadcast.text) ? activeBroadcast.acknowledgedPeerCount : null,
  );
  if (peerCount === null) return null;
  if (peerCount > 0) {
    const title = t('settings.erase.safeReached', { count: peerCount });
    return <Callout icon={CircleCheck} title={title} text={t('settings.erase.safeReachedBody')} />;
  }
  return (
    <>
      <Callout
        isWarning
        title={t('settings.erase.safeWaitingTitle')}
        text={t('settings.erase.safeWaitingBody')}
      />
      <MeshWarning />
    </>
  );
}

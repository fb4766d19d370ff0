import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Callout } from '../../ui/Callout';
import { useTranslation } from '../../ui/useTranslation';
import { MeshWarning } from '../shared/mesh/MeshWarning';
import { useObservedBroadcast } from '../shared/mesh/useObservedBroadcast';
import { useServices } from '../shared/useServices';

/** Shows whether a peer acknowledged the running "Safe", so that the user can wait for that before deleting. */
export function SafeDelivery(): ReactNode {
  const { t } = useTranslation();
  const { incident } = useServices();
  const isSafe = useStore(incident.store, (state) => state.revision?.kind === 'safe');
  const peerCount = useObservedBroadcast()?.acknowledgedPeerCount;
  if (!isSafe || peerCount === undefined) return null;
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

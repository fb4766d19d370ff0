import CircleCheck from 'lucide-react-native/icons/circle-check';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isSafeText, TEMPLATE_TEXTS } from '../../core/message/templates';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { EmptyState } from '../../ui/EmptyState';
import { AppScreen } from '../shared/AppScreen';
import { MeshWarning } from '../shared/MeshWarning';
import { useServices } from '../shared/useServices';

/** Precedes the deletion while a call for help is open, because deleting destroys the key that signs "Safe". */
export function SafeOffer({ onSkip }: { onSkip: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sender } = useServices();

  function sendSafe(): void {
    sender.sendMessage('mesh', TEMPLATE_TEXTS.safe);
  }

  return (
    <AppScreen
      title={t('settings.erase.title')}
      actions={
        <>
          <Button label={t('settings.erase.skipSafe')} onPress={onSkip} />
          <Button variant="primary" label={t('settings.erase.sendSafe')} onPress={sendSafe} />
        </>
      }
    >
      <EmptyState icon={Siren} title={t('settings.erase.openTitle')} body={t('settings.erase.openBody')} />
    </AppScreen>
  );
}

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

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isSafeText } from '../../core/message/templates';
import { getOwnBroadcast } from '../../services/mesh/broadcastSelectors';
import { goBack } from '../shared/goBack';
import { SafeOfferSheet } from '../shared/SafeOfferSheet';
import { useServices } from '../shared/useServices';
import { BroadcastLayout } from './BroadcastLayout';

export function SendingScreen(): ReactNode {
  const { t } = useTranslation();
  const { broadcast } = useServices();
  const ownBroadcast = useStore(broadcast.store, getOwnBroadcast);
  const [isSafeOffered, setIsSafeOffered] = useState(false);

  function stopBroadcast(): void {
    broadcast.stopBroadcast();
    if (ownBroadcast && isSafeText(ownBroadcast.text)) goBack();
    else setIsSafeOffered(true);
  }

  return (
    <>
      <BroadcastLayout
        title={t('send.sendingTitle')}
        activity="broadcast"
        broadcast={ownBroadcast}
        onStop={stopBroadcast}
      />
      {isSafeOffered && <SafeOfferSheet onDecline={goBack} onSent={() => setIsSafeOffered(false)} />}
    </>
  );
}

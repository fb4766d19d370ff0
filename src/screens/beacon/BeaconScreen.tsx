import { router, useIsFocused } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import Radio from 'lucide-react-native/icons/radio';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { needsFullScreen } from '../../services/createBeaconService';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Pair } from '../../ui/layout';
import { LongPressButton } from '../../ui/LongPressButton';
import { AppScreen } from '../shared/AppScreen';
import { CallButton } from '../shared/CallButton';
import { ElapsedTime } from '../shared/ElapsedTime';
import { SafeOfferSheet } from '../shared/SafeOfferSheet';
import { useServices } from '../shared/useServices';
import { BeaconDashboard } from './BeaconDashboard';

function returnHome(): void {
  router.dismissTo('/');
}

/** Hands the display to the signal at the moment that it becomes the light, or that saving battery begins. */
function useFullScreenHandover(): void {
  const isFocused = useIsFocused();
  const isNeeded = useStore(
    useServices().beacon.store,
    ({ session }) => session !== null && needsFullScreen(session),
  );
  const openFullScreen = useEffectEvent(() => {
    if (isFocused) router.navigate('/beacon-signal');
  });

  useEffect(() => {
    if (isNeeded) openFullScreen();
  }, [isNeeded]);
}

export function BeaconScreen(): ReactNode {
  const { t } = useTranslation();
  const { beacon, incident } = useServices();
  const session = useStore(beacon.store, (state) => state.session);
  const [isSafeOffered, setIsSafeOffered] = useState(false);
  useFullScreenHandover();

  function stopBeacon(): void {
    beacon.stopBeacon();
    if (incident.store.getState().hasUnclosedIncident) setIsSafeOffered(true);
    else returnHome();
  }

  if (!session) {
    return (
      <AppScreen
        title={t('beacon.offTitle')}
        actions={<Button label={t('common.backToHome')} onPress={returnHome} />}
      >
        <EmptyState icon={Radio} title={t('beacon.stoppedTitle')} body={t('beacon.stoppedBody')} />
        {isSafeOffered && <SafeOfferSheet onDecline={returnHome} onSent={() => router.replace('/sending')} />}
      </AppScreen>
    );
  }

  return (
    <AppScreen
      title={t('beacon.title')}
      ownActivity="beacon"
      headerAccessory={<ElapsedTime getElapsedMs={(clock) => clock.getUnixMs() - session.startedAt} />}
      actions={
        <>
          <Pair isAlwaysSideBySide>
            <Button icon={QrCode} label={t('beacon.showQr')} onPress={() => router.navigate('/qr')} />
            <CallButton />
          </Pair>
          <LongPressButton icon={Square} label={t('common.holdToStop')} onLongPress={stopBeacon} />
        </>
      }
    >
      <BeaconDashboard session={session} />
    </AppScreen>
  );
}

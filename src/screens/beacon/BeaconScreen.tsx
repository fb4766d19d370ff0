import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import Radio from 'lucide-react-native/icons/radio';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Pair } from '../../ui/layout';
import { LongPressButton } from '../../ui/LongPressButton';
import { useTranslation } from '../../ui/useTranslation';
import { CallButton } from '../shared/call/CallButton';
import { AppScreen } from '../shared/frame/AppScreen';
import { SafePromptSheet } from '../shared/incident/SafePromptSheet';
import { useOpenRevision } from '../shared/incident/useOpenRevision';
import { ElapsedTime } from '../shared/time/ElapsedTime';
import { useServices } from '../shared/useServices';
import { BeaconDashboard } from './BeaconDashboard';
import { useSignalScreenNavigation } from './useSignalScreenNavigation';

function returnHome(): void {
  router.dismissTo('/');
}

export function BeaconScreen(): ReactNode {
  const { t } = useTranslation();
  const { beacon, incident, steadyClock } = useServices();
  const plan = useStore(beacon.store, (state) => state.plan);
  const isScreenLight = useStore(beacon.store, (state) => state.lightStatus === 'screen');
  const revision = useOpenRevision();
  const [isSafeSheetOpen, setIsSafeSheetOpen] = useState(false);
  useSignalScreenNavigation(isScreenLight);
  useSignalScreenNavigation(plan?.isPowerSavingEnabled ?? false);

  function stopBeacon(): void {
    beacon.stopBeacon();
    if (incident.store.getState().hasUnclosedIncident) setIsSafeSheetOpen(true);
    else returnHome();
  }

  if (!plan || !revision) {
    return (
      <AppScreen
        title={t('beacon.offTitle')}
        actions={<Button label={t('common.backToHome')} onPress={returnHome} />}
      >
        <EmptyState icon={Radio} title={t('beacon.stopped')} body={t('beacon.stoppedBody')} />
        {isSafeSheetOpen && (
          <SafePromptSheet onDecline={returnHome} onSent={() => router.replace('/sending')} />
        )}
      </AppScreen>
    );
  }

  return (
    <AppScreen
      title={t('beacon.title')}
      ownActivity="beacon"
      headerAccessory={
        <ElapsedTime getElapsedMs={() => steadyClock.getSteadyMs() - revision.startedAtSteadyMs} />
      }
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
      <BeaconDashboard plan={plan} />
    </AppScreen>
  );
}

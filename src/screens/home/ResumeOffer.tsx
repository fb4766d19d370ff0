import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { translateMessageText } from '../../i18n/translateMessageText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Pair } from '../../ui/layout';
import { RowContent } from '../../ui/RowContent';
import { SafeOfferSheet } from '../shared/SafeOfferSheet';
import { useServices } from '../shared/useServices';

/** Offers to continue the beacon or broadcast that was running when the previous launch ended. */
export function ResumeOffer(): ReactNode {
  const { t } = useTranslation();
  const { beacon, broadcast } = useServices();
  const isBeaconInterrupted = useStore(beacon.store, (state) => state.interruptedStartedAt !== null);
  const interruptedText = useStore(broadcast.store, (state) => state.interruptedBroadcast?.text);
  const [isSafeOffered, setIsSafeOffered] = useState(false);
  // A running beacon has its own switch for a paused broadcast.
  const isBeaconOn = useStore(beacon.store, (state) => state.session !== null);

  function showSafeProgress(): void {
    setIsSafeOffered(false);
    router.navigate('/sending');
  }

  if (isSafeOffered)
    return <SafeOfferSheet onDecline={() => setIsSafeOffered(false)} onSent={showSafeProgress} />;
  if (isBeaconOn || (!isBeaconInterrupted && interruptedText === undefined)) return null;

  function resumeSending(): void {
    if (isBeaconInterrupted) beacon.resumeBeacon();
    else broadcast.resumeBroadcast();
    router.navigate(isBeaconInterrupted ? '/beacon' : '/sending');
  }

  function dismissOffer(): void {
    if (isBeaconInterrupted) beacon.dismissInterruptedBeacon();
    else broadcast.dismissInterruptedBroadcast();
    setIsSafeOffered(broadcast.store.getState().openMessages.length > 0);
  }

  return (
    <Card isHighlighted>
      <RowContent
        icon={RotateCcw}
        title={t(isBeaconInterrupted ? 'home.interruptedBeacon' : 'home.interruptedBroadcast')}
        detail={
          interruptedText === undefined ? t('home.interruptedBody') : translateMessageText(t, interruptedText)
        }
      />
      <Pair>
        <Button label={t('common.dismiss')} onPress={dismissOffer} />
        <Button variant="primary" label={t('home.resume')} onPress={resumeSending} />
      </Pair>
    </Card>
  );
}

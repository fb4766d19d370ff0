import { router } from 'expo-router';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Lock from 'lucide-react-native/icons/lock';
import Maximize from 'lucide-react-native/icons/maximize';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { type BeaconSession, needsFullScreen } from '../../services/createBeaconService';
import { Callout } from '../../ui/Callout';
import { CardRow } from '../../ui/CardRow';
import { Column } from '../../ui/layout';
import { SignalPattern } from '../../ui/SignalPattern';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { LocationCard } from '../shared/LocationCard';
import { LocationSwitchRow } from '../shared/LocationSwitchRow';
import { MeshWarning } from '../shared/MeshWarning';
import { PlaybackWarning } from '../shared/PlaybackWarning';
import { ReplyCards } from '../shared/ReplyCards';
import { useElapsedMsSince } from '../shared/useElapsedMsSince';
import { useOpenRevision } from '../shared/useOpenRevision';
import { useRepliesToOwnMessage } from '../shared/useRepliesToOwnMessage';
import { useServices } from '../shared/useServices';
import { BroadcastRow, LightRow, WhistleRow } from './OutputRows';
import { useBatterySummary } from './useBatterySummary';

const POWER_SAVING_OFFER_PERCENT = 20;

function BeaconPattern({ session }: { session: BeaconSession }): ReactNode {
  const { t } = useTranslation();
  const elapsedMs = useElapsedMsSince(
    session.lightOutput === 'off' ? null : session.patternStartedAtMonotonicMs,
  );
  return (
    <Column align="center">
      <Text variant={useIsCompactHeight() ? 'display' : 'hero'} tone="accent">
        {t('beacon.sos')}
      </Text>
      <SignalPattern pattern={session.lightPattern} elapsedMs={elapsedMs} />
    </Column>
  );
}

export function BeaconDashboard({ session }: { session: BeaconSession }): ReactNode {
  const { t } = useTranslation();
  const { battery, beacon, ports } = useServices();
  const messageId = useOpenRevision()?.id;
  const replies = useRepliesToOwnMessage(messageId);
  const batterySummary = useBatterySummary();
  const isBatteryLow = useStore(
    battery.store,
    ({ levelPercent, isCharging }) =>
      !isCharging && levelPercent !== null && levelPercent <= POWER_SAVING_OFFER_PERCENT,
  );

  return (
    <>
      <BeaconPattern session={session} />
      <ReplyCards replies={replies} />
      {needsFullScreen(session) && (
        <CardRow
          isHighlighted
          icon={Maximize}
          title={t(session.lightOutput === 'screen' ? 'beacon.flashScreen' : 'beacon.dimScreen')}
          onPress={() => router.navigate('/beacon-signal')}
        />
      )}
      {isBatteryLow && !session.isPowerSavingEnabled && (
        <CardRow
          isHighlighted
          icon={BatteryLow}
          title={t('beacon.powerSavingOffer')}
          detail={batterySummary}
          onPress={() => beacon.setPowerSavingEnabled(true)}
        />
      )}
      {replies.length === 0 && <Callout icon={Phone} text={t('beacon.callAdvice')} />}
      <PlaybackWarning />
      <Column>
        <LightRow session={session} />
        <WhistleRow />
        <BroadcastRow />
      </Column>
      {messageId !== undefined && <MeshWarning />}
      <LocationCard />
      <Column>
        <SwitchRow
          icon={BatteryMedium}
          title={t('beacon.powerSaving')}
          detail={[batterySummary, t('beacon.powerSavingDetail')].filter(Boolean).join('\n')}
          isOn={session.isPowerSavingEnabled}
          onChange={beacon.setPowerSavingEnabled}
        />
        <LocationSwitchRow />
      </Column>
      <Callout icon={Lock} text={t(`beacon.whatPauses.${ports.platform}`)} />
    </>
  );
}

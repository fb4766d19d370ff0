import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Maximize from 'lucide-react-native/icons/maximize';
import Moon from 'lucide-react-native/icons/moon';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { BeaconPlan } from '../../services/beacon/beaconState';
import { Callout } from '../../ui/Callout';
import { CardRow } from '../../ui/CardRow';
import { Column } from '../../ui/layout';
import { AddDetailsButton } from '../shared/details/AddDetailsButton';
import { LocationCard } from '../shared/LocationCard';
import { LocationSwitchRow } from '../shared/LocationSwitchRow';
import { MeshLimitNote } from '../shared/MeshLimitNote';
import { MessageCard } from '../shared/MessageCard';
import { useOpenRevision } from '../shared/useOpenRevision';
import { useServices } from '../shared/useServices';
import { LatestReply, ReachSummary } from './BeaconStatus';
import { BroadcastRow, LightRow, PowerSavingRow, WhistleRow } from './OutputRows';
import { ProblemCard } from './ProblemCard';
import { useBeaconProblems } from './useBeaconProblems';
import { useNextSignalText } from './useNextSignalText';

function SignalNowRow(): ReactNode {
  const { t } = useTranslation();
  const { beacon } = useServices();
  const nextSignalText = useNextSignalText();
  if (nextSignalText === null) return null;
  return (
    <CardRow
      icon={Radio}
      title={t('beacon.signalNow')}
      detail={nextSignalText}
      onPress={beacon.restartRhythm}
    />
  );
}

/** The first three parts fit the smallest phone: has anyone got it, is anyone coming, what must be fixed. */
export function BeaconDashboard({ plan }: { plan: BeaconPlan }): ReactNode {
  const { t } = useTranslation();
  const { beacon, ports } = useServices();
  const isScreenLight = useStore(beacon.store, (state) => state.lightStatus === 'screen');
  const revision = useOpenRevision();
  const problems = useBeaconProblems(plan);
  const hasFullScreenRow = (isScreenLight || plan.isPowerSavingEnabled) && problems[0]?.id !== 'screen-light';

  return (
    <>
      <ReachSummary plan={plan} />
      <LatestReply />
      <ProblemCard key={problems.map(({ id }) => id).join()} problems={problems} />
      {hasFullScreenRow && (
        <CardRow
          icon={isScreenLight ? Maximize : Moon}
          title={t(isScreenLight ? 'beacon.flashScreen' : 'beacon.dimScreen')}
          onPress={() => router.navigate('/beacon-signal')}
        />
      )}
      {plan.isPowerSavingEnabled && <SignalNowRow />}
      {revision && <MessageCard {...revision} />}
      <AddDetailsButton />
      <Column>
        <LightRow plan={plan} />
        <WhistleRow plan={plan} />
        <BroadcastRow plan={plan} />
        <PowerSavingRow plan={plan} />
        <LocationSwitchRow />
      </Column>
      <LocationCard />
      <Callout icon={Lock} text={t(`beacon.whatPauses.${ports.platform}`)} />
      {plan.isBroadcastEnabled && <MeshLimitNote />}
    </>
  );
}

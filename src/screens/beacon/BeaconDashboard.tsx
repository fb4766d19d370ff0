import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Maximize from 'lucide-react-native/icons/maximize';
import Moon from 'lucide-react-native/icons/moon';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { BeaconPlan } from '../../services/beacon/beaconState';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Deferred } from '../../ui/Deferred';
import { Column, Pair } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { useTranslation } from '../../ui/useTranslation';
import { DistressSmsButton } from '../shared/call/DistressSmsButton';
import { AddDetailsButton } from '../shared/details/AddDetailsButton';
import { useOpenRevision } from '../shared/incident/useOpenRevision';
import { LocationCard } from '../shared/location/LocationCard';
import { LocationSwitchRow } from '../shared/location/LocationSwitchRow';
import { MeshLimitNote } from '../shared/mesh/MeshLimitNote';
import { MessageCard } from '../shared/message/MessageCard';
import { ReplyCards } from '../shared/message/ReplyCards';
import { useRepliesToOwnMessage } from '../shared/message/useRepliesToOwnMessage';
import { useServices } from '../shared/useServices';
import { DeliverySummary, NoReplyRow } from './BeaconStatus';
import { BroadcastRow, LightRow, PowerSavingRow, WhistleRow } from './OutputRows';
import { ProblemCard } from './ProblemCard';
import { useBeaconProblems } from './useBeaconProblems';

/** The buttons that open `/beacon-signal` and that skip a gap of the power-saving rhythms. */
function SignalActions({
  plan,
  hasFlashProblemCard,
}: {
  plan: BeaconPlan;
  hasFlashProblemCard: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { beacon } = useServices();
  const isScreenLight = useStore(beacon.store, (state) => state.lightStatus === 'screen');
  const screenButton = (
    <Button
      icon={isScreenLight ? Maximize : Moon}
      label={t(isScreenLight ? 'beacon.flashScreen' : 'beacon.dimScreen')}
      onPress={() => router.navigate('/beacon-signal')}
    />
  );
  if (!plan.isPowerSavingEnabled) return isScreenLight && !hasFlashProblemCard && screenButton;
  if (!plan.isLightEnabled && !plan.isWhistleEnabled) return screenButton;
  return (
    <Pair>
      {screenButton}
      <Button icon={Radio} label={t('beacon.signalNow')} onPress={beacon.restartRhythm} />
    </Pair>
  );
}

function BeaconControls({ plan }: { plan: BeaconPlan }): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices();
  const revision = useOpenRevision();
  return (
    <>
      {revision && <MessageCard {...revision} />}
      <Pair>
        <AddDetailsButton />
        <DistressSmsButton />
      </Pair>
      <Column>
        <LightRow plan={plan} />
        <WhistleRow plan={plan} />
        <BroadcastRow plan={plan} />
        <PowerSavingRow plan={plan} />
        <LocationSwitchRow />
      </Column>
      <LocationCard />
      <Callout icon={Lock} text={t(`beacon.whatPauses.${platform}`)} />
      {plan.isBroadcastEnabled && <MeshLimitNote />}
    </>
  );
}

/**
 * The delivery status, the latest reply and the top problem fit the smallest screen together.
 * At a large text size they do not, so the reply and the problem come first.
 */
export function BeaconDashboard({ plan }: { plan: BeaconPlan }): ReactNode {
  const isCompact = useIsCompactLayout();
  const { isTextLarge } = useTheme();
  const revision = useOpenRevision();
  const replies = useRepliesToOwnMessage(revision?.id);
  const problems = useBeaconProblems(plan);
  const deliveryStatus = (
    <>
      <DeliverySummary plan={plan} />
      {replies.length === 0 && <NoReplyRow hasCallAdvice={!isCompact || problems.length === 0} />}
    </>
  );

  return (
    <>
      {!isTextLarge && deliveryStatus}
      {replies.length > 0 && <ReplyCards replies={replies} maxCount={1} />}
      <ProblemCard
        key={problems.map(({ id }) => id).join()}
        problems={problems}
        isBrief={isCompact && replies.length > 0}
      />
      {isTextLarge && deliveryStatus}
      <SignalActions plan={plan} hasFlashProblemCard={problems[0]?.id === 'screen-light'} />
      <Deferred>
        <BeaconControls plan={plan} />
      </Deferred>
    </>
  );
}

import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { describeReply } from '../../i18n/describeAlert';
import { joinDetails } from '../../i18n/joinDetails';
import type { BeaconPlan } from '../../services/beacon/beaconState';
import { describeRunningOutputs } from '../../services/beacon/runningOutputs';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useTranslation } from '../../ui/useTranslation';
import { useOpenRevision } from '../shared/incident/useOpenRevision';
import { useReplies } from '../shared/message/useReplies';
import { useReplyAgeText } from '../shared/message/useReplyAgeText';
import { useServices } from '../shared/useServices';
import { useBatterySummary } from './useBatterySummary';
import { useBeaconProblems } from './useBeaconProblems';
import { useDeliverySummary } from './useDeliverySummary';
import { useNextSignalText } from './useNextSignalText';

function NextSignal(): ReactNode {
  const text = useNextSignalText();
  return (
    text !== null && (
      <Text variant="title" tone="secondary" align="center">
        {text}
      </Text>
    )
  );
}

/** The beacon's state in a few lines, for the dark or flashing screen. */
export function SignalSummary({ plan }: { plan: BeaconPlan }): ReactNode {
  const { t } = useTranslation();
  const { beacon, mesh } = useServices();
  const runningText = describeRunningOutputs(t, useStore(beacon.store), useStore(mesh.store));
  const { acknowledgedPeerCount, label } = useDeliverySummary();
  const reply = useReplies(useOpenRevision()?.id).at(-1);
  const replyAge = useReplyAgeText(reply);
  const problem = useBeaconProblems(plan).find(({ id }) => id !== 'screen-light');
  const batterySummary = useBatterySummary();
  const { isTextLarge } = useTheme();
  // At a large text size the countdown and the battery level take its height.
  const hasRunningText = !(isTextLarge && plan.isPowerSavingEnabled);

  return (
    <Column gap="xs">
      <Text variant="title" align="center" isHeading>
        {acknowledgedPeerCount > 0 ? `${acknowledgedPeerCount} ${label}` : label}
      </Text>
      {reply && (
        <Text weight="bold" tone="accent" align="center">
          {joinDetails(describeReply(t, reply), replyAge)}
        </Text>
      )}
      {plan.isPowerSavingEnabled && <NextSignal />}
      {problem && (
        <Text variant="compact" tone="accent" align="center">
          {problem.title}
        </Text>
      )}
      <Text variant="detail" tone="secondary" align="center">
        {[hasRunningText && runningText, plan.isPowerSavingEnabled && batterySummary]
          .filter(Boolean)
          .join('\n')}
      </Text>
    </Column>
  );
}

import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BEACON_LIGHT_PATTERNS } from '../../core/signal/beaconRhythm';
import type { BeaconPlan } from '../../services/beacon/beaconState';
import { CardRow } from '../../ui/CardRow';
import { Column, Row } from '../../ui/layout';
import { SignalPattern } from '../../ui/SignalPattern';
import { Text } from '../../ui/Text';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { ReplyCards } from '../shared/ReplyCards';
import { useElapsedMsSince } from '../shared/useElapsedMsSince';
import { useOpenRevision } from '../shared/useOpenRevision';
import { useRepliesToOwnMessage } from '../shared/useRepliesToOwnMessage';
import { useServices } from '../shared/useServices';
import { useReach } from './useReach';

/** Answers "has anyone got it?". */
export function ReachSummary({ plan }: { plan: BeaconPlan }): ReactNode {
  const isCompactHeight = useIsCompactHeight();
  const { reachedCount, label, detail } = useReach();
  const isLit = useStore(
    useServices().beacon.store,
    ({ lightStatus }) => lightStatus === 'torch' || lightStatus === 'screen',
  );
  const elapsedMs = useElapsedMsSince(isLit ? plan.rhythmStartedAtMonotonicMs : null);

  return (
    <Column gap={isCompactHeight ? 'xs' : 'sm'}>
      <Row gap="lg">
        <Column>
          <Text
            variant={isCompactHeight ? 'value' : 'display'}
            tone={reachedCount > 0 ? 'accent' : 'secondary'}
          >
            {reachedCount}
          </Text>
        </Column>
        <Column isFlexible>
          <Text variant={isCompactHeight ? 'title' : 'headline'}>{label}</Text>
          <Text variant="detail" tone="secondary">
            {detail}
          </Text>
        </Column>
      </Row>
      <SignalPattern
        pattern={BEACON_LIGHT_PATTERNS[plan.rhythm]}
        size={isCompactHeight ? 'medium' : 'large'}
        elapsedMs={elapsedMs}
      />
    </Column>
  );
}

/** Answers "is anyone coming?" with the newest reply. */
export function LatestReply(): ReactNode {
  const { t } = useTranslation();
  const replies = useRepliesToOwnMessage(useOpenRevision()?.id);
  if (replies.length > 0) return <ReplyCards replies={replies} maxCount={1} />;
  return (
    <CardRow
      icon={Hourglass}
      iconTone="secondary"
      title={t('beacon.noReply')}
      detail={t('beacon.callAdvice')}
    />
  );
}

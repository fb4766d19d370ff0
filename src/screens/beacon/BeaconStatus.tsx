import Hourglass from 'lucide-react-native/icons/hourglass';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { BEACON_LIGHT_PATTERNS } from '../../core/signal/beaconRhythm';
import type { BeaconPlan } from '../../services/beacon/beaconState';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { RowContent } from '../../ui/RowContent';
import { SignalPattern } from '../../ui/SignalPattern';
import { Text } from '../../ui/Text';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { useTranslation } from '../../ui/useTranslation';
import { useElapsedMsSince } from '../shared/time/useElapsedMsSince';
import { useServices } from '../shared/useServices';
import { useDeliverySummary } from './useDeliverySummary';

/** Shows the acknowledged peer count of the running broadcast. */
export function DeliverySummary({ plan }: { plan: BeaconPlan }): ReactNode {
  const isCompactHeight = useIsCompactHeight();
  const { acknowledgedPeerCount, label, detail } = useDeliverySummary();
  const isLit = useStore(
    useServices().beacon.store,
    ({ lightStatus }) => lightStatus === 'torch' || lightStatus === 'screen',
  );
  const elapsedMs = useElapsedMsSince(isLit ? plan.rhythmStartedAtMonotonicMs : null);

  return (
    <Column gap={isCompactHeight ? 'sm' : 'md'}>
      <Row gap="md">
        {acknowledgedPeerCount > 0 ? (
          <Column>
            <Text variant={isCompactHeight ? 'value' : 'display'} tone="accent">
              {acknowledgedPeerCount}
            </Text>
          </Column>
        ) : (
          <Icon icon={Waypoints} size={isCompactHeight ? 'medium' : 'huge'} tone="secondary" />
        )}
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

export function NoReplyRow({ hasCallAdvice }: { hasCallAdvice: boolean }): ReactNode {
  const { t } = useTranslation();
  const detail = hasCallAdvice ? t('beacon.callAdvice') : undefined;
  return <RowContent icon={Hourglass} iconTone="secondary" title={t('beacon.noReply')} detail={detail} />;
}

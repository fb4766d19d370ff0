import type { ReactNode } from 'react';
import { clamp, useDerivedValue } from 'react-native-reanimated';
import { REPEAT_INTERVAL_MS } from '../../core/mesh/relayRules';
import { SECOND_MS } from '../../core/time';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useTranslation } from '../../ui/useTranslation';
import { useClockValue } from '../shared/time/useClockValue';
import { useElapsedMsSince } from '../shared/time/useElapsedMsSince';

export function RepeatCountdown({ nextRepeatAtMonotonicMs }: { nextRepeatAtMonotonicMs: number }): ReactNode {
  const { t } = useTranslation();
  const elapsedMs = useElapsedMsSince(nextRepeatAtMonotonicMs - REPEAT_INTERVAL_MS);
  const progress = useDerivedValue(() => clamp(elapsedMs.get() / REPEAT_INTERVAL_MS, 0, 1));
  const seconds = useClockValue((clock) =>
    Math.max(0, Math.round((nextRepeatAtMonotonicMs - clock.getMonotonicMs()) / SECOND_MS)),
  );

  return (
    <Column gap="sm">
      <Row gap="sm" justify="between">
        <Text variant="detail" tone="secondary">
          {t('send.sendsAgain')}
        </Text>
        <Text variant="detail" tone="secondary">
          {t('send.seconds', { count: seconds })}
        </Text>
      </Row>
      <ProgressBar progress={progress} />
    </Column>
  );
}

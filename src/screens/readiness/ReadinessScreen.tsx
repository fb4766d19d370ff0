import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useTranslation } from '../../ui/useTranslation';
import { AppScreen } from '../shared/frame/AppScreen';
import { useReadinessChecks } from '../shared/readiness/useReadinessChecks';
import { CheckRow } from './CheckRow';
import { HardwareTests } from './HardwareTests';

export function ReadinessScreen(): ReactNode {
  const { t } = useTranslation();
  const checks = useReadinessChecks();
  const readyCount = checks.filter(({ isReady }) => isReady).length;
  const isEveryCheckReady = readyCount === checks.length;

  return (
    <AppScreen title={t('readiness.title')}>
      <Card isHighlighted={isEveryCheckReady}>
        <Text variant="headline" isHeading>
          {t('readiness.count', { readyCount, total: checks.length })}
        </Text>
        <ProgressBar progress={readyCount / checks.length} />
        <Text variant="detail" tone="secondary">
          {t(isEveryCheckReady ? 'readiness.allReady' : 'readiness.body')}
        </Text>
      </Card>
      <Column gap="xl">
        <Column>
          {checks.map((check) => (
            <CheckRow key={check.id} check={check} />
          ))}
        </Column>
        <HardwareTests />
      </Column>
    </AppScreen>
  );
}

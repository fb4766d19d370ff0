import type { ReactNode } from 'react';
import { Column, Row } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { useTranslation } from '../../../ui/useTranslation';

/** `progress` is from 0 to 1, or null while there is nothing to measure. */
export function LabelledProgress({ label, progress }: { label: string; progress: number | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row gap="sm" justify="between">
        <Text variant="detail" weight="bold" tone={progress === null ? 'secondary' : 'primary'}>
          {label}
        </Text>
        {progress !== null && (
          <Column>
            <Text variant="detail" tone="secondary">
              {t('common.percent', { value: Math.round(progress * 100) })}
            </Text>
          </Column>
        )}
      </Row>
      <ProgressBar progress={progress ?? 0} />
    </Column>
  );
}

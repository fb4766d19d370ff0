import type { ReactNode } from 'react';
import type { CprMode } from '../../core/signal/cpr';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { useTranslation } from '../../ui/useTranslation';
import { HandPositionDrawing } from './HandPositionDrawing';

export function CprInstructions({ mode }: { mode: CprMode }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const Heading = useTheme().isTextLarge ? Column : Row;

  return (
    <Column isFlexible justify="center" gap={isCompact ? 'md' : 'lg'}>
      <Heading gap="md" align="center" justify="between">
        <Text variant={isCompact ? 'title' : 'headline'} isHeading>
          {t('cpr.when')}
        </Text>
        <HandPositionDrawing size={isCompact ? 96 : 144} />
      </Heading>
      {(['call', 'position', mode] as const).map((name, index) => (
        <Row key={name} gap="md" align="start">
          <Column>
            <Text variant="title" tone="accent">
              {index + 1}
            </Text>
          </Column>
          <Column isFlexible>
            <Text variant="title">{t(`cpr.steps.${name}.title`)}</Text>
            <Text tone="secondary">{t(`cpr.steps.${name}.detail`)}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { StatusLabel } from '../../ui/StatusLabel';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { LabelledProgress } from '../shared/LabelledProgress';
import { useServices } from '../shared/useServices';

export function TransmissionCard({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const { isPlaying, progress, completedCount } = useStore(useServices().acousticSender.store);
  const { isTextLarge } = useTheme();
  const idleStatus = completedCount > 0 ? 'finished' : 'stopped';

  return (
    <Card isFlexible isHighlighted={isPlaying}>
      <StatusLabel text={t(`acoustic.statuses.${isPlaying ? 'playing' : idleStatus}`)} isActive={isPlaying} />
      <Column justify="center" gap="sm" isFlexible>
        <Text variant={isTextLarge ? 'title' : 'headline'} align="center">
          {text}
        </Text>
        <Text variant="detail" tone="secondary" align="center">
          {t('acoustic.exactText')}
        </Text>
      </Column>
      <LabelledProgress
        label={
          completedCount > 0 ? t('acoustic.playedCount', { count: completedCount }) : t('acoustic.progress')
        }
        progress={progress}
      />
    </Card>
  );
}

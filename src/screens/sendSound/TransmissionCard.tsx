import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { TransmissionPlan } from '../../core/acoustic/planTransmission';
import { Card } from '../../ui/Card';
import { StatusLabel } from '../../ui/StatusLabel';
import { useTranslation } from '../../ui/useTranslation';
import { LabelledProgress } from '../shared/signal/LabelledProgress';
import { useServices } from '../shared/useServices';
import { MessagePreview } from './MessagePreview';
import { ToneChart } from './ToneChart';

export function TransmissionCard({ message }: { message: TransmissionPlan }): ReactNode {
  const { t } = useTranslation();
  const { isPlaying, progress, completedCount } = useStore(useServices().acousticSender.store);
  const idleStatus = completedCount > 0 ? 'finished' : 'stopped';

  return (
    <Card isFlexible isHighlighted={isPlaying}>
      <StatusLabel text={t(`acoustic.statuses.${isPlaying ? 'playing' : idleStatus}`)} isActive={isPlaying} />
      <MessagePreview plan={message} />
      <ToneChart frames={message.frames} progress={progress} />
      <LabelledProgress
        label={
          completedCount > 0 ? t('acoustic.playedCount', { count: completedCount }) : t('acoustic.progress')
        }
        progress={progress}
      />
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { getSignalPattern } from '../../core/signal/soundSignal';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { SignalPattern } from '../../ui/SignalPattern';
import { StatusLabel } from '../../ui/StatusLabel';
import { Text } from '../../ui/Text';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { useTranslation } from '../../ui/useTranslation';
import { usePlaybackElapsedMs } from '../shared/signal/usePlaybackElapsedMs';
import { useFormatter } from '../shared/useFormatter';
import { useServices } from '../shared/useServices';
import { Pendulum } from './Pendulum';
import type { PracticeKind } from './practiceKinds';
import { ToneWave } from './ToneWave';

const DRAWN_BEAT_COUNT = 4;

interface Props {
  kind: PracticeKind;
  value: number;
  isPlaying: boolean;
}

export function ValueDisplay({ kind, value, isPlaying }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isCompactHeight = useIsCompactHeight();
  const sessionStatus = useStore(useServices().sound.store, (state) => state.session?.status);
  const status = isPlaying && sessionStatus ? sessionStatus : 'stopped';
  const elapsedMs = usePlaybackElapsedMs();

  return (
    <Card isFlexible isHighlighted={isPlaying}>
      <StatusLabel
        text={t(`sounds.statuses.${status}`)}
        isActive={status === 'playing'}
        tone={isPlaying ? 'accent' : 'secondary'}
      />
      <Row justify="center" gap="sm">
        <Text variant={isCompactHeight ? 'value' : 'display'}>{formatNumber(value)}</Text>
        <Text variant="title" tone="secondary">
          {t(`sounds.practice.${kind}.unit`)}
        </Text>
      </Row>
      {kind === 'metronome' && !isCompactHeight && (
        <Pendulum tempoBpm={value} isPlaying={status === 'playing'} elapsedMs={elapsedMs} />
      )}
      {kind === 'tone' ? (
        <ToneWave frequencyHz={value} isMuted={!isPlaying} />
      ) : (
        <SignalPattern
          pattern={getSignalPattern({ kind, tempoBpm: value })}
          periodCount={DRAWN_BEAT_COUNT}
          size="huge"
          isMuted={!isPlaying}
          elapsedMs={isPlaying ? elapsedMs : undefined}
        />
      )}
    </Card>
  );
}

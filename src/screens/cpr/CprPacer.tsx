import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { CprMode } from '../../core/signal/cpr';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { PlaybackWarning } from '../shared/PlaybackWarning';
import { useServices } from '../shared/useServices';
import { BeatRing } from './BeatRing';
import { useCprBeat } from './useCprBeat';

export function CprPacer({ mode }: { mode: CprMode }): ReactNode {
  const { t } = useTranslation();
  const isCompactHeight = useIsCompactHeight();
  const isAudible = useStore(
    useServices().audio.store,
    ({ playbackStatus, volumeStatus }) =>
      playbackStatus === 'starting' || (playbackStatus === 'playing' && (volumeStatus ?? 'full') === 'full'),
  );
  const { phase, pulse } = useCprBeat(mode);
  const { beatNumber, breathNumber, roundNumber } = phase;
  const instruction = breathNumber === null ? 'push' : 'breathe';
  const beatCaption = mode === '30:2' ? t('cpr.round', { roundNumber }) : t('cpr.keepGoing');

  return (
    <>
      <BeatRing
        filledTickCount={beatNumber}
        value={breathNumber ?? beatNumber}
        caption={breathNumber === null ? beatCaption : t('cpr.breath', { breathNumber })}
        isPaused={breathNumber !== null}
        pulse={pulse}
      />
      <Column gap="xs">
        <Text variant={isCompactHeight ? 'title' : 'headline'} align="center" isHeading>
          {t(`cpr.${instruction}.title`)}
        </Text>
        {/* A short phone has room for either the detail or the playback warning. */}
        {(isAudible || !isCompactHeight) && (
          <Text variant={isCompactHeight ? 'detail' : 'body'} tone="secondary" align="center">
            {t(`cpr.${instruction}.detail`)}
          </Text>
        )}
      </Column>
      <PlaybackWarning />
    </>
  );
}

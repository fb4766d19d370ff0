import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { CprMode } from '../../core/signal/cpr';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { PlaybackWarning } from '../shared/PlaybackWarning';
import { useServices } from '../shared/useServices';
import { BeatRing } from './BeatRing';
import { useCprBeat } from './useCprBeat';

export function CprPacer({ mode }: { mode: CprMode }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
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
      <View style={[styles.instruction, !isCompact && styles.spacious]}>
        <Text variant={isCompact ? 'title' : 'headline'} align="center" isHeading>
          {t(`cpr.${instruction}.title`)}
        </Text>
        {/* A compact layout has room for either the detail or the playback warning. */}
        {(isAudible || !isCompact) && (
          <Text variant={isCompact ? 'detail' : 'body'} tone="secondary" align="center">
            {t(`cpr.${instruction}.detail`)}
          </Text>
        )}
      </View>
      <PlaybackWarning />
    </>
  );
}

const styles = StyleSheet.create({
  instruction: { gap: spacing.xs },
  spacious: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

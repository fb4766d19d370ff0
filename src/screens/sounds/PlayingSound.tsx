import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getDrawnPeriodCount, getRemainingGapMs, type Pattern } from '../../core/signal/pattern';
import { SECOND_MS } from '../../core/time';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { SignalPattern } from '../../ui/SignalPattern';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radii, sizes } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';
import { usePlaybackElapsedMs } from '../shared/signal/usePlaybackElapsedMs';
import { useClockValue } from '../shared/time/useClockValue';
import { useServices } from '../shared/useServices';

/** A longer silence shows a countdown, so that the user does not mistake it for a failure. */
const MAX_UNEXPLAINED_GAP_MS = 2500;

function useStatusText(pattern: Pattern): string {
  const { t } = useTranslation();
  const { audio, sound } = useServices();
  const status = useStore(sound.store, (state) => state.session?.status ?? 'starting');
  const isVolumeFull = useStore(audio.store, (state) => state.volumeStatus === 'full');
  return useClockValue(() => {
    if (status !== 'playing') return t(`sounds.statuses.${status}`);
    const gapMs = getRemainingGapMs(pattern, sound.getElapsedMs());
    if (gapMs > MAX_UNEXPLAINED_GAP_MS)
      return t('sounds.listening', { seconds: Math.round(gapMs / SECOND_MS) });
    return t(isVolumeFull ? 'sounds.statuses.fullVolume' : 'sounds.statuses.playing');
  });
}

export function PlayingSound({ title, pattern }: { title: string; pattern: Pattern }): ReactNode {
  const { accentColor } = useTheme();
  const statusText = useStatusText(pattern);
  const elapsedMs = usePlaybackElapsedMs();
  return (
    <>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="title">{title}</Text>
          <Text variant="detail" tone="accent">
            {statusText}
          </Text>
        </Column>
        <View style={[styles.stopIcon, { backgroundColor: accentColor }]}>
          <Icon icon={Square} tone="onFill" />
        </View>
      </Row>
      <SignalPattern pattern={pattern} periodCount={getDrawnPeriodCount(pattern)} elapsedMs={elapsedMs} />
    </>
  );
}

const styles = StyleSheet.create({
  stopIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});

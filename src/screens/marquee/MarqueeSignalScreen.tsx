import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { LongPressArea } from '../../ui/LongPressArea';
import { ScrollingText } from '../../ui/ScrollingText';
import { useTheme } from '../../ui/theme';
import { useTranslation } from '../../ui/useTranslation';
import { FullScreen } from '../shared/frame/FullScreen';
import { StopHint } from '../shared/signal/StopHint';
import { useSignalLifetime } from '../shared/signal/useSignalLifetime';
import { useElapsedMsSince } from '../shared/time/useElapsedMsSince';
import { useServices } from '../shared/useServices';

const HINT_HEIGHTS = { regular: 44, largeText: 60 };

/** The app is locked to portrait, so the content is rotated onto the long axis of the display. */
export function MarqueeSignalScreen(): ReactNode {
  const { t } = useTranslation();
  const { clock, marquee } = useServices();
  const { isTextLarge } = useTheme();
  const windowSize = useWindowDimensions();
  const session = useStore(marquee.store, (state) => state.session);
  const [startedAtMonotonicMs] = useState(clock.getMonotonicMs);
  const elapsedMs = useElapsedMsSince(startedAtMonotonicMs);
  useSignalLifetime(session !== null, marquee.stopMarquee);
  if (!session) return null;

  const width = Math.max(windowSize.width, windowSize.height);
  const height = Math.min(windowSize.width, windowSize.height);
  const textHeight = height - (isTextLarge ? HINT_HEIGHTS.largeText : HINT_HEIGHTS.regular);

  return (
    <FullScreen>
      <LongPressArea
        label={`${t('common.holdToStop')}, ${session.text}`}
        onLongPress={marquee.stopMarquee}
        style={styles.area}
      >
        {(progress) => (
          <View style={[{ width, height }, windowSize.height > windowSize.width && styles.rotated]}>
            <ScrollingText {...session} width={width} height={textHeight} elapsedMs={elapsedMs} />
            <StopHint progress={progress} />
          </View>
        )}
      </LongPressArea>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  rotated: { transform: [{ rotate: '90deg' }] },
});

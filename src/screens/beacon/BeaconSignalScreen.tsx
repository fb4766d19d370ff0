import { useFocusEffect } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { needsFullScreen } from '../../services/beacon/beaconState';
import { Button } from '../../ui/Button';
import { LongPressArea } from '../../ui/LongPressArea';
import { useTheme } from '../../ui/theme';
import { colors, radii, sizes, spacing } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';
import { FullScreen } from '../shared/frame/FullScreen';
import { goBack } from '../shared/frame/goBack';
import { FlashSurface } from '../shared/signal/FlashSurface';
import { StopHint } from '../shared/signal/StopHint';
import { useDisplayLock } from '../shared/signal/useDisplayLock';
import { useScreenLight } from '../shared/signal/useScreenLight';
import { useServices } from '../shared/useServices';
import { SignalSummary } from './SignalSummary';

/** Includes the margins. Large text wraps onto a second line. */
const HINT_HEIGHTS = { normal: 72, large: 112 };

/** The beacon's display during power saving or as the torch's fallback: dark, or flashing the light pattern. */
export function BeaconSignalScreen(): ReactNode {
  const { t } = useTranslation();
  const { beacon } = useServices();
  const insets = useSafeAreaInsets();
  const hintHeight = useTheme().isTextLarge ? HINT_HEIGHTS.large : HINT_HEIGHTS.normal;
  const plan = useStore(beacon.store, (state) => state.plan);
  const isNeeded = useStore(beacon.store, needsFullScreen);
  const screenLight = useScreenLight();
  // While the screen flashes, the light output's `bright` lock takes precedence.
  useDisplayLock('dim');
  useFocusEffect(
    useCallback(() => {
      if (!isNeeded) goBack();
    }, [isNeeded]),
  );
  const canSignalNow = plan?.isPowerSavingEnabled && (plan.isLightEnabled || plan.isWhistleEnabled);

  return (
    <FullScreen>
      <LongPressArea
        label={t('beacon.holdForControls')}
        onLongPress={goBack}
        style={[styles.area, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {(progress) => (
          <>
            {screenLight && <FlashSurface {...screenLight} color={colors.white} />}
            <StopHint progress={progress} label={t('beacon.holdForControls')} />
          </>
        )}
      </LongPressArea>
      {/* Outside the long-press area, whose label would hide its content from a screen reader. */}
      <View style={[styles.overlay, { top: insets.top, bottom: insets.bottom + hintHeight }]}>
        <View style={[styles.panel, styles.summary]}>{plan && <SignalSummary plan={plan} />}</View>
        {canSignalNow && (
          <View style={styles.panel}>
            <Button icon={Radio} label={t('beacon.signalNow')} onPress={beacon.restartRhythm} />
          </View>
        )}
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: sizes.screenMargin },
  overlay: {
    position: 'absolute',
    start: sizes.screenMargin,
    end: sizes.screenMargin,
    justifyContent: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  panel: { borderRadius: radii.card, backgroundColor: colors.background },
  summary: { flexShrink: 1, overflow: 'hidden', padding: spacing.md, pointerEvents: 'none' },
});

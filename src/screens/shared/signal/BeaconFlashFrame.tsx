import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { isPatternOn } from '../../../core/signal/pattern';
import { colors, spacing } from '../../../ui/tokens';
import { useElapsedMsSince } from '../time/useElapsedMsSince';
import { type ScreenLight, useScreenLight } from './useScreenLight';

function FlashFrame({ pattern, startedAtMonotonicMs }: ScreenLight): ReactNode {
  const elapsedMs = useElapsedMsSince(startedAtMonotonicMs);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: isPatternOn(pattern, elapsedMs.get()) ? 1 : 0 }));
  return (
    <Animated.View testID="flash-frame" style={[StyleSheet.absoluteFill, styles.frame, animatedStyle]} />
  );
}

/** Flashes the margin of every screen while the screen is the beacon's light, so that navigating never ends it. */
export function BeaconFlashFrame(): ReactNode {
  const screenLight = useScreenLight();
  const isWholeScreenFlashing = usePathname() === '/beacon-signal';
  return screenLight && !isWholeScreenFlashing && <FlashFrame {...screenLight} />;
}

const styles = StyleSheet.create({
  frame: { borderWidth: spacing.md, borderColor: colors.white, pointerEvents: 'none' },
});

import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from './theme';
import { motionDurationsMs, spacing } from './tokens';

/** Animates its children upwards to their layout position on mount. They are visible from the first frame. */
export function SlideIn({ children }: { children: ReactNode }): ReactNode {
  const { isMotionReduced } = useTheme();
  const offsetY = useSharedValue<number>(isMotionReduced ? 0 : spacing.xl);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withTiming(0, { duration: motionDurationsMs.transition })), [offsetY]);

  return <Animated.View style={[styles.container, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
});

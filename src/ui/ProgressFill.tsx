import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

interface Props {
  /** From 0 to 1. */
  progress: DerivedValue<number>;
  color: string;
}

/** Fills its parent from the left on the UI thread. The parent clips it with `overflow: 'hidden'`. */
export function ProgressFill({ progress, color }: Props): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.fill, { backgroundColor: color }, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { transformOrigin: 'left' },
});

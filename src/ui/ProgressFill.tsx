import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useIsRightToLeft } from './Direction';

interface Props {
  /** From 0 to 1. */
  progress: DerivedValue<number>;
  color: string;
}

/** Fills its parent from its start edge on the UI thread. The parent clips it with `overflow: 'hidden'`. */
export function ProgressFill({ progress, color }: Props): ReactNode {
  const transformOrigin = useIsRightToLeft() ? 'right' : 'left';
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: color, transformOrigin }, animatedStyle]}
    />
  );
}

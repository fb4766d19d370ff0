import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { isPatternOn, type Pattern } from '../../../core/signal/pattern';
import { useElapsedMsSince } from '../time/useElapsedMsSince';

interface Props {
  pattern: Pattern;
  startedAtMonotonicMs: number;
  color: string;
}

/** Fills its parent with light that follows `pattern` on the UI thread, with no render per flash. */
export function FlashSurface({ pattern, startedAtMonotonicMs, color }: Props): ReactNode {
  const elapsedMs = useElapsedMsSince(startedAtMonotonicMs);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: isPatternOn(pattern, elapsedMs.get()) ? 1 : 0 }));
  return (
    <Animated.View
      testID="flash-surface"
      style={[StyleSheet.absoluteFill, { backgroundColor: color }, animatedStyle]}
    />
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { clampToRange } from '../../core/numberRange';
import { METRONOME_TEMPO_RANGE_BPM } from '../../core/signal/toneRanges';
import { MINUTE_MS } from '../../core/time';
import { useTheme } from '../../ui/theme';
import { colors, radii } from '../../ui/tokens';

const MAX_ANGLE_DEGREES = 28;
/** The distance of the weight from the tip of the arm, at the slowest and at the fastest tempo. */
const WEIGHT_OFFSET_PERCENT = { min: 4, max: 64 };

interface Props {
  tempoBpm: number;
  isPlaying: boolean;
  elapsedMs: SharedValue<number>;
}

/** A metronome's arm, which reverses on each beat. It takes the free height. */
export function Pendulum({ tempoBpm, isPlaying, elapsedMs }: Props): ReactNode {
  const { accentColor, isMotionReduced } = useTheme();
  const isSwinging = isPlaying && !isMotionReduced;
  const beatMs = MINUTE_MS / tempoBpm;
  const weightOffsetPercent = clampToRange(
    (WEIGHT_OFFSET_PERCENT.max * tempoBpm) / METRONOME_TEMPO_RANGE_BPM.max,
    WEIGHT_OFFSET_PERCENT,
  );
  const swingStyle = useAnimatedStyle(() => {
    const angleDegrees = isSwinging ? MAX_ANGLE_DEGREES * Math.cos((Math.PI * elapsedMs.get()) / beatMs) : 0;
    return { transform: [{ rotate: `${angleDegrees}deg` }] };
  });

  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View style={[styles.arm, swingStyle]}>
        <View
          style={[
            styles.weight,
            { top: `${weightOffsetPercent}%`, backgroundColor: isPlaying ? accentColor : colors.outline },
          ]}
        />
      </Animated.View>
      <View style={styles.base} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center' },
  arm: {
    flexGrow: 1,
    width: 4,
    alignItems: 'center',
    backgroundColor: colors.secondaryText,
    transformOrigin: 'bottom',
  },
  weight: { position: 'absolute', width: 32, height: 24, borderRadius: radii.badge },
  base: { width: 96, height: 8, borderRadius: radii.badge, backgroundColor: colors.inactiveSignal },
});

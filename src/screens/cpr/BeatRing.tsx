import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { CPR_BEATS_PER_ROUND } from '../../core/signal/cpr';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { colors, spacing } from '../../ui/tokens';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';

/** Only a regular ring is wide enough to contain the caption. */
const MIN_DIAMETERS = { regular: 220, compactHeight: 164, largeText: 132 };
const MAX_DIAMETER = 340;
const MIN_HERO_DIAMETER = 244;
const MAX_PULSE_OPACITY = 0.45;
const TICK_ANGLE_DEGREES = 360 / CPR_BEATS_PER_ROUND;

interface Props {
  filledTickCount: number;
  value: number;
  caption: string;
  /** The compressions pause for breaths. */
  isPaused: boolean;
  pulse: SharedValue<number>;
}

/** Takes the free height of the screen, and draws the largest ring that fits it. */
export function BeatRing({ filledTickCount, value, caption, isPaused, pulse }: Props): ReactNode {
  const { accentColor, isTextLarge } = useTheme();
  const isCompact = useIsCompactLayout();
  const compactDiameter = isTextLarge ? MIN_DIAMETERS.largeText : MIN_DIAMETERS.compactHeight;
  const minDiameter = isCompact ? compactDiameter : MIN_DIAMETERS.regular;
  const [diameter, setDiameter] = useState(minDiameter);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: pulse.get() * MAX_PULSE_OPACITY }));
  const filledColor = isPaused ? colors.text : accentColor;
  const isHero = diameter >= MIN_HERO_DIAMETER;
  const captionText = (
    <Text variant="label" align="center">
      {caption}
    </Text>
  );

  return (
    <>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setDiameter(Math.min(layout.width, layout.height, MAX_DIAMETER))
        }
        style={[styles.space, { minHeight: minDiameter }]}
      >
        <View style={[styles.ring, { width: diameter, height: diameter }]}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Animated.View style={[styles.pulse, { backgroundColor: accentColor }, pulseStyle]} />
            <Svg width={diameter} height={diameter} viewBox="-50 -50 100 100">
              {Array.from({ length: CPR_BEATS_PER_ROUND }, (_, index) => (
                <Rect
                  key={index}
                  width={3}
                  height={9}
                  rx={0.8}
                  transform={`rotate(${index * TICK_ANGLE_DEGREES}) translate(-1.5 -49.5)`}
                  fill={index < filledTickCount ? filledColor : colors.border}
                />
              ))}
            </Svg>
          </View>
          <Text variant={isHero ? 'hero' : 'display'}>{value}</Text>
          {!isCompact && <View style={isHero && styles.heroCaption}>{captionText}</View>}
        </View>
      </View>
      {isCompact && captionText}
    </>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that the ring's size cannot feed back into the space that it is measured from.
  ring: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  // Takes the descender space that digits leave empty.
  heroCaption: { marginTop: -spacing.lg, marginBottom: spacing.md },
  pulse: { position: 'absolute', top: '13%', left: '13%', width: '74%', height: '74%', borderRadius: '50%' },
});

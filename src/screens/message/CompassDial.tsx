import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { colors, fontFamilies } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';

/** The origin is the centre, and north is at y = -100. */
const VIEW_BOX = '-100 -100 200 200';
const TICK_COUNT = 72;
const TICK_RADIUS = 96;
const TICK_WIDTH = 1.2;
const TICK_SPACING = (2 * Math.PI * TICK_RADIUS) / TICK_COUNT;
const CARDINAL_TICKS_PATH = 'M0-99v10M99 0h-10M0 99v-10M-99 0h10';
const ARROW_PATH = 'M0-98 14-66 0-73-14-66Z';

function RotatingLayer({
  degrees,
  testID,
  children,
}: {
  degrees: SharedValue<number>;
  testID: string;
  children: ReactNode;
}): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  return (
    <Animated.View testID={testID} style={[StyleSheet.absoluteFill, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

interface Props {
  size: number;
  dialDegrees: SharedValue<number>;
  arrowDegrees: SharedValue<number>;
  /** False draws a ring around the user instead of an arrow. */
  hasArrow: boolean;
  /** Stays upright in the centre. */
  children: ReactNode;
}

export function CompassDial({ size, dialDegrees, arrowDegrees, hasArrow, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { accentColor } = useTheme();
  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <RotatingLayer testID="compass-dial" degrees={dialDegrees}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Circle
            r={TICK_RADIUS}
            fill="none"
            stroke={colors.inactiveSignal}
            strokeWidth={5}
            strokeDasharray={[TICK_WIDTH, TICK_SPACING - TICK_WIDTH]}
            strokeDashoffset={TICK_WIDTH / 2}
          />
          <Path d={CARDINAL_TICKS_PATH} stroke={colors.text} strokeWidth={1.6} strokeLinecap="round" />
          <SvgText
            transform="translate(0 -76)"
            textAnchor="middle"
            fontSize={10}
            fontFamily={fontFamilies.bold}
            fill={colors.text}
          >
            {t('message.northLetter')}
          </SvgText>
          {!hasArrow && <Circle r={66} fill="none" stroke={accentColor} strokeWidth={2} />}
        </Svg>
        {hasArrow && (
          <RotatingLayer testID="compass-arrow" degrees={arrowDegrees}>
            <Svg width={size} height={size} viewBox={VIEW_BOX}>
              <Path
                d={ARROW_PATH}
                fill={accentColor}
                stroke={colors.background}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            </Svg>
          </RotatingLayer>
        )}
      </RotatingLayer>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

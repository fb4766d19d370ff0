import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useIsRightToLeft } from './Direction';
import { useTheme } from './theme';
import { colors, motionDurationsMs } from './tokens';

const TRACK_WIDTH = 52;
const TRACK_HEIGHT = 32;
const BORDER_WIDTH = 2;
const THUMB_SIZE = 24;

/** Draws the state only. `SwitchRow` makes the whole row the control. */
export function Switch({ isOn }: { isOn: boolean }): ReactNode {
  const { accentColor } = useTheme();
  const thumbTravel = (useIsRightToLeft() ? -1 : 1) * (TRACK_WIDTH - TRACK_HEIGHT);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? thumbTravel : 0, { duration: motionDurationsMs.press }),
      },
    ],
  }));

  return (
    <View style={[styles.track, isOn && { backgroundColor: accentColor, borderColor: accentColor }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: isOn ? colors.onFill : colors.outline }, thumbStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: (TRACK_HEIGHT - THUMB_SIZE) / 2 - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
    borderRadius: TRACK_HEIGHT / 2,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});

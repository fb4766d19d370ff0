import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { listSteps } from '../../core/numberRange';
import { SECOND_MS } from '../../core/time';
import { useTheme } from '../../ui/theme';
import { colors } from '../../ui/tokens';

const WINDOW_MS = 5;
const WIDTH = 300;
const HEIGHT = 100;
const AMPLITUDE = 40;
/** One vertical line per millisecond, and the zero line. */
const GRID_PATH = [
  ...listSteps(0, WIDTH, WIDTH / WINDOW_MS).map((x) => `M ${x} 0 v ${HEIGHT}`),
  `M 0 ${HEIGHT / 2} h ${WIDTH}`,
].join(' ');

/** Draws `WINDOW_MS` of the tone to scale, as an oscilloscope does. It takes the free height. */
export function ToneWave({ frequencyHz, isMuted }: { frequencyHz: number; isMuted: boolean }): ReactNode {
  const { accentColor } = useTheme();
  const halfCycleCount = (2 * frequencyHz * WINDOW_MS) / SECOND_MS;
  const halfCycleWidth = WIDTH / halfCycleCount;
  // A quadratic curve reaches half the height of its control point.
  const firstHalfCycle = `M 0 ${HEIGHT / 2} q ${halfCycleWidth / 2} ${-2 * AMPLITUDE} ${halfCycleWidth} 0`;

  return (
    <View aria-hidden style={styles.plot}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={GRID_PATH} stroke={colors.border} strokeWidth={1} vectorEffect="non-scaling-stroke" />
        <Path
          d={firstHalfCycle + ` t ${halfCycleWidth} 0`.repeat(Math.floor(halfCycleCount))}
          fill="none"
          stroke={isMuted ? colors.outline : accentColor}
          strokeWidth={2.5}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexGrow: 1, minHeight: 40 },
});

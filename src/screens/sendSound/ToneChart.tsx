import { memo, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getScheduleDurationMs, scheduleFrames } from '../../core/acoustic/encodeTransmission';
import type { ToneSequence } from '../../core/acoustic/synthesizeTones';
import { BANDWIDTH_HZ, LOWEST_TONE_HZ } from '../../core/acoustic/treeCode/treeCode';
import { Direction } from '../../ui/Direction';
import { useTheme } from '../../ui/theme';
import { colors } from '../../ui/tokens';

const STROKE_WIDTH = 4;

interface Size {
  width: number;
  height: number;
}

/** Returns one horizontal stroke for each tone, with time from left to right and frequency upwards. */
function createTonePath(frames: readonly ToneSequence[], { width, height }: Size): string {
  const schedule = scheduleFrames(frames);
  const pointsPerMs = (width - STROKE_WIDTH) / getScheduleDurationMs(schedule);
  const pointsPerHz = (height - STROKE_WIDTH) / BANDWIDTH_HZ;
  const strokes = schedule.flatMap(({ frequenciesHz, startMs, toneDurationMs }) =>
    frequenciesHz.map((frequencyHz, index) => {
      const x = STROKE_WIDTH / 2 + (startMs + index * toneDurationMs) * pointsPerMs;
      const y = height - STROKE_WIDTH / 2 - (frequencyHz - LOWEST_TONE_HZ) * pointsPerHz;
      return `M${x.toFixed(1)} ${y.toFixed(1)}h${(toneDurationMs * pointsPerMs).toFixed(2)}`;
    }),
  );
  return strokes.join('');
}

const Tones = memo(function Tones({ path, color, size }: { path: string; color: string; size: Size }) {
  return (
    <Svg width={size.width} height={size.height} style={styles.layer}>
      <Path d={path} stroke={color} strokeWidth={STROKE_WIDTH} strokeLinecap="round" fill="none" />
    </Svg>
  );
});

/** Draws every tone of a transmission. Those before `progress`, from 0 to 1, have the accent. */
export function ToneChart({
  frames,
  progress,
}: {
  frames: readonly ToneSequence[];
  progress: number;
}): ReactNode {
  const { accentColor } = useTheme();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const path = useMemo(() => createTonePath(frames, size), [frames, size]);

  return (
    <Direction direction="ltr" style={styles.chart}>
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Tones path={path} color={colors.inactiveSignal} size={size} />
        <View style={[styles.played, { width: progress * size.width }]}>
          <Tones path={path} color={accentColor} size={size} />
        </View>
      </View>
    </Direction>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, minHeight: 64, maxHeight: 200, marginVertical: 'auto' },
  layer: { position: 'absolute' },
  played: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
});

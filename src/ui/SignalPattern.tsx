import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp, type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { getPeriodMs, getPulses, type Pattern, type Pulse } from '../core/signal/pattern';
import { Deferred } from './Deferred';
import { Direction } from './Direction';
import { ProgressFill } from './ProgressFill';
import { useTheme } from './theme';
import { colors } from './tokens';

const BAR_SIZES = {
  small: { height: 6, minWidth: 3, borderRadius: 2 },
  medium: { height: 10, minWidth: 3, borderRadius: 2 },
  large: { height: 16, minWidth: 6, borderRadius: 3 },
  huge: { height: 28, minWidth: 6, borderRadius: 4 },
} as const;

interface Props {
  pattern: Pattern;
  /** The number of periods to draw. */
  periodCount?: number;
  size?: keyof typeof BAR_SIZES;
  isMuted?: boolean;
  /** When given, the bars fill as the signal plays. */
  elapsedMs?: SharedValue<number>;
}

interface PulseFillProps {
  pulse: Pulse;
  cycleMs: number;
  elapsedMs: SharedValue<number>;
}

function PulseFill({ pulse: { startMs, durationMs }, cycleMs, elapsedMs }: PulseFillProps): ReactNode {
  const { accentColor } = useTheme();
  const progress = useDerivedValue(() => clamp(((elapsedMs.get() % cycleMs) - startMs) / durationMs, 0, 1));
  return <ProgressFill progress={progress} color={accentColor} />;
}

/** Draws a signal's timing across the available width, without its final silence. */
export const SignalPattern = memo(function SignalPattern({
  pattern,
  periodCount = 1,
  size = 'large',
  isMuted = false,
  elapsedMs,
}: Props): ReactNode {
  const { accentColor } = useTheme();
  const cycle = Array.from({ length: periodCount }, () => pattern).flat();
  const pulses = getPulses(cycle);
  const staticColor = isMuted ? colors.inactiveSignal : accentColor;
  const barStyle = [
    styles.bar,
    BAR_SIZES[size],
    { backgroundColor: elapsedMs ? colors.border : staticColor },
  ];

  return (
    <Direction direction="ltr" style={styles.pattern}>
      {pulses.flatMap((pulse, index) => [
        index > 0 && <View key={`gap-${index}`} style={{ flexGrow: cycle[2 * index - 1] }} />,
        <View key={`bar-${index}`} style={[styles.slot, { flexGrow: pulse.durationMs }]}>
          <View style={barStyle}>
            {elapsedMs && (
              <Deferred>
                <PulseFill pulse={pulse} cycleMs={getPeriodMs(cycle)} elapsedMs={elapsedMs} />
              </Deferred>
            )}
          </View>
        </View>,
      ])}
    </Direction>
  );
});

const styles = StyleSheet.create({
  pattern: { flexDirection: 'row', alignSelf: 'stretch' },
  // Yoga adds a minimum width to the flex basis, which would distort the timing, so only the inner bar has one.
  slot: { flexBasis: 0, minWidth: 0 },
  bar: { overflow: 'hidden' },
});

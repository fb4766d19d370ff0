import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useTheme } from '../../ui/theme';
import { colors } from '../../ui/tokens';
import { useServices } from '../shared/useServices';

const BAR_COUNT = 32;
const MIN_BAR_SCALE = 0.04;
/** The level is in decibels. The exponent shortens the bars of background noise relative to those of a message. */
const LEVEL_EXPONENT = 3;

interface Sample {
  level: number;
  isInFrame: boolean;
}

const SILENCE: Sample[] = Array.from({ length: BAR_COUNT }, () => ({ level: 0, isInFrame: false }));

function Bar({ index, history }: { index: number; history: SharedValue<Sample[]> }): ReactNode {
  const { accentColor } = useTheme();
  const idleColor = colors.inactiveSignal;
  const animatedStyle = useAnimatedStyle(() => {
    const sample = history.get()[index];
    return {
      backgroundColor: sample?.isInFrame ? accentColor : idleColor,
      transform: [{ scaleY: Math.max(MIN_BAR_SCALE, (sample?.level ?? 0) ** LEVEL_EXPONENT) }],
    };
  });
  return <Animated.View style={[styles.bar, animatedStyle]} />;
}

/** The last three seconds of input level, without a render per sample. Bars of an arriving message have the accent. */
export function LevelMeter(): ReactNode {
  const { acousticListener } = useServices();
  const history = useSharedValue(SILENCE);

  useEffect(() => {
    let samples = SILENCE;
    return acousticListener.levelStore.subscribe(({ level }) => {
      const { progress, incomingText } = acousticListener.store.getState();
      samples = [...samples.slice(1), { level, isInFrame: progress !== null || incomingText !== null }];
      history.set(samples);
    });
  }, [acousticListener, history]);

  return (
    <View aria-hidden style={styles.meter}>
      {SILENCE.map((_sample, index) => (
        <Bar key={index} index={index} history={history} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexGrow: 1,
    minHeight: 72,
    maxHeight: 220,
    marginVertical: 'auto',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  bar: { width: 5, borderRadius: 2 },
});

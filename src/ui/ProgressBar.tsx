import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { ProgressFill } from './ProgressFill';
import { useTheme } from './theme';
import { colors } from './tokens';

interface Props {
  /** From 0 to 1. An animated value moves the bar without a render. */
  progress: number | DerivedValue<number>;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ progress }: Props): ReactNode {
  const { accentColor } = useTheme();
  return (
    <View aria-hidden style={styles.track}>
      {typeof progress === 'number' ? (
        <View style={[styles.fill, { width: `${progress * 100}%`, backgroundColor: accentColor }]} />
      ) : (
        <ProgressFill progress={progress} color={accentColor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: '100%' },
});

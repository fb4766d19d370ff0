import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from './theme';
import { type Spacing, spacing } from './tokens';

const ALIGNMENTS = { start: 'flex-start', center: 'center', stretch: 'stretch' } as const;
const JUSTIFICATIONS = {
  start: 'flex-start',
  center: 'center',
  between: 'space-between',
} as const;

interface StackProps {
  children?: ReactNode;
  gap?: Spacing;
  align?: keyof typeof ALIGNMENTS;
  justify?: keyof typeof JUSTIFICATIONS;
  /** Takes the free space along the parent's axis. */
  isFlexible?: boolean;
}

function getStackStyle({
  gap = 'none',
  align = 'stretch',
  justify = 'start',
  isFlexible = false,
}: StackProps): StyleProp<ViewStyle> {
  const layout = {
    gap: spacing[gap],
    alignItems: ALIGNMENTS[align],
    justifyContent: JUSTIFICATIONS[justify],
  };
  return [layout, isFlexible && styles.flexible];
}

export function Column({ children, ...layoutProps }: StackProps): ReactNode {
  return <View style={getStackStyle(layoutProps)}>{children}</View>;
}

export function Row({ children, align = 'center', ...layoutProps }: StackProps): ReactNode {
  return <View style={[styles.row, getStackStyle({ align, ...layoutProps })]}>{children}</View>;
}

interface PairProps {
  children: [ReactNode, ReactNode];
  /** For pinned buttons, which would take too much height if they stacked. */
  isAlwaysSideBySide?: boolean;
}

/** Two children of equal width and height. They stack at a large text size. */
export function Pair({ children: [first, second], isAlwaysSideBySide = false }: PairProps): ReactNode {
  const isStacked = useTheme().isTextLarge && !isAlwaysSideBySide;
  const cellStyle = isStacked ? undefined : styles.half;
  return (
    <View style={[styles.pair, !isStacked && styles.row]}>
      <View style={cellStyle}>{first}</View>
      <View style={cellStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flexible: { flexGrow: 1, flexShrink: 1 },
  pair: { gap: spacing.sm },
  half: { flex: 1 },
});

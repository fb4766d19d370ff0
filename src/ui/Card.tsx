import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from './theme';
import { colors, radii, spacing } from './tokens';

/** A highlighted card is selected, running or new. */
export function useCardStyle(isHighlighted = false): StyleProp<ViewStyle> {
  const { accentColor } = useTheme();
  return [styles.card, isHighlighted && [styles.highlighted, { borderColor: accentColor }]];
}

/** Returns undefined at a large text size, where the text of a card needs its whole width. */
export function useCardIcon(icon: LucideIcon | undefined): LucideIcon | undefined {
  return useTheme().isTextLarge ? undefined : icon;
}

interface Props {
  children: ReactNode;
  isHighlighted?: boolean;
  /** Takes the free height of the screen. */
  isFlexible?: boolean;
}

export function Card({ children, isHighlighted, isFlexible = false }: Props): ReactNode {
  const cardStyle = useCardStyle(isHighlighted);
  return <View style={[cardStyle, isFlexible && styles.flexible]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  // The padding shrinks by the 1 point that the border grows, so that the content does not move.
  highlighted: { borderWidth: 2, padding: spacing.md - 1 },
  flexible: { flexGrow: 1 },
});

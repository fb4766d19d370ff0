import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';
import { spacing } from './tokens';

export function CountBadge({ text }: { text: string }): ReactNode {
  const { accentColor } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: accentColor }]}>
      <Text variant="caption" weight="bold" tone="onFill">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + 2,
    borderRadius: spacing.xl,
  },
});

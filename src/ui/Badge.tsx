import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import type { Tone } from './theme';
import { colors, radii, spacing } from './tokens';

interface Props {
  text: string;
  tone?: Tone;
  leading?: ReactNode;
}

export function Badge({ text, tone = 'secondary', leading }: Props): ReactNode {
  return (
    <View style={styles.badge}>
      {leading}
      <Text variant="label" tone={tone}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.badge,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../ui/tokens';

export function ColorDot({ colorHex }: { colorHex: string }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: colorHex }]} />;
}

const styles = StyleSheet.create({
  dot: { width: spacing.xl, height: spacing.xl, borderRadius: '50%' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';
import { colors } from './tokens';

/** Filled when active and hollow otherwise, so that the state does not depend on colour. */
export function StatusDot({ isActive = true }: { isActive?: boolean }): ReactNode {
  const { accentColor } = useTheme();
  return <View style={[styles.dot, isActive ? { backgroundColor: accentColor } : styles.hollow]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
  hollow: { borderWidth: 1.5, borderColor: colors.secondaryText },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Covers its parent, so that no sibling receives a touch. */
export function TouchBlocker(): ReactNode {
  return <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />;
}

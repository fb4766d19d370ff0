import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { colors, spacing } from './tokens';

export const SCROLL_CUE_HEIGHT = 20;

/** Marks the bottom edge of its parent, whose content continues below it. */
export function ScrollCue(): ReactNode {
  return (
    <View style={styles.cue}>
      <Icon icon={ChevronDown} size="small" tone="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  cue: {
    position: 'absolute',
    bottom: -spacing.xs,
    alignSelf: 'center',
    height: SCROLL_CUE_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: SCROLL_CUE_HEIGHT / 2,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});

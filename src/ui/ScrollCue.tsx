import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { colors, spacing } from './tokens';

const HEIGHT = 14;
/** The cue is centred on the edge, so it covers this much of its parent. */
export const SCROLL_CUE_OVERLAP = HEIGHT / 2;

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
    bottom: -SCROLL_CUE_OVERLAP,
    alignSelf: 'center',
    height: HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: HEIGHT / 2,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { colors, spacing } from './tokens';
import { useIsCompactHeight } from './useIsCompactHeight';

interface Props {
  icon: LucideIcon;
  title: string;
  body: string;
}

/** A status message, centred in the free height. The screen's footer contains the next action. */
export function EmptyState({ icon, title, body }: Props): ReactNode {
  const isCompactHeight = useIsCompactHeight();
  const { isTextLarge } = useTheme();
  const hasIcon = !(isCompactHeight && isTextLarge);
  const hasOuterRing = !isCompactHeight && !isTextLarge;
  return (
    <View style={styles.container}>
      {hasIcon && (
        <View style={[styles.ring, hasOuterRing && styles.outerRing]}>
          <View style={[styles.ring, styles.innerRing]}>
            <Icon icon={icon} size="huge" tone="accent" />
          </View>
        </View>
      )}
      <Text variant="headline" align="center" isHeading>
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {body}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  ring: { alignItems: 'center', justifyContent: 'center', borderRadius: '50%' },
  outerRing: {
    width: 168,
    height: 168,
    marginBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  innerRing: { width: 108, height: 108, borderWidth: 1, borderColor: colors.border },
});

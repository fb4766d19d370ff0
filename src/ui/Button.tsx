import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme, useToneColor } from './theme';
import { colors, radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useIsCompactLayout } from './useIsCompactLayout';

/** Beside an icon, such a word would break in a half-width button on a small phone. */
const LONG_WORD = /\S{10}/;

interface Props {
  label: string;
  onPress: () => void;
  /** A screen has at most one `primary` button. */
  variant?: 'primary' | 'secondary' | 'plain';
  icon?: LucideIcon;
  badge?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  badge,
  isBusy = false,
  isDisabled = false,
}: Props): ReactNode {
  const { accentColor, isTextLarge } = useTheme();
  const isCompact = useIsCompactLayout();
  const hasRoomForIcon = !isTextLarge && !(isCompact && LONG_WORD.test(label));
  const appearance = isDisabled && variant === 'primary' ? 'secondary' : variant;
  const tone = appearance === 'primary' ? 'onFill' : 'primary';
  const toneColor = useToneColor(tone);
  const variantStyle = {
    primary: { backgroundColor: accentColor },
    secondary: buttonStyles.outlined,
    plain: buttonStyles.plain,
  }[appearance];

  return (
    <Touchable
      label={[label, badge]}
      onPress={onPress}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[buttonStyles.button, variantStyle]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={toneColor} />}
      {icon && !isBusy && hasRoomForIcon && <Icon icon={icon} tone={tone} />}
      <Text variant="action" tone={tone} align="center">
        {label}
      </Text>
      {badge !== undefined && <Badge text={badge} />}
    </Touchable>
  );
}

export const buttonStyles = StyleSheet.create({
  button: {
    minHeight: sizes.rescueTarget,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  plain: { minHeight: sizes.touchTarget },
});

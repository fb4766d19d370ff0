import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { colors, radii, sizes, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

interface Props {
  role: 'checkbox' | 'radio';
  icon: LucideIcon;
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function Chip({ role, icon, label, isChecked, onPress }: Props): ReactNode {
  const { accentColor, playHaptic } = useTheme();

  function pressChip(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      label={label}
      onPress={pressChip}
      style={[styles.chip, isChecked && { backgroundColor: accentColor, borderColor: accentColor }]}
    >
      <Icon icon={icon} size="small" tone={isChecked ? 'onFill' : 'secondary'} />
      <Text variant="compact" tone={isChecked ? 'onFill' : 'primary'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface GroupProps {
  role: 'group' | 'radiogroup';
  label: string;
  children: ReactNode;
}

export function ChipGroup({ role, label, children }: GroupProps): ReactNode {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
});

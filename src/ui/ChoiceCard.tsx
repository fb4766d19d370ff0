import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCardStyle } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a radio group. */
export function ChoiceCard({ icon, label, isSelected, onSelect }: Props): ReactNode {
  const { playHaptic } = useTheme();
  const cardStyle = useCardStyle(isSelected);

  function selectChoice(): void {
    playHaptic('selection');
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={selectChoice}
      style={[cardStyle, styles.card]}
    >
      <Icon icon={icon} tone={isSelected ? 'accent' : 'secondary'} />
      <Text variant="compact">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: sizes.rescueTarget + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});

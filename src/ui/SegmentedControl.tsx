import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { colors, radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** The accessible name of the group. */
  label: string;
  segments: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The segments switch the content below instead of choosing a value. */
  isTabList?: boolean;
}

/** The segments wrap onto further lines when their text does not fit one. */
export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  isTabList = false,
}: Props<Value>): ReactNode {
  const { playHaptic } = useTheme();

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.control}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const tone = isSelected ? 'onFill' : 'secondary';
        return (
          <Touchable
            key={segment.value}
            role={isTabList ? 'tab' : 'radio'}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            label={segment.label}
            onPress={() => selectValue(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {segment.icon && <Icon icon={segment.icon} size="small" tone={tone} />}
            <Text variant="compact" tone={tone} align="center">
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.xs + 2,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.text },
});

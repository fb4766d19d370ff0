import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NumberRange } from '../../../core/numberRange';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { colors, radii, spacing } from '../../../ui/tokens';
import { useTranslation } from '../../../ui/useTranslation';

interface Props {
  name: 'people' | 'floor';
  /** Null means not stated. */
  value: number | null;
  range: NumberRange;
  /** The value that the first tap on either button selects. */
  initialValue: number;
  describeValue: (value: number) => string;
  onChange: (value: number | null) => void;
}

export function Stepper({ name, value, range, initialValue, describeValue, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { announceText, isTextLarge, playHaptic } = useTheme();
  const title = t(`detailsForm.${name}.title`);

  function changeValue(step: number): void {
    const nextValue = value === null ? initialValue : value + step;
    playHaptic('selection');
    announceText(describeValue(nextValue));
    onChange(nextValue);
  }

  return (
    <View style={styles.row}>
      <View style={isTextLarge ? styles.stackedValue : styles.value}>
        <Text variant="compact" tone={value === null ? 'secondary' : 'accent'}>
          {value === null ? title : describeValue(value)}
        </Text>
      </View>
      {value !== null && (
        <IconButton icon={X} label={t(`detailsForm.${name}.clear`)} onPress={() => onChange(null)} />
      )}
      <IconButton
        icon={Minus}
        label={t(`detailsForm.${name}.decrease`)}
        isDisabled={value === range.min}
        onPress={() => changeValue(-1)}
      />
      <IconButton
        icon={Plus}
        label={t(`detailsForm.${name}.increase`)}
        isDisabled={value === range.max}
        onPress={() => changeValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingStart: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  value: { flex: 1, paddingVertical: spacing.xs },
  stackedValue: { width: '100%', paddingTop: spacing.sm },
});

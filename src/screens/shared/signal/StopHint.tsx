import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { ProgressFill } from '../../../ui/ProgressFill';
import { Text } from '../../../ui/Text';
import { colors, radii, spacing } from '../../../ui/tokens';
import { useTranslation } from '../../../ui/useTranslation';

interface Props {
  progress: SharedValue<number>;
  /** Defaults to the text `common.holdToStop`. */
  label?: string;
}

/** The hint of a full-screen `LongPressArea`. Its opaque background keeps it legible in both phases of a flash. */
export function StopHint({ progress, label }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.hint}>
      <ProgressFill progress={progress} color={colors.inactiveSignal} />
      <Text variant="label" align="center">
        {label ?? t('common.holdToStop')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});

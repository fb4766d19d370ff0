import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { buttonStyles } from './Button';
import { Icon } from './Icon';
import { LongPressArea } from './LongPressArea';
import { ProgressFill } from './ProgressFill';
import { Text } from './Text';
import { useTheme } from './theme';
import { colors } from './tokens';

interface Props {
  label: string;
  icon?: LucideIcon;
  onLongPress: () => void;
}

export function LongPressButton({ label, icon, onLongPress }: Props): ReactNode {
  const { isTextLarge } = useTheme();
  return (
    <LongPressArea
      label={label}
      onLongPress={onLongPress}
      style={[buttonStyles.button, buttonStyles.outlined, styles.clipped]}
    >
      {(progress) => (
        <>
          <ProgressFill progress={progress} color={colors.border} />
          {icon && !isTextLarge && <Icon icon={icon} />}
          <Text variant="action" align="center">
            {label}
          </Text>
        </>
      )}
    </LongPressArea>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
});

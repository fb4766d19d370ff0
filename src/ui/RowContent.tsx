import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme';
import { spacing } from './tokens';

export interface RowContentProps {
  icon?: LucideIcon;
  iconTone?: Tone;
  title: string;
  titleTone?: Tone;
  detail?: string;
  /** Limits the title, for received text of any length. */
  maxTitleLineCount?: number;
  trailing?: ReactNode;
}

/** The icon, title and detail that list rows, cards and toasts share. */
export function RowContent({
  icon,
  iconTone = 'accent',
  title,
  titleTone,
  detail,
  maxTitleLineCount,
  trailing,
}: RowContentProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} tone={iconTone} />}
      <View style={styles.texts}>
        <Text weight="bold" tone={titleTone} maxLineCount={maxTitleLineCount}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../ui/layout';
import { listRowStyles } from '../../ui/ListRow';
import { RowContent, type RowContentProps } from '../../ui/RowContent';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { colors, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** A longer label, in any language, goes below the text so that it does not squeeze it. */
const MAX_INLINE_LABEL_LENGTH = 8;
/** The width of the icon and its gap. */
const TEXT_INSET = 34;

export interface RowAction {
  label: string;
  onPress: () => void;
}

interface Props extends Pick<RowContentProps, 'icon' | 'iconTone' | 'title' | 'detail'> {
  /** What the icon shows, for a screen reader. */
  stateLabel?: string;
  action?: RowAction;
  /** Drawn below the text. */
  children?: ReactNode;
}

/** A list row that names its action. The whole row is the target. */
export function ActionRow({ stateLabel, action, children, ...contentProps }: Props): ReactNode {
  const { isTextLarge } = useTheme();
  const label = [contentProps.title, stateLabel, contentProps.detail, action?.label];
  if (!action) {
    return (
      <View accessible role="group" aria-label={label.filter(Boolean).join(', ')} style={listRowStyles.row}>
        <RowContent {...contentProps} />
      </View>
    );
  }

  const isInline = !isTextLarge && action.label.length <= MAX_INLINE_LABEL_LENGTH;
  const actionLabel = (
    <View style={[styles.action, !isInline && styles.actionBelow]}>
      <Text variant="label">{action.label}</Text>
    </View>
  );
  return (
    <Touchable label={label} onPress={action.onPress} style={listRowStyles.row}>
      <Column gap="sm">
        <RowContent {...contentProps} trailing={isInline && actionLabel} />
        {children}
        {!isInline && actionLabel}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  actionBelow: { alignSelf: 'flex-start', marginStart: TEXT_INSET },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from './Badge';
import { Chevron } from './Chevron';
import { RowContent, type RowContentProps } from './RowContent';
import { Text } from './Text';
import { useTheme } from './theme';
import { colors, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  /** The current value of a setting. At a large text size it moves below the title. */
  value?: string;
  badge?: string;
  /** Makes the row a button, with a chevron unless `trailing` is given. */
  onPress?: () => void;
}

export function ListRow({ value, badge, onPress, trailing, detail, ...contentProps }: Props): ReactNode {
  const { isTextLarge } = useTheme();
  const isValueBelow = isTextLarge && value !== undefined;
  const content = (
    <RowContent
      {...contentProps}
      detail={isValueBelow ? [value, detail].filter(Boolean).join('\n') : detail}
      trailing={
        <>
          {value !== undefined && !isValueBelow && <Text tone="secondary">{value}</Text>}
          {badge !== undefined && <Badge text={badge} />}
          {trailing ?? (onPress && <Chevron />)}
        </>
      }
    />
  );

  if (!onPress) return <View style={listRowStyles.row}>{content}</View>;
  return (
    <Touchable label={[contentProps.title, detail, value, badge]} onPress={onPress} style={listRowStyles.row}>
      {content}
    </Touchable>
  );
}

export const listRowStyles = StyleSheet.create({
  row: {
    minHeight: sizes.rescueTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm + 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});

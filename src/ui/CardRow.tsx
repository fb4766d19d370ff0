import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardIcon, useCardStyle } from './Card';
import { Chevron } from './Chevron';
import { RowContent, type RowContentProps } from './RowContent';
import { sizes } from './tokens';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  isHighlighted?: boolean;
  /** Makes the card a button, with a chevron unless `trailing` is given. */
  onPress?: () => void;
}

/** A row that stands alone as a card. */
export function CardRow({ isHighlighted, onPress, trailing, ...contentProps }: Props): ReactNode {
  const style = [useCardStyle(isHighlighted), styles.row];
  const icon = useCardIcon(contentProps.icon);
  const content = (
    <RowContent {...contentProps} icon={icon} trailing={trailing ?? (onPress && <Chevron />)} />
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable label={[contentProps.title, contentProps.detail]} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.rescueTarget, justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardIcon, useCardStyle } from './Card';
import { RowContent, type RowContentProps } from './RowContent';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

interface Props extends Pick<RowContentProps, 'icon' | 'title' | 'detail'> {
  /** Makes the text a button. */
  action?: { label: string; onPress: () => void };
  /** A second control, such as an `IconButton`. */
  accessory?: ReactNode;
  /** Reserved for messages about an incident. */
  isHighlighted?: boolean;
}

/** A short report above a screen's actions. */
export function Toast({ icon, title, detail, action, accessory, isHighlighted = false }: Props): ReactNode {
  const cardStyle = useCardStyle(isHighlighted);
  const cardIcon = useCardIcon(icon);
  const actionText = action && !accessory && (
    <Text variant="label" tone="accent">
      {action.label}
    </Text>
  );
  const content = (
    <RowContent icon={cardIcon} title={title} maxTitleLineCount={3} detail={detail} trailing={actionText} />
  );

  return (
    <SlideIn>
      <View style={[cardStyle, styles.toast]}>
        {action ? (
          <Touchable label={[title, detail, action.label]} onPress={action.onPress} style={styles.content}>
            {content}
          </Touchable>
        ) : (
          <View style={styles.content}>{content}</View>
        )}
        {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingVertical: spacing.xs + 2,
  },
  content: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  accessory: { marginEnd: -spacing.xs - 1 },
});

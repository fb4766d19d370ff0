import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './layout';
import { listRowStyles } from './ListRow';
import { Text } from './Text';
import { sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string;
  /** Makes the row a button. */
  action?: { label: string; icon: LucideIcon; onPress: () => void };
}

/** A value with its label. The value moves below the label when the two do not fit one line. */
export function DetailRow({ label, value, action }: Props): ReactNode {
  const content = (
    <View style={styles.content}>
      <Text variant="detail" tone="secondary">
        {label}
      </Text>
      <View style={styles.value}>
        <Row gap="sm">
          <Text>{value}</Text>
          {action && <Icon icon={action.icon} size="small" tone="accent" />}
        </Row>
      </View>
    </View>
  );
  const style = [listRowStyles.row, styles.row];

  if (!action) {
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={[label, value, action.label]} onPress={action.onPress} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { maxWidth: '100%' },
});

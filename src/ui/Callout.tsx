import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, useCardIcon } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  title?: string;
  text: string;
  isWarning?: boolean;
  icon?: LucideIcon;
  /** The next step. */
  action?: { label: string; onPress: () => void };
}

/** A note or a warning within a screen's content. */
export function Callout({ title, text, isWarning = false, icon, action }: Props): ReactNode {
  const cardIcon = useCardIcon(icon ?? (isWarning ? TriangleAlert : Info));
  // Without its icon, the accent of the first text marks a warning.
  const leadTone = isWarning && !cardIcon ? 'accent' : 'primary';
  return (
    <Card>
      <Row gap="md" align="start">
        {cardIcon && <Icon icon={cardIcon} tone={isWarning ? 'accent' : 'secondary'} />}
        <Column isFlexible>
          {title !== undefined && (
            <Text weight="bold" tone={leadTone}>
              {title}
            </Text>
          )}
          <Text variant="detail" tone={isWarning && title === undefined ? leadTone : 'secondary'}>
            {text}
          </Text>
          {action && (
            <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
              <Text variant="label" tone="accent">
                {action.label}
              </Text>
            </Touchable>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', marginBottom: -spacing.md },
});

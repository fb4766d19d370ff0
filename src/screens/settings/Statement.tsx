import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface Props {
  icon: LucideIcon;
  title: string;
  body: string;
}

/** One point of a page of text. */
export function Statement({ icon, title, body }: Props): ReactNode {
  return (
    <Row gap="md" align="start">
      <Icon icon={icon} tone="accent" />
      <Column gap="xs" isFlexible>
        <Text weight="bold" isHeading>
          {title}
        </Text>
        <Text variant="detail" tone="secondary">
          {body}
        </Text>
      </Column>
    </Row>
  );
}

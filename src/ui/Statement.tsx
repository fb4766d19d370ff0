import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  body: string;
}

/** One item of an information page: an icon, a title and a body. */
export function Statement({ icon, title, body }: Props): ReactNode {
  return (
    <Row gap="md" align="start">
      <Icon icon={icon} size="large" tone="accent" />
      <Column gap="xs" isFlexible>
        <Text weight="bold" isHeading>
          {title}
        </Text>
        <Text variant="compact" weight="regular" tone="secondary">
          {body}
        </Text>
      </Column>
    </Row>
  );
}

import type { ReactNode } from 'react';
import { Badge } from './Badge';
import { Column, Row } from './layout';
import { Text } from './Text';
import type { Spacing } from './tokens';

interface Props {
  title: string;
  badge?: string;
  /** Use `none` for list rows, which have their own padding. */
  gap?: Spacing;
  children?: ReactNode;
}

export function SectionHeading({ text }: { text: string }): ReactNode {
  return (
    <Text variant="label" tone="secondary" isHeading>
      {text}
    </Text>
  );
}

export function Section({ title, badge, gap = 'sm', children }: Props): ReactNode {
  return (
    <Column gap={gap}>
      <Row gap="sm" justify="between">
        <SectionHeading text={title} />
        {badge !== undefined && <Badge text={badge} />}
      </Row>
      {children}
    </Column>
  );
}

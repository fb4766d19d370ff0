import type { ReactNode } from 'react';
import { Row } from './layout';
import { StatusDot } from './StatusDot';
import { Text } from './Text';
import type { Tone } from './theme';

interface Props {
  text: string;
  isActive?: boolean;
  tone?: Tone;
}

/** The first line of a card that shows a device or a transmission. */
export function StatusLabel({ text, isActive, tone = 'secondary' }: Props): ReactNode {
  return (
    <Row gap="sm">
      <StatusDot isActive={isActive} />
      <Text variant="label" tone={tone}>
        {text}
      </Text>
    </Row>
  );
}

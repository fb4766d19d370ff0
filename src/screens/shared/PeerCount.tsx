import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';

interface Props {
  count: number;
  title: string;
  detail?: string;
}

/** A number of phones in large type, centred in the free height. */
export function PeerCount({ count, title, detail }: Props): ReactNode {
  const isCompactHeight = useIsCompactHeight();
  return (
    <Column align="center" justify="center" isFlexible>
      <Text variant={isCompactHeight ? 'display' : 'hero'} tone={count > 0 ? 'accent' : 'secondary'}>
        {count}
      </Text>
      <Text variant={isCompactHeight ? 'title' : 'headline'} align="center">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="detail" tone="secondary" align="center">
          {detail}
        </Text>
      )}
    </Column>
  );
}

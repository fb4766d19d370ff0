import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactNode } from 'react';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useIsCompactHeight } from '../../../ui/useIsCompactHeight';

interface Props {
  count: number;
  /** For a `count` of 0 it must make sense without the number, which is not drawn. */
  title: string;
  detail?: string;
}

/** A number of phones in large type, centred in the free height. */
export function PeerCount({ count, title, detail }: Props): ReactNode {
  const isCompactHeight = useIsCompactHeight();
  return (
    <Column align="center" justify="center" gap={count > 0 ? 'none' : 'sm'} isFlexible>
      {count > 0 ? (
        <Text variant={isCompactHeight ? 'display' : 'hero'} tone="accent">
          {count}
        </Text>
      ) : (
        <Icon icon={Waypoints} size="huge" tone="secondary" />
      )}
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

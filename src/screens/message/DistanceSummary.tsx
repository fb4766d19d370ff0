import type { ReactNode } from 'react';
import type { MessageLocation } from '../../core/message/message';
import { Text } from '../../ui/Text';
import { useDistance } from '../shared/location/useDistance';

/** The distance and direction as text, for a layout in which the compass can be below the viewport. */
export function DistanceSummary({ senderLocation }: { senderLocation: MessageLocation }): ReactNode {
  const distance = useDistance(senderLocation);
  if (!distance) return null;
  return (
    <>
      <Text weight="bold" tone="accent">
        {distance.text}
      </Text>
      {distance.caveats.map((caveat) => (
        <Text key={caveat} variant="caption">
          {caveat}
        </Text>
      ))}
    </>
  );
}

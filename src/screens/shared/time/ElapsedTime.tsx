import type { ReactNode } from 'react';
import { formatElapsedTime } from '../../../i18n/formatTime';
import type { Clock } from '../../../services/createScreenServices';
import { Text } from '../../../ui/Text';
import { useClockValue } from './useClockValue';

/** A running timer for a header. */
export function ElapsedTime({ getElapsedMs }: { getElapsedMs: (clock: Clock) => number }): ReactNode {
  const elapsedTime = useClockValue((clock) => formatElapsedTime(getElapsedMs(clock)));
  return (
    <Text variant="action" weight="regular" tone="secondary">
      {elapsedTime}
    </Text>
  );
}

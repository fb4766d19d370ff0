import type { ReactNode } from 'react';
import { Badge } from './Badge';
import { StatusDot } from './StatusDot';

export function StatusBadge({ text, isActive = true }: { text: string; isActive?: boolean }): ReactNode {
  return (
    <Badge
      text={text}
      tone={isActive ? 'primary' : 'secondary'}
      leading={<StatusDot isActive={isActive} />}
    />
  );
}

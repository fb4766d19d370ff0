import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from './Icon';

/** Marks a row that opens something. */
export function Chevron(): ReactNode {
  return <Icon icon={ChevronRight} size="small" tone="secondary" />;
}

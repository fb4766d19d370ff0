import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

interface Props {
  children: ReactNode;
  /** Reserves the space of `children`, unless they come last and so move nothing. */
  placeholderHeight?: number;
}

/** Mounts `children` in an interruptible second render, so that a screen opens without waiting for them. */
export function Deferred({ children, placeholderHeight }: Props): ReactNode {
  const isReady = useDeferredValue(true, false);
  if (isReady) return children;
  return placeholderHeight !== undefined && <View style={{ height: placeholderHeight }} />;
}

import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

interface Props {
  children: ReactNode;
  /** Reserves the space of `children`, if their arrival would move other content. */
  placeholderSize?: { width?: number; height?: number };
}

/** Mounts `children` in an interruptible second render, so that a screen opens without waiting for them. */
export function Deferred({ children, placeholderSize }: Props): ReactNode {
  const isReady = useDeferredValue(true, false);
  if (isReady) return children;
  return placeholderSize && <View style={placeholderSize} />;
}

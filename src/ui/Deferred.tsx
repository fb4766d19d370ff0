import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

/** Returns false in the caller's first render, and true from an interruptible render that follows it. */
export function useIsAfterFirstRender(): boolean {
  return useDeferredValue(true, false);
}

interface Props {
  children: ReactNode;
  /** Reserves the space of `children`, unless they come last and so move nothing. */
  placeholderHeight?: number;
}

/** Lets a screen open without waiting for `children`. */
export function Deferred({ children, placeholderHeight }: Props): ReactNode {
  if (useIsAfterFirstRender()) return children;
  return placeholderHeight !== undefined && <View style={{ height: placeholderHeight }} />;
}

import { type ReactNode, useDeferredValue } from 'react';

/** Returns false in the caller's first render, and true from an interruptible render that follows it. */
export function useIsAfterFirstRender(): boolean {
  return useDeferredValue(true, false);
}

/** Lets a screen open without waiting for `children`. They must come last, so that their arrival moves nothing. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useIsAfterFirstRender() && children;
}

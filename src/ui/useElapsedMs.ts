import { useCallback, useEffect } from 'react';
import { type FrameInfo, type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';

/**
 * Returns a clock that advances on the UI thread with each frame, without a render. It starts from
 * `getElapsedMs()` whenever that function changes identity, and stays at 0 while it is null.
 */
export function useElapsedMs(getElapsedMs: (() => number) | null): SharedValue<number> {
  const elapsedMs = useSharedValue(0);
  const anchor = useSharedValue<{ elapsedMs: number; frameTimestampMs: number | null } | null>(null);

  // Each value derives from the anchor rather than from the previous frame, so it cannot drift.
  const updateElapsedMs = useCallback(
    ({ timestamp }: FrameInfo) => {
      'worklet';
      const start = anchor.get();
      if (start === null) return;
      if (start.frameTimestampMs === null)
        anchor.set({ elapsedMs: start.elapsedMs, frameTimestampMs: timestamp });
      elapsedMs.set(start.elapsedMs + timestamp - (start.frameTimestampMs ?? timestamp));
    },
    [anchor, elapsedMs],
  );
  const frameCallback = useFrameCallback(updateElapsedMs, false);

  useEffect(() => {
    if (!getElapsedMs) return undefined;
    anchor.set({ elapsedMs: getElapsedMs(), frameTimestampMs: null });
    frameCallback.setActive(true);
    return () => {
      frameCallback.setActive(false);
      anchor.set(null);
      elapsedMs.set(0);
    };
  }, [anchor, elapsedMs, frameCallback, getElapsedMs]);

  return elapsedMs;
}

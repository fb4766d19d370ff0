import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useElapsedMs } from '../../../ui/useElapsedMs';
import { useServices } from '../useServices';

/** Returns the time since a monotonic instant on the UI thread. It stays at 0 for null and on a hidden screen. */
export function useElapsedMsSince(startedAtMonotonicMs: number | null): SharedValue<number> {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const getElapsedMs = useCallback(
    () => clock.getMonotonicMs() - (startedAtMonotonicMs ?? 0),
    [clock, startedAtMonotonicMs],
  );
  return useElapsedMs(isFocused && startedAtMonotonicMs !== null ? getElapsedMs : null);
}

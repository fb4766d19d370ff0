import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { SECOND_MS } from '../../core/time';
import type { Clock } from '../../ports/Clock';
import { useServices } from './useServices';

/**
 * Returns `getValue(clock)`, evaluated on each render and once a second while the screen is focused.
 * It renders only when the value changes, so "4 min ago" costs one render a minute.
 */
export function useClockValue<Value extends string | number | boolean | null | undefined>(
  getValue: (clock: Clock) => Value,
): Value {
  const { clock } = useServices().ports;
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onTick: () => void) => (isFocused ? clock.startInterval(onTick, SECOND_MS) : () => undefined),
    [clock, isFocused],
  );
  return useSyncExternalStore(subscribe, () => getValue(clock));
}

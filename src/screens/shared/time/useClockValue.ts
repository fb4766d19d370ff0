import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useReducer } from 'react';
import { SECOND_MS } from '../../../core/time';
import type { Clock } from '../../../services/createScreenServices';
import { useServices } from '../useServices';

/**
 * Returns `getValue(clock)`, evaluated on each render and once a second while the screen is focused.
 * It renders only when the value changes, so "4 min ago" costs one render a minute.
 */
export function useClockValue<Value extends string | number | boolean | null | undefined>(
  getValue: (clock: Clock) => Value,
): Value {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const value = getValue(clock);
  const renderIfChanged = useEffectEvent(() => {
    if (getValue(clock) !== value) requestRender();
  });

  useEffect(
    () => (isFocused ? clock.startInterval(() => renderIfChanged(), SECOND_MS) : undefined),
    [clock, isFocused],
  );

  return value;
}

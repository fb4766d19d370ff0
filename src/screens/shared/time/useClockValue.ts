import { useNavigation } from 'expo-router';
import { useEffect, useLayoutEffect, useReducer, useRef } from 'react';
import { SECOND_MS } from '../../../core/time';
import type { Clock } from '../../../services/createScreenServices';
import { subscribeWhileFocused } from '../frame/subscribeWhileFocused';
import { useServices } from '../useServices';

/**
 * Returns `getValue(clock)`, evaluated on each render and once a second while the screen is focused.
 * It renders only when the value changes, so "4 min ago" costs one render a minute.
 */
export function useClockValue<Value extends string | number | boolean | null | undefined>(
  getValue: (clock: Clock) => Value,
): Value {
  const { clock } = useServices();
  const navigation = useNavigation();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const value = getValue(clock);
  // Not `useEffectEvent`: inside `memo`, React 19.2 keeps the callback of the first render.
  const latestRef = useRef({ getValue, value });
  useLayoutEffect(() => {
    latestRef.current = { getValue, value };
  });

  useEffect(() => {
    const startTimer = (listener: () => void): (() => void) => clock.startInterval(listener, SECOND_MS);
    return subscribeWhileFocused(navigation, startTimer, () => {
      if (latestRef.current.getValue(clock) !== latestRef.current.value) requestRender();
    });
  }, [clock, navigation]);

  return value;
}

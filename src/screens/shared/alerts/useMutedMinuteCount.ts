import { useStore } from 'zustand';
import { MINUTE_MS } from '../../../core/time';
import { useClockValue } from '../time/useClockValue';
import { useServices } from '../useServices';

/** Returns the remaining minutes of the mute period, rounded up, or 0 while alerts are not muted. */
export function useMutedMinuteCount(): number {
  const { alerts, steadyClock } = useServices();
  const mutedUntilSteadyMs = useStore(alerts.store, (state) => state.mutedUntilSteadyMs);
  return useClockValue(() => {
    if (mutedUntilSteadyMs === null) return 0;
    return Math.max(0, Math.ceil((mutedUntilSteadyMs - steadyClock.getSteadyMs()) / MINUTE_MS));
  });
}

import { useStore } from 'zustand';
import { BEACON_LIGHT_PATTERNS } from '../../../core/signal/beaconRhythm';
import type { Pattern } from '../../../core/signal/pattern';
import { useServices } from '../useServices';

export interface ScreenLight {
  pattern: Pattern;
  startedAtMonotonicMs: number;
}

/** Returns the timing that the screen must flash, or null: with a torch, and in a long gap of the rhythm. */
export function useScreenLight(): ScreenLight | null {
  const plan = useStore(useServices().beacon.store, (state) => (state.isScreenFlashing ? state.plan : null));
  return (
    plan && {
      pattern: BEACON_LIGHT_PATTERNS[plan.rhythm],
      startedAtMonotonicMs: plan.rhythmStartedAtMonotonicMs,
    }
  );
}

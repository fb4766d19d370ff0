import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../shared/useServices';

const MAX_START_AGE_MS = 3000;

/**
 * Navigates to `/beacon-signal` when `isNeeded` becomes true while the screen is focused. At mount that
 * applies only to a beacon that has just started, so that reopening a running one shows its controls.
 */
export function useSignalScreenNavigation(isNeeded: boolean): void {
  const { beacon, clock } = useServices();
  const isFocused = useIsFocused();
  const isMounted = useRef(false);
  const openSignalScreen = useEffectEvent(() => {
    const startedAtMonotonicMs = beacon.store.getState().plan?.rhythmStartedAtMonotonicMs ?? -Infinity;
    const hasJustStarted = clock.getMonotonicMs() - startedAtMonotonicMs < MAX_START_AGE_MS;
    if (isFocused && (isMounted.current || hasJustStarted)) router.navigate('/beacon-signal');
  });

  useEffect(() => {
    if (isNeeded) openSignalScreen();
    isMounted.current = true;
  }, [isNeeded]);
}

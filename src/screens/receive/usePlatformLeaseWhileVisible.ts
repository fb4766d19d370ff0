import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../shared/useServices';

/** Runs the platform transport while the screen is focused and the app is not in the background. */
export function usePlatformLeaseWhileVisible(): void {
  const { appLifecycle, mesh } = useServices();
  const isInBackground =
    useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getStatus) === 'background';

  useFocusEffect(
    useCallback(() => (isInBackground ? undefined : mesh.acquirePlatformLease()), [isInBackground, mesh]),
  );
}

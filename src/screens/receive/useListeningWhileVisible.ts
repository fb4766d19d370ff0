import { useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useServices } from '../shared/useServices';

/** The calling screen, and those that show what it has received. */
const LISTENING_PATHNAMES = ['/receive', '/inbox', '/message'];

/**
 * Opens the microphone when the screen gains focus. It stays open while the user reads an entry above that
 * screen, and closes in the background and on any other route.
 */
export function useListeningWhileVisible(): void {
  const { acousticListener, audio, permissions, ports } = useServices();
  const isListeningAllowed = LISTENING_PATHNAMES.includes(usePathname());

  const startIfIdle = useCallback(() => {
    const { status } = acousticListener.store.getState();
    if (status === 'starting' || status === 'listening') return;
    // Listening would silence a running signal, so it then waits for a tap.
    if (audio.store.getState().playbackStatus === null) void acousticListener.startListening();
  }, [acousticListener, audio]);

  useFocusEffect(startIfIdle);

  useEffect(() => {
    if (!isListeningAllowed) return undefined;
    let isSuspended = false;
    const unsubscribeFromAppStatus = ports.appLifecycle.subscribe((appStatus) => {
      if (appStatus === 'background' && acousticListener.store.getState().status === 'listening') {
        isSuspended = true;
        acousticListener.stopListening();
      } else if (appStatus === 'active' && isSuspended) {
        isSuspended = false;
        startIfIdle();
      }
    });
    const unsubscribeFromPermissions = permissions.store.subscribe(({ microphone }) => {
      const isRefusalShown = acousticListener.store.getState().status === 'permission-refused';
      if (isRefusalShown && microphone === 'granted') startIfIdle();
    });

    return () => {
      unsubscribeFromAppStatus();
      unsubscribeFromPermissions();
      acousticListener.stopListening();
    };
  }, [acousticListener, isListeningAllowed, permissions, ports, startIfIdle]);
}

import { useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useServices } from '../shared/useServices';

/** The calling screens, and those that show what they have received. */
const LISTENING_PATHNAMES = ['/receive', '/settings/phone-test', '/inbox', '/message'];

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
    if (ports.appLifecycle.getStatus() === 'background') return;
    // Listening would silence a running signal, so it then waits for a tap.
    if (audio.store.getState().playbackStatus === null) void acousticListener.startListening();
  }, [acousticListener, audio, ports]);

  useFocusEffect(startIfIdle);

  useEffect(() => {
    if (!isListeningAllowed) return undefined;
    let isSuspended = ports.appLifecycle.getStatus() === 'background';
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

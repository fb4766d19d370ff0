import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../shared/useServices';

/** Opens the microphone while the screen is focused and the app is in the foreground. */
export function useListeningWhileVisible(): void {
  const { acousticListener, audio, permissions, ports } = useServices();

  useFocusEffect(
    useCallback(() => {
      function startUnlessSoundPlays(): void {
        // Listening would silence a running signal, so it then waits for a tap.
        if (audio.store.getState().playbackStatus === null) void acousticListener.startListening();
      }

      let isSuspended = false;
      const unsubscribeFromAppStatus = ports.appLifecycle.subscribe((appStatus) => {
        if (appStatus === 'background' && acousticListener.store.getState().status === 'listening') {
          isSuspended = true;
          acousticListener.stopListening();
        } else if (appStatus === 'active' && isSuspended) {
          isSuspended = false;
          startUnlessSoundPlays();
        }
      });
      const unsubscribeFromPermissions = permissions.store.subscribe(({ microphone }) => {
        const isRefusalShown = acousticListener.store.getState().status === 'permission-refused';
        if (isRefusalShown && microphone === 'granted') startUnlessSoundPlays();
      });
      startUnlessSoundPlays();

      return () => {
        unsubscribeFromAppStatus();
        unsubscribeFromPermissions();
        acousticListener.stopListening();
      };
    }, [acousticListener, audio, permissions, ports]),
  );
}

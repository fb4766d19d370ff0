import { useFocusEffect, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../shared/useServices';

/** The calling screens, and those that show what they have received. */
const LISTENING_PATHNAMES = ['/receive', '/settings/phone-test', '/inbox', '/message', '/plot'];

/**
 * Opens the microphone when the screen gains focus. It stays open while the user reads an entry above that
 * screen, and closes in the background and on any other route.
 */
export function useListeningWhileVisible(): void {
  const { automaticListening } = useServices();
  const isListeningAllowed = LISTENING_PATHNAMES.includes(usePathname());

  useFocusEffect(automaticListening.startIfIdle);
  useEffect(
    () => (isListeningAllowed ? automaticListening.startSession() : undefined),
    [automaticListening, isListeningAllowed],
  );
}

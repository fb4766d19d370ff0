import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { goBack } from '../frame/goBack';

/** Binds a full-screen signal to its screen: leaving stops the signal, and the screen closes without one. */
export function useSignalLifetime(isRunning: boolean, stopSignal: () => void): void {
  const isFocused = useIsFocused();

  useFocusEffect(useCallback(() => stopSignal, [stopSignal]));

  useEffect(() => {
    if (isFocused && !isRunning) goBack();
  }, [isFocused, isRunning]);
}

import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { DisplayLockLevel } from '../../../services/system/createDisplayService';
import { useServices } from '../useServices';

/** Holds a display lock while the screen is focused. */
export function useDisplayLock(level: DisplayLockLevel): void {
  const { display } = useServices();
  useFocusEffect(useCallback(() => display.acquireLock(level), [display, level]));
}

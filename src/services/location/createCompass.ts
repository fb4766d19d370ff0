import { createEmitter } from '../../core/createEmitter';
import type { LocationSource } from '../../ports/LocationSource';
import type { Unsubscribe } from '../../ports/Unsubscribe';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import type { PermissionService } from '../system/createPermissionService';
import { createWatchController } from './createWatchController';

export interface Compass {
  /**
   * Reports degrees clockwise from north. Never prompts, and never calls `listener` without the location
   * permission or a compass.
   */
  watchHeading: (listener: (headingDegrees: number) => void) => Unsubscribe;
}

interface Dependencies {
  errorReporter: ErrorReporter;
  locationSource: LocationSource;
  permissions: PermissionService;
}

/** Shares one platform watch, because concurrent heading watches stop each other on Android. */
export function createCompass({ errorReporter, locationSource, permissions }: Dependencies): Compass {
  const headings = createEmitter<number>();
  const subscriptions = new Set<Unsubscribe>();
  let lastHeadingDegrees: number | null = null;

  const headingWatch = createWatchController<number>({
    startWatch: locationSource.watchHeading,
    onValue: (headingDegrees) => {
      lastHeadingDegrees = headingDegrees;
      headings.emit(headingDegrees);
    },
    onError: (error) => errorReporter.logError('watchHeading', error),
  });

  function updateWatch(): void {
    const isActive = subscriptions.size > 0 && permissions.store.getState().location === 'granted';
    if (!isActive) lastHeadingDegrees = null;
    headingWatch.setActive(isActive);
  }

  permissions.store.subscribe(updateWatch);

  return {
    watchHeading: (listener) => {
      const unsubscribe = headings.subscribe((headingDegrees) => listener(headingDegrees));
      subscriptions.add(unsubscribe);
      if (lastHeadingDegrees !== null) listener(lastHeadingDegrees);
      updateWatch();
      void permissions.refreshPermission('location');

      return () => {
        unsubscribe();
        subscriptions.delete(unsubscribe);
        updateWatch();
      };
    },
  };
}

import {
  Accuracy,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationHeadingObject,
  type LocationObject,
  type LocationOptions,
  type LocationSubscription,
  watchHeadingAsync,
  watchPositionAsync,
} from 'expo-location';
import type { LocationReading, LocationSource } from '../ports/LocationSource';
import type { Logger } from '../ports/Logger';

const WATCH_OPTIONS: LocationOptions = {
  // The default accuracy may never use GPS, which is the only source without a network.
  accuracy: Accuracy.Highest,
  // The default reports nothing until the user has moved 25 m.
  distanceInterval: 0,
  // Android would ask to enable network location, and reject the watch if the user declines.
  mayShowUserSettingsDialog: false,
};

const UNKNOWN_TRUE_HEADING = -1;

/** An accuracy that is not positive marks a value that was not measured. */
function isMeasured(accuracyMeters: number | null): boolean {
  return accuracyMeters !== null && accuracyMeters > 0;
}

/** Returns null for a negative accuracy, which marks invalid coordinates on iOS. */
function convertLocation({ coords, timestamp }: LocationObject): LocationReading | null {
  if (coords.accuracy !== null && coords.accuracy < 0) return null;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyMeters: isMeasured(coords.accuracy) ? coords.accuracy : null,
    altitudeMeters: isMeasured(coords.altitudeAccuracy) ? coords.altitude : null,
    measuredAtUnixMs: Math.round(timestamp),
  };
}

function convertHeading({ trueHeading, magHeading }: LocationHeadingObject): number {
  if (trueHeading === UNKNOWN_TRUE_HEADING) return magHeading;
  // Android adds a western declination without wrapping a negative sum.
  return (trueHeading + 360) % 360;
}

/** All listeners share one native watch, because concurrent watches stop each other on Android. */
function createHeadingWatcher(logger: Logger): LocationSource['watchHeading'] {
  const watchers = new Set<{ listener: (headingDegrees: number) => void }>();
  let nativeWatch: Promise<LocationSubscription> | null = null;

  return async (listener) => {
    const watcher = { listener };
    watchers.add(watcher);
    nativeWatch ??= watchHeadingAsync(
      (heading) => watchers.forEach((entry) => entry.listener(convertHeading(heading))),
      (reason) => logger.logError('watchHeading', new Error(reason)),
    );
    const subscription = await nativeWatch.catch((error: unknown) => {
      watchers.delete(watcher);
      nativeWatch = null;
      throw error;
    });

    return () => {
      if (!watchers.delete(watcher) || watchers.size > 0) return;
      nativeWatch = null;
      subscription.remove();
    };
  };
}

export function createLocationSource(logger: Logger): LocationSource {
  return {
    isEnabled: () => hasServicesEnabledAsync(),
    getLastKnownFix: async () => {
      const location = await getLastKnownPositionAsync();
      return location ? convertLocation(location) : null;
    },
    watchLocation: async (listener) => {
      const subscription = await watchPositionAsync(
        WATCH_OPTIONS,
        (location) => {
          const fix = convertLocation(location);
          if (fix) listener(fix);
        },
        (reason) => logger.logError('watchLocation', new Error(reason)),
      );
      return () => subscription.remove();
    },
    watchHeading: createHeadingWatcher(logger),
  };
}

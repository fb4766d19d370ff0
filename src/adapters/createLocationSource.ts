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
import { AppState, Platform } from 'react-native';
import type { LocationReading, LocationSource } from '../ports/LocationSource';
import type { Logger } from '../ports/Logger';
import type { Unsubscribe } from '../ports/Unsubscribe';
import { createLocationTask } from './createLocationTask';

const WATCH_OPTIONS: LocationOptions = {
  // The default accuracy may never use GPS, which is the only source without a network.
  accuracy: Accuracy.Highest,
  // The default reports nothing until the user has moved 25 m.
  distanceInterval: 0,
  // Android would ask to enable network location, and reject the watch if the user declines.
  mayShowUserSettingsDialog: false,
};

const UNKNOWN_TRUE_HEADING = -1;

type LocationListener = (location: LocationObject) => void;

/** An accuracy that is not positive marks a value that was not measured. */
function isMeasured(accuracyMeters: number | null): boolean {
  return accuracyMeters !== null && accuracyMeters > 0;
}

/** Returns null for a negative accuracy, which marks invalid coordinates on iOS. */
function convertLocation({ coords, timestamp }: LocationObject): LocationReading | null {
  if (coords.accuracy !== null && coords.accuracy < 0) return null;
  // Android reports the height above the WGS 84 ellipsoid, which is up to 100 m from sea level.
  const hasAltitude = Platform.OS === 'ios' && isMeasured(coords.altitudeAccuracy);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyMeters: isMeasured(coords.accuracy) ? coords.accuracy : null,
    altitudeMeters: hasAltitude ? coords.altitude : null,
    measuredAtUnixMs: Math.round(timestamp),
  };
}

function convertHeading({ trueHeading, magHeading }: LocationHeadingObject): number {
  if (trueHeading === UNKNOWN_TRUE_HEADING) return magHeading;
  // Android adds a western declination without wrapping a negative sum.
  return (trueHeading + 360) % 360;
}

/** Drops repeats: a new watch may replay `cachedLocation`, and on iOS the task duplicates the watch. */
function createLiveListener(
  cachedLocation: LocationObject | null,
  listener: (reading: LocationReading) => void,
): LocationListener {
  let previousTimestamp: number | undefined;
  return (location) => {
    if (location.timestamp === cachedLocation?.timestamp || location.timestamp === previousTimestamp) return;
    previousTimestamp = location.timestamp;
    const reading = convertLocation(location);
    if (reading) listener(reading);
  };
}

export function createLocationSource(logger: Logger): LocationSource {
  const task = createLocationTask(logger);
  let liveListener: LocationListener | null = null;

  function openNativeWatch(listener: LocationListener): Promise<LocationSubscription> {
    return watchPositionAsync(WATCH_OPTIONS, listener, (reason) =>
      logger.logError('watchLocation', new Error(reason)),
    );
  }

  async function watchLocation(onReading: (reading: LocationReading) => void): Promise<Unsubscribe> {
    const listener = createLiveListener(await getLastKnownPositionAsync(), onReading);
    let nativeWatch: Promise<LocationSubscription | undefined> = Promise.resolve(
      await openNativeWatch(listener),
    );
    const closeNativeWatch = (): Promise<void> => nativeWatch.then((subscription) => subscription?.remove());

    // Android pauses the watches that are open when the activity pauses, and rejects new task options in
    // the background. A watch that opens afterwards runs under the task's foreground service.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (Platform.OS !== 'android' || appState !== 'background' || !task.isRunning()) return;
      nativeWatch = closeNativeWatch()
        .then(() => openNativeWatch(listener))
        .catch((error: unknown) => {
          logger.logError('watchLocation', error);
          return undefined;
        });
    });
    liveListener = listener;
    task.setReceiverEnabled(true);

    return () => {
      liveListener = null;
      task.setReceiverEnabled(false);
      appStateSubscription.remove();
      void closeNativeWatch();
    };
  }

  return {
    isEnabled: () => hasServicesEnabledAsync(),
    getLastKnownFix: async () => {
      const location = await getLastKnownPositionAsync();
      return location ? convertLocation(location) : null;
    },
    watchLocation,
    enableBackgroundUpdates: (notification, onDelayedReading) =>
      task.startTask(notification, (location) => {
        // iOS runs the task at once. Android schedules it as a job, which the system can defer.
        if (Platform.OS === 'ios' && liveListener) {
          liveListener(location);
          return;
        }
        const reading = convertLocation(location);
        if (reading) onDelayedReading(reading);
      }),
    watchHeading: async (listener) => {
      const subscription = await watchHeadingAsync(
        (heading) => listener(convertHeading(heading)),
        (reason) => logger.logError('watchHeading', new Error(reason)),
      );
      return () => subscription.remove();
    },
  };
}

import {
  Accuracy,
  type LocationObject,
  type LocationTaskOptions,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
} from 'expo-location';
import { defineTask, unregisterAllTasksAsync } from 'expo-task-manager';
import { Platform } from 'react-native';
import { MINUTE_MS } from '../core/time';
import type { LocationNotification } from '../ports/LocationSource';
import type { Logger } from '../ports/Logger';
import type { Unsubscribe } from '../ports/Unsubscribe';

const TASK_NAME = 'location';
/** The system wakes the app at this interval, also if the CPU sleeps and JS timers do not run. */
const ANDROID_INTERVAL_MS = 15 * MINUTE_MS;

/** The background location task, which gives the app location access while the device is locked. */
export interface LocationTask {
  startTask: (
    notification: LocationNotification,
    listener: (location: LocationObject) => void,
  ) => Promise<Unsubscribe>;
  isRunning: () => boolean;
  /** iOS only: a task cannot start in the background, but a running one can change its accuracy. */
  setReceiverEnabled: (isEnabled: boolean) => void;
}

function getTaskOptions(notification: LocationNotification, isReceiverEnabled: boolean): LocationTaskOptions {
  if (Platform.OS === 'android') {
    return {
      accuracy: Accuracy.Highest,
      distanceInterval: 0,
      timeInterval: ANDROID_INTERVAL_MS,
      foregroundService: { notificationTitle: notification.title, notificationBody: notification.body },
    };
  }
  return {
    accuracy: isReceiverEnabled ? Accuracy.Highest : Accuracy.Lowest,
    // A paused task does not resume in the background.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  };
}

/** Call it while the bundle loads, as `defineTask` requires. */
export function createLocationTask(logger: Logger): LocationTask {
  let session: { notification: LocationNotification; listener: (location: LocationObject) => void } | null =
    null;
  let isReceiverEnabled = false;
  let lastOperation: Promise<void> = Promise.resolve();

  /** Runs native calls in order, so that a change of accuracy cannot restart a stopped task. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch((error: unknown) => logger.logError('locationTask', error));
    return result;
  }

  async function applyOptions(): Promise<void> {
    if (!session) return;
    await startLocationUpdatesAsync(TASK_NAME, getTaskOptions(session.notification, isReceiverEnabled));
  }

  defineTask<{ locations: LocationObject[] }>(TASK_NAME, ({ data, error }) => {
    if (error) logger.logError('locationTask', new Error(error.message));
    const location = error ? undefined : data.locations.at(-1);
    if (location) session?.listener(location);
    return Promise.resolve();
  });
  // The system restores the task of a process that was killed during a transmission.
  void enqueueOperation(unregisterAllTasksAsync);

  return {
    startTask: async (notification, listener) => {
      session = { notification, listener };
      await enqueueOperation(applyOptions).catch((error: unknown) => {
        session = null;
        throw error;
      });
      return () => {
        session = null;
        void enqueueOperation(() => stopLocationUpdatesAsync(TASK_NAME));
      };
    },
    isRunning: () => session !== null,
    setReceiverEnabled: (isEnabled) => {
      isReceiverEnabled = isEnabled;
      if (session && Platform.OS === 'ios') void enqueueOperation(applyOptions);
    },
  };
}

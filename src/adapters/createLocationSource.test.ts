import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { createLocationSource } from './createLocationSource';

jest.mock('expo-location', () => ({
  Accuracy: { Lowest: 1, Highest: 5 },
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), unregisterAllTasksAsync: jest.fn() }));

const isIos = Platform.OS === 'ios';
const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const removeWatch = jest.fn();
const logger = { logError: jest.fn() };
let source;

function createLocation(coords = {}, timestamp = 1000.4) {
  return {
    coords: { latitude: 46.5, longitude: 7.8, accuracy: 8, altitude: 2061, altitudeAccuracy: 12, ...coords },
    timestamp,
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  Location.watchHeadingAsync.mockResolvedValue({ remove: removeWatch });
  Location.watchPositionAsync.mockResolvedValue({ remove: removeWatch });
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  source = createLocationSource(logger);
});

describe('getLastKnownFix', () => {
  // Android reports the ellipsoid height, which the adapter drops.
  const FIX = {
    lat: 46.5,
    lon: 7.8,
    accuracyMeters: 8,
    altitudeMeters: isIos ? 2061 : null,
    measuredAtUnixMs: 1000,
  };

  it.each([
    ['a complete location', createLocation(), FIX],
    ['no location', null, null],
    ['invalid coordinates', createLocation({ accuracy: -1 }), null],
    ['an unmeasured accuracy', createLocation({ accuracy: 0 }), { ...FIX, accuracyMeters: null }],
    [
      'an unmeasured altitude',
      createLocation({ altitude: 0, altitudeAccuracy: -1 }),
      { ...FIX, altitudeMeters: null },
    ],
  ])('maps %s', async (_name, location, expectedFix) => {
    Location.getLastKnownPositionAsync.mockResolvedValue(location);

    expect(await source.getLastKnownFix()).toEqual(expectedFix);
  });
});

describe('watchLocation', () => {
  it('uses GPS without a distance filter or a dialog', async () => {
    await source.watchLocation(jest.fn());

    expect(Location.watchPositionAsync.mock.calls[0][0]).toEqual({
      accuracy: 5,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  it('reports only valid fixes', async () => {
    const listener = jest.fn();
    await source.watchLocation(listener);
    const [, emitLocation] = Location.watchPositionAsync.mock.calls[0];

    emitLocation(createLocation({ accuracy: -1 }, 500));
    emitLocation(createLocation());

    expect(listener.mock.calls).toEqual([[expect.objectContaining({ accuracyMeters: 8 })]]);
  });

  it('drops a replay of the cached location', async () => {
    const listener = jest.fn();
    Location.getLastKnownPositionAsync.mockResolvedValue(createLocation());
    await source.watchLocation(listener);

    Location.watchPositionAsync.mock.calls[0][1](createLocation());

    expect(listener).not.toHaveBeenCalled();
  });

  it('logs an error of the running watch', async () => {
    await source.watchLocation(jest.fn());
    const [, , emitError] = Location.watchPositionAsync.mock.calls[0];

    emitError('unavailable');

    expect(logger.logError).toHaveBeenCalledWith('watchLocation', new Error('unavailable'));
  });

  it('stops GPS when unsubscribed', async () => {
    const unsubscribe = await source.watchLocation(jest.fn());

    unsubscribe();
    await flushPromises();

    expect(removeWatch).toHaveBeenCalledTimes(1);
  });
});

describe('enableBackgroundUpdates', () => {
  const NOTIFICATION = { title: 'Title', body: 'Body' };
  const runTask = (body) => TaskManager.defineTask.mock.calls[0][1](body);
  const getTaskOptions = () => Location.startLocationUpdatesAsync.mock.calls.map(([, options]) => options);

  it('removes the task of a killed process at launch', async () => {
    await flushPromises();

    expect(TaskManager.unregisterAllTasksAsync).toHaveBeenCalledTimes(1);
  });

  it('starts the task with the options that keep the app running', async () => {
    await source.enableBackgroundUpdates(NOTIFICATION, jest.fn());

    expect(getTaskOptions()).toMatchObject([
      isIos
        ? { pausesUpdatesAutomatically: false, showsBackgroundLocationIndicator: true }
        : { foregroundService: { notificationTitle: 'Title', notificationBody: 'Body' } },
    ]);
  });

  it('rejects if the task cannot start', async () => {
    Location.startLocationUpdatesAsync.mockRejectedValue(new Error('in the background'));

    await expect(source.enableBackgroundUpdates(NOTIFICATION, jest.fn())).rejects.toThrow(
      'in the background',
    );
  });

  it('changes the task accuracy with the watch on iOS only', async () => {
    await source.enableBackgroundUpdates(NOTIFICATION, jest.fn());

    const stopWatch = await source.watchLocation(jest.fn());
    await flushPromises();
    stopWatch();
    await flushPromises();

    expect(getTaskOptions().map(({ accuracy }) => accuracy)).toEqual(isIos ? [1, 5, 1] : [5]);
  });

  it('reopens the watch in the background on Android only', async () => {
    await source.enableBackgroundUpdates(NOTIFICATION, jest.fn());
    await source.watchLocation(jest.fn());

    AppState.addEventListener.mock.calls[0][1]('background');
    await flushPromises();

    expect(removeWatch).toHaveBeenCalledTimes(isIos ? 0 : 1);
    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(isIos ? 1 : 2);
  });

  it('reports the newest location of a task as live on iOS and as delayed on Android', async () => {
    const listeners = { live: jest.fn(), delayed: jest.fn() };
    await source.enableBackgroundUpdates(NOTIFICATION, listeners.delayed);
    await source.watchLocation(listeners.live);

    await runTask({ data: { locations: [createLocation({}, 1000), createLocation({}, 2000)] }, error: null });

    expect(listeners[isIos ? 'live' : 'delayed'].mock.calls).toMatchObject([[{ measuredAtUnixMs: 2000 }]]);
    expect(listeners[isIos ? 'delayed' : 'live']).not.toHaveBeenCalled();
  });

  it('logs an error of the task', async () => {
    await runTask({ data: null, error: { message: 'denied' } });

    expect(logger.logError).toHaveBeenCalledWith('locationTask', new Error('denied'));
  });

  it('does not restart the task when the watch and the task stop together', async () => {
    const stopWatch = await source.watchLocation(jest.fn());
    const stopUpdates = await source.enableBackgroundUpdates(NOTIFICATION, jest.fn());

    stopWatch();
    stopUpdates();
    await flushPromises();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith('location');
  });
});

describe('watchHeading', () => {
  it.each([
    [{ trueHeading: 93, magHeading: 90 }, 93],
    [{ trueHeading: -1, magHeading: 90 }, 90],
    [{ trueHeading: -8, magHeading: 5 }, 352],
  ])('maps %j to %d degrees', async (heading, expectedDegrees) => {
    const listener = jest.fn();
    await source.watchHeading(listener);

    Location.watchHeadingAsync.mock.calls[0][0](heading);

    expect(listener).toHaveBeenCalledWith(expectedDegrees);
  });
});

import * as Location from 'expo-location';
import { createLocationSource } from './createLocationSource';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  getLastKnownPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const removeWatch = jest.fn();
const logger = { logError: jest.fn() };
let source;

function createLocation(coords = {}) {
  return {
    coords: { latitude: 46.5, longitude: 7.8, accuracy: 8, altitude: 2061, altitudeAccuracy: 12, ...coords },
    timestamp: 1000.4,
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  Location.watchHeadingAsync.mockResolvedValue({ remove: removeWatch });
  Location.watchPositionAsync.mockResolvedValue({ remove: removeWatch });
  source = createLocationSource(logger);
});

describe('getLastKnownFix', () => {
  const FIX = { lat: 46.5, lon: 7.8, accuracyMeters: 8, altitudeMeters: 2061, measuredAtUnixMs: 1000 };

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

    emitLocation(createLocation({ accuracy: -1 }));
    emitLocation(createLocation());

    expect(listener.mock.calls).toEqual([[expect.objectContaining({ accuracyMeters: 8 })]]);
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

    expect(removeWatch).toHaveBeenCalledTimes(1);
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

  it('shares one native watch', async () => {
    await Promise.all([source.watchHeading(jest.fn()), source.watchHeading(jest.fn())]);

    expect(Location.watchHeadingAsync).toHaveBeenCalledTimes(1);
  });

  it('keeps the native watch while a listener remains', async () => {
    const unsubscribe = await source.watchHeading(jest.fn());
    await source.watchHeading(jest.fn());

    unsubscribe();

    expect(removeWatch).not.toHaveBeenCalled();
  });

  it('removes the native watch with the last listener', async () => {
    const unsubscribe = await source.watchHeading(jest.fn());

    unsubscribe();

    expect(removeWatch).toHaveBeenCalledTimes(1);
  });

  it('starts a new native watch after a rejection', async () => {
    Location.watchHeadingAsync.mockRejectedValueOnce(new Error('no permission'));
    await expect(source.watchHeading(jest.fn())).rejects.toThrow('no permission');

    await source.watchHeading(jest.fn());

    expect(Location.watchHeadingAsync).toHaveBeenCalledTimes(2);
  });
});

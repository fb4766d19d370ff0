import { advanceTime, createService } from '../../../test/support/createTestLocationService';
import { getLocationProblemType } from './locationState';

const MINUTE_MS = 60_000;
const NIGHT_MS = 600 * MINUTE_MS;
const METERS_PER_DEGREE = 111_320;

const createLocation = (northMeters) => ({
  lat: 46 + northMeters / METERS_PER_DEGREE,
  lon: 7,
  accuracyMeters: 8,
  altitudeMeters: null,
});

async function startTransmission({ isPowerSavingEnabled = false, ...inputs } = {}) {
  const service = createService({ location: createLocation(0), ...inputs });
  service.setPowerSavingEnabled(isPowerSavingEnabled);
  const stopTracking = service.startBackgroundTracking();
  await advanceTime();
  return { ...service, stopTracking };
}

async function startStationaryTransmission() {
  const service = await startTransmission({ isPowerSavingEnabled: true });
  await advanceTime(2 * MINUTE_MS);
  return service;
}

/** Returns the fraction of a night for which the receiver is on. Each start takes `timeToFixMs` to a fix. */
async function measureReceiverOnRatio(location, timeToFixMs) {
  const { device } = await startTransmission({ isPowerSavingEnabled: true, location });
  let startedAtUnixMs = Date.now();
  let totalOnMs = 0;
  device.subscribe(({ isGpsRunning }, previousState) => {
    if (isGpsRunning === previousState.isGpsRunning) return;
    if (!isGpsRunning) return void (totalOnMs += Date.now() - startedAtUnixMs);
    startedAtUnixMs = Date.now();
    device.setState({ location: null });
    setTimeout(() => device.setState({ location }), timeToFixMs);
  });
  device.setState({ appStatus: 'background' });
  await advanceTime(NIGHT_MS);
  return (totalOnMs + (device.getState().isGpsRunning ? Date.now() - startedAtUnixMs : 0)) / NIGHT_MS;
}

describe('while the device is locked', () => {
  it('a transmission gets its first fix', async () => {
    const { device, getState } = await startTransmission({ location: null });

    device.setState({ appStatus: 'background', location: createLocation(0) });
    await advanceTime(1000);

    expect(getState()).toMatchObject({ status: 'located', fix: { lat: 46 } });
  });

  it('a transmission resumes when location is switched off and on', async () => {
    const { device, getState } = await startTransmission();
    device.setState({ appStatus: 'background', isLocationOn: false });
    await advanceTime(3000);

    device.setState({ isLocationOn: true });
    await advanceTime(4000);

    expect(getState().status).toBe('located');
  });

  it('a screen does not run the receiver', async () => {
    const { device, startTracking, isGpsRunning } = createService();
    startTracking();
    await advanceTime(1000);

    device.setState({ appStatus: 'background' });

    expect(isGpsRunning()).toBe(false);
  });

  it('a delayed reading keeps the age of its timestamp', async () => {
    const { spies, getFixAgeMs } = await startTransmission({ location: null });
    const [, emitDelayedReading] = spies.enableBackgroundUpdates.mock.calls[0];

    emitDelayedReading({ ...createLocation(0), measuredAtUnixMs: Date.now() - MINUTE_MS });

    expect(getFixAgeMs()).toBe(MINUTE_MS);
  });
});

describe('background updates', () => {
  it('start when the app returns to the foreground', async () => {
    const { device, spies } = await startTransmission({ appStatus: 'background' });
    expect(spies.enableBackgroundUpdates).not.toHaveBeenCalled();

    device.setState({ appStatus: 'active' });

    expect(spies.enableBackgroundUpdates).toHaveBeenCalledTimes(1);
  });

  it('end with the transmission', async () => {
    const { spies, startBackgroundTracking } = createService();
    const disableUpdates = jest.fn();
    spies.enableBackgroundUpdates.mockResolvedValue(disableUpdates);
    const stopTracking = startBackgroundTracking();
    await advanceTime();

    stopTracking();

    expect(disableUpdates).toHaveBeenCalledTimes(1);
  });
});

describe('with power saving', () => {
  it('runs the receiver for under 5% of a stationary night, at 12 s per fix', async () => {
    expect(await measureReceiverOnRatio(createLocation(0), 12_000)).toBeLessThan(0.05);
  });

  it('runs the receiver for under 20% of a night without a fix', async () => {
    expect(await measureReceiverOnRatio(null, 0)).toBeLessThan(0.2);
  });

  it('reports the true age of the fix of a stationary device', async () => {
    const { getState, getFixAgeMs } = await startStationaryTransmission();

    await advanceTime(3 * MINUTE_MS);

    expect(getState().status).toBe('stationary');
    expect(getFixAgeMs()).toBe(239_000);
  });

  it('reports no problem for the fix of a stationary device', async () => {
    const { getState } = await startStationaryTransmission();

    await advanceTime(3 * MINUTE_MS);

    expect(getLocationProblemType(getState(), Date.now())).toBeNull();
  });

  it('reports a stale fix after a recheck times out', async () => {
    const { device, getState } = await startStationaryTransmission();

    device.setState({ location: null });
    await advanceTime(7 * MINUTE_MS);

    expect(getLocationProblemType(getState(), Date.now())).toBe('stale');
  });

  it('tracks continuously once a recheck finds the user walking at 0.7 m/s', async () => {
    const { device, getFixAgeMs } = await startStationaryTransmission();
    const agesMs = [];

    for (let elapsedSeconds = 10; elapsedSeconds <= 900; elapsedSeconds += 10) {
      device.setState({ location: createLocation(0.7 * elapsedSeconds) });
      await advanceTime(10_000);
      if (elapsedSeconds > 300) agesMs.push(getFixAgeMs());
    }

    expect(Math.max(...agesMs)).toBeLessThanOrEqual(1000);
  });

  it('starts the receiver for a screen', async () => {
    const { startTracking, isGpsRunning } = await startStationaryTransmission();

    startTracking();

    expect(isGpsRunning()).toBe(true);
  });

  it('starts the receiver when power saving ends', async () => {
    const { setPowerSavingEnabled, isGpsRunning } = await startStationaryTransmission();

    setPowerSavingEnabled(false);

    expect(isGpsRunning()).toBe(true);
  });

  it('leaves no timer after the transmission', async () => {
    const { setPowerSavingEnabled, startBackgroundTracking } = createService();
    await advanceTime(MINUTE_MS);
    const initialTimerCount = jest.getTimerCount();
    setPowerSavingEnabled(true);
    const stopTracking = startBackgroundTracking();
    await advanceTime(2 * MINUTE_MS);

    stopTracking();

    expect(jest.getTimerCount()).toBe(initialTimerCount);
  });
});

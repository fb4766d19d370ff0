import { setFakePermission } from '../../../dev/fakes/fakeDevice';
import {
  advanceTime,
  createService,
  createTrackingService,
} from '../../../test/support/createTestLocationService';

describe('loadLastKnownFix', () => {
  it('loads the fix without starting the receiver', async () => {
    const { loadLastKnownFix, getState, spies } = createService();

    await loadLastKnownFix();

    expect(getState()).toMatchObject({ status: 'idle', fix: { lat: 46.55832 } });
    expect(spies.watchLocation).not.toHaveBeenCalled();
  });

  it('does not replace a newer fix', async () => {
    const { loadLastKnownFix, getState, spies } = await createTrackingService();
    spies.getLastKnownFix.mockResolvedValue({ ...getState().fix, lat: 1, measuredAtUnixMs: 0 });

    await loadLastKnownFix();

    expect(getState().fix.lat).toBe(46.55832);
  });

  it('discards its result after resetState', async () => {
    const { loadLastKnownFix, resetState, getState } = createService();
    await loadLastKnownFix();
    const loading = loadLastKnownFix();

    resetState();
    await loading;

    expect(getState().fix).toBeNull();
  });
});

describe('startTracking', () => {
  it.each([
    ['located', {}],
    ['searching', { location: null }],
    ['switched-off', { isLocationOn: false }],
    ['refused', { permission: 'refused' }],
    ['undetermined', { permission: 'undetermined' }],
  ])('reports %s for %j', async (status, options) => {
    const { getState } = await createTrackingService(options);

    expect(getState().status).toBe(status);
  });

  it('follows movement', async () => {
    const { device, getState } = await createTrackingService();

    device.setState({ location: { lat: 1, lon: 2, accuracyMeters: 5, altitudeMeters: null } });
    await advanceTime(1000);

    expect(getState().fix).toMatchObject({ lat: 1, lon: 2 });
  });

  it('keeps running for a second caller when the first stops twice', async () => {
    const { startTracking, stopTracking, isGpsRunning } = await createTrackingService();
    startTracking();

    stopTracking();
    stopTracking();

    expect(isGpsRunning()).toBe(true);
  });

  it('stops the receiver with the last caller', async () => {
    const { stopTracking, isGpsRunning } = await createTrackingService();

    stopTracking();

    expect(isGpsRunning()).toBe(false);
  });

  it('stops a watch that opens after its caller stopped', async () => {
    const { loadLastKnownFix, startTracking, isGpsRunning } = createService();
    await loadLastKnownFix();

    startTracking()();
    await advanceTime();

    expect(isGpsRunning()).toBe(false);
  });

  it('opens one watch when a stop and a start race the first start', async () => {
    const { loadLastKnownFix, startTracking, spies } = createService();
    await loadLastKnownFix();

    startTracking()();
    startTracking();
    await advanceTime();

    expect(spies.watchLocation).toHaveBeenCalledTimes(1);
  });

  it('starts once the permission is granted', async () => {
    const { requestPermission, getState } = await createTrackingService({ permission: 'undetermined' });

    await requestPermission();
    await advanceTime(1000);

    expect(getState().status).toBe('located');
  });

  it('starts once location is switched on', async () => {
    const { device, getState } = await createTrackingService({ isLocationOn: false });

    device.setState({ isLocationOn: true });
    await advanceTime(4000);

    expect(getState().status).toBe('located');
  });

  it('keeps the fix when location is switched off', async () => {
    const { device, getState } = await createTrackingService();

    device.setState({ isLocationOn: false });
    await advanceTime(3000);

    expect(getState()).toMatchObject({ status: 'switched-off', fix: { lat: 46.55832 } });
  });

  it('drops the fix when the permission is refused in the system settings', async () => {
    const { device, getState } = await createTrackingService();

    device.setState({ appStatus: 'background' });
    setFakePermission(device, 'location', 'refused');
    device.setState({ appStatus: 'active' });
    await advanceTime();

    expect(getState()).toEqual({ status: 'refused', fix: null });
  });

  it('reports a watch that cannot start', async () => {
    const { startTracking, getState, spies } = createService();
    spies.watchLocation.mockRejectedValue(new Error('provider unavailable'));

    startTracking();
    await advanceTime();

    expect(getState().status).toBe('failed');
  });

  it('retries a watch that failed to start', async () => {
    const { startTracking, getState, spies } = createService();
    spies.watchLocation.mockRejectedValueOnce(new Error('provider unavailable'));

    startTracking();
    await advanceTime(4000);

    expect(getState().status).toBe('located');
  });
});

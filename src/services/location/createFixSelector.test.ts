import {
  advanceTime,
  createService,
  createTrackingService,
} from '../../../test/support/createTestLocationService';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const LOCATION = { lat: 46.55832, lon: 7.83521, accuracyMeters: 8, altitudeMeters: null };

const createReading = (ageMs, fields = {}) => ({
  ...LOCATION,
  measuredAtUnixMs: Date.now() - ageMs,
  ...fields,
});

/** Starts tracking on a device that reports only the readings that the test emits. */
async function createManualService() {
  const service = await createTrackingService({ location: null });
  return { ...service, emitReading: service.spies.watchLocation.mock.calls[0][0] };
}

describe('a live reading', () => {
  it.each([10 * MINUTE_MS, -10 * MINUTE_MS, 400 * DAY_MS, -400 * DAY_MS])(
    'is aged from its arrival when the device clock is %d ms ahead of its timestamp',
    async (skewMs) => {
      const { emitReading, getFixAgeMs } = await createManualService();

      emitReading(createReading(skewMs));
      await advanceTime(5000);

      expect(getFixAgeMs()).toBe(5000);
    },
  );

  it('is ignored if it is much coarser than the fix and consistent with it', async () => {
    const { emitReading, getState, getFixAgeMs } = await createManualService();
    emitReading(createReading(0));
    await advanceTime(MINUTE_MS);

    emitReading(createReading(0, { lat: 46.5664, accuracyMeters: 2000 }));

    expect(getState()).toMatchObject({ status: 'searching', fix: LOCATION });
    expect(getFixAgeMs()).toBe(MINUTE_MS);
  });

  it.each([
    [null, 'searching'],
    [8, 'located'],
  ])('at 0, 0 with accuracy %s gives the status %s', async (accuracyMeters, status) => {
    const { emitReading, getState } = await createManualService();

    emitReading(createReading(0, { lat: 0, lon: 0, accuracyMeters }));

    expect(getState().status).toBe(status);
  });
});

describe('a cached reading', () => {
  it('keeps the age of its timestamp', async () => {
    const { loadLastKnownFix, spies, getFixAgeMs } = createService();
    spies.getLastKnownFix.mockResolvedValue(createReading(180 * MINUTE_MS));

    await loadLastKnownFix();

    expect(getFixAgeMs()).toBe(180 * MINUTE_MS);
  });

  it.each([
    ['is dated in the future', () => createReading(-10 * MINUTE_MS)],
    ['is 0, 0 without an accuracy', () => createReading(0, { lat: 0, lon: 0, accuracyMeters: null })],
  ])('is ignored if it %s', async (_name, getReading) => {
    const { loadLastKnownFix, spies, getState } = createService();
    spies.getLastKnownFix.mockResolvedValue(getReading());

    await loadLastKnownFix();

    expect(getState().fix).toBeNull();
  });

  it('does not reset the age of the same live reading when the device clock is behind', async () => {
    const { emitReading, loadLastKnownFix, spies, getFixAgeMs } = await createManualService();
    const reading = createReading(-10 * MINUTE_MS);
    emitReading(reading);
    spies.getLastKnownFix.mockResolvedValue(reading);
    await advanceTime(10 * MINUTE_MS);

    await loadLastKnownFix();

    expect(getFixAgeMs()).toBe(10 * MINUTE_MS);
  });
});

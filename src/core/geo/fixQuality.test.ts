import { getFixQuality } from './fixQuality';

describe('getFixQuality', () => {
  it.each([
    [120_000, false],
    [120_001, true],
  ])('reports an age of %d ms with isStale %s', (nowSteadyMs, isStale) => {
    expect(getFixQuality({ accuracyMeters: 8, measuredAtSteadyMs: 0 }, nowSteadyMs).isStale).toBe(isStale);
  });

  it.each([
    [100, false],
    [101, true],
    [null, true],
  ])('reports an accuracy of %s m with isApproximate %s', (accuracyMeters, isApproximate) => {
    expect(getFixQuality({ accuracyMeters, measuredAtSteadyMs: 0 }, 0).isApproximate).toBe(isApproximate);
  });

  it('clamps the age of a fix with a future timestamp to 0', () => {
    expect(getFixQuality({ accuracyMeters: 8, measuredAtSteadyMs: 5000 }, 0).ageMs).toBe(0);
  });
});

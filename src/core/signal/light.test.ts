import { getLightPattern, getMaxRateHz, isSaturatedRed, resolveLightSettings } from './light';
import { isPatternOn } from './pattern';

const SOS_DURATIONS_MS = [
  200, 200, 200, 200, 200, 600, 600, 200, 600, 200, 600, 600, 200, 200, 200, 200, 200, 1400,
];

describe('getLightPattern', () => {
  it.each([
    [{ mode: 'strobe' }, [50, 50]],
    [{ mode: 'steady' }, [500, 500]],
    [{ mode: 'morse' }, SOS_DURATIONS_MS],
    [{ mode: 'strobe', rateHz: 0.5 }, [100, 1900]],
    [{ mode: 'steady', rateHz: 0.5 }, [1000, 1000]],
  ])('returns the pattern of %j', (settings, expectedPattern) => {
    expect(getLightPattern(settings)).toEqual(expectedPattern);
  });

  it('ignores the rate in Morse', () => {
    expect(getLightPattern({ mode: 'morse', rateHz: 15 })).toEqual(SOS_DURATIONS_MS);
  });

  it('keeps the torch mode on', () => {
    const pattern = getLightPattern({ mode: 'torch' });

    expect([0, 999, 1000, 3_600_500].map((elapsedMs) => isPatternOn(pattern, elapsedMs))).not.toContain(
      false,
    );
  });

  it('keeps the Morse edges after an hour', () => {
    const pattern = getLightPattern({ mode: 'morse' });
    const periodStartMs = 530 * 6800;

    const states = [-1, 0, 199, 200].map((offsetMs) => isPatternOn(pattern, periodStartMs + offsetMs));

    expect(states).toEqual([false, true, true, false]);
  });
});

describe('resolveLightSettings', () => {
  it.each([
    [0.1, 0.5],
    [7.5, 7.5],
    [60, 15],
  ])('limits a rate of %d Hz to %d Hz', (rateHz, expectedRateHz) => {
    expect(resolveLightSettings({ mode: 'strobe', rateHz }).rateHz).toBe(expectedRateHz);
  });

  it('limits the default strobe rate in saturated red', () => {
    expect(resolveLightSettings({ mode: 'strobe', colorHex: '#ff0000' }).rateHz).toBe(3);
  });

  it('rejects a malformed colour', () => {
    expect(() => resolveLightSettings({ mode: 'strobe', colorHex: 'red' })).toThrow('#RRGGBB');
  });
});

describe('saturated red', () => {
  it.each(['#FF0000', '#800000', '#FF3B30', '#FF6A1A'])('includes %s', (colorHex) => {
    expect(isSaturatedRed(colorHex)).toBe(true);
  });

  it.each(['#FFFFFF', '#000000', '#FFA500', '#FF00FF', '#00FF00'])('allows 15 Hz in %s', (colorHex) => {
    expect(getMaxRateHz(colorHex)).toBe(15);
  });
});

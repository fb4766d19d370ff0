import { createTestStatus } from '../../../test/support/createTestStatus';
import { createBeaconLoop, getBeaconPattern } from './beaconLoop';

function getContentKey(overrides) {
  return createBeaconLoop('rescue-whistle', createTestStatus(overrides)).contentKey;
}

it('has three blasts, the frame and 10 s of silence within 30 s', () => {
  expect(getBeaconPattern('rescue-whistle')).toEqual([2000, 1000, 2000, 1000, 2000, 300, 11_550, 10_050]);
});

it('keeps the period of the battery-saving pattern', () => {
  expect(getBeaconPattern('alpine-distress').slice(-4)).toEqual([1000, 300, 11_550, 48_150]);
});

it('renders one period that ends in digital silence', () => {
  const { samples, sampleRateHz } = createBeaconLoop('rescue-whistle', createTestStatus()).renderClip();

  expect(samples.length / sampleRateHz).toBe(29.9);
  expect(samples.findLastIndex((sample) => sample !== 0) / sampleRateHz).toBeCloseTo(19.85);
});

it('keeps its content key while the ages stay within their limits', () => {
  expect(getContentKey({ incidentAgeMs: 130_000 })).toBe(getContentKey({ incidentAgeMs: 270_000 }));
});

it('changes its content key before an age passes its limit during the period', () => {
  expect(getContentKey({ incidentAgeMs: 280_000 })).not.toBe(getContentKey({ incidentAgeMs: 270_000 }));
});

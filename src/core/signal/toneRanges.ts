import { listSteps, type NumberRange } from '../numberRange';

export const TONE_FREQUENCY_RANGE_HZ: NumberRange = { min: 200, max: 8000 };
export const METRONOME_TEMPO_RANGE_BPM: NumberRange = { min: 20, max: 300 };

/** The steps widen with the frequency, because pitch perception is logarithmic. */
export function listFrequenciesHz(): number[] {
  const { min, max } = TONE_FREQUENCY_RANGE_HZ;
  return [...listSteps(min, 990, 10), ...listSteps(1000, 2950, 50), ...listSteps(3000, max, 100)];
}

export function listTemposBpm(): number[] {
  return listSteps(METRONOME_TEMPO_RANGE_BPM.min, METRONOME_TEMPO_RANGE_BPM.max, 1);
}

import fc from 'fast-check';
import { CPR_MODES, CPR_PATTERNS, getCprPhase, isSwapCueDue } from './cpr';
import { isPatternOn } from './pattern';

it.each([
  ['hands-only', 0, { roundNumber: 1, beatNumber: 1, breathNumber: null, progress: 0 }],
  ['hands-only', 900, { roundNumber: 1, beatNumber: 2, breathNumber: null, progress: 0.5 }],
  ['hands-only', 18_000, { roundNumber: 2, beatNumber: 1, breathNumber: null, progress: 0 }],
  ['hands-only', 3_600_000, { roundNumber: 201, beatNumber: 1, breathNumber: null, progress: 0 }],
  ['30:2', 17_400, { roundNumber: 1, beatNumber: 30, breathNumber: null, progress: 0 }],
  ['30:2', 18_000, { roundNumber: 1, beatNumber: 30, breathNumber: 1, progress: 0 }],
  ['30:2', 22_500, { roundNumber: 1, beatNumber: 30, breathNumber: 2, progress: 0.5 }],
  ['30:2', 24_000, { roundNumber: 2, beatNumber: 1, breathNumber: null, progress: 0 }],
])('returns the %s phase at %i ms', (mode, elapsedMs, expectedPhase) => {
  expect(getCprPhase(mode, elapsedMs)).toEqual(expectedPhase);
});

it('begins a beat exactly when the pattern sounds', () => {
  fc.assert(
    fc.property(fc.constantFrom(...CPR_MODES), fc.nat(3_600_000), (mode, elapsedMs) => {
      const { breathNumber, progress } = getCprPhase(mode, elapsedMs);
      const isBeatStart = breathNumber === null && Math.round(progress * 600) < 60;
      return isBeatStart === isPatternOn(CPR_PATTERNS[mode], elapsedMs);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it.each([
  ['hands-only', 0, false],
  ['hands-only', 113_999, false],
  ['hands-only', 114_000, true],
  ['hands-only', 125_999, true],
  ['hands-only', 126_000, false],
  ['hands-only', 240_000, true],
  ['30:2', 107_999, false],
  ['30:2', 108_000, true],
  ['30:2', 120_000, false],
])('isSwapCueDue(%s, %i) is %s', (mode, elapsedMs, isDue) => {
  expect(isSwapCueDue(mode, elapsedMs)).toBe(isDue);
});

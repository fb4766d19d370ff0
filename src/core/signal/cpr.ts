import { MINUTE_MS, SECOND_MS } from '../time';
import type { Pattern } from './pattern';

export const CPR_MODES = ['hands-only', '30:2'] as const;
export type CprMode = (typeof CPR_MODES)[number];

const CPR_TEMPO_BPM = 100;
export const CPR_BEATS_PER_ROUND = 30;

const BEAT_INTERVAL_MS = MINUTE_MS / CPR_TEMPO_BPM;
export const BEAT_DURATION_MS = 60;
const COMPRESSIONS_DURATION_MS = CPR_BEATS_PER_ROUND * BEAT_INTERVAL_MS;
const BREATHS_PER_ROUND = 2;
const BREATH_INTERVAL_MS = 3000;
const BREATH_PAUSE_MS = BREATHS_PER_ROUND * BREATH_INTERVAL_MS;
export const SWAP_INTERVAL_MS = 2 * MINUTE_MS;
const SWAP_BEAT_COUNT = 10;
const SWAP_CUE_DURATION_MS = 12 * SECOND_MS;

const BEAT_PATTERN = [BEAT_DURATION_MS, BEAT_INTERVAL_MS - BEAT_DURATION_MS];

export const CPR_PATTERNS: Record<CprMode, Pattern> = {
  'hands-only': BEAT_PATTERN,
  '30:2': [
    ...Array.from({ length: CPR_BEATS_PER_ROUND - 1 }, () => BEAT_PATTERN).flat(),
    BEAT_DURATION_MS,
    BEAT_INTERVAL_MS - BEAT_DURATION_MS + BREATH_PAUSE_MS,
  ],
};

export interface CprPhase {
  /** From 1. A round has 30 beats in both modes. */
  roundNumber: number;
  /** 1 to 30. It stays at 30 during the breath pause. */
  beatNumber: number;
  /** 1 or 2 during the breath pause, otherwise null. */
  breathNumber: number | null;
  /** The elapsed fraction of the current beat or breath, from 0 to 1. */
  progress: number;
}

export function getCprPhase(mode: CprMode, elapsedMs: number): CprPhase {
  'worklet';
  const roundDurationMs = COMPRESSIONS_DURATION_MS + (mode === '30:2' ? BREATH_PAUSE_MS : 0);
  const roundNumber = Math.floor(elapsedMs / roundDurationMs) + 1;
  const roundElapsedMs = elapsedMs % roundDurationMs;
  if (roundElapsedMs < COMPRESSIONS_DURATION_MS) {
    const beats = roundElapsedMs / BEAT_INTERVAL_MS;
    return { roundNumber, beatNumber: Math.floor(beats) + 1, breathNumber: null, progress: beats % 1 };
  }
  const breaths = (roundElapsedMs - COMPRESSIONS_DURATION_MS) / BREATH_INTERVAL_MS;
  return {
    roundNumber,
    beatNumber: CPR_BEATS_PER_ROUND,
    breathNumber: Math.floor(breaths) + 1,
    progress: breaths % 1,
  };
}

/** Returns the time until the next beat or breath. */
export function getRemainingPhaseMs({ breathNumber, progress }: CprPhase): number {
  return (1 - progress) * (breathNumber === null ? BEAT_INTERVAL_MS : BREATH_INTERVAL_MS);
}

/** The cue starts with the last `SWAP_BEAT_COUNT` beats of the interval. In 30:2 the breaths follow them. */
function getSwapCueStartMs(mode: CprMode): number {
  const breathPauseMs = mode === '30:2' ? BREATH_PAUSE_MS : 0;
  return SWAP_INTERVAL_MS - breathPauseMs - SWAP_BEAT_COUNT * BEAT_INTERVAL_MS;
}

/** Returns the start times, within `SWAP_INTERVAL_MS`, of the beats that sound the swap cue. */
export function getSwapBeatTimesMs(mode: CprMode): number[] {
  const startMs = getSwapCueStartMs(mode);
  return Array.from({ length: SWAP_BEAT_COUNT }, (_, index) => startMs + index * BEAT_INTERVAL_MS);
}

/** Returns whether to show the prompt for a change of rescuer. */
export function isSwapCueDue(mode: CprMode, elapsedMs: number): boolean {
  const sinceFirstCueMs = elapsedMs - getSwapCueStartMs(mode);
  return sinceFirstCueMs >= 0 && sinceFirstCueMs % SWAP_INTERVAL_MS < SWAP_CUE_DURATION_MS;
}

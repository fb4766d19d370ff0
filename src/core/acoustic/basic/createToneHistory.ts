import { ONE_TONE_HZ, ZERO_TONE_HZ } from './basicFrame';
import { createToneFilter } from './createToneFilter';

/** A power of two that holds the longest frame. */
const HISTORY_TICK_COUNT = 4096;
/** A tick's index in the ring buffers is `tick & TICK_MASK`. */
export const TICK_MASK = HISTORY_TICK_COUNT - 1;

/** Ring buffers of the two matched filters' outputs. */
export interface ToneHistory {
  zeroMagnitudes: Float64Array;
  oneMagnitudes: Float64Array;
  /** From −1 (only the zero tone) to 1 (only the one tone), whatever the input level. */
  contrasts: Float64Array;
  /** Filters the samples of the next tick, and returns that tick. */
  pushTick: (block: Float64Array, startIndex: number) => number;
}

export function createToneHistory(): ToneHistory {
  const filterZeroTone = createToneFilter(ZERO_TONE_HZ);
  const filterOneTone = createToneFilter(ONE_TONE_HZ);
  const zeroMagnitudes = new Float64Array(HISTORY_TICK_COUNT);
  const oneMagnitudes = new Float64Array(HISTORY_TICK_COUNT);
  const contrasts = new Float64Array(HISTORY_TICK_COUNT);
  let tickCount = 0;

  function pushTick(block: Float64Array, startIndex: number): number {
    const zero = filterZeroTone(block, startIndex);
    const one = filterOneTone(block, startIndex);
    const totalEnergy = one * one + zero * zero;
    const index = tickCount & TICK_MASK;
    zeroMagnitudes[index] = zero;
    oneMagnitudes[index] = one;
    contrasts[index] = totalEnergy > 0 ? (one * one - zero * zero) / totalEnergy : 0;
    return tickCount++;
  }

  return { zeroMagnitudes, oneMagnitudes, contrasts, pushTick };
}

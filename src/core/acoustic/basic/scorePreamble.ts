import { PREAMBLE_BITS } from './basicFrame';
import { TICKS_PER_BIT } from './createToneFilter';
import { TICK_MASK, type ToneHistory } from './createToneHistory';

const MAX_BIT_ERROR_COUNT = 2;
/** In noise the mean contrast is 0 with a standard deviation of 0.1. */
const MIN_MEAN_CONTRAST = 0.62;

/** Returns the mean contrast of a preamble whose first bit ends at `firstTick`, or 0 if there is none. */
export function scorePreamble({ contrasts }: ToneHistory, firstTick: number): number {
  let contrastSum = 0;
  let errorCount = 0;
  for (let bitIndex = 0; bitIndex < PREAMBLE_BITS.length; bitIndex++) {
    const contrast = contrasts[(firstTick + bitIndex * TICKS_PER_BIT) & TICK_MASK] ?? 0;
    const agreement = PREAMBLE_BITS[bitIndex] ? contrast : -contrast;
    if (agreement <= 0 && ++errorCount > MAX_BIT_ERROR_COUNT) return 0;
    contrastSum += agreement;
  }
  const meanContrast = contrastSum / PREAMBLE_BITS.length;
  return meanContrast >= MIN_MEAN_CONTRAST ? meanContrast : 0;
}

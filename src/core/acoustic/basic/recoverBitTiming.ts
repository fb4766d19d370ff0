import { TICKS_PER_BIT } from './createToneFilter';
import { TICK_MASK, type ToneHistory } from './createToneHistory';

/** The largest relative error of the bit rate: a speed of about 2 m/s. */
const MAX_RATE_ERROR = 0.006;
const START_OFFSETS_TICKS = [0, -1, 1];

/** Returns by how many ticks the last of `bitCount` bits can be early or late. */
export function getMaxDriftTicks(bitCount: number): number {
  return Math.ceil(bitCount * TICKS_PER_BIT * MAX_RATE_ERROR);
}

function sumContrast(
  contrasts: Float64Array,
  firstTick: number,
  periodTicks: number,
  bitCount: number,
): number {
  const { abs, round } = Math;
  let sum = 0;
  for (let bitIndex = 0; bitIndex < bitCount; bitIndex++) {
    sum += abs(contrasts[round(firstTick + bitIndex * periodTicks) & TICK_MASK] ?? 0);
  }
  return sum;
}

/** Returns the tick at which each bit ends, for the start and bit rate that separate the tones best. */
export function recoverBitTiming({ contrasts }: ToneHistory, firstTick: number, bitCount: number): number[] {
  const maxDriftTicks = getMaxDriftTicks(bitCount);
  let best = { startTick: firstTick, periodTicks: TICKS_PER_BIT, score: 0 };
  for (const offsetTicks of START_OFFSETS_TICKS) {
    for (let driftTicks = -maxDriftTicks; driftTicks <= maxDriftTicks; driftTicks++) {
      const startTick = firstTick + offsetTicks;
      const periodTicks = TICKS_PER_BIT + driftTicks / bitCount;
      const score = sumContrast(contrasts, startTick, periodTicks, bitCount);
      if (score > best.score) best = { startTick, periodTicks, score };
    }
  }
  return Array.from({ length: bitCount }, (_, index) =>
    Math.round(best.startTick + index * best.periodTicks),
  );
}

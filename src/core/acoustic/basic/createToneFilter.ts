import { SECOND_MS } from '../../time';
import { BASEBAND_RATE_HZ } from '../createDownconverter';
import { BIT_DURATION_MS } from './basicFrame';

/** A tick is the interval between two filter outputs. */
export const TICKS_PER_BIT = 8;
export const SAMPLES_PER_TICK = (BASEBAND_RATE_HZ * BIT_DURATION_MS) / SECOND_MS / TICKS_PER_BIT;
const SAMPLES_PER_BIT = SAMPLES_PER_TICK * TICKS_PER_BIT;

/** Takes the samples of one tick from `block`, and returns the tone's magnitude over the last bit period. */
export type ToneFilter = (block: Float64Array, startIndex: number) => number;

/** Creates a matched filter. `frequencyHz` must complete a whole number of cycles in one bit. */
export function createToneFilter(frequencyHz: number): ToneFilter {
  const getRadians = (index: number): number => (2 * Math.PI * frequencyHz * index) / BASEBAND_RATE_HZ;
  const cosines = Array.from({ length: SAMPLES_PER_BIT }, (_, index) => Math.cos(getRadians(index)));
  const sines = Array.from({ length: SAMPLES_PER_BIT }, (_, index) => Math.sin(getRadians(index)));
  const realSums = new Float64Array(TICKS_PER_BIT);
  const imaginarySums = new Float64Array(TICKS_PER_BIT);
  let slot = 0;

  return (block, startIndex) => {
    let real = 0;
    let imaginary = 0;
    for (let index = 0; index < SAMPLES_PER_TICK; index++) {
      const sampleReal = block[2 * (startIndex + index)] ?? 0;
      const sampleImaginary = block[2 * (startIndex + index) + 1] ?? 0;
      const cosine = cosines[slot * SAMPLES_PER_TICK + index] ?? 0;
      const sine = sines[slot * SAMPLES_PER_TICK + index] ?? 0;
      real += sampleReal * cosine + sampleImaginary * sine;
      imaginary += sampleImaginary * cosine - sampleReal * sine;
    }
    realSums[slot] = real;
    imaginarySums[slot] = imaginary;
    slot = (slot + 1) % TICKS_PER_BIT;

    let bitReal = 0;
    let bitImaginary = 0;
    for (let index = 0; index < TICKS_PER_BIT; index++) {
      bitReal += realSums[index] ?? 0;
      bitImaginary += imaginarySums[index] ?? 0;
    }
    return Math.sqrt(bitReal * bitReal + bitImaginary * bitImaginary);
  };
}

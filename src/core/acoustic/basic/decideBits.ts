import { PREAMBLE_BITS } from './basicFrame';
import { TICK_MASK, type ToneHistory } from './createToneHistory';

/** The distance holds the noise of the silent filter, and the in-phase half of the other filter's. */
const DISTANCE_PER_NOISE_ENERGY = 1.5;
/** A bit's distance beyond this many times the frame's noise energy counts as a noise burst in that bit. */
const BURST_THRESHOLD = 4;

interface BitMagnitudes {
  zero: number;
  one: number;
}

export interface BitDecisions {
  bits: boolean[];
  /** The sum of the error probabilities of the bits after the preamble. */
  expectedErrorCount: number;
}

function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns each tone's magnitude while it is on. A room can attenuate one tone more than the other. */
function estimateLevels(magnitudes: readonly BitMagnitudes[]): BitMagnitudes {
  return {
    zero: computeMean(magnitudes.filter(({ zero, one }) => zero >= one).map(({ zero }) => zero)),
    one: computeMean(magnitudes.filter(({ zero, one }) => zero < one).map(({ one }) => one)),
  };
}

/** Decides each bit by its squared distance from an ideal zero and an ideal one. */
export function decideBits(history: ToneHistory, bitTicks: readonly number[]): BitDecisions {
  const magnitudes = bitTicks.map((tick) => ({
    zero: history.zeroMagnitudes[tick & TICK_MASK] ?? 0,
    one: history.oneMagnitudes[tick & TICK_MASK] ?? 0,
  }));
  const levels = estimateLevels(magnitudes);
  const decisions = magnitudes.map(({ zero, one }) => {
    const zeroDistance = (zero - levels.zero) ** 2 + one ** 2;
    const oneDistance = (one - levels.one) ** 2 + zero ** 2;
    return {
      bit: oneDistance < zeroDistance,
      distance: Math.min(zeroDistance, oneDistance),
      alternativeDistance: Math.max(zeroDistance, oneDistance),
    };
  });

  const noiseEnergy = computeMean(decisions.map(({ distance }) => distance)) / DISTANCE_PER_NOISE_ENERGY;
  const errorProbabilities = decisions
    .slice(PREAMBLE_BITS.length)
    .map(({ distance, alternativeDistance }) => {
      const burstEnergy = Math.max(0, distance - BURST_THRESHOLD * noiseEnergy);
      return 1 / (1 + Math.exp((alternativeDistance - distance) / (noiseEnergy + burstEnergy)));
    });
  return {
    bits: decisions.map(({ bit }) => bit),
    expectedErrorCount: errorProbabilities.reduce((sum, probability) => sum + probability, 0),
  };
}

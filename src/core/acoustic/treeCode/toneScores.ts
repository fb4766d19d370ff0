/** Probability that a symbol is lost, so that its strongest tone is unrelated to the frame. */
const ERASURE_PROBABILITY = 0.01;

/**
 * Replaces each tone's likelihood, in place, by its share of the symbol's total, relative to an equal share.
 * The result has a mean of 1, so sound that is unrelated to the code gains no score however loud it is.
 */
export function convertToShares(likelihoods: Float64Array): Float64Array {
  const toneCount = likelihoods.length;
  let total = 0;
  for (let tone = 0; tone < toneCount; tone++) total += likelihoods[tone] ?? 0;
  const scale = ((1 - ERASURE_PROBABILITY) * toneCount) / total;
  for (let tone = 0; tone < toneCount; tone++) {
    likelihoods[tone] = ERASURE_PROBABILITY + scale * (likelihoods[tone] ?? 0);
  }
  return likelihoods;
}

/** Returns the evidence for `tone`, in nats. */
export function getToneScore(shares: Float64Array, tone: number): number {
  return Math.log(shares[tone] ?? ERASURE_PROBABILITY);
}

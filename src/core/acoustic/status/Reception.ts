import { convertToShares, getToneScore } from '../treeCode/toneScores';
import { STATUS_CODE } from './statusFrame';

/** One status frame under one hypothesis of its alignment, or the sum of several frames. */
export interface Reception {
  /** Evidence of the sync tones, in nats. */
  syncScore: number;
  /** For each symbol after the sync tones, each tone's share of the likelihood. */
  symbols: Float64Array[];
}

/** Returns the log-likelihood ratio, in nats, that both receptions have the same tones. It needs no decoding. */
export function getSimilarity(first: Reception, second: Reception): number {
  const { toneCount } = STATUS_CODE;
  let similarity = 0;
  for (const [symbolIndex, firstShares] of first.symbols.entries()) {
    const secondShares = second.symbols[symbolIndex] ?? firstShares;
    let total = 0;
    for (let tone = 0; tone < toneCount; tone++)
      total += (firstShares[tone] ?? 0) * (secondShares[tone] ?? 0);
    similarity += Math.log(total / toneCount);
  }
  return similarity;
}

/** The noise of two receptions is independent, so their likelihoods multiply. */
export function addReceptions(first: Reception, second: Reception): Reception {
  const symbols = first.symbols.map((firstShares, symbolIndex) => {
    const product = firstShares.slice();
    const secondShares = second.symbols[symbolIndex] ?? firstShares;
    for (let tone = 0; tone < product.length; tone++)
      product[tone] = (product[tone] ?? 0) * (secondShares[tone] ?? 0);
    return convertToShares(product);
  });
  return { syncScore: first.syncScore + second.syncScore, symbols };
}

/** Returns the evidence, in nats, that the symbols of `reception` are `tones`. */
export function scoreTones({ symbols }: Reception, tones: readonly number[]): number {
  return symbols.reduce((score, shares, index) => score + getToneScore(shares, tones[index] ?? 0), 0);
}

import { SECOND_MS } from '../../../src/core/time';

export type ScanKind = 'android-low-latency' | 'android-low-power' | 'ios-foreground' | 'ios-background';

export type RadioFault =
  /** The connection fails during its setup. */
  | 'status-133'
  | 'missing-connection-callback'
  | 'missing-disconnection-callback'
  | 'missing-chunk-callback'
  | 'duplicate-mtu-callback'
  | 'minimum-mtu'
  | 'silent-scan-stop'
  | 'scan-error'
  | 'advertising-error'
  /** An Android advertiser changes its address every few seconds. */
  | 'fast-address-rotation';

/** The timing and the failures of the fake radio. */
export interface LinkModel {
  getDiscoveryDelayMs: (scanKind: ScanKind) => number;
  /** From `openLink` to the subscription. */
  getSetupDelayMs: () => number;
  /** From `sendChunk` to its acknowledgement. */
  getChunkDurationMs: () => number;
  /** From the loss of a connection to its callback. */
  getSupervisionTimeoutMs: () => number;
  shouldInjectFault: (fault: RadioFault) => boolean;
}

/** Short constant delays and no failures. */
export const IDEAL_LINK_MODEL: LinkModel = {
  getDiscoveryDelayMs: () => 20,
  getSetupDelayMs: () => 20,
  getChunkDurationMs: () => 5,
  getSupervisionTimeoutMs: () => 0,
  shouldInjectFault: () => false,
};

/** Points of a cumulative distribution, as [probability, seconds], from probability 0 to 1. */
type Distribution = readonly (readonly [number, number])[];

// prettier-ignore
const DISCOVERY_DISTRIBUTIONS: Record<ScanKind, Distribution> = {
  'android-low-latency': [[0, 0], [0.5, 0.1], [0.95, 0.3], [1, 1]],
  'android-low-power': [[0, 0], [0.5, 4.8], [0.95, 9.5], [1, 20]],
  'ios-foreground': [[0, 1], [1, 2]],
  'ios-background': [[0, 5], [1, 120]],
};
// prettier-ignore
const CONNECTION_DISTRIBUTION: Distribution = [[0, 0.2], [0.58, 1], [0.89, 2], [0.99, 5], [1, 10]];
// prettier-ignore
const SERVICE_SETUP_DISTRIBUTION: Distribution = [[0, 1], [1, 3]];

/** The probability per attempt, link, chunk, scan or advertisement. */
const FAULT_PROBABILITIES: Record<RadioFault, number> = {
  'status-133': 0.15,
  'missing-connection-callback': 0.05,
  // Only a reset of the whole stack is reported to omit this callback.
  'missing-disconnection-callback': 0,
  'missing-chunk-callback': 0.001,
  'duplicate-mtu-callback': 0.1,
  'minimum-mtu': 0.1,
  'silent-scan-stop': 0.05,
  'scan-error': 0.01,
  'advertising-error': 0.01,
  'fast-address-rotation': 0.1,
};

/** `getRandomFraction` is uniform in [0, 1). */
export function createRealisticLinkModel(getRandomFraction: () => number): LinkModel {
  function sampleMs(distribution: Distribution): number {
    const probability = getRandomFraction();
    const index = distribution.findIndex(([upperProbability]) => probability < upperProbability);
    const [startProbability = 0, startSeconds = 0] = distribution[index - 1] ?? [];
    const [endProbability = 1, endSeconds = 0] = distribution[index] ?? [];
    const fraction = (probability - startProbability) / (endProbability - startProbability);
    return (startSeconds + fraction * (endSeconds - startSeconds)) * SECOND_MS;
  }

  return {
    getDiscoveryDelayMs: (scanKind) => sampleMs(DISCOVERY_DISTRIBUTIONS[scanKind]),
    getSetupDelayMs: () => sampleMs(CONNECTION_DISTRIBUTION) + sampleMs(SERVICE_SETUP_DISTRIBUTION),
    // Two connection intervals of 30 ms.
    getChunkDurationMs: () => 60,
    getSupervisionTimeoutMs: () => 4 * SECOND_MS,
    shouldInjectFault: (fault) => getRandomFraction() < FAULT_PROBABILITIES[fault],
  };
}

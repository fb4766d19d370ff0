export type CancelTimer = () => void;

export interface Clock {
  /** Unix time. It jumps when the user or the network sets the clock. */
  getUnixMs: () => number;
  /** Never decreases. Its origin is arbitrary per launch, and it may pause while the device sleeps. */
  getMonotonicMs: () => number;
  startTimeout: (callback: () => void, delayMs: number) => CancelTimer;
  startInterval: (callback: () => void, intervalMs: number) => CancelTimer;
}

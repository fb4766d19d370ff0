/** Monotonic time with the same origin in every window, unlike `performance.now()`. */
export function getSharedMonotonicMs(): number {
  return performance.timeOrigin + performance.now();
}

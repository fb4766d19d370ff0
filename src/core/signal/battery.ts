const LOW_BATTERY_PERCENT = 10;

/** A reading that was lower than the one before it. */
export interface LevelDrop {
  monotonicMs: number;
  levelPercent: number;
}

export function isBatteryLow(levelPercent: number | null): boolean {
  return levelPercent !== null && levelPercent <= LOW_BATTERY_PERCENT;
}

/**
 * Extrapolates the drain between the first and the last drop to 0%. Returns null before the second drop:
 * the level is reported in steps, and the time to the first drop covers an unknown part of one.
 */
export function estimateRemainingMs(drops: readonly LevelDrop[]): number | null {
  const firstDrop = drops[0];
  const lastDrop = drops[drops.length - 1];
  if (!firstDrop || !lastDrop || lastDrop.levelPercent >= firstDrop.levelPercent) return null;
  const msPerPercent =
    (lastDrop.monotonicMs - firstDrop.monotonicMs) / (firstDrop.levelPercent - lastDrop.levelPercent);
  return lastDrop.levelPercent * msPerPercent;
}

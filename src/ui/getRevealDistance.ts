/** A vertical range in window coordinates. */
export interface VerticalSpan {
  top: number;
  height: number;
}

/** Returns the smallest scroll distance that shows `target`. A target taller than `viewport` shows its top. */
export function getRevealDistance(target: VerticalSpan, viewport: VerticalSpan): number {
  const topDistance = target.top - viewport.top;
  const bottomDistance = topDistance + target.height - viewport.height;
  return Math.min(topDistance, Math.max(bottomDistance, 0));
}

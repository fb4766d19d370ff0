import { spacing } from './tokens';

/** Returns false before the viewport is measured, and if only the content's bottom padding is hidden. */
export function isContentOverflowing(contentHeight: number, viewportHeight: number): boolean {
  return viewportHeight > 0 && contentHeight > viewportHeight + spacing.sm;
}

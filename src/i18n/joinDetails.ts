import { hasRightToLeftText } from '../core/script';
import { isolateText } from './isolateText';

/** Joins the parts of a detail line, skipping the absent ones. No part can reorder another. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  const texts = parts.flatMap((part) => (part ? [part] : []));
  return (texts.some(hasRightToLeftText) ? texts.map(isolateText) : texts).join(' · ');
}

import { isolateText } from './isolateText';

/** Joins the parts of a detail line, skipping the absent ones. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.flatMap((part) => (part ? [isolateText(part)] : [])).join(' · ');
}

import { hasRightToLeftText } from '../core/script';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_MARK = '\u200F';

/** Gives `text` its own direction, and keeps it from reordering the line around it. */
export function isolateText(text: string): string {
  // A first-strong isolate skips nested isolates, so another level would make a joined line left-to-right.
  const isComposed = text.startsWith(FIRST_STRONG_ISOLATE) && text.endsWith(POP_DIRECTIONAL_ISOLATE);
  if (isComposed && hasRightToLeftText(text)) return text;
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/** The form of `isolateText` for a left-to-right line, which left-to-right text cannot reorder. */
export function isolateRightToLeftText(text: string): string {
  return hasRightToLeftText(text) ? isolateText(text) : text;
}

/** Makes `text` a right-to-left paragraph. Text without such letters, as coordinates are, keeps its order. */
export function createRightToLeftParagraph(text: string): string {
  return RIGHT_TO_LEFT_MARK + (hasRightToLeftText(text) ? text : isolateText(text));
}

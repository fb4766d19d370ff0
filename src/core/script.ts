const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
/** Hebrew, Arabic, and the scripts of South and South-East Asia. */
const COMPLEX_CHARACTER = /[\u0590-\u109F\u1780-\u17FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
/** Hangul, kana and Han. */
const FULL_WIDTH_CHARACTER = /[\u1100-\u11FF\u3000-\u9FFF\uAC00-\uD7AF]/;

/**
 * `alphabetic`: has capitals, and the bundled font covers it. `full-width`: has no capitals.
 * `complex`: has no capitals, joins its letters or stacks marks above and below them.
 */
export type ScriptClass = 'alphabetic' | 'full-width' | 'complex';

export function getScriptClass(text: string): ScriptClass {
  if (COMPLEX_CHARACTER.test(text)) return 'complex';
  return FULL_WIDTH_CHARACTER.test(text) ? 'full-width' : 'alphabetic';
}

export function hasRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_CHARACTER.test(text);
}

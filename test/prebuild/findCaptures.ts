/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

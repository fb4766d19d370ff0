/** Both bounds are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
}

/** Returns the nearest value in `range`. */
export function clampToRange(value: number, { min, max }: NumberRange): number {
  if (Number.isNaN(value)) throw new RangeError(`value must be between ${min} and ${max}; received NaN`);
  return Math.min(Math.max(value, min), max);
}

/** Returns `first`, `first + step` and so on, up to and including `last`. */
export function listSteps(first: number, last: number, step: number): number[] {
  return Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step);
}

/** Returns the elements adjacent to `value` in the ascending `steps`. Each is undefined at that end of the list. */
export function getAdjacentSteps(
  steps: readonly number[],
  value: number,
): { lower: number | undefined; higher: number | undefined } {
  return { lower: steps.filter((step) => step < value).pop(), higher: steps.find((step) => step > value) };
}

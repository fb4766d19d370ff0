import type { NumberRange } from '../numberRange';

/** The index of a condition is its bit in the code, so the order never changes. */
export const CONDITIONS = ['children', 'trapped', 'cannotWalk', 'bleeding', 'unconscious'] as const;

export type Condition = (typeof CONDITIONS)[number];

/** The maximum represents that count or more. */
export const PERSON_COUNT_RANGE: NumberRange = { min: 1, max: 15 };
/** 0 is the ground floor, and negative values are below it. Each limit represents that floor or beyond. */
export const FLOOR_RANGE: NumberRange = { min: -5, max: 57 };

/** The optional attributes of an incident. Null means that the sender did not state the value. */
export interface IncidentDetails {
  personCount: number | null;
  /** In the order of `CONDITIONS`. */
  conditions: readonly Condition[];
  floor: number | null;
}

export const EMPTY_DETAILS: IncidentDetails = { personCount: null, conditions: [], floor: null };

const PERSON_COUNT_BIT_COUNT = 4;
const FLOOR_BIT_COUNT = 6;
const PERSON_COUNT_SHIFT = CONDITIONS.length;
const FLOOR_SHIFT = PERSON_COUNT_SHIFT + PERSON_COUNT_BIT_COUNT;

export const DETAILS_BIT_COUNT = FLOOR_SHIFT + FLOOR_BIT_COUNT;

function encodeOptionalInteger(value: number | null, range: NumberRange): number {
  if (value === null) return 0;
  if (!Number.isInteger(value) || value < range.min || value > range.max) {
    throw new RangeError(`value must be an integer between ${range.min} and ${range.max}; received ${value}`);
  }
  return value - range.min + 1;
}

function decodeOptionalInteger(bits: number, bitCount: number, range: NumberRange): number | null {
  const code = bits & (2 ** bitCount - 1);
  return code === 0 ? null : code + range.min - 1;
}

/** Returns the integer of `DETAILS_BIT_COUNT` bits that every channel carries. `EMPTY_DETAILS` gives 0. */
export function encodeDetails({ personCount, conditions, floor }: IncidentDetails): number {
  const conditionBits = conditions.reduce((bits, name) => bits | (1 << CONDITIONS.indexOf(name)), 0);
  return (
    conditionBits |
    (encodeOptionalInteger(personCount, PERSON_COUNT_RANGE) << PERSON_COUNT_SHIFT) |
    (encodeOptionalInteger(floor, FLOOR_RANGE) << FLOOR_SHIFT)
  );
}

/** Ignores bits above `DETAILS_BIT_COUNT`. Returns `EMPTY_DETAILS` unless `code` is a positive integer. */
export function decodeDetails(code: unknown): IncidentDetails {
  if (typeof code !== 'number' || !Number.isSafeInteger(code) || code <= 0) return EMPTY_DETAILS;
  return {
    personCount: decodeOptionalInteger(
      code >> PERSON_COUNT_SHIFT,
      PERSON_COUNT_BIT_COUNT,
      PERSON_COUNT_RANGE,
    ),
    conditions: CONDITIONS.filter((_, index) => (code & (1 << index)) !== 0),
    floor: decodeOptionalInteger(code >> FLOOR_SHIFT, FLOOR_BIT_COUNT, FLOOR_RANGE),
  };
}

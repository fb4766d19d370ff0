import { FLOOR_RANGE, type IncidentDetails, PERSON_COUNT_RANGE } from '../core/message/details';
import type { Translate } from './Translate';

export function describePersonCount(t: Translate, count: number): string {
  return count < PERSON_COUNT_RANGE.max
    ? t('details.personCount', { count })
    : t('details.manyPeople', { limit: count });
}

export function describeFloor(t: Translate, floor: number): string {
  if (floor === 0) return t('details.groundFloor');
  const isAtLimit = floor === FLOOR_RANGE.min || floor === FLOOR_RANGE.max;
  const level = `${Math.abs(floor)}${isAtLimit ? '+' : ''}`;
  return t(floor > 0 ? 'details.upperFloor' : 'details.basement', { level });
}

/** Returns the stated details in the reader's language, the most severe condition first. */
export function describeDetails(t: Translate, { personCount, conditions, floor }: IncidentDetails): string[] {
  const texts = conditions.map((condition) => t(`details.conditions.${condition}`)).reverse();
  if (personCount !== null) texts.push(describePersonCount(t, personCount));
  if (floor !== null) texts.push(describeFloor(t, floor));
  return texts;
}

export function describeBattery(t: Translate, percent: number): string {
  return t('details.battery', { percent });
}

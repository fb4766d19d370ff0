import type { Condition } from './details';
import type { InboxEntry } from './message';
import { TEMPLATE_TEXTS } from './templates';

const LOST_SCORE = 1;
/** The SOS template and free text. */
const UNSPECIFIED_SCORE = 2;
const INJURED_SCORE = 3;

/** Each weight exceeds the sum of all lower ones, so the most severe condition decides the order. */
const CONDITION_WEIGHTS: Record<Condition, number> = {
  children: 4,
  cannotWalk: 8,
  trapped: 16,
  bleeding: 32,
  unconscious: 64,
};

function getTextScore(text: string): number {
  if (text === TEMPLATE_TEXTS.lost) return LOST_SCORE;
  return text === TEMPLATE_TEXTS.injured ? INJURED_SCORE : UNSPECIFIED_SCORE;
}

/** Returns 0 for "Safe", and a higher score for a more urgent entry. It orders a list and is not a triage. */
export function getUrgencyScore({ kind, text, details }: InboxEntry): number {
  if (kind === 'safe') return 0;
  let score = getTextScore(text);
  for (const condition of details.conditions) score += CONDITION_WEIGHTS[condition];
  return score;
}

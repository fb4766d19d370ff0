import type { Services } from '../../../src/services/Services';
import type { WalkPhone } from './createWalkPhone';

export interface WalkStep {
  phone: WalkPhone;
  services: Services;
  otherPhone: WalkPhone;
  phones: WalkPhone[];
  /** Unique within the walk. */
  stepIndex: number;
  /** Returns undefined for an empty list. */
  pickItem: <Item>(items: readonly Item[]) => Item;
  pickBoolean: (probability?: number) => boolean;
}

/** An action is chosen with a probability proportional to `weight`. */
export type WalkAction = [weight: number, run: (step: WalkStep) => unknown];

export type BillingActivity = 'idle' | 'loading' | 'purchasing' | 'restoring';

export type BillingOutcome =
  | 'purchased'
  | 'restored'
  /** The user tried to buy what the account already owns. Pro is now unlocked. */
  | 'already-owned'
  /** Pro is unlocked for this launch. The write is retried, and its success replaces this outcome. */
  | 'write-failed'
  | 'pending'
  | 'cancelled'
  | 'nothing-to-restore'
  /** A restore found no purchase, and deleted the stored entitlement. */
  | 'revoked'
  | 'not-for-sale'
  | 'unreachable'
  /** A price or a purchase that arrives later replaces this outcome. */
  | 'timed-out'
  | 'failed';

export interface BillingState {
  isPro: boolean;
  /** A payment awaits approval. It persists across launches. */
  isPaymentPending: boolean;
  /** Null until the billing service has returned the price. */
  displayPrice: string | null;
  activity: BillingActivity;
  outcome: BillingOutcome | null;
}

const UNLOCK_OUTCOMES = ['purchased', 'restored', 'already-owned', 'write-failed'] as const;

/** The service reports these outcomes with a toast, because they can arrive on any screen. */
export function isUnlockOutcome(outcome: BillingOutcome): outcome is (typeof UNLOCK_OUTCOMES)[number] {
  return UNLOCK_OUTCOMES.some((unlockOutcome) => unlockOutcome === outcome);
}

import type { Unsubscribe } from './Unsubscribe';

/** The app's only product, a non-consumable. */
export const PRO_PRODUCT_ID = 'pro_unlock';

/** `pending`: the payment awaits a parent's approval or a cash payment. */
export type Purchase = { state: 'pending' } | { state: 'purchased'; transactionId: string };

export type BillingFailureReason = 'cancelled' | 'already-owned' | 'not-for-sale' | 'unreachable' | 'failed';

export interface BillingFailure {
  isOk: false;
  reason: BillingFailureReason;
  /** The platform's error, for the log. */
  cause: unknown;
}

export type BillingResult<Value> = { isOk: true; value: Value } | BillingFailure;

/** The platform's billing service. Every method except `subscribe` connects first. None rejects or has a timeout. */
export interface BillingClient {
  /** The price as the billing service formats it. */
  fetchDisplayPrice: () => Promise<BillingResult<string>>;
  /** Null if the account has no purchase. iOS does not report a pending one. */
  fetchPurchase: () => Promise<BillingResult<Purchase | null>>;
  /** Shows the payment sheet and resolves when it closes. */
  requestPurchase: () => Promise<BillingResult<Purchase>>;
  /** Refreshes the device's copy of the account's purchases. iOS may prompt for a password. */
  syncAccount: () => Promise<BillingResult<void>>;
  /** Confirms delivery, and may be repeated. Google refunds a purchase that is unfinished after 3 days. */
  finishPurchase: (transactionId: string) => Promise<BillingResult<void>>;
  /** Once connected, reports each purchase that arrives while no `requestPurchase` call is in progress. */
  subscribe: (listener: (purchase: Purchase) => void) => Unsubscribe;
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  BillingClient,
  BillingFailure,
  BillingFailureReason,
  BillingResult,
  Purchase,
} from '../../src/ports/BillingClient';
import type { Clock } from '../../src/ports/Clock';

const PAID_PURCHASE: Purchase = { state: 'purchased', transactionId: 'fake-transaction' };

export interface FakeBillingAccountState {
  /** `unfinished`: paid, but not yet confirmed by the app. Setting it approves a `pending` purchase. */
  purchaseState: 'none' | 'pending' | 'unfinished' | 'owned';
  /** The outcome of the next `requestPurchase` call. */
  nextPurchaseOutcome: 'purchased' | 'pending' | 'cancelled' | 'failed' | 'unreachable';
  /** Null while the product is not for sale. */
  displayPrice: string | null;
  isReachable: boolean;
  /** The latency of each query and of `finishPurchase`. */
  responseDelayMs: number;
  /** How long the payment sheet or the password prompt stays open. */
  promptDurationMs: number;
  /** The number of `BillingClient` calls. */
  callCount: number;
}

/** The user's billing account, as plain JSON. It persists across a restart and a reinstall. */
export type FakeBillingAccount = StoreApi<FakeBillingAccountState>;

export function createFakeBillingAccount(state: Partial<FakeBillingAccountState> = {}): FakeBillingAccount {
  return createStore<FakeBillingAccountState>(() => ({
    purchaseState: 'none',
    nextPurchaseOutcome: 'purchased',
    displayPrice: '€4.99',
    isReachable: true,
    responseDelayMs: 0,
    promptDurationMs: 0,
    callCount: 0,
    ...state,
  }));
}

function createFailure(reason: BillingFailureReason): BillingFailure {
  return { isOk: false, reason, cause: new Error(`the fake BillingClient returned "${reason}"`) };
}

function getPurchase(account: FakeBillingAccount): Purchase | null {
  const { purchaseState } = account.getState();
  if (purchaseState === 'none') return null;
  return purchaseState === 'pending' ? { state: 'pending' } : PAID_PURCHASE;
}

function closePaymentSheet(account: FakeBillingAccount): BillingResult<Purchase> {
  const { purchaseState, nextPurchaseOutcome, displayPrice } = account.getState();
  if (purchaseState !== 'none') return createFailure('already-owned');
  if (displayPrice === null) return createFailure('not-for-sale');
  if (nextPurchaseOutcome === 'pending') {
    account.setState({ purchaseState: 'pending' });
    return { isOk: true, value: { state: 'pending' } };
  }
  if (nextPurchaseOutcome !== 'purchased') return createFailure(nextPurchaseOutcome);
  account.setState({ purchaseState: 'unfinished' });
  return { isOk: true, value: PAID_PURCHASE };
}

interface Options {
  account: FakeBillingAccount;
  clock: Clock;
  isOffline: () => boolean;
}

export function createFakeBillingClient({ account, clock, isOffline }: Options): BillingClient {
  let isConnected = false;
  let isPaymentSheetOpen = false;

  function isReachable(): boolean {
    return account.getState().isReachable && !isOffline();
  }

  async function callBillingService<Value>(
    delayName: 'responseDelayMs' | 'promptDurationMs',
    getResult: () => BillingResult<Value>,
  ): Promise<BillingResult<Value>> {
    account.setState(({ callCount }) => ({ callCount: callCount + 1 }));
    const delayMs = account.getState()[delayName];
    if (delayMs > 0) await new Promise<void>((resolve) => clock.startTimeout(resolve, delayMs));
    if (!isReachable()) return createFailure('unreachable');
    isConnected = true;
    return getResult();
  }

  return {
    fetchDisplayPrice: () =>
      callBillingService('responseDelayMs', () => {
        const { displayPrice } = account.getState();
        return displayPrice === null ? createFailure('not-for-sale') : { isOk: true, value: displayPrice };
      }),
    fetchPurchase: () =>
      callBillingService('responseDelayMs', () => ({ isOk: true, value: getPurchase(account) })),
    requestPurchase: async () => {
      isPaymentSheetOpen = true;
      const result = await callBillingService('promptDurationMs', () => closePaymentSheet(account));
      isPaymentSheetOpen = false;
      return result;
    },
    syncAccount: () => callBillingService('promptDurationMs', () => ({ isOk: true, value: undefined })),
    finishPurchase: () =>
      callBillingService('responseDelayMs', () => {
        if (account.getState().purchaseState === 'unfinished') account.setState({ purchaseState: 'owned' });
        return { isOk: true, value: undefined };
      }),
    subscribe: (listener) =>
      account.subscribe(({ purchaseState }, previousState) => {
        const isNewlyPaid = purchaseState === 'unfinished' && previousState.purchaseState !== 'unfinished';
        if (isNewlyPaid && isConnected && isReachable() && !isPaymentSheetOpen) listener(PAID_PURCHASE);
      }),
  };
}

import type { StoreApi } from 'zustand/vanilla';
import { SECOND_MS } from '../../core/time';
import type { BillingFailure, BillingResult, Purchase } from '../../ports/BillingClient';
import { deleteRecoveryValue, readRecoveryValue, writeRecoveryValue } from '../../storage/recoveryRepository';
import type { BillingDependencies } from './BillingDependencies';
import type { BillingOutcome, BillingState } from './billingState';
import type { EntitlementWriter, SuccessOutcome } from './createEntitlementWriter';

const QUERY_TIMEOUT_MS = 20 * SECOND_MS;

type QueryResult<Value> = { isOk: true; value: Value } | { isOk: false; outcome: BillingOutcome };

/** The sequences of `BillingClient` calls that the user starts. Each resolves with the outcome to show. */
export interface BillingFlows {
  /** Resolves with null on success. */
  loadPrice: () => Promise<BillingOutcome | null>;
  buyProduct: () => Promise<BillingOutcome>;
  restoreProduct: () => Promise<BillingOutcome>;
}

export function createBillingFlows(
  { database, errorReporter, ports: { billingClient, clock } }: BillingDependencies,
  store: StoreApi<BillingState>,
  entitlementWriter: EntitlementWriter,
): BillingFlows {
  function reportFailure(operation: string, { reason, cause }: BillingFailure): BillingOutcome {
    if (reason === 'cancelled') return reason;
    errorReporter.logError(operation, cause);
    // The outcome `already-owned` means that pro is unlocked, which a failure does not achieve.
    return reason === 'already-owned' ? 'failed' : reason;
  }

  /** Passes a value that arrives after the timeout to `onLateValue`. */
  function waitForQuery<Value>(
    query: Promise<BillingResult<Value>>,
    onLateValue: (value: Value) => void,
  ): Promise<QueryResult<Value>> {
    return new Promise((resolve) => {
      let hasTimedOut = false;
      const cancelTimeout = clock.startTimeout(() => {
        hasTimedOut = true;
        resolve({ isOk: false, outcome: 'timed-out' });
      }, QUERY_TIMEOUT_MS);

      void query.then((result) => {
        cancelTimeout();
        if (!result.isOk) resolve({ isOk: false, outcome: reportFailure('queryStore', result) });
        else if (hasTimedOut) onLateValue(result.value);
        else resolve(result);
      });
    });
  }

  function applyPurchase(purchase: Purchase, outcome: SuccessOutcome): BillingOutcome {
    if (purchase.state === 'purchased') return entitlementWriter.grantPro(purchase.transactionId, outcome);
    markPurchaseStarted();
    entitlementWriter.setPaymentPending(true);
    return 'pending';
  }

  function markPurchaseStarted(): void {
    errorReporter.tryWrite('writePurchaseStartedAt', () =>
      writeRecoveryValue(database, 'purchaseStartedAt', clock.getUnixMs()),
    );
  }

  /** Resolves with null if the account has no purchase. */
  async function recoverPurchase(outcome: SuccessOutcome): Promise<BillingOutcome | null> {
    const result = await waitForQuery(billingClient.fetchPurchase(), (purchase) => {
      if (purchase) store.setState({ outcome: applyPurchase(purchase, outcome) });
    });
    if (!result.isOk) return result.outcome;
    return result.value ? applyPurchase(result.value, outcome) : null;
  }

  async function loadPrice(): Promise<BillingOutcome | null> {
    const result = await waitForQuery(billingClient.fetchDisplayPrice(), (displayPrice) =>
      store.setState(({ outcome }) => ({ displayPrice, outcome: outcome === 'timed-out' ? null : outcome })),
    );
    if (!result.isOk) return result.outcome;
    store.setState({ displayPrice: result.value });
    return null;
  }

  async function buyProduct(): Promise<BillingOutcome> {
    // The payment sheet has no timeout, so a query first checks that the billing service responds.
    const priceFailure = await loadPrice();
    if (priceFailure) return priceFailure;

    const hasEarlierPurchase = readRecoveryValue(database, 'purchaseStartedAt') !== null;
    markPurchaseStarted();
    const result = await billingClient.requestPurchase();
    if (result.isOk) return applyPurchase(result.value, 'purchased');
    if (result.reason === 'already-owned') {
      return (await recoverPurchase('already-owned')) ?? reportFailure('requestPurchase', result);
    }

    // The connection can drop after the payment has completed.
    const isPaymentPossible = hasEarlierPurchase || result.reason === 'unreachable';
    if (!isPaymentPossible) {
      errorReporter.tryWrite('deletePurchaseStartedAt', () =>
        deleteRecoveryValue(database, 'purchaseStartedAt'),
      );
    }
    return reportFailure('requestPurchase', result);
  }

  async function restoreProduct(): Promise<BillingOutcome> {
    // The purchase is usually cached on the device, which avoids the password prompt.
    const outcomeBeforeSync = await recoverPurchase('restored');
    if (outcomeBeforeSync) return outcomeBeforeSync;

    const syncResult = await billingClient.syncAccount();
    if (!syncResult.isOk) return reportFailure('syncAccount', syncResult);

    const outcomeAfterSync = await recoverPurchase('restored');
    if (outcomeAfterSync) return outcomeAfterSync;
    if (!store.getState().isPro) return 'nothing-to-restore';
    return entitlementWriter.revokePro() ? 'revoked' : 'failed';
  }

  return { loadPrice, buyProduct, restoreProduct };
}

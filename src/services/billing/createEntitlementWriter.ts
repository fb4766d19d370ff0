import type { StoreApi } from 'zustand/vanilla';
import { SECOND_MS } from '../../core/time';
import type { CancelTimer } from '../../ports/Clock';
import { deleteEntitlement, writeEntitlement } from '../../storage/entitlementRepository';
import { deleteRecoveryValue, writeRecoveryValue } from '../../storage/recoveryRepository';
import { runTransaction } from '../../storage/runTransaction';
import type { BillingDependencies } from './BillingDependencies';
import type { BillingOutcome, BillingState } from './billingState';

const WRITE_RETRY_INTERVAL_MS = 5 * SECOND_MS;

export type SuccessOutcome = Extract<BillingOutcome, 'purchased' | 'restored' | 'already-owned'>;

export interface EntitlementWriter {
  /** Unlocks pro, writes the entitlement and only then finishes the purchase. Returns the outcome to show. */
  grantPro: (transactionId: string, outcome: SuccessOutcome) => BillingOutcome;
  /** Returns whether the entitlement was deleted. */
  revokePro: () => boolean;
  setPaymentPending: (isPaymentPending: boolean) => void;
  cancelRetry: () => void;
}

export function createEntitlementWriter(
  { database, errorReporter, ports: { billingClient, clock } }: BillingDependencies,
  store: StoreApi<BillingState>,
): EntitlementWriter {
  let cancelRetryTimer: CancelTimer | undefined;

  function cancelRetry(): void {
    cancelRetryTimer?.();
  }

  function writePurchase(transactionId: string, outcome: SuccessOutcome): void {
    const verifiedAt = clock.getUnixMs();
    const source = outcome === 'purchased' ? 'purchase' : 'restore';
    runTransaction(database, () => {
      writeEntitlement(database, { transactionId, verifiedAt, source });
      deleteRecoveryValue(database, 'paymentPending');
      // A restored purchase can be unfinished too.
      writeRecoveryValue(database, 'purchaseStartedAt', verifiedAt);
    });
  }

  /** After a failure `purchaseStartedAt` remains, so the next launch or return to the foreground retries. */
  async function finishPurchase(transactionId: string): Promise<void> {
    const result = await billingClient.finishPurchase(transactionId);
    if (result.isOk) deleteRecoveryValue(database, 'purchaseStartedAt');
    else errorReporter.logError('finishPurchase', result.cause);
  }

  function retryWrite(transactionId: string, outcome: SuccessOutcome): void {
    // The first failure already showed a toast.
    if (!errorReporter.tryWriteSilently('writeEntitlement', () => writePurchase(transactionId, outcome)))
      return;
    cancelRetry();
    if (store.getState().outcome === 'write-failed') store.setState({ outcome });
    errorReporter.logRejection('finishPurchase', finishPurchase(transactionId));
  }

  function grantPro(transactionId: string, outcome: SuccessOutcome): BillingOutcome {
    cancelRetry();
    const isWritten = errorReporter.tryWrite('writeEntitlement', () => writePurchase(transactionId, outcome));
    store.setState({ isPro: true, isPaymentPending: false });
    if (!isWritten) {
      cancelRetryTimer = clock.startInterval(
        () => retryWrite(transactionId, outcome),
        WRITE_RETRY_INTERVAL_MS,
      );
      return 'write-failed';
    }
    errorReporter.logRejection('finishPurchase', finishPurchase(transactionId));
    return outcome;
  }

  function revokePro(): boolean {
    if (!errorReporter.tryWrite('deleteEntitlement', () => deleteEntitlement(database))) return false;
    cancelRetry();
    store.setState({ isPro: false });
    return true;
  }

  function setPaymentPending(isPaymentPending: boolean): void {
    if (store.getState().isPaymentPending === isPaymentPending) return;
    store.setState({ isPaymentPending });
    errorReporter.tryWrite('writePaymentPending', () => {
      if (isPaymentPending) writeRecoveryValue(database, 'paymentPending', 1);
      else deleteRecoveryValue(database, 'paymentPending');
    });
  }

  return { grantPro, revokePro, setPaymentPending, cancelRetry };
}

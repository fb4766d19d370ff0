import { createStore, type StoreApi } from 'zustand/vanilla';
import { DAY_MS } from '../../core/time';
import type { Purchase } from '../../ports/BillingClient';
import { hasProEntitlement } from '../../storage/entitlementRepository';
import { deleteRecoveryValue, readRecoveryValue } from '../../storage/recoveryRepository';
import type { BaseServices } from '../createBaseServices';
import {
  type BillingActivity,
  type BillingOutcome,
  type BillingState,
  isUnlockOutcome,
} from './billingState';
import { createBillingFlows } from './createBillingFlows';
import { createEntitlementWriter } from './createEntitlementWriter';

/** iOS does not report a purchase that awaits approval, and such a request expires after one day. */
const APPROVAL_WINDOW_MS = 2 * DAY_MS;

/** The asynchronous methods report through `store.outcome`, and do nothing during a purchase or a restore. */
export interface BillingService {
  store: StoreApi<BillingState>;
  loadProduct: () => Promise<void>;
  purchasePro: () => Promise<void>;
  restorePurchases: () => Promise<void>;
  clearOutcome: () => void;
  reloadFromDatabase: () => void;
}

export function createBillingService(base: BaseServices): BillingService {
  const { database, errorReporter, t, toasts } = base;
  const { appLifecycle, billingClient, clock } = base.ports;
  const store = createStore<BillingState>(() => ({
    isPro: hasProEntitlement(database),
    displayPrice: null,
    activity: 'idle',
    outcome: null,
  }));
  const entitlementWriter = createEntitlementWriter(base, store);
  const flows = createBillingFlows(base, store, entitlementWriter);
  let latestFlowId = 0;

  function isTransactionInProgress(): boolean {
    const { activity } = store.getState();
    return activity === 'purchasing' || activity === 'restoring';
  }

  /** A flow that starts while the price is loading supersedes that load. */
  async function runFlow(
    activity: BillingActivity,
    flow: () => Promise<BillingOutcome | null>,
  ): Promise<void> {
    if (isTransactionInProgress()) return;
    const flowId = ++latestFlowId;
    store.setState({ activity, outcome: null });
    const outcome = await flow().catch((error: unknown) => {
      errorReporter.logError(`runFlow(${activity})`, error);
      return 'failed' as const;
    });
    if (flowId !== latestFlowId) return;
    store.setState((state) => ({ activity: 'idle', outcome: outcome ?? state.outcome }));
  }

  /** Handles a purchase that no flow is waiting for. */
  function receivePurchase(purchase: Purchase): void {
    if (purchase.state === 'pending') return;
    const wasPro = store.getState().isPro;
    const outcome = entitlementWriter.grantPro(purchase.transactionId, 'purchased');
    if (!wasPro || store.getState().outcome === 'write-failed') store.setState({ outcome });
  }

  /** Contacts the store only while a purchase is pending or unfinished. */
  async function resumePurchase(): Promise<void> {
    const startedAt = readRecoveryValue(database, 'purchaseStartedAt');
    if (startedAt === null || isTransactionInProgress()) return;
    const result = await billingClient.fetchPurchase();
    if (!result.isOk) {
      errorReporter.logError('resumePurchase', result.cause);
      return;
    }
    if (result.value) {
      receivePurchase(result.value);
      return;
    }

    const isUnchanged = readRecoveryValue(database, 'purchaseStartedAt') === startedAt;
    const hasExpired = Math.abs(clock.getUnixMs() - startedAt) > APPROVAL_WINDOW_MS;
    if (isUnchanged && hasExpired) deleteRecoveryValue(database, 'purchaseStartedAt');
  }

  store.subscribe(({ outcome }, previousState) => {
    if (outcome === null || outcome === previousState.outcome || !isUnlockOutcome(outcome)) return;
    toasts.showToast({
      tone: outcome === 'write-failed' ? 'error' : 'success',
      title: t('billing.unlocked'),
      detail: t(`billing.unlockOutcomes.${outcome}`),
    });
  });
  billingClient.subscribe(receivePurchase);
  appLifecycle.subscribe((appStatus) => {
    if (appStatus === 'active') errorReporter.logRejection('resumePurchase', resumePurchase());
  });
  errorReporter.logRejection('resumePurchase', resumePurchase());

  return {
    store,
    loadProduct: () => runFlow('loading', flows.loadPrice),
    purchasePro: () => runFlow('purchasing', flows.buyProduct),
    restorePurchases: () => runFlow('restoring', flows.restoreProduct),
    clearOutcome: () => store.setState({ outcome: null }),
    reloadFromDatabase: () => {
      entitlementWriter.cancelRetry();
      store.setState({ isPro: hasProEntitlement(database), outcome: null });
    },
  };
}

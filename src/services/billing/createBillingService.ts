import { createStore, type StoreApi } from 'zustand/vanilla';
import { DAY_MS, SECOND_MS } from '../../core/time';
import type { Translate } from '../../i18n/Translate';
import type { Purchase } from '../../ports/BillingClient';
import type { CancelTimer } from '../../ports/Clock';
import type { Ports } from '../../ports/Ports';
import { hasProEntitlement } from '../../storage/entitlementRepository';
import { deleteRecoveryValue, readRecoveryValue } from '../../storage/recoveryRepository';
import type { ToastService } from '../feedback/createToastService';
import type { BillingDependencies } from './BillingDependencies';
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
/** An approval that happens while the phone is offline raises no event. */
const PENDING_POLL_INTERVAL_MS = 15 * SECOND_MS;

/** The asynchronous methods report through `store.outcome`, and do nothing during a purchase or a restore. */
export interface BillingService {
  store: StoreApi<BillingState>;
  loadProduct: () => Promise<void>;
  purchasePro: () => Promise<void>;
  restorePurchases: () => Promise<void>;
  /** Reloads the entitlement from the database. */
  resetState: () => void;
}

interface Dependencies extends BillingDependencies {
  ports: Pick<Ports, 'appLifecycle' | 'billingClient' | 'clock'>;
  t: Translate;
  toasts: ToastService;
}

export function createBillingService(dependencies: Dependencies): BillingService {
  const { database, errorReporter, t, toasts } = dependencies;
  const { appLifecycle, billingClient, clock } = dependencies.ports;
  const store = createStore<BillingState>(() => ({
    ...readStoredState(),
    displayPrice: null,
    activity: 'idle',
    outcome: null,
  }));
  const entitlementWriter = createEntitlementWriter(dependencies, store);
  const flows = createBillingFlows(dependencies, store, entitlementWriter);
  let latestFlowId = 0;
  let cancelPolling: CancelTimer | undefined;

  function readStoredState(): Pick<BillingState, 'isPro' | 'isPaymentPending'> {
    return {
      isPro: hasProEntitlement(database),
      isPaymentPending: readRecoveryValue(database, 'paymentPending') !== null,
    };
  }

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
    if (purchase.state === 'pending') {
      entitlementWriter.setPaymentPending(true);
      return;
    }
    const wasPro = store.getState().isPro;
    const outcome = entitlementWriter.grantPro(purchase.transactionId, 'purchased');
    if (!wasPro || store.getState().outcome === 'write-failed') store.setState({ outcome });
  }

  /** Calls the billing client only while a purchase is pending or unfinished. */
  async function resumePurchase(): Promise<void> {
    const startedAtUnixMs = readRecoveryValue(database, 'purchaseStartedAt');
    if (startedAtUnixMs === null || isTransactionInProgress()) return;
    const result = await billingClient.fetchPurchase();
    if (!result.isOk) {
      errorReporter.logError('resumePurchase', result.cause);
      return;
    }
    if (result.value) {
      receivePurchase(result.value);
      return;
    }

    const isUnchanged = readRecoveryValue(database, 'purchaseStartedAt') === startedAtUnixMs;
    const hasExpired = Math.abs(clock.getUnixMs() - startedAtUnixMs) > APPROVAL_WINDOW_MS;
    if (!isUnchanged || !hasExpired) return;
    deleteRecoveryValue(database, 'purchaseStartedAt');
    entitlementWriter.setPaymentPending(false);
  }

  function startResumption(): void {
    errorReporter.logRejection('resumePurchase', resumePurchase());
  }

  function updatePolling(): void {
    const isPollingNeeded = store.getState().isPaymentPending && appLifecycle.getStatus() === 'active';
    if (isPollingNeeded) {
      cancelPolling ??= clock.startInterval(startResumption, PENDING_POLL_INTERVAL_MS);
      return;
    }
    cancelPolling?.();
    cancelPolling = undefined;
  }

  store.subscribe(({ outcome }, previousState) => {
    if (outcome === null || outcome === previousState.outcome || !isUnlockOutcome(outcome)) return;
    toasts.showToast({
      tone: outcome === 'write-failed' ? 'error' : 'success',
      title: t('billing.unlocked'),
      detail: t(`billing.unlockOutcomes.${outcome}`),
    });
  });
  store.subscribe(updatePolling);
  billingClient.subscribe(receivePurchase);
  appLifecycle.subscribe((appStatus) => {
    if (appStatus === 'active') startResumption();
    updatePolling();
  });
  startResumption();
  updatePolling();

  return {
    store,
    loadProduct: () => runFlow('loading', flows.loadPrice),
    purchasePro: () => runFlow('purchasing', flows.buyProduct),
    restorePurchases: () => runFlow('restoring', flows.restoreProduct),
    resetState: () => {
      entitlementWriter.cancelRetry();
      store.setState({ ...readStoredState(), outcome: null });
    },
  };
}

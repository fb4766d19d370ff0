import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { createEmitter } from '../core/createEmitter';
import {
  type BillingClient,
  type BillingResult,
  PRO_PRODUCT_ID,
  type Purchase,
} from '../ports/BillingClient';
import type { Clock } from '../ports/Clock';
import { convertBillingError, createBillingError, isPendingPaymentError } from './billingErrors';

/** How long the error event may follow a `requestPurchase` call that resolved without a purchase. */
const ERROR_EVENT_TIMEOUT_MS = 5000;

interface PurchaseRequest {
  resolve: (purchase: Purchase) => void;
  reject: (error: unknown) => void;
}

function isProPurchase(nativePurchase: Iap.Purchase): boolean {
  return nativePurchase.productId === PRO_PRODUCT_ID;
}

/** Creates no native object until the first call that needs a billing connection. */
export function createBillingClient(clock: Clock): BillingClient {
  const unrequestedPurchases = createEmitter<Purchase>();
  // `finishTransaction` needs expo-iap's purchase object.
  const nativePurchases = new Map<string, Iap.Purchase>();
  let activeRequest: PurchaseRequest | null = null;
  let hasListeners = false;
  let isConnected = false;

  function registerPurchase(nativePurchase: Iap.Purchase): Purchase {
    // The state `unknown` must neither grant nor remove pro.
    if (nativePurchase.purchaseState !== 'purchased') return { state: 'pending' };
    nativePurchases.set(nativePurchase.id, nativePurchase);
    return { state: 'purchased', transactionId: nativePurchase.id };
  }

  function addListeners(): void {
    Iap.purchaseUpdatedListener((nativePurchase) => {
      if (!isProPurchase(nativePurchase)) return;
      const purchase = registerPurchase(nativePurchase);
      if (activeRequest) activeRequest.resolve(purchase);
      else unrequestedPurchases.emit(purchase);
    });
    // Outside a request, this event repeats an error that the failing call also rejects with.
    Iap.purchaseErrorListener((error) => activeRequest?.reject(error));
    hasListeners = true;
  }

  async function connectToBillingService(): Promise<void> {
    if (!hasListeners) addListeners();
    if (isConnected) return;
    isConnected = await Iap.initConnection();
    if (!isConnected) throw createBillingError(Iap.ErrorCode.InitConnection, 'initConnection returned false');
  }

  async function callBillingService<Value>(operation: () => Promise<Value>): Promise<BillingResult<Value>> {
    try {
      await connectToBillingService();
      return { isOk: true, value: await operation() };
    } catch (error) {
      const failure = convertBillingError(error);
      // The billing service may have closed the connection.
      if (failure.reason === 'unreachable') isConnected = false;
      return failure;
    }
  }

  async function fetchDisplayPrice(): Promise<string> {
    const products = await Iap.fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' });
    const displayPrice = products?.[0]?.displayPrice;
    // Google returns an unknown product with an empty price.
    if (!displayPrice)
      throw createBillingError(Iap.ErrorCode.SkuNotFound, `no price for "${PRO_PRODUCT_ID}"`);
    return displayPrice;
  }

  async function fetchPurchase(): Promise<Purchase | null> {
    const purchases = (await Iap.getAvailablePurchases()).filter(isProPurchase).map(registerPurchase);
    return purchases.find(({ state }) => state === 'purchased') ?? purchases[0] ?? null;
  }

  async function openPaymentSheet({ resolve, reject }: PurchaseRequest): Promise<void> {
    const result = await Iap.requestPurchase({
      type: 'in-app',
      request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
    });
    const nativePurchase = [result ?? []].flat().find(isProPurchase);
    if (nativePurchase) {
      resolve(registerPurchase(nativePurchase));
      return;
    }
    clock.startTimeout(
      () => reject(createBillingError(Iap.ErrorCode.ServiceTimeout, 'requestPurchase reported no outcome')),
      ERROR_EVENT_TIMEOUT_MS,
    );
  }

  /** The outcome arrives as an event, as the call's result, or both. The first one settles the request. */
  async function requestPurchase(): Promise<Purchase> {
    try {
      return await new Promise<Purchase>((resolve, reject) => {
        activeRequest = { resolve, reject };
        openPaymentSheet(activeRequest).catch(reject);
      });
    } catch (error) {
      if (isPendingPaymentError(error)) return { state: 'pending' };
      throw error;
    } finally {
      activeRequest = null;
    }
  }

  async function syncAccount(): Promise<void> {
    // Google has no such step: each query refreshes the purchases.
    if (Platform.OS === 'ios') await Iap.restorePurchases();
  }

  async function finishPurchase(transactionId: string): Promise<void> {
    const purchase = nativePurchases.get(transactionId);
    if (!purchase) throw new Error(`transactionId "${transactionId}" was not reported by expo-iap`);
    if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
    await Iap.finishTransaction({ purchase, isConsumable: false });
  }

  return {
    fetchDisplayPrice: () => callBillingService(fetchDisplayPrice),
    fetchPurchase: () => callBillingService(fetchPurchase),
    requestPurchase: () => callBillingService(requestPurchase),
    syncAccount: () => callBillingService(syncAccount),
    finishPurchase: (transactionId) => callBillingService(() => finishPurchase(transactionId)),
    subscribe: unrequestedPurchases.subscribe,
  };
}

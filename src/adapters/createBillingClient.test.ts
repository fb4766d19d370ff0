import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { createBillingClient } from './createBillingClient';
import { createSystemClock } from './createSystemClock';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const NATIVE_PURCHASE = { id: 'transaction-1', productId: 'pro_unlock', purchaseState: 'purchased' };
const PURCHASE = { state: 'purchased', transactionId: 'transaction-1' };

const emitPurchase = (purchase) => Iap.purchaseUpdatedListener.mock.calls[0][0](purchase);
const emitError = (error) => Iap.purchaseErrorListener.mock.calls[0][0](error);

let client;

beforeEach(() => {
  jest.resetAllMocks();
  Iap.initConnection.mockResolvedValue(true);
  Iap.fetchProducts.mockResolvedValue([{ id: 'pro_unlock', displayPrice: '4,99 €' }]);
  Iap.getAvailablePurchases.mockResolvedValue([NATIVE_PURCHASE]);
  Iap.requestPurchase.mockResolvedValue([]);
  client = createBillingClient(createSystemClock());
});

describe('connection', () => {
  it('is not opened by subscribe', () => {
    client.subscribe(jest.fn());

    expect(Iap.initConnection).not.toHaveBeenCalled();
    expect(Iap.purchaseUpdatedListener).not.toHaveBeenCalled();
  });

  it('is opened once for consecutive calls', async () => {
    await client.fetchDisplayPrice();
    await client.fetchPurchase();

    expect(Iap.initConnection).toHaveBeenCalledTimes(1);
  });

  it('is reopened after a disconnection, with the same listeners', async () => {
    Iap.fetchProducts.mockRejectedValueOnce({ code: 'service-disconnected' });
    await client.fetchDisplayPrice();

    await client.fetchDisplayPrice();

    expect(Iap.initConnection).toHaveBeenCalledTimes(2);
    expect(Iap.purchaseUpdatedListener).toHaveBeenCalledTimes(1);
  });

  it('is reported as unreachable when refused', async () => {
    Iap.initConnection.mockResolvedValue(false);

    expect(await client.fetchPurchase()).toMatchObject({ isOk: false, reason: 'unreachable' });
  });
});

describe('fetchDisplayPrice', () => {
  it("returns the platform's displayPrice", async () => {
    expect(await client.fetchDisplayPrice()).toEqual({ isOk: true, value: '4,99 €' });
  });

  it.each([[null], [[]], [[{ id: 'pro_unlock', displayPrice: '' }]]])(
    'maps %j to not-for-sale',
    async (products) => {
      Iap.fetchProducts.mockResolvedValue(products);

      expect(await client.fetchDisplayPrice()).toMatchObject({ isOk: false, reason: 'not-for-sale' });
    },
  );
});

describe('fetchPurchase', () => {
  it.each([
    ['no purchase', [], null],
    ['another product', [{ ...NATIVE_PURCHASE, productId: 'other' }], null],
    ['a pending purchase', [{ ...NATIVE_PURCHASE, purchaseState: 'pending' }], { state: 'pending' }],
    ['an unknown state', [{ ...NATIVE_PURCHASE, purchaseState: 'unknown' }], { state: 'pending' }],
    [
      'a paid purchase after a pending one',
      [{ ...NATIVE_PURCHASE, purchaseState: 'pending' }, NATIVE_PURCHASE],
      PURCHASE,
    ],
  ])('maps %s', async (_name, nativePurchases, expectedValue) => {
    Iap.getAvailablePurchases.mockResolvedValue(nativePurchases);

    expect(await client.fetchPurchase()).toEqual({ isOk: true, value: expectedValue });
  });
});

describe('requestPurchase', () => {
  it.each([[NATIVE_PURCHASE], [[NATIVE_PURCHASE]]])(
    'returns the purchase in the result %j',
    async (result) => {
      Iap.requestPurchase.mockResolvedValue(result);

      expect(await client.requestPurchase()).toEqual({ isOk: true, value: PURCHASE });
    },
  );

  it('returns the purchase in an event, without reporting it to subscribers', async () => {
    const listener = jest.fn();
    client.subscribe(listener);
    const result = client.requestPurchase();
    await jest.advanceTimersByTimeAsync(0);

    emitPurchase(NATIVE_PURCHASE);

    expect(await result).toEqual({ isOk: true, value: PURCHASE });
    expect(listener).not.toHaveBeenCalled();
  });

  it('returns an error event that follows an empty result', async () => {
    const result = client.requestPurchase();
    await jest.advanceTimersByTimeAsync(100);

    emitError({ code: 'user-cancelled' });

    expect(await result).toMatchObject({ isOk: false, reason: 'cancelled' });
  });

  it('times out when no event follows an empty result', async () => {
    const result = client.requestPurchase();

    await jest.advanceTimersByTimeAsync(5000);

    expect(await result).toMatchObject({ isOk: false, reason: 'unreachable' });
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['already-owned', 'already-owned'],
    ['item-unavailable', 'not-for-sale'],
    ['network-error', 'unreachable'],
    ['developer-error', 'failed'],
    [undefined, 'failed'],
  ])('maps the error code %s to %s', async (code, reason) => {
    const cause = Object.assign(new Error('billing error'), { code });
    Iap.requestPurchase.mockRejectedValue(cause);

    expect(await client.requestPurchase()).toEqual({ isOk: false, reason, cause });
  });

  it('maps a deferred payment to a pending purchase', async () => {
    Iap.requestPurchase.mockRejectedValue({ code: 'deferred-payment' });

    expect(await client.requestPurchase()).toEqual({ isOk: true, value: { state: 'pending' } });
  });

  it('reports the later approval of a deferred payment to subscribers', async () => {
    const listener = jest.fn();
    client.subscribe(listener);
    Iap.requestPurchase.mockRejectedValue({ code: 'deferred-payment' });
    await client.requestPurchase();

    emitPurchase(NATIVE_PURCHASE);

    expect(listener.mock.calls).toEqual([[PURCHASE]]);
  });
});

describe('finishPurchase', () => {
  it('does not consume the purchase', async () => {
    await client.fetchPurchase();

    await client.finishPurchase('transaction-1');

    expect(Iap.finishTransaction).toHaveBeenCalledWith({ purchase: NATIVE_PURCHASE, isConsumable: false });
  });

  it('skips a purchase that Google has acknowledged', async () => {
    Iap.getAvailablePurchases.mockResolvedValue([{ ...NATIVE_PURCHASE, isAcknowledgedAndroid: true }]);
    await client.fetchPurchase();

    expect(await client.finishPurchase('transaction-1')).toMatchObject({ isOk: true });
    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('fails for an unknown transactionId', async () => {
    expect(await client.finishPurchase('other')).toMatchObject({ isOk: false, reason: 'failed' });
  });
});

it('syncs the account on iOS only', async () => {
  await client.syncAccount();

  expect(Iap.restorePurchases).toHaveBeenCalledTimes({ ios: 1, android: 0 }[Platform.OS]);
});

import { launchBilling, startBilling } from '../../../test/support/startBilling';
import { DAY_MS } from '../../core/time';

async function relaunchWithoutBillingDelay(hardware) {
  hardware.billingAccount.setState({ responseDelayMs: 0, promptDurationMs: 0, callCount: 0 });
  return launchBilling(hardware);
}

async function returnToForeground(hardware) {
  hardware.device.setState({ appStatus: 'background' });
  hardware.device.setState({ appStatus: 'active' });
  await jest.advanceTimersByTimeAsync(0);
}

/** Completes a payment while the disk is full. */
async function purchaseWithFullDisk() {
  const app = await startBilling({ promptDurationMs: 1000 });
  void app.billing.purchasePro();
  await jest.advanceTimersByTimeAsync(500);
  app.hardware.device.setState({ isDiskFull: true });
  await jest.advanceTimersByTimeAsync(500);
  return app;
}

async function startPendingPurchase() {
  const app = await startBilling({ nextPurchaseOutcome: 'pending' });
  await app.billing.purchasePro();
  return app;
}

describe('a failed entitlement write', () => {
  it('is reported, and pro applies to this launch', async () => {
    const { getState, toasts } = await purchaseWithFullDisk();

    expect(getState()).toMatchObject({ isPro: true, activity: 'idle', outcome: 'write-failed' });
    expect(toasts.store.getState().toast?.tone).toBe('error');
  });

  it('leaves the purchase unfinished while it keeps failing', async () => {
    const { account } = await purchaseWithFullDisk();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(account.getState().purchaseState).toBe('unfinished');
  });

  it('is retried until it succeeds', async () => {
    const { account, database, getState, hardware } = await purchaseWithFullDisk();
    await jest.advanceTimersByTimeAsync(60_000);

    hardware.device.setState({ isDiskFull: false });
    await jest.advanceTimersByTimeAsync(5000);

    expect(database.getRows('SELECT isPro FROM Entitlement')).toEqual([{ isPro: 1 }]);
    expect(account.getState().purchaseState).toBe('owned');
    expect(getState().outcome).toBe('purchased');
  });

  it('is not retried after the data is deleted', async () => {
    const { billing, database, hardware } = await purchaseWithFullDisk();
    hardware.device.setState({ isDiskFull: false });

    billing.resetState();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(database.getRows('SELECT * FROM Entitlement')).toEqual([]);
  });
});

describe('a pending purchase', () => {
  it('unlocks pro when it is approved while the app runs', async () => {
    const { account, getState } = await startPendingPurchase();

    account.setState({ purchaseState: 'unfinished' });

    expect(getState()).toMatchObject({ isPro: true, outcome: 'purchased' });
  });

  it('unlocks pro at the launch after its approval', async () => {
    const { account, hardware } = await startPendingPurchase();
    hardware.createPorts();
    account.setState({ purchaseState: 'unfinished' });

    const { getState } = await launchBilling(hardware);

    expect(getState()).toMatchObject({ isPro: true, outcome: 'purchased' });
  });

  it('grants nothing at launch', async () => {
    const { hardware } = await startPendingPurchase();

    const { getState } = await launchBilling(hardware);

    expect(getState().isPro).toBe(false);
  });

  it('is still awaited after a second attempt is cancelled', async () => {
    const { account, billing, hardware } = await startPendingPurchase();
    account.setState({ purchaseState: 'none', nextPurchaseOutcome: 'cancelled' });
    await billing.purchasePro();

    await relaunchWithoutBillingDelay(hardware);

    expect(account.getState().callCount).toBe(1);
  });

  it.each([
    { purchaseState: 'none', dayCount: 1, expectedCallCount: 1 },
    { purchaseState: 'none', dayCount: 3, expectedCallCount: 0 },
    { purchaseState: 'pending', dayCount: 3, expectedCallCount: 1 },
  ])(
    'causes $expectedCallCount calls at launch once billing reports $purchaseState on day $dayCount',
    async ({ purchaseState, dayCount, expectedCallCount }) => {
      const { account, hardware } = await startPendingPurchase();
      account.setState({ purchaseState });
      await jest.advanceTimersByTimeAsync(dayCount * DAY_MS);
      await launchBilling(hardware);

      await relaunchWithoutBillingDelay(hardware);

      expect(account.getState().callCount).toBe(expectedCallCount);
    },
  );
});

describe('a lost connection', () => {
  it('during the payment does not lose the purchase', async () => {
    const { account, billing, getState, hardware } = await startBilling({
      nextPurchaseOutcome: 'unreachable',
    });
    await billing.purchasePro();
    account.setState({ purchaseState: 'unfinished', isReachable: false });
    account.setState({ isReachable: true });

    await returnToForeground(hardware);

    expect(getState().isPro).toBe(true);
  });

  it('before the purchase is finished delays that until the next foreground', async () => {
    const { account, billing, hardware } = await startBilling({ responseDelayMs: 1000 });
    void billing.purchasePro();
    await jest.advanceTimersByTimeAsync(1500);
    account.setState({ isReachable: false });
    await jest.advanceTimersByTimeAsync(1000);
    account.setState({ isReachable: true, responseDelayMs: 0 });

    await returnToForeground(hardware);

    expect(account.getState().purchaseState).toBe('owned');
  });
});

describe('the launch after a crash', () => {
  it('before the payment sheet opened makes no billing call', async () => {
    const { account, billing, hardware } = await startBilling({ responseDelayMs: 1000 });
    void billing.purchasePro();

    await relaunchWithoutBillingDelay(hardware);

    expect(account.getState().callCount).toBe(0);
  });

  it('before the payment grants nothing', async () => {
    const { billing, hardware } = await startBilling({ promptDurationMs: 1000 });
    void billing.purchasePro();
    await jest.advanceTimersByTimeAsync(500);

    const { getState } = await relaunchWithoutBillingDelay(hardware);

    expect(getState()).toMatchObject({ isPro: false, activity: 'idle', outcome: null });
  });

  it('between the payment and its result completes the purchase', async () => {
    const { account, billing, hardware } = await startBilling({ promptDurationMs: 1000 });
    void billing.purchasePro();
    await jest.advanceTimersByTimeAsync(500);
    account.setState({ purchaseState: 'unfinished' });

    const { getState } = await relaunchWithoutBillingDelay(hardware);

    expect([getState().isPro, account.getState().purchaseState]).toEqual([true, 'owned']);
  });

  it('between the result and the entitlement write completes the purchase', async () => {
    const { account, hardware } = await purchaseWithFullDisk();
    hardware.device.setState({ isDiskFull: false });

    const { getState } = await relaunchWithoutBillingDelay(hardware);

    expect([getState().isPro, account.getState().purchaseState]).toEqual([true, 'owned']);
  });

  it.each([
    ['purchasePro', 'none'],
    ['restorePurchases', 'unfinished'],
  ])('between the write and the finish call of %s completes the purchase', async (method, purchaseState) => {
    const { account, billing, hardware } = await startBilling({ purchaseState, responseDelayMs: 1000 });
    void billing[method]();
    await jest.advanceTimersByTimeAsync(1500);

    const { getState } = await relaunchWithoutBillingDelay(hardware);

    expect([getState().isPro, account.getState().purchaseState]).toEqual([true, 'owned']);
  });

  it('between the finish call and its result is the last to make a billing call', async () => {
    const { account, billing, hardware } = await startBilling({ responseDelayMs: 1000 });
    void billing.purchasePro();
    await jest.advanceTimersByTimeAsync(1500);
    account.setState({ purchaseState: 'owned' });
    await relaunchWithoutBillingDelay(hardware);

    await relaunchWithoutBillingDelay(hardware);

    expect(account.getState().callCount).toBe(0);
  });
});

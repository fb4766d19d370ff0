import { launchBilling, startBilling } from '../../../test/support/startBilling';

describe('launch', () => {
  it('starts on the free tier without a billing call', async () => {
    const { getState, account } = await startBilling({ purchaseState: 'owned' });

    expect(getState()).toEqual({
      isPro: false,
      isPaymentPending: false,
      displayPrice: null,
      activity: 'idle',
      outcome: null,
    });
    expect(account.getState().callCount).toBe(0);
  });

  it('reads pro from the database without a billing call', async () => {
    const { billing, hardware, account } = await startBilling();
    await billing.purchasePro();
    account.setState({ callCount: 0 });

    const { getState } = await launchBilling(hardware);

    expect(getState().isPro).toBe(true);
    expect(account.getState().callCount).toBe(0);
  });

  it.each(['cancelled', 'failed'])('makes no billing call after a %s purchase', async (outcome) => {
    const { billing, hardware, account } = await startBilling({ nextPurchaseOutcome: outcome });
    await billing.purchasePro();
    account.setState({ callCount: 0 });

    await launchBilling(hardware);

    expect(account.getState().callCount).toBe(0);
  });
});

describe('loadProduct', () => {
  it('stores the price that the billing client returns', async () => {
    const { billing, getState } = await startBilling({ displayPrice: '¥700' });

    await billing.loadProduct();

    expect(getState()).toMatchObject({ displayPrice: '¥700', activity: 'idle', outcome: null });
  });

  it('reports an unreachable billing service in airplane mode', async () => {
    const { billing, getState, hardware } = await startBilling();
    hardware.device.setState({ isAirplaneModeOn: true });

    await billing.loadProduct();

    expect(getState().outcome).toBe('unreachable');
  });

  it('is still loading just before 20 s', async () => {
    const { billing, getState } = await startBilling({ responseDelayMs: 30_000 });

    void billing.loadProduct();
    await jest.advanceTimersByTimeAsync(19_999);

    expect(getState()).toMatchObject({ activity: 'loading', outcome: null });
  });

  it('times out at 20 s', async () => {
    const { billing, getState } = await startBilling({ responseDelayMs: 30_000 });

    void billing.loadProduct();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getState()).toMatchObject({ activity: 'idle', outcome: 'timed-out' });
  });

  it('replaces the timeout with a late price', async () => {
    const { billing, getState } = await startBilling({ responseDelayMs: 30_000 });

    void billing.loadProduct();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(getState()).toMatchObject({ displayPrice: '€4.99', outcome: null });
  });

  it('does not end a purchase that started during the load', async () => {
    const { billing, getState } = await startBilling({ responseDelayMs: 1000, promptDurationMs: 60_000 });

    void billing.loadProduct();
    void billing.purchasePro();
    await jest.advanceTimersByTimeAsync(5000);

    expect(getState().activity).toBe('purchasing');
  });
});

describe('purchasePro', () => {
  it('unlocks pro', async () => {
    const { billing, getState } = await startBilling();

    await billing.purchasePro();

    expect(getState()).toMatchObject({ isPro: true, activity: 'idle', outcome: 'purchased' });
  });

  it('writes the entitlement row', async () => {
    const { billing, database } = await startBilling();

    await billing.purchasePro();

    expect(database.getRows('SELECT * FROM Entitlement')).toEqual([
      {
        id: 1,
        isPro: 1,
        productId: 'pro_unlock',
        transactionId: 'fake-transaction',
        verifiedAt: Date.parse('2027-01-10T18:46:00Z'),
        source: 'purchase',
      },
    ]);
  });

  it('finishes the purchase', async () => {
    const { billing, account } = await startBilling();

    await billing.purchasePro();

    expect(account.getState().purchaseState).toBe('owned');
  });

  it.each([
    ['cancelled', { nextPurchaseOutcome: 'cancelled' }],
    ['pending', { nextPurchaseOutcome: 'pending' }],
    ['pending', { purchaseState: 'pending' }],
    ['failed', { nextPurchaseOutcome: 'failed' }],
    ['not-for-sale', { displayPrice: null }],
    ['unreachable', { isReachable: false }],
  ])('reports %s and grants nothing for %j', async (outcome, accountState) => {
    const { billing, getState } = await startBilling(accountState);

    await billing.purchasePro();

    expect(getState()).toMatchObject({ isPro: false, activity: 'idle', outcome });
  });

  it("logs the billing client's error", async () => {
    const { billing, hardware } = await startBilling({ nextPurchaseOutcome: 'failed' });

    await billing.purchasePro();

    expect(hardware.loggedErrors).toEqual([{ operation: 'requestPurchase', error: expect.any(Error) }]);
  });

  it('unlocks pro that the account already owns', async () => {
    const { billing, getState } = await startBilling({ purchaseState: 'owned' });

    await billing.purchasePro();

    expect(getState()).toMatchObject({ isPro: true, outcome: 'already-owned' });
  });

  it('does not time out while the payment sheet is open', async () => {
    const { billing, getState } = await startBilling({ promptDurationMs: 120_000 });

    void billing.purchasePro();
    await jest.advanceTimersByTimeAsync(119_000);

    expect(getState()).toMatchObject({ activity: 'purchasing', outcome: null });
  });

  it('opens no payment sheet after a timeout', async () => {
    const { billing, account } = await startBilling({ responseDelayMs: 30_000 });

    void billing.purchasePro();
    await jest.advanceTimersByTimeAsync(90_000);

    expect(account.getState().purchaseState).toBe('none');
  });

  it('ignores a second call during a purchase', async () => {
    const { billing, account } = await startBilling({ promptDurationMs: 5000 });
    void billing.purchasePro();
    await jest.advanceTimersByTimeAsync(1000);
    account.setState({ callCount: 0 });

    await billing.purchasePro();

    expect(account.getState().callCount).toBe(0);
  });
});

describe('restorePurchases', () => {
  it('unlocks pro after a reinstall', async () => {
    const { billing, hardware } = await startBilling();
    await billing.purchasePro();
    hardware.eraseDatabaseFile();
    const reinstalled = await launchBilling(hardware);

    await reinstalled.billing.restorePurchases();

    expect(reinstalled.getState()).toMatchObject({ isPro: true, activity: 'idle', outcome: 'restored' });
    expect(reinstalled.database.getRows('SELECT source FROM Entitlement')).toEqual([{ source: 'restore' }]);
  });

  it('unlocks a purchase that appears only after the account sync', async () => {
    const { billing, getState, account } = await startBilling({ promptDurationMs: 60_000 });
    void billing.restorePurchases();
    await jest.advanceTimersByTimeAsync(30_000);

    account.setState({ purchaseState: 'owned' });
    await jest.advanceTimersByTimeAsync(30_000);

    expect(getState()).toMatchObject({ isPro: true, outcome: 'restored' });
  });

  it.each([
    ['nothing-to-restore', { purchaseState: 'none' }],
    ['pending', { purchaseState: 'pending' }],
  ])('reports %s and grants nothing for %j', async (outcome, accountState) => {
    const { billing, getState } = await startBilling(accountState);

    await billing.restorePurchases();

    expect(getState()).toMatchObject({ isPro: false, outcome });
  });

  it('saves a purchase that arrives after the timeout', async () => {
    const { billing, getState, hardware } = await startBilling({
      purchaseState: 'owned',
      responseDelayMs: 30_000,
    });

    void billing.restorePurchases();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(getState().outcome).toBe('restored');
    expect((await launchBilling(hardware)).getState().isPro).toBe(true);
  });

  it('removes pro after a refund', async () => {
    const { billing, getState, account, database } = await startBilling();
    await billing.purchasePro();
    account.setState({ purchaseState: 'none' });

    await billing.restorePurchases();

    expect(getState()).toMatchObject({ isPro: false, outcome: 'revoked' });
    expect(database.getRows('SELECT * FROM Entitlement')).toEqual([]);
  });

  it.each([
    ['unreachable', { isReachable: false }],
    ['timed-out', { responseDelayMs: 30_000 }],
  ])('keeps pro when the outcome is %s', async (outcome, accountState) => {
    const { billing, getState, account } = await startBilling();
    await billing.purchasePro();
    account.setState({ purchaseState: 'none', ...accountState });

    void billing.restorePurchases();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(getState()).toMatchObject({ isPro: true, outcome });
  });
});

it('returns to the free tier when reloaded from an erased database', async () => {
  const { billing, getState, database } = await startBilling();
  await billing.purchasePro();
  database.run('DELETE FROM Entitlement');

  billing.resetState();

  expect(getState()).toMatchObject({ isPro: false, outcome: null });
});

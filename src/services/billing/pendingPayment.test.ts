import { launchBilling, startBilling } from '../../../test/support/startBilling';
import { DAY_MS } from '../../core/time';

async function startPendingPayment() {
  const app = await startBilling({ nextPurchaseOutcome: 'pending' });
  await app.billing.purchasePro();
  return app;
}

it('keeps isPaymentPending after an offline restart', async () => {
  const { hardware } = await startPendingPayment();
  hardware.device.setState({ isAirplaneModeOn: true });

  const { getState } = await launchBilling(hardware);

  expect(getState()).toMatchObject({ isPro: false, isPaymentPending: true });
});

it('unlocks pro when the phone goes online after an approval', async () => {
  const { account, getState, hardware } = await startPendingPayment();
  hardware.device.setState({ isAirplaneModeOn: true });
  account.setState({ purchaseState: 'unfinished' });

  hardware.device.setState({ isAirplaneModeOn: false });
  await jest.advanceTimersByTimeAsync(15_000);

  expect(getState()).toMatchObject({ isPro: true, isPaymentPending: false });
});

it('does not poll in the background', async () => {
  const { account, hardware } = await startPendingPayment();
  hardware.device.setState({ appStatus: 'background' });
  account.setState({ callCount: 0 });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(account.getState().callCount).toBe(0);
});

it('clears isPaymentPending when the approval window ends without a purchase', async () => {
  const { account, hardware } = await startPendingPayment();
  account.setState({ purchaseState: 'none' });
  jest.setSystemTime(Date.now() + 3 * DAY_MS);

  const { getState } = await launchBilling(hardware);

  expect(getState().isPaymentPending).toBe(false);
});

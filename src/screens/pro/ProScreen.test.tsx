import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  applyChange,
  createPhone,
  getControl,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';

const BUY_LABEL = 'Buy Pro · €4.99';

async function openFromSettings(accountState = {}) {
  const phone = createPhone();
  phone.hardware.billingAccount.setState(accountState);
  await renderApp('/settings', phone);
  await pressControl('Buy Pro');
  return phone;
}

it('shows a spinner instead of a price until the billing service responds', async () => {
  await openFromSettings({ responseDelayMs: 3000 });
  expect(getControl('Waiting for the store')).toBeBusy();

  await advanceTime(3000);

  expect(getControl(BUY_LABEL)).toBeEnabled();
});

it.each([
  [{ isReachable: false }, 'Store unreachable – rescue features remain free.'],
  [{ displayPrice: null }, /does not offer Pro right now/],
  [{ responseDelayMs: 60_000 }, /did not answer in time/],
])('shows the cause of a missing price for %j', async (accountState, expectedText) => {
  await openFromSettings(accountState);

  await advanceTime(20_000);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('loads the price again without buying', async () => {
  const { hardware } = await openFromSettings({ isReachable: false });
  hardware.billingAccount.setState({ isReachable: true });

  await pressControl('Try again');

  expect(getControl(BUY_LABEL)).toBeEnabled();
  expect(hardware.billingAccount.getState().purchaseState).toBe('none');
});

it.each([
  ['cancelled', 'Cancelled. You were not charged.'],
  ['pending', /waiting for approval/],
  ['failed', /did not go through/],
])('stays open after a %s purchase', async (nextPurchaseOutcome, expectedText) => {
  await openFromSettings({ nextPurchaseOutcome });

  await pressControl(BUY_LABEL);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['a purchase', 'none', BUY_LABEL, /Thank you/],
  ['a purchase that the account owns', 'owned', BUY_LABEL, /not charged again/],
  ['a restore', 'owned', 'Restore purchases', /was restored/],
])('returns with a toast after %s', async (_name, purchaseState, label, expectedText) => {
  await openFromSettings({ purchaseState });

  await pressControl(label);

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows that there is no purchase to restore', async () => {
  await openFromSettings();

  await pressControl('Restore purchases');

  expect(screen.getByText(/has not bought Pro/)).toBeOnTheScreen();
});

it('shows that pro was removed when a restore finds no purchase', async () => {
  const { hardware } = await renderApp('/settings', createPhone({ isPro: true }));
  hardware.billingAccount.setState({ purchaseState: 'none' });

  await pressControl('Restore purchases');

  expect(screen.getByText(/^Pro was removed/)).toBeOnTheScreen();
});

it('shows that an unlocked purchase is not saved yet', async () => {
  const { device } = await openFromSettings();
  device.setState({ isDiskFull: true });

  await pressControl(BUY_LABEL);

  expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();
});

it('reports an approval that arrives after the screen was closed', async () => {
  const { hardware } = await openFromSettings({ nextPurchaseOutcome: 'pending' });
  await pressControl(BUY_LABEL);
  await pressControl('Close');

  await applyChange(() => hardware.billingAccount.setState({ purchaseState: 'unfinished' }));

  expect(screen.getByText(/Thank you/)).toBeOnTheScreen();
});

it('shows no purchase button for a deep link with pro', async () => {
  const phone = createPhone({ isPro: true });

  await renderApp('/pro', phone);

  expect(getControl('Done')).toBeOnTheScreen();
  expect(screen.queryByText(/Buy Pro/)).toBeNull();
});

it('keeps a running signal playing through a purchase', async () => {
  const { device, services } = await renderApp('/settings');
  await applyChange(() => services.sound.startSound({ kind: 'sound', id: 'rescue-whistle' }));

  await pressControl('Buy Pro');
  await pressControl(BUY_LABEL);

  expect(device.getState().playbackTitle).toBe('Rescue whistle');
});

it('shows a pending payment in place of the Buy button when reopened', async () => {
  const phone = await openFromSettings({ nextPurchaseOutcome: 'pending' });
  await pressControl(BUY_LABEL);

  await renderApp('/pro', phone);

  expect(getControl('Waiting for approval')).toBeDisabled();
});

import { screen } from '@testing-library/react-native';
import { getControl, pressControl, relaunchApp, renderApp } from '../support/renderApp';

async function purchaseAndReinstall() {
  const phone = await renderApp('/pro');
  await pressControl('Buy Pro · €4.99');
  phone.hardware.eraseDatabaseFile();
  await relaunchApp(phone);
  await pressControl('I understand');
  await pressControl('Settings');
  return phone;
}

it('is on the free tier after a reinstall', async () => {
  await purchaseAndReinstall();

  expect(getControl('Buy Pro')).toBeOnTheScreen();
});

it('unlocks pro with Restore', async () => {
  const { services } = await purchaseAndReinstall();

  await pressControl('Restore purchases');

  expect(services.billing.store.getState().isPro).toBe(true);
  expect(screen.getByText('Your purchase was restored.')).toBeOnTheScreen();
});

it('keeps restored pro after a restart with billing unreachable', async () => {
  const phone = await purchaseAndReinstall();
  await pressControl('Restore purchases');

  phone.hardware.billingAccount.setState({ isReachable: false });
  await relaunchApp(phone, '/settings');

  expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
});

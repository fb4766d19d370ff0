import { screen } from '@testing-library/react-native';
import { getControl, pressControl, renderApp, typeText } from '../support/renderApp';

it('shows the upgrade prompt for free text on the free tier', async () => {
  await renderApp('/send');

  await pressControl('Write your own');

  expect(getControl('Buy Pro · €4.99')).toBeOnTheScreen();
});

it('returns to an enabled field after the purchase', async () => {
  await renderApp('/send');
  await pressControl('Write your own');

  await pressControl('Buy Pro · €4.99');
  await typeText('Your message', 'Stuck below the hut');

  expect(screen.getByDisplayValue('Stuck below the hut')).toBeOnTheScreen();
});

it('keeps free text locked after a cancelled purchase', async () => {
  const { hardware } = await renderApp('/send');
  hardware.billingAccount.setState({ nextPurchaseOutcome: 'cancelled' });
  await pressControl('Write your own');

  await pressControl('Buy Pro · €4.99');
  await pressControl('Close');

  expect(getControl('Write your own')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your message')).toBeNull();
});

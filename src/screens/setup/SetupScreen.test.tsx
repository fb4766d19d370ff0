import { screen } from '@testing-library/react-native';
import { createPhone, getControl, pressControl, renderApp, typeText } from '../../../test/support/renderApp';

const CARD_TITLE = 'Set up your SOS';

async function openSetup(options = {}) {
  const phone = await renderApp('/', createPhone(options));
  await pressControl(CARD_TITLE);
  return phone;
}

it('removes the card from Home after the steps are completed', async () => {
  const { device, services } = await openSetup();

  await pressControl('Continue');
  await pressControl('Add');
  await typeText('Your name or group', 'Trail2');
  await pressControl('Save');
  await pressControl('Skip');
  await pressControl('Done');

  expect(device.getState().permissions.location).toBe('granted');
  expect(services.settings.store.getState().senderTag).toBe('Trail2');
  expect(screen.queryByText(CARD_TITLE)).toBeNull();
});

it('keeps the card after every step is skipped', async () => {
  await openSetup();

  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) await pressControl('Skip');
  await pressControl('Done');

  expect(getControl(CARD_TITLE)).toBeOnTheScreen();
});

it('links to the system settings after a refusal', async () => {
  const { device } = await openSetup();
  device.setState({ permissionAnswer: 'refused' });

  await pressControl('Continue');

  expect(getControl('Open settings')).toBeOnTheScreen();
});

it('hides the card when it is dismissed', async () => {
  await renderApp('/');

  await pressControl('Hide set-up');

  expect(screen.queryByText(CARD_TITLE)).toBeNull();
});

import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  applyChange,
  createPhone,
  getControl,
  platform,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';

it('makes no billing call when it opens', async () => {
  const { hardware } = await renderApp('/settings');

  expect(hardware.billingAccount.getState().callCount).toBe(0);
});

it('names the next step on the readiness card', async () => {
  await renderApp('/settings');

  expect(screen.getByText('Set up location before you go')).toBeOnTheScreen();
});

describe('emergency number', () => {
  async function saveTypedNumber(input) {
    const phone = await renderApp('/settings');
    await pressControl('Emergency number');
    await pressControl('Another number', 'radio');
    await typeText('Phone number', input);
    await pressControl('Save');
    return phone;
  }

  it('shows a chosen regional number in Settings', async () => {
    await renderApp('/settings');
    await pressControl('Emergency number');

    await pressControl('1414, Mountain rescue', 'radio');
    await pressControl('Back');

    expect(getControl('Emergency number, 1414')).toBeOnTheScreen();
  });

  it('saves the normalized form of a typed number', async () => {
    await saveTypedNumber(' ９-１-１ ');

    expect(getControl('911', 'radio')).toBeChecked();
  });

  it.each([
    ['', 'Type a number first.'],
    ['1', 'A phone number has at least 2 digits.'],
    ['11x', 'A phone number cannot contain “x”.'],
    ['1+12', 'The + can only come first.'],
    ['1'.repeat(16), 'A phone number has at most 15 digits. This one has 16.'],
  ])('refuses "%s" with its cause', async (input, expectedText) => {
    const { services } = await saveTypedNumber(input);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(services.settings.store.getState().emergencyNumber).toBeNull();
  });

  it('follows the region again after the default is chosen', async () => {
    const { services } = await saveTypedNumber('911');

    await pressControl('112', 'radio');

    expect(services.settings.store.getState().emergencyNumber).toBeNull();
  });
});

describe('mesh switch', () => {
  async function pressSwitchDuringBroadcast() {
    const { services } = await renderApp('/settings');
    await applyChange(() => services.sender.sendMessage('mesh', 'Injured'));
    await pressControl('Mesh', 'switch');
    return services;
  }

  it('states the platform limit', async () => {
    await renderApp('/settings');

    expect(getControl('Mesh', 'switch')).toHaveTextContent(/two locked iPhones cannot find each other/);
  });

  it('disables an idle mesh immediately', async () => {
    const { services } = await renderApp('/settings');

    await pressControl('Mesh', 'switch');

    expect(services.mesh.store.getState().status).toBe('off');
  });

  it('warns before it interrupts a broadcast', async () => {
    const services = await pressSwitchDuringBroadcast();

    expect(screen.getByText(/it reaches no more phones/)).toBeOnTheScreen();
    expect(services.mesh.store.getState().status).toBe('searching');
  });

  it('disables the mesh after the confirmation', async () => {
    const services = await pressSwitchDuringBroadcast();

    await pressControl('Turn off');

    expect(services.mesh.store.getState().status).toBe('off');
  });
});

describe('pro', () => {
  it('shows progress until a restore times out', async () => {
    const { hardware } = await renderApp('/settings');
    hardware.billingAccount.setState({ responseDelayMs: 60_000 });

    await pressControl('Restore purchases');
    expect(screen.getByText('Waiting for the store')).toBeOnTheScreen();
    await advanceTime(20_000);

    expect(screen.getByText(/did not answer in time/)).toBeOnTheScreen();
  });

  it('does not repeat a failure of the upgrade screen', async () => {
    await renderApp('/settings', createPhone({ isAirplaneModeOn: true }));
    await pressControl('Buy Pro');

    await pressControl('Close');

    expect(screen.queryByText(/Store unreachable/)).toBeNull();
  });

  it.each(['Accent colour, Pro', 'Edit layout, Pro'])('opens the upgrade screen for "%s"', async (name) => {
    await renderApp('/settings');

    await pressControl(name);

    expect(getControl('Buy Pro · €4.99')).toBeOnTheScreen();
  });

  it('keeps the chosen accent colour after a restart', async () => {
    const phone = createPhone({ isPro: true });
    await renderApp('/settings', phone);

    await pressControl('Accent colour');
    await pressControl('Cyan', 'radio');
    await relaunchApp(phone, '/settings');

    expect(getControl('Accent colour, Cyan')).toBeOnTheScreen();
  });
});

describe('information', () => {
  it.each([
    ['Safety notice', /does not replace official emergency services/],
    ['Privacy', /Mesh, Acoustic and QR are not encrypted/],
  ])('opens %s', async (name, expectedText) => {
    await renderApp('/settings');

    await pressControl(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('mentions the Nearby statistics on Android only', async () => {
    await renderApp('/settings/privacy');

    expect(screen.queryAllByText(/usage statistics/)).toHaveLength(platform === 'android' ? 1 : 0);
  });

  it('shows the text of a licence', async () => {
    await renderApp('/settings');
    await pressControl('Licences');

    await pressControl('JetBrains Mono');

    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });
});

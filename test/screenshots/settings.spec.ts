import { LONG_PRESS } from '../e2e/support/longPress';
import type { Phone } from '../e2e/support/Phone';
import { describeScreen } from './support/describeScreen';

const pressButton = (phone: Phone, name: string | RegExp) =>
  phone.getByRole('button', { name }).last().click();

describeScreen('settings-pro', { route: '/settings' }, async (phone, { captureState }) => {
  await captureState('settings');

  await phone.setBillingAccount({ responseDelayMs: 600_000 });
  await pressButton(phone, 'Buy Pro');
  await captureState('pro-loading');
  await pressButton(phone, 'Close');

  await phone.setBillingAccount({ responseDelayMs: 0, isReachable: false });
  await pressButton(phone, 'Buy Pro');
  await phone.getByText('Store unreachable').waitFor();
  await captureState('pro-unreachable');

  await phone.setBillingAccount({ isReachable: true, nextPurchaseOutcome: 'pending' });
  await pressButton(phone, 'Try again');
  await captureState('pro');

  await pressButton(phone, '€4.99');
  await captureState('pro-pending');

  await phone.setBillingAccount({ purchaseState: 'unfinished' });
  await phone.getByText('Thank you').waitFor();
});

describeScreen('settings-licence', { route: '/settings' }, async (phone, { captureState }) => {
  await pressButton(phone, 'Restore purchases');
  await phone.getByText('has not bought Pro').scrollIntoViewIfNeeded();
  await captureState('settings-nothing-to-restore');

  await phone.runScript(({ services }) => services.sender.sendMessage('mesh', 'Injured'));
  await phone.getByRole('switch', { name: 'Mesh' }).click();
  await captureState('settings-mesh-confirmation');
  await pressButton(phone, 'Keep it on');
  await phone.runScript(({ services }) => services.broadcast.stopBroadcast());

  await pressButton(phone, 'Safety notice');
  await captureState('settings-safety-notice');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Licences');
  await captureState('settings-licences');
  await pressButton(phone, /^zustand/);
});

describeScreen(
  'settings-number-error',
  { route: '/settings/emergency-number' },
  async (phone, { captureState }) => {
    await captureState('settings-number');

    await phone.getByRole('radio', { name: 'Another number' }).click();
    await phone.getByRole('textbox', { name: 'Phone number' }).fill('11x');
  },
);

describeScreen('settings-privacy', { route: '/settings/privacy', device: { platform: 'android' } });

describeScreen('layout-locked', { route: '/settings/layout' });

describeScreen('layout-selected', { route: '/settings', isPro: true }, async (phone, { captureState }) => {
  await pressButton(phone, 'Accent colour');
  await phone.getByRole('radio', { name: 'Cyan' }).click();
  await captureState('settings-accent');
  await phone.getByRole('radio', { name: 'Orange' }).click();
  await pressButton(phone, 'Done');

  await pressButton(phone, 'Edit layout');
  await captureState('layout');

  await phone.getByRole('radio', { name: 'Steady' }).click();
  await pressButton(phone, 'Hide from Home');
  await phone.getByRole('radio', { name: 'Marquee' }).click();
});

describeScreen('delete-data-failed', { route: '/settings/delete-data' }, async (phone, { captureState }) => {
  await captureState('delete-data');

  await phone.runScript(({ services }) => services.sender.sendMessage('mesh', 'Injured'));
  await captureState('delete-data-open-call');

  await pressButton(phone, 'Send “Safe” first');
  await captureState('delete-data-safe-waiting');

  await phone.runScript(({ services }) => services.broadcast.stopBroadcast());
  await phone.setDevice({ isDiskFull: true });
  await phone.getByRole('button', { name: 'Hold to delete' }).click(LONG_PRESS);
  await phone.getByText('Nothing was deleted').last().waitFor();
});

describeScreen(
  'readiness-microphone-test',
  { route: '/settings/readiness', device: { platform: 'android' } },
  async (phone, { captureState }) => {
    await captureState('readiness');

    await phone
      .getByText('Keep permissions', { exact: true })
      .evaluate((title) => title.scrollIntoView({ block: 'center' }));
    await captureState('readiness-reset-exemption');

    await phone.setDevice({ isBluetoothOn: false, audioRoute: 'external', permissionAnswer: 'refused' });
    await pressButton(phone, /^Location/);
    await phone.getByText('Not on the loudspeaker').waitFor();
    await captureState('readiness-problems');

    await phone.setDevice({ permissionAnswer: 'granted', hasTorch: false });
    await phone.setEnvironment({ noiseLevel: 0.02 });
    await pressButton(phone, 'Test the torch');
    await pressButton(phone, 'Test the microphone');
  },
);

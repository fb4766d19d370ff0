import { expect } from '../e2e/support/fixtures';
import { describeScreen } from './support/describeScreen';

describeScreen('notice', { isNoticeAcknowledged: false }, async (phone) => {
  await phone.getByText('Call for help first').waitFor();
});

describeScreen(
  'notice-android',
  { isNoticeAcknowledged: false, device: { platform: 'android' } },
  async (phone) => {
    await phone.getByText('Call for help first').waitFor();
  },
);

describeScreen('home-call', {}, async (phone, { captureState, openPhone }) => {
  await captureState('home-first-launch');

  await phone.setDevice({ permissions: { location: 'granted' } });
  await phone.runScript(({ services }) => services.location.loadLastKnownFix());
  await openPhone({ phoneId: 'B' });
  await phone.receiveMessage({ text: 'Injured', senderTag: 'Trail2' });
  await phone.getByText('1 nearby').waitFor();
  await captureState('home-alert');

  await phone.getByRole('button', { name: 'Dismiss' }).click();
  await captureState('home');

  await phone.getByRole('button', { name: 'Call 112' }).click();
});

describeScreen('activity-list', { route: '/inbox' }, async (phone, { captureState }) => {
  await phone.runScript(({ services }) => {
    services.beacon.startBeacon();
    services.sound.startSound({ kind: 'cpr', mode: 'hands-only' });
  });
  await phone.receiveMessage({ text: 'Injured', sequence: 1 });
  await phone.getByRole('button', { name: /^Injured.*Mesh/ }).click();
  await phone.receiveMessage({ id: 'second', text: 'Lost' });
  await captureState('message-with-notices');

  await phone.getByRole('button', { name: /^CPR pacer/ }).click();
});

describeScreen('not-found', { route: '/no-such-route' });

describeScreen(
  'error',
  { device: { permissions: { camera: 'granted' } } },
  async (phone, { browserErrors }) => {
    await phone.runScript(({ services }) => {
      // Only the viewfinder reads this property during a render.
      Object.defineProperty(services.qrScanner, 'handleScan', {
        get() {
          throw new Error('deliberate render failure');
        },
      });
    });
    await phone.getByRole('button', { name: /^Receive/ }).click();
    await phone.getByRole('tab', { name: 'Scan QR' }).click();
    await phone.getByText('This screen stopped working').waitFor();

    // React logs the error that the boundary caught.
    expect(browserErrors.splice(0)).toEqual([expect.stringContaining('deliberate render failure')]);
  },
);

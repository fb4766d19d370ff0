import { describeScreen } from './support/describeScreen';
import { pressButton } from './support/pressButton';

const route = '/settings/phone-test';
const TRANSMISSION_TIMEOUT_MS = 45_000;

describeScreen('phone-test-qr-arrived', { route }, async (phone, { captureState, openPhone }) => {
  await captureState('phone-test-mesh-waiting');

  const peer = await openPhone({ route, phoneId: 'B', device: { platform: 'android' } });
  await phone.getByText(/^Arrived in/).waitFor();
  await captureState('phone-test-mesh-arrived');

  await pressButton(phone, 'Next');
  await phone.getByText('Microphone on').waitFor();
  await captureState('phone-test-sound-waiting');

  await pressButton(peer, 'Next');
  await pressButton(peer, 'Play test sound');
  await phone.getByText(/^Arrived in/).waitFor({ timeout: TRANSMISSION_TIMEOUT_MS });
  await captureState('phone-test-sound-arrived');

  await phone.getByRole('tab', { name: 'QR' }).click();
  await captureState('phone-test-qr-waiting');

  await pressButton(phone, 'Scan a code');
  await captureState('phone-test-qr-scanning');

  await peer.getByRole('tab', { name: 'QR' }).click();
  await phone.getByText(/^Arrived in/).waitFor();
});

describeScreen(
  'phone-test-busy',
  { route: '/settings/readiness', device: { permissions: { camera: 'refused', microphone: 'refused' } } },
  async (phone, { captureState }) => {
    await phone.getByText('Test with another phone').scrollIntoViewIfNeeded();
    await captureState('phone-test-entry');

    await phone.runScript(({ services }) => services.settings.updateSettings({ meshEnabled: false }));
    await pressButton(phone, /^Test with another phone/);
    await captureState('phone-test-mesh-off');

    await phone.getByRole('tab', { name: 'QR' }).click();
    await pressButton(phone, 'Scan a code');
    await captureState('phone-test-camera-refused');

    await phone.getByRole('tab', { name: 'Acoustic' }).click();
    await captureState('phone-test-microphone-refused');

    await pressButton(phone, 'Play test sound');
    await captureState('phone-test-sound-playing');

    await phone.runScript(({ services }) => {
      services.sender.sendMessage('acoustic', 'Injured');
      services.acousticSender.setRepeating(true);
    });
    await phone.getByText('A signal is running').waitFor();
  },
);

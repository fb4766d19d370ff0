import type { Phone } from '../e2e/support/Phone';
import { describeScreen } from './support/describeScreen';
import { pressButton } from './support/pressButton';

const JAPANESE_TEXT = '登山道から滑落して動けません。救助をお願いします。'.repeat(5);

const scanContent = (phone: Phone, content: string) =>
  phone.runScript(({ services }, value) => services.qrScanner.handleScan(value), content);

describeScreen('qr-parts', { route: '/qr' }, async (phone, { captureState }) => {
  await captureState('qr-idle');

  await phone.setDevice({ isLocationOn: false });
  await pressButton(phone, 'Show SOS code');
  await phone.getByText('No position included').waitFor();
  await captureState('qr-no-position');

  await phone.setDevice({ isLocationOn: true });
  await phone.getByText(/^Your position · /).waitFor();
  await captureState('qr');

  await phone.runScript(({ services }, text) => {
    services.settings.updateSettings({ senderTag: 'Trail2' });
    services.sender.sendMessage('mesh', 'Injured');
    services.sender.sendMessage('qr', text);
  }, JAPANESE_TEXT);
});

describeScreen('qr-maker-locked', { route: '/qr-maker' }, (phone) =>
  phone.getByText('Make your own codes').waitFor(),
);

describeScreen('qr-maker-discard', { route: '/qr', isPro: true }, async (phone, { captureState }) => {
  await pressButton(phone, 'Make your own code');
  await captureState('qr-maker-empty');

  await phone.getByRole('textbox').fill('Blood type O negative. Allergic to penicillin.');
  await pressButton(phone, 'Save and show');
  await captureState('qr-maker-code');

  await pressButton(phone, 'Done');
  await phone.getByRole('textbox').fill(JAPANESE_TEXT.repeat(3));
  await pressButton(phone, 'Save and show');
  await captureState('qr-maker-parts');

  await pressButton(phone, 'Done');
  await phone.getByRole('textbox').fill('Route: hut, ridge, lake. '.repeat(21));
  await captureState('qr-maker-too-long');

  await pressButton(phone, 'Back');
});

describeScreen('scan-refused', { route: '/receive?tab=qr' }, async (phone, { captureState }) => {
  await phone.getByText('Scan a call for help').waitFor();
  await captureState('scan-not-yet-allowed');

  await pressButton(phone, 'Allow camera');
  await captureState('scan');

  await scanContent(phone, 'SOS1P|a1|2/3|chunk');
  await captureState('scan-progress');

  await scanContent(phone, 'https://example.org/trail-map');
  await captureState('scan-plain-text');

  await scanContent(phone, 'SOS1|a2|Trail2|1718000000|Injured');
  await captureState('scan-saved');

  await pressButton(phone, 'Dismiss');
  await phone.setDevice({ isDiskFull: true });
  await scanContent(phone, 'SOS1|a3|Tent7|1718000000|Lost @46.56037,7.83851');
  await captureState('scan-disk-full');

  await phone.setDevice({ isDiskFull: false });
  await phone.runScript(({ services }) => {
    services.toasts.dismissToast();
    services.qrScanner.handleCameraError(new Error('camera in use'));
  });
  await captureState('scan-camera-failed');

  await phone.runScript(({ services }) => services.beacon.startBeacon());
  await captureState('scan-beacon');

  await phone.setDevice({ permissions: { camera: 'refused' } });
  await phone.runScript(({ services }) => {
    services.beacon.stopBeacon();
    return services.permissions.refreshPermission('camera');
  });
});

import { expect, test } from './support/fixtures';

const SMALL_SCREEN = { width: 320, height: 568 };
/** Four parts at 2 s each, over several rounds of the carousel. */
const SCAN_TIMEOUT_MS = 40_000;

const SENDER = {
  phoneId: 'A',
  device: { platform: 'android', permissions: { location: 'granted' } },
} as const;
const SCANNER = {
  phoneId: 'B',
  route: '/receive?tab=qr',
  device: { platform: 'ios', permissions: { camera: 'granted', location: 'granted' } },
} as const;

const repeatToLength = (text: string, length: number) => [...text.repeat(length)].slice(0, length).join('');

test('an iPhone scans the SOS that an Android phone shows', async ({ openPhone }) => {
  const android = await openPhone(SENDER);
  await android.runScript(({ services }) => services.settings.updateSettings({ senderTag: 'Trail2' }));
  await android.getByRole('button', { name: /^QR/ }).click();
  await android.getByRole('button', { name: 'Show SOS code' }).click();
  await android.getByText(/^Your position · /).waitFor();

  const iphone = await openPhone(SCANNER);
  await iphone.getByRole('button', { name: 'Open', exact: true }).click({ timeout: SCAN_TIMEOUT_MS });

  await expect(iphone.getByRole('heading', { name: 'SOS – need help' })).toBeVisible();
  await expect(iphone.getByText(/Trail2\s· (received )?just now/)).toBeVisible();
  await expect(iphone.getByText('QR', { exact: true }).last()).toBeVisible();
  await expect(iphone.getByRole('button', { name: 'Position, 46.55832 N 7.83521 E' })).toBeVisible();
});

for (const [script, sample] of [
  ['Japanese', '登山道から滑落して動けません。救助をお願いします。'],
  ['emoji', '🆘🚑🩹🧭🥶'],
]) {
  test(`the longest ${script} message scans at 320 points wide`, async ({ openPhone }) => {
    const message = { text: repeatToLength(sample, 140), senderTag: repeatToLength(sample, 16) };
    const android = await openPhone(SENDER);
    await android.page.setViewportSize(SMALL_SCREEN);
    await android.runScript(async ({ services }, { text, senderTag }) => {
      await services.location.loadLastKnownFix();
      services.settings.updateSettings({ senderTag });
      services.sender.sendMessage('qr', text);
    }, message);
    await android.getByRole('button', { name: /^QR/ }).click();

    const iphone = await openPhone(SCANNER);
    await iphone.getByTestId('emergency-banner').waitFor({ timeout: SCAN_TIMEOUT_MS });

    const entries = await iphone.runScript(({ services: { inbox } }) => {
      return inbox.store.getState().entries;
    });
    expect(entries).toMatchObject([{ ...message, channel: 'qr', location: { lat: 46.55832, lon: 7.83521 } }]);
  });
}

test('the whole code stays in view at 320 × 568 above an alert and an activity bar', async ({
  openPhone,
}) => {
  const phone = await openPhone({ route: '/qr' });
  await phone.page.setViewportSize(SMALL_SCREEN);

  await phone.runScript(({ services }) => services.sender.sendMessage('mesh', 'Injured'));
  await phone.receiveMessage();

  await phone.getByTestId('emergency-banner').waitFor();
  await expect(phone.getByTestId('qr-code')).toBeInViewport({ ratio: 1 });
});

test('a scanned text is in view at 200% text size on the smallest screen', async ({ openPhone }) => {
  const phone = await openPhone({
    route: '/receive?tab=qr',
    device: { permissions: { camera: 'granted' }, preferences: { fontScale: 2 } },
  });
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.getByRole('img', { name: 'Camera viewfinder' }).waitFor();

  await phone.runScript(({ services }) => services.qrScanner.handleScan('Trail map'));

  await expect(phone.getByText('Trail map')).toBeInViewport({ ratio: 0.9 });
});

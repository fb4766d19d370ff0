import { expect, test } from './support/fixtures';

test('an SOS from A reaches the inbox of C through B, from a fresh install', async ({ openThreePhones }) => {
  const { A, B, C } = await openThreePhones({ all: { isNoticeAcknowledged: false } });
  for (const phone of [A, B, C]) await phone.getByRole('button', { name: 'I understand' }).click();

  await A.getByRole('button', { name: 'Send' }).click();
  await A.getByRole('button', { name: 'Send by mesh' }).click();
  await C.getByRole('button', { name: /^Inbox/ }).click();

  await expect(C.getByRole('button', { name: /^SOS – need help.*1 hop/ })).toBeVisible();
});

test('an SOS crosses a locked Android phone and alerts a locked iPhone', async ({
  openThreePhones,
  page,
}) => {
  const { A, C } = await openThreePhones();
  await expect(C.getByText('1 nearby')).toBeVisible();
  for (const phoneId of ['B', 'C']) {
    await page.getByRole('button', { name: `Phone ${phoneId}`, exact: true }).click();
    await page.getByLabel('Locked').check();
  }

  await A.getByRole('button', { name: 'Send' }).click();
  await A.getByRole('button', { name: 'Send by mesh' }).click();

  await expect(page.getByRole('region', { name: 'Hardware of phone C' })).toContainText('SOS – need help');
});

test('two iPhones without Bluetooth link over Wi-Fi while both show the Mesh tab', async ({ openPhone }) => {
  const device = { platform: 'ios', isBluetoothOn: false } as const;
  const phone = await openPhone({ route: '/receive', device });

  await openPhone({ phoneId: 'B', route: '/receive', device });

  await expect(phone.getByText('1 phone in range')).toBeVisible();
});

test('a malformed frame changes nothing', async ({ openPhone }) => {
  const phone = await openPhone();
  const packet = { v: 1, id: 'valid', origin: 'origin', tag: null, text: 'Lost', ttl: 5, hops: 0, ts: 0 };

  await phone.injectFrame('{"v":1,"id":');
  await phone.injectFrame({ ...packet, id: 'unknown-version', v: 2 });
  await phone.injectFrame(packet);

  await expect(phone.getByRole('button', { name: /^Inbox.*1 unread/ })).toBeVisible();
});

import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { type Phone, waitForLaunch } from './support/Phone';

const NOTICE_BUTTON = { name: 'I understand' };

async function openSection(page: Page, phoneId: string, title: string) {
  await page.getByRole('button', { name: `Phone ${phoneId}`, exact: true }).click();
  await page.locator('summary', { hasText: title }).click();
}

function getPath(phone: Phone) {
  return phone.frame.evaluate(() => location.pathname + location.search);
}

function getPeerCount(phone: Phone) {
  return phone.runScript(({ services }) => services.mesh.store.getState().peerCount);
}

test.describe('storage', () => {
  test('keeps each phone’s own database across a reload', async ({ openThreePhones, page }) => {
    const { B } = await openThreePhones({ all: { isNoticeAcknowledged: false } });
    await B.getByRole('button', NOTICE_BUTTON).click();

    await page.reload();

    const getNoticeButton = (title: string) =>
      page.getByTitle(title).contentFrame().getByRole('button', NOTICE_BUTTON);
    await expect(getNoticeButton('Phone A')).toBeVisible({ timeout: 60_000 });
    await expect(
      page.getByTitle('Phone B').contentFrame().getByRole('heading', { name: 'SOS Beacon' }),
    ).toBeVisible();
    await expect(getNoticeButton('Phone B')).toBeHidden();
  });

  test('erases the database but not the billing account on a reinstall', async ({ openPhone }) => {
    const phone = await openPhone({ isPro: true });

    await phone.reinstallApp();

    await expect(phone.getByRole('button', NOTICE_BUTTON)).toBeVisible();
    expect(await phone.runScript(({ peripherals }) => peripherals.getState().isProStored)).toBe(false);
    expect(await phone.getBillingAccount()).toMatchObject({ purchaseState: 'owned' });
  });
});

test.describe('navigation', () => {
  test('closes a phone’s previous window', async ({ openPhone }) => {
    const previous = await openPhone();

    await openPhone();

    await expect(previous.getByText('This phone is open in another window.')).toBeVisible();
  });

  test('keeps the phone’s identity across a redirect and a reload', async ({ openPhone, page }) => {
    const phone = await openPhone({ phoneId: 'B', isNoticeAcknowledged: false });
    await phone.getByRole('button', NOTICE_BUTTON).click();

    await page.reload();
    await waitForLaunch(phone.frame);

    expect(await getPath(phone)).toBe('/?phone=B');
  });

  test('goes back on one phone only', async ({ openThreePhones }) => {
    const { A, B } = await openThreePhones();
    await A.frame.evaluate(() => history.pushState({}, '', '/first'));
    await B.frame.evaluate(() => history.pushState({}, '', '/second'));

    await A.frame.evaluate(() => history.go(-1));

    await expect.poll(() => getPath(A)).toBe('/?phone=A');
    expect(await getPath(B)).toBe('/second?phone=B');
  });
});

test.describe('mesh', () => {
  test('links phones that are in range only', async ({ openThreePhones }) => {
    const { A, B, C } = await openThreePhones();

    await expect.poll(() => Promise.all([A, B, C].map(getPeerCount))).toEqual([1, 2, 1]);
  });

  test('links phones in separate windows again after a restart', async ({ openPhone }) => {
    await openPhone();
    const phone = await openPhone({ phoneId: 'B' });

    await phone.restartApp();

    await expect.poll(() => getPeerCount(phone)).toBe(1);
  });
});

test.describe('control panel', () => {
  test('changes the selected phone only', async ({ openThreePhones, page }) => {
    const { A, B } = await openThreePhones();

    await openSection(page, 'B', 'Battery');
    await page.getByLabel('Battery level').fill('7');

    await expect.poll(B.getDevice).toMatchObject({ batteryPercent: 7 });
    expect(await A.getDevice()).toMatchObject({ batteryPercent: 80 });
  });

  test('injects a raw frame', async ({ openThreePhones, page }) => {
    const { C } = await openThreePhones();
    const packet = { v: 1, id: 'raw', origin: 'origin', text: 'Lost', ttl: 1, hops: 0, ts: 0 };

    await openSection(page, 'C', 'Inject a mesh frame');
    await page.getByLabel('Raw frame').fill(JSON.stringify(packet));
    await page.getByRole('button', { name: 'Inject' }).click();

    await expect(C.getByRole('button', { name: /^Inbox.*1 unread/ })).toBeVisible();
  });

  test('blinks the torch in its pattern', async ({ openThreePhones, page }) => {
    const { A } = await openThreePhones();
    const outputs = page.getByRole('region', { name: 'Hardware of phone A' });

    await A.runScript(({ services }) => services.ports.torch.playPattern([700, 700], 0));

    await expect(outputs.getByRole('img', { name: 'Torch on' })).toBeVisible();
    await expect(outputs.getByRole('img', { name: 'Torch off' })).toBeVisible();
  });
});

test('scales text up to the cap of its variant', async ({ openPhone }) => {
  const phone = await openPhone({ isNoticeAcknowledged: false });

  await phone.setDevice({ preferences: { fontScale: 2 } });

  await expect(phone.getByText(NOTICE_BUTTON.name)).toHaveCSS('font-size', '24px');
});

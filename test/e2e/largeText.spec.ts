import { expect, type SinglePhoneSetup, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function openSmallPhone(
  openPhone: (setup: SinglePhoneSetup) => Promise<Phone>,
  setup: SinglePhoneSetup,
) {
  const phone = await openPhone({ ...setup, device: { preferences: { fontScale: 2 } } });
  await phone.page.setViewportSize({ width: 320, height: 568 });
  return phone;
}

test.describe('at 200% text on 320 × 568', () => {
  test('a failed purchase scrolls into view', async ({ browserErrors, openPhone }) => {
    const phone = await openSmallPhone(openPhone, {
      route: '/pro',
      billingAccount: { nextPurchaseOutcome: 'failed' },
    });
    await phone.getByText(/^Pay once/).scrollIntoViewIfNeeded();

    await phone.getByRole('button', { name: /^Buy Pro/ }).click();

    await expect(phone.getByText(/did not go through/).first()).toBeInViewport({ ratio: 0.5 });
    browserErrors.length = 0;
  });

  test('a playing sound scrolls into view', async ({ openPhone }) => {
    const phone = await openSmallPhone(openPhone, { route: '/sounds' });

    await phone.runScript(({ services }) => services.sound.startSound({ kind: 'sound', id: 'siren' }));

    await expect(phone.getByRole('button', { name: /^Siren, Stop/ })).toBeInViewport({ ratio: 0.9 });
  });

  test('a decode error scrolls into view', async ({ openPhone }) => {
    const phone = await openSmallPhone(openPhone, { route: '/receive?tab=acoustic' });
    const sender = await openPhone({ phoneId: 'B' });
    await sender.setEnvironment({ isByteCorrupted: true });

    await sender.runScript(({ services }) => services.sender.sendMessage('acoustic', 'HELP'));

    await expect(phone.getByText('Could not decode')).toBeInViewport({ ratio: 0.9, timeout: 45_000 });
  });

  test('a failed write is in view in the open sheet', async ({ browserErrors, openPhone }) => {
    const phone = await openSmallPhone(openPhone, { route: '/settings', isPro: true });
    await phone.getByRole('button', { name: /^Accent colour/ }).click();
    await phone.setDevice({ isDiskFull: true });

    await phone.getByRole('radio', { name: 'Cyan' }).click();

    await expect(phone.getByRole('dialog').getByText('Could not save')).toBeInViewport({ ratio: 0.9 });
    browserErrors.length = 0;
  });

  test('a moved tile stays in view', async ({ openPhone }) => {
    const phone = await openSmallPhone(openPhone, { route: '/settings/layout', isPro: true });
    const tile = phone.getByRole('radio').nth(3);

    await tile.click();

    await expect(phone.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 0.9 });
  });
});

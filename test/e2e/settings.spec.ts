import { expect, test } from './support/fixtures';
import { LONG_PRESS } from './support/longPress';

/** Longer than the long-press delay after which a tile starts to follow the pointer. */
const DRAG_ACTIVATION_MS = 600;

test('reorders Home by dragging a tile', async ({ openPhone }) => {
  const phone = await openPhone({ route: '/settings/layout', isPro: true });
  const { mouse } = phone.page;
  await phone.getByRole('radio', { name: 'Inbox' }).hover();
  const target = (await phone.getByRole('radio', { name: 'Strobe' }).boundingBox())!;

  await mouse.down();
  await phone.page.waitForTimeout(DRAG_ACTIVATION_MS);
  await mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await phone.page.waitForTimeout(DRAG_ACTIVATION_MS);
  await mouse.up();
  await phone.getByRole('radio', { name: 'Inbox, position 1 of 12' }).waitFor();
  await phone.getByRole('button', { name: 'Back' }).click();

  await expect(phone.getByRole('button', { name: /^(Inbox|Strobe),/ })).toHaveText([/Inbox/, /Strobe/]);
});

test('keeps restored pro after a reinstall and a restart', async ({ openPhone }) => {
  const phone = await openPhone({ route: '/pro' });
  await phone.getByRole('button', { name: '€4.99' }).click();
  await phone.getByText('Pro is unlocked').waitFor();
  await phone.reinstallApp();
  await phone.getByRole('button', { name: 'I understand' }).click();

  await phone.getByRole('button', { name: 'Settings' }).click();
  await phone.getByRole('button', { name: 'Restore purchases' }).click();
  await phone.getByText('Your purchase was restored.').waitFor();
  await phone.restartApp();

  expect(await phone.runScript(({ services }) => services.billing.store.getState().isPro)).toBe(true);
});

test('shows the notice and an empty inbox after deleting all data', async ({ openPhone }) => {
  const phone = await openPhone({ route: '/settings' });
  await phone.receiveMessage({ text: 'Injured' });

  await phone.getByRole('button', { name: 'Delete all data' }).click();
  await phone.getByRole('button', { name: 'Hold to delete' }).click(LONG_PRESS);
  await phone.getByRole('button', { name: 'I understand' }).click();
  await phone.getByRole('button', { name: 'Inbox' }).click();

  await expect(phone.getByText('No messages received')).toBeVisible();
});

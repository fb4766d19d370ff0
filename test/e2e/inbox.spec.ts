import { createIncomingMessage } from '../support/createIncomingMessage';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/swipeLeft';

test('scrolling loads every page of the inbox', async ({ openPhone }) => {
  const phone = await openPhone({ route: '/inbox' });
  const messages = Array.from({ length: 100 }, (_, index) =>
    createIncomingMessage({ id: `id-${index}`, text: `Message ${index}` }),
  );
  await phone.evaluate(
    ({ services }, values) => values.forEach((message) => services.inbox.receiveMessage(message)),
    messages,
  );

  await phone.page.mouse.move(200, 300);

  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.getByText('Message 0', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test('a tap closes a swiped row without opening its message', async ({ openPhone }) => {
  const phone = await openPhone({ route: '/inbox' });
  await phone.receiveMessage();
  const row = phone.getByRole('button', { name: /^Injured, Unread/ });
  await swipeLeft(row);
  await phone.getByRole('button', { name: 'Delete' }).click({ trial: true });

  await row.click();

  await expect(phone.getByRole('button', { name: 'Delete' })).toBeHidden();
  await expect(row).toBeVisible();
});

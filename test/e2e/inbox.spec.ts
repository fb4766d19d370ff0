import { createIncomingMessage } from '../support/createIncomingMessage';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/swipeLeft';

test('scrolling reaches the last of 100 rows', async ({ openPhone }) => {
  const phone = await openPhone({ route: '/inbox' });
  const messages = Array.from({ length: 100 }, (_, index) =>
    createIncomingMessage({ id: `id-${index}`, text: `Message ${index}`, startedAtSteadyMs: 100 - index }),
  );
  await phone.runScript(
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

test('a double tap on Delete does not open the next message', async ({ openPhone }) => {
  const phone = await openPhone({ route: '/inbox' });
  for (const text of ['Injured', 'Help', 'Lost']) await phone.receiveMessage({ id: text, text });
  await swipeLeft(phone.getByRole('button', { name: /^Injured, Unread/ }));

  await phone.getByRole('button', { name: 'Delete' }).dblclick({ delay: 60 });

  await expect(phone.getByText('Message deleted')).toBeVisible();
  await expect(phone.getByRole('button', { name: /^Help, Unread/ })).toBeVisible();
});

test('the list throws no error when it shrinks while layout events are pending', async ({
  browserErrors,
  openPhone,
}) => {
  const phone = await openPhone({ route: '/inbox' });
  const messages = Array.from({ length: 4 }, (_, index) =>
    createIncomingMessage({ id: `id-${index}`, sequence: 1 }),
  );
  await phone.receiveMessage({ id: 'closed', text: 'Safe' });

  await phone.runScript(async ({ services: { inbox } }, values) => {
    const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));
    for (const [index, message] of values.entries()) {
      const ids = [message.id, `${message.id}-b`];
      for (const id of ids) inbox.receiveMessage({ ...message, id });
      await waitForFrame();
      if (index % 2 === 1) await new Promise((resolve) => setTimeout(resolve));
      for (const id of ids) inbox.receiveMessage({ ...message, id, kind: 'safe', text: 'Safe', sequence: 2 });
      await waitForFrame();
    }
  }, messages);

  await expect(phone.getByText('Earlier · 9')).toBeVisible();
  expect(browserErrors).toEqual([]);
});

test('a tap on a mark of the plot opens its message', async ({ openPhone }) => {
  const phone = await openPhone({ route: '/plot', device: { permissions: { location: 'granted' } } });
  const location = { lat: 46.56191, lon: 7.83521, accuracyMeters: 12, locatedAtSteadyMs: Date.now() };
  await phone.receiveMessage({ location });
  await phone.getByText('Radius 500 m').waitFor();
  const plot = phone.getByRole('img', { name: /^Plot of/ });
  const center = ((await plot.boundingBox())?.width ?? 0) / 2;

  await plot.click({ position: { x: center, y: center - 0.8 * (center - 22) } });

  await expect(phone.getByText('north · 000°')).toBeVisible();
});

test('a right-to-left row reveals Delete at the left edge after a swipe to the right', async ({
  openPhone,
}) => {
  const phone = await openPhone({ route: '/inbox' });
  await phone.setDevice({ preferences: { languageTags: ['ar-EG'] } });
  await phone.receiveMessage({ text: 'North gate' });
  const row = phone.getByTestId('inbox-list').getByRole('button', { name: /North gate/ });
  const { x, y } = (await row.boundingBox())!;
  const deleteButton = phone.getByRole('button', { name: 'حذف', exact: true });

  await phone.page.mouse.move(x + 40, y + 10);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 200, y + 10, { steps: 8 });
  await phone.page.mouse.up();

  expect((await deleteButton.boundingBox())!.x).toBeLessThan(x);
  await deleteButton.click();
  await expect(row).toBeHidden();
});

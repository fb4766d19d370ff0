import { expect, test } from './support/fixtures';

test('an SOS from A reaches the inbox of C through B, from a fresh install', async ({ openThreePhones }) => {
  const { A, B, C } = await openThreePhones({ all: { isNoticeAcknowledged: false } });
  for (const phone of [A, B, C]) await phone.getByRole('button', { name: 'I understand' }).click();

  await A.getByRole('button', { name: 'Send' }).click();
  await A.getByRole('button', { name: 'Send to nearby phones' }).click();
  await C.getByRole('button', { name: /^Inbox/ }).click();

  await expect(C.getByRole('button', { name: /^SOS – need help.*1 hop/ })).toBeVisible();
});

test('an iPhone and an Android phone do not link', async ({ openThreePhones }) => {
  const { B, C } = await openThreePhones({ C: { device: { platform: 'android' } } });

  await expect(B.getByText('1 nearby')).toBeVisible();
  await expect(C.getByText('Searching', { exact: true })).toBeVisible();
});

test('a malformed frame changes nothing', async ({ openPhone }) => {
  const phone = await openPhone();
  const packet = { v: 1, id: 'valid', origin: 'origin', tag: null, text: 'Lost', ttl: 5, hops: 0, ts: 0 };

  await phone.injectFrame('{"v":1,"id":');
  await phone.injectFrame({ ...packet, id: 'unknown-version', v: 2 });
  await phone.injectFrame(packet);

  await expect(phone.getByRole('button', { name: /^Inbox.*1 unread/ })).toBeVisible();
});

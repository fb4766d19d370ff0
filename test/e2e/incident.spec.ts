import { expect, test } from './support/fixtures';

test('C, two links away, lists one correct entry while A revises, restarts and sends Safe', async ({
  openThreePhones,
}) => {
  const { A, C } = await openThreePhones();
  const entries = C.getByRole('button', { name: /1 hop/ });
  await C.getByRole('button', { name: /^Inbox/ }).click();

  async function sendTemplate(name: string) {
    await A.getByRole('radio', { name }).click();
    await A.getByRole('button', { name: 'Send by mesh' }).click();
  }

  await A.getByRole('button', { name: /^Send,/ }).click();
  await sendTemplate('Lost');
  await expect(entries).toHaveText([/Lost/]);

  await A.goBack();
  await sendTemplate('Injured');
  await expect(entries).toHaveText([/Injured/]);

  await A.restartApp();
  await A.getByRole('button', { name: 'I’m safe' }).click();
  await expect(entries).toHaveText([/Injured/]);

  await A.getByRole('button', { name: 'Send “Safe”' }).click();
  await expect(entries).toHaveText([/Safe now/]);
});

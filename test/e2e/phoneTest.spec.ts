import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const TRANSMISSION_TIMEOUT = { timeout: 45_000 };

async function openTest(phone: Phone) {
  await phone.getByRole('button', { name: /^Test with another phone/ }).click();
  const label = await phone.getByText(/^This phone: /).innerText();
  return /(Android|iPhone) \d{4}/.exec(label)![0];
}

test('two phones detect each other by radio, sound and QR, and save nothing', async ({ openPhone }) => {
  const route = '/settings/readiness';
  const iphone = await openPhone({ route, device: { platform: 'ios' } });
  const android = await openPhone({ route, phoneId: 'B', device: { platform: 'android' } });
  const [iphoneName, androidName] = [await openTest(iphone), await openTest(android)];
  await expect(iphone.getByText(androidName)).toBeVisible();
  await expect(android.getByText(iphoneName)).toBeVisible();

  for (const phone of [iphone, android]) await phone.getByRole('button', { name: 'Next' }).click();
  await iphone.getByText('Microphone on').waitFor();
  await android.getByRole('button', { name: 'Play test sound' }).click();
  await expect(iphone.getByText(androidName)).toBeVisible(TRANSMISSION_TIMEOUT);
  await expect(android.getByText('Microphone on')).toBeVisible();

  for (const phone of [iphone, android]) await phone.getByRole('tab', { name: 'QR' }).click();
  await iphone.getByRole('button', { name: 'Scan a code' }).click();
  await expect(iphone.getByText(androidName)).toBeVisible();
  await android.getByRole('button', { name: 'Scan a code' }).click();
  await expect(android.getByText(iphoneName)).toBeVisible();

  for (const phone of [iphone, android]) {
    expect(await phone.runScript(({ services }) => services.inbox.store.getState().entries)).toEqual([]);
    expect((await phone.getDevice()).isMicrophoneOpen).toBe(false);
  }
});

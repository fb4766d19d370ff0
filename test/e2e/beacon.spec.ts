import { expect, test } from './support/fixtures';
import { LONG_PRESS } from './support/longPress';
import type { Phone } from './support/Phone';

const LOCATED = { device: { permissions: { location: 'granted' } } } as const;

async function startBeacon(phone: Phone) {
  await phone.getByRole('button', { name: 'Hold for SOS' }).click(LONG_PRESS);
}

async function openIncomingSos(phone: Phone) {
  await phone.getByTestId('emergency-banner').getByRole('button', { name: 'Open' }).click();
}

test('a long press on A reaches C, two links away', async ({ openThreePhones }) => {
  const { A, C } = await openThreePhones();

  await startBeacon(A);

  await C.getByRole('button', { name: /^Inbox/ }).click();
  await expect(C.getByRole('button', { name: /^SOS – need help.*1 hop/ })).toBeVisible();
});

test('C, set to Japanese, shows the SOS in Japanese', async ({ openThreePhones }) => {
  const { A, C } = await openThreePhones({ C: { device: { preferences: { languageTags: ['ja-JP'] } } } });

  await startBeacon(A);

  await expect(C.getByText('SOS – 助けて')).toBeVisible();
});

test('C shows the distance and direction to A', async ({ openThreePhones }) => {
  const createLocatedSetup = (lat: number) => ({
    device: { ...LOCATED.device, location: { lat, lon: 7.8, accuracyMeters: 8, altitudeMeters: null } },
  });
  const { A, C } = await openThreePhones({ A: createLocatedSetup(46.503), C: createLocatedSetup(46.5) });
  await startBeacon(A);

  await openIncomingSos(C);

  await expect(C.getByText('334 m', { exact: true })).toBeVisible();
  await expect(C.getByText('north · 000°')).toBeVisible();
});

test('the reply of C appears on A', async ({ openThreePhones }) => {
  const { A, C } = await openThreePhones({ all: LOCATED });
  await startBeacon(A);
  await openIncomingSos(C);

  await C.getByRole('button', { name: 'I’m coming' }).click();

  await expect(A.getByText('Someone says: I’m coming', { exact: true })).toBeVisible();
});

test('"Safe" from A marks the entry on C', async ({ openThreePhones }) => {
  const { A, C } = await openThreePhones({ all: LOCATED });
  await startBeacon(A);
  await C.getByRole('button', { name: /^Inbox/ }).click();
  await C.getByRole('button', { name: /^SOS – need help.*1 hop/ }).waitFor();

  await A.getByRole('button', { name: 'Hold to stop' }).click(LONG_PRESS);
  await A.getByRole('button', { name: 'Send “Safe”' }).click();

  await expect(C.getByRole('button', { name: /^SOS – need help.*safe now/i })).toBeVisible();
});

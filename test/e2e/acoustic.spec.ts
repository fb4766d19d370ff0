import { encodeTransmission } from '../../src/core/acoustic/encodeTransmission';
import { createTestWithMicrophoneInput } from './support/createTestWithMicrophoneInput';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const TEXT = 'HELP AT CAMP 2';
const TRANSMISSION_TIMEOUT = { timeout: 45_000 };

async function playText(phone: Phone) {
  await phone.getByLabel('Your message').fill(TEXT);
  await phone.getByRole('radio', { name: 'Acoustic' }).click();
  await phone.getByRole('button', { name: 'Play the message' }).click();
  await phone.getByRole('switch', { name: 'Repeat until stopped' }).click();
}

test('a message played on one phone is decoded on another', async ({ openPhone }) => {
  const listener = await openPhone({ route: '/receive?tab=acoustic' });
  const sender = await openPhone({ phoneId: 'B', route: '/send', isPro: true });

  await playText(sender);

  await expect(listener.getByText(TEXT)).toBeVisible(TRANSMISSION_TIMEOUT);
});

test('one corrupted byte shows the decode error', async ({ openPhone }) => {
  const listener = await openPhone({ route: '/receive?tab=acoustic' });
  const sender = await openPhone({ phoneId: 'B', route: '/send', isPro: true });
  await sender.setEnvironment({ isByteCorrupted: true });

  await playText(sender);

  await expect(listener.getByText('Could not decode – ask sender to repeat')).toBeVisible(
    TRANSMISSION_TIMEOUT,
  );
});

const testWithMicrophoneInput = createTestWithMicrophoneInput(encodeTransmission(TEXT));

testWithMicrophoneInput('a message is decoded from Chromium’s microphone', async ({ openPhone }) => {
  const phone = await openPhone({
    route: '/receive?tab=acoustic',
    peripherals: { microphoneSource: 'computer' },
  });

  await expect(phone.getByText(TEXT)).toBeVisible(TRANSMISSION_TIMEOUT);
});

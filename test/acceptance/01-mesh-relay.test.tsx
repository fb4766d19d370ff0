import { screen } from '@testing-library/react-native';
import { createBluetoothChain } from '../support/createTestPhone';
import { getInboxEntries } from '../support/phoneQueries';
import { advanceTime, createPhones, pressControl, renderApp } from '../support/renderApp';

const IPHONE = { platform: 'ios' } as const;
const IPHONE_WITHOUT_WIFI = { ...IPHONE, isWifiOn: false };

async function sendSosAlongChain([phoneA, , phoneC]) {
  await renderApp('/', phoneA);
  await pressControl('Send');
  await pressControl('Send by mesh');
  await advanceTime(3000);
  return phoneC;
}

it.each([
  [
    'Bluetooth alone',
    () => createBluetoothChain(IPHONE_WITHOUT_WIFI, IPHONE_WITHOUT_WIFI, IPHONE_WITHOUT_WIFI),
  ],
  ['the platform transport alone', () => createPhones(3)],
  ['an Android phone between iPhones', () => createBluetoothChain(IPHONE, { platform: 'android' }, IPHONE)],
])('delivers an SOS with hops 1 to a phone that only the relay reaches, over %s', async (_, createChain) => {
  const phoneC = await sendSosAlongChain(createChain());

  expect(getInboxEntries(phoneC)).toMatchObject([{ text: 'SOS – need help', channel: 'mesh', hops: 1 }]);
});

it('shows the relayed SOS in the inbox with its hop count', async () => {
  const phoneC = await sendSosAlongChain(createPhones(3));

  await renderApp('/inbox', phoneC);

  expect(screen.getByRole('button', { name: /^SOS – need help.*1 hop/ })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { getLastPlayedClip, playIntoMicrophone } from '../support/acousticChannel';
import { getInboxEntries } from '../support/phoneQueries';
import {
  advanceTime,
  applyChange,
  createPhone,
  createPhones,
  longPressControl,
  pressControl,
  renderApp,
} from '../support/renderApp';

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
/** Every phone here is on the free tier, and the billing service is unreachable in airplane mode. */
const AIRPLANE_MODE = { isAirplaneModeOn: true, isWifiOn: false, isBluetoothOn: false };

const sendNetworkRequest = jest.fn();

beforeAll(() => {
  for (const name of NETWORK_APIS) Object.defineProperty(globalThis, name, { value: sendNetworkRequest });
});

afterEach(() => {
  expect(sendNetworkRequest).not.toHaveBeenCalled();
});

it('flashes the strobe', async () => {
  await renderApp('/', createPhone(AIRPLANE_MODE));

  await pressControl('Strobe');
  await pressControl('Start');
  await pressControl('Start flashing');

  expect(screen.getByTestId('flash-surface')).toBeOnTheScreen();
});

it('plays a sound', async () => {
  const phone = await renderApp('/', createPhone(AIRPLANE_MODE));

  await pressControl('Sounds');
  await pressControl('Rescue whistle');

  expect(phone.device.getState().playbackTitle).toBe('Rescue whistle');
});

it('exchanges a QR message', async () => {
  const showingPhone = await renderApp('/qr', createPhone(AIRPLANE_MODE));
  await pressControl('Show SOS code');
  const [{ content }] = showingPhone.services.qrCarousel.store.getState().codes;
  const scanningPhone = createPhone(AIRPLANE_MODE);
  await scanningPhone.services.permissions.requestPermission('camera');
  await renderApp('/receive?tab=qr', scanningPhone);

  await applyChange(() => scanningPhone.hardware.showCodeToCamera(content));

  expect(getInboxEntries(scanningPhone)).toMatchObject([{ text: 'SOS – need help', channel: 'qr' }]);
});

it('exchanges an acoustic message', async () => {
  const sendingPhone = await renderApp('/send', createPhone(AIRPLANE_MODE));
  await pressControl('Acoustic', 'radio');
  await pressControl('Play the message');
  const listeningPhone = await renderApp('/receive?tab=acoustic', createPhone(AIRPLANE_MODE));

  await applyChange(() => playIntoMicrophone(listeningPhone, getLastPlayedClip(sendingPhone)));

  expect(getInboxEntries(listeningPhone)).toMatchObject([{ text: 'SOS – need help', channel: 'acoustic' }]);
});

it('delivers by mesh once the short-range radios are turned back on', async () => {
  const [phoneA, phoneB] = createPhones(2, AIRPLANE_MODE);
  await renderApp('/send', phoneA);
  await pressControl('Send by mesh');

  await applyChange(() =>
    [phoneA, phoneB].forEach(({ device }) => device.setState({ isWifiOn: true, isBluetoothOn: true })),
  );
  await advanceTime(2000);

  expect(getInboxEntries(phoneB)).toMatchObject([{ text: 'SOS – need help', channel: 'mesh' }]);
});

it('runs the beacon', async () => {
  const phone = await renderApp('/', createPhone(AIRPLANE_MODE));

  await longPressControl('Hold for SOS');

  expect(phone.device.getState()).toMatchObject({
    playbackTitle: 'Rescue whistle',
    torchPattern: expect.any(Object),
  });
});

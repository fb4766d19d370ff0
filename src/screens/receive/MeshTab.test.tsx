import { screen } from '@testing-library/react-native';
import { createBluetoothChain } from '../../../test/support/createTestPhone';
import {
  advanceTime,
  applyChange,
  createPhone,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';

const getPlatformStatus = ({ services }) => services.mesh.store.getState().platformStatus;

it('shows the peer count', async () => {
  await renderApp('/receive', createBluetoothChain({}, {}, {})[1]);

  await advanceTime(1000);

  expect(screen.getByRole('heading', { name: '2 phones in range' })).toBeOnTheScreen();
});

it.each([
  ['Mesh unavailable', { permissionAnswer: 'refused' }],
  ['Bluetooth is off', { isBluetoothOn: false }],
  ['No mesh on this phone', { isMeshSupported: false }],
  ['No phones in range yet', {}],
  ['Not available', { platform: 'android', hasPlayServices: false }],
] as const)('shows "%s" for %j', async (text, options) => {
  await renderApp('/receive', createPhone(options));

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('warns that Bluetooth is off while only the platform transport has a peer', async () => {
  const [phone, peer] = createBluetoothChain({ isBluetoothOn: false }, {});
  peer.services.mesh.acquirePlatformLease();
  await renderApp('/receive', phone);

  await advanceTime(1000);

  expect(screen.getByText('1 phone in range')).toBeOnTheScreen();
  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
});

it('enables the mesh again', async () => {
  const phone = createPhone();
  phone.services.settings.updateSettings({ meshEnabled: false });
  await renderApp('/receive', phone);

  await pressControl('Turn on mesh');

  expect(screen.getByText('Listening')).toBeOnTheScreen();
});

it('runs the platform transport until the tab is left', async () => {
  const phone = await renderApp('/receive', createBluetoothChain({})[0]);
  const statusOnTab = getPlatformStatus(phone);

  await pressControl('Acoustic', 'tab');

  expect([statusOnTab, getPlatformStatus(phone)]).toEqual(['running', 'stopped']);
});

it('stops the platform transport when the phone is locked', async () => {
  const phone = await renderApp('/receive', createBluetoothChain({})[0]);

  await applyChange(() => phone.device.setState({ appStatus: 'background' }));

  expect(getPlatformStatus(phone)).toBe('stopped');
});

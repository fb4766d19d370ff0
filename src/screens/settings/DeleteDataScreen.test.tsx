import { screen } from '@testing-library/react-native';
import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import {
  advanceTime,
  applyChange,
  createPhone,
  createPhones,
  getControl,
  longPressControl,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';

const ROUTE = '/settings/delete-data';

async function openDuringBeacon(phone = createPhone()) {
  phone.services.beacon.startBeacon();
  await renderApp(ROUTE, phone);
  await advanceTime(2000);
  return phone;
}

it('deletes nothing after a short press', async () => {
  const { services } = await renderApp(ROUTE);
  await applyChange(() => services.inbox.receiveMessage(createIncomingMessage()));

  await longPressControl('Hold to delete', 300);

  expect(services.inbox.store.getState().unreadCount).toBe(1);
});

it('shows that the random ids remain', async () => {
  await renderApp(ROUTE);

  expect(screen.getByText(/Random message numbers stay for 3 days/)).toBeOnTheScreen();
});

it('prompts for "Safe" before the deletion while an incident is open', async () => {
  await openDuringBeacon();

  expect(getControl('Send “Safe” first')).toBeOnTheScreen();
  expect(screen.queryByText('Hold to delete')).toBeNull();
});

it('deletes without "Safe" if the user declines', async () => {
  await openDuringBeacon();

  await pressControl('Skip this');
  await longPressControl('Hold to delete');

  expect(getControl('I understand')).toBeOnTheScreen();
});

it('stops the beacon when "Safe" is sent', async () => {
  const { device } = await openDuringBeacon();

  await pressControl('Send “Safe” first');

  expect(device.getState()).toMatchObject({ torchPattern: null, playbackTitle: null });
});

it('warns while no peer has acknowledged "Safe"', async () => {
  await openDuringBeacon();

  await pressControl('Send “Safe” first');

  expect(screen.getByText('“Safe” has reached no phone yet')).toBeOnTheScreen();
});

it('confirms that a peer acknowledged "Safe"', async () => {
  const [phone, peer] = createPhones(2);
  await openDuringBeacon(phone);

  await pressControl('Send “Safe” first');
  await advanceTime(3000);

  expect(screen.getByText('“Safe” reached 1 phone')).toBeOnTheScreen();
  expect(peer.services.inbox.store.getState().entries).toMatchObject([{ kind: 'safe' }]);
});

it('shows that nothing was deleted when the disk is full', async () => {
  const { device } = await renderApp(ROUTE);
  device.setState({ isDiskFull: true });

  await longPressControl('Hold to delete');

  expect(screen.getByText('Nothing was deleted')).toBeOnTheScreen();
});

it('warns before the deletion that an unreadable file cannot be erased', async () => {
  const phone = createPhone();
  phone.hardware.databaseFile.run('PRAGMA user_version = 999');
  phone.restartApp();
  phone.services.settings.acknowledgeNotice();

  await renderApp(ROUTE, phone);

  expect(screen.getByText('The saved file cannot be erased')).toBeOnTheScreen();
});

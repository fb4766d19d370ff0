import { screen } from '@testing-library/react-native';
import { createIncomingMessage } from '../support/createIncomingMessage';
import {
  advanceTime,
  createPhone,
  createPhones,
  getControl,
  longPressControl,
  pressControl,
  renderApp,
} from '../support/renderApp';

function createPhoneWithThreeMessages() {
  const phone = createPhone();
  for (const id of ['first', 'second', 'third'])
    phone.services.inbox.receiveMessage(createIncomingMessage({ id }));
  return phone;
}

async function deleteAllData(phone) {
  await renderApp('/', phone);
  await pressControl('Settings');
  await pressControl('Delete all data');
  await longPressControl('Hold to delete');
  return phone;
}

it('shows the notice again', async () => {
  await deleteAllData(createPhoneWithThreeMessages());

  expect(getControl('I understand')).toBeOnTheScreen();
});

it('empties the inbox', async () => {
  await deleteAllData(createPhoneWithThreeMessages());

  await pressControl('I understand');
  await pressControl('Inbox');

  expect(screen.getByText('No messages received')).toBeOnTheScreen();
});

it('locks pro until the purchase is restored', async () => {
  const phone = createPhoneWithThreeMessages();
  await phone.services.billing.purchasePro();
  await deleteAllData(phone);
  await pressControl('I understand');
  await pressControl('Settings');
  expect(getControl('Buy Pro')).toBeOnTheScreen();

  await pressControl('Restore purchases');

  expect(phone.services.billing.store.getState().isPro).toBe(true);
});

describe('with a peer that is still broadcasting', () => {
  async function deleteDuringBroadcast() {
    const [phone, peer] = createPhones(2);
    peer.services.sender.sendMessage('mesh', 'Injured');
    await jest.advanceTimersByTimeAsync(1000);
    expect(phone.services.inbox.store.getState().unreadCount).toBe(1);
    await deleteAllData(phone);
    return { phone, peer };
  }

  it('stays off the mesh while the notice is shown', async () => {
    const { peer } = await deleteDuringBroadcast();

    await advanceTime(30_000);

    expect(peer.services.mesh.store.getState().peerCount).toBe(0);
  });

  it('keeps the inbox empty after the mesh has reconnected', async () => {
    const { phone } = await deleteDuringBroadcast();

    await pressControl('I understand');
    await advanceTime(30_000);
    await pressControl('Inbox');

    expect(phone.services.mesh.store.getState().status).toBe('connected');
    expect(screen.getByText('No messages received')).toBeOnTheScreen();
  });

  it('still receives a new distress message', async () => {
    const { phone, peer } = await deleteDuringBroadcast();
    await pressControl('I understand');

    peer.services.incident.closeIncident();
    peer.services.sender.sendMessage('mesh', 'Lost');
    await advanceTime(2000);

    expect(phone.services.inbox.store.getState().unreadCount).toBe(1);
  });
});

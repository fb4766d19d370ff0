import { screen } from '@testing-library/react-native';
import { getInboxEntries, getSystemEvents } from '../../../test/support/phoneQueries';
import {
  advanceTime,
  applyChange,
  createPhones,
  getControl,
  longPressControl,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';

async function startSending(phoneCount: number, options: Parameters<typeof createPhones>[1] = {}) {
  const phones = createPhones(phoneCount, options);
  await renderApp('/send', phones[0]);
  await pressControl('Send by mesh');
  await advanceTime(2000);
  return phones;
}

it('advises light and sound while no peer is in range', async () => {
  await startSending(1);

  expect(screen.getByText('No phones in range yet')).toBeOnTheScreen();
  expect(screen.getByText('Use light and sound meanwhile.')).toBeOnTheScreen();
});

it('counts only the peers that acknowledged the message', async () => {
  await startSending(3);

  expect(screen.getByText('Stored on 1 phone')).toBeOnTheScreen();
});

it.each([
  ['coming', 'Hut3 says: I’m coming'],
  ['reported', 'Hut3 says: I told emergency services'],
] as const)('shows a reply of the kind %s', async (kind, expectedText) => {
  const [, peer] = await startSending(2);
  peer.services.settings.updateSettings({ senderTag: 'Hut3' });

  await applyChange(() => peer.services.replies.sendReply(getInboxEntries(peer)[0].id, kind));
  await advanceTime(1000);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('revises the running incident with a template and details', async () => {
  const [, peer] = await startSending(2);
  await pressControl('Add details');
  await pressControl('Injured', 'radio');
  await pressControl('Trapped', 'checkbox');

  await pressControl('Done');
  await advanceTime(1000);

  expect(getInboxEntries(peer)).toMatchObject([
    { text: 'Injured', details: { conditions: ['trapped'] }, batteryPercent: 80 },
  ]);
});

it.each([
  [1, /^Your call for help has not reached any phone/],
  [2, /^Other phones may still be passing on/],
])('with %i phones shows after Stop whether the message was delivered', async (phoneCount, expectedText) => {
  await startSending(phoneCount);

  await longPressControl('Hold to stop');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('leaves nothing running when "Safe" is delivered and the screen is left', async () => {
  const [phone] = await startSending(2);
  await longPressControl('Hold to stop');
  await pressControl('Send “Safe”');
  await advanceTime(2000);

  await pressControl('Back');

  expect(screen.queryByText('Sending by mesh')).toBeNull();
  expect(phone.device.getState().isKeptAwake).toBe(false);
});

it('states on other screens that nothing is sent without the mesh', async () => {
  await startSending(1, { permissionAnswer: 'refused' });

  await pressControl('Back');

  expect(getControl('Not sending: Mesh unavailable')).toBeOnTheScreen();
});

it('links to the system settings when the permission was refused', async () => {
  const [phone] = await startSending(1, { permissionAnswer: 'refused' });

  await pressControl('Open settings');

  expect(getSystemEvents(phone, 'settings')).toEqual([{ type: 'settings', page: 'app' }]);
});

it('keeps sending after a short press on the stop button', async () => {
  const [phone] = await startSending(1);

  await longPressControl('Hold to stop', 500);

  expect(phone.services.broadcast.store.getState().progress).not.toBeNull();
});

it('marks the entry safe when the user stops and confirms "Safe"', async () => {
  const [, peer] = await startSending(2);
  await longPressControl('Hold to stop');

  await pressControl('Send “Safe”');
  await advanceTime(2000);

  expect(getInboxEntries(peer)).toMatchObject([{ text: 'SOS – need help', kind: 'safe' }]);
});

it('leaves the entry unchanged when the user declines "Safe"', async () => {
  const [, peer] = await startSending(2);
  await longPressControl('Hold to stop');

  await pressControl('Not now');
  await advanceTime(2000);

  expect(getInboxEntries(peer)).toMatchObject([{ kind: 'distress' }]);
});

it('releases the keep-awake lock when the broadcast stops', async () => {
  const [phone] = await startSending(1);

  await longPressControl('Hold to stop');

  expect(phone.device.getState().isKeptAwake).toBe(false);
});

it('shows the running broadcast on other screens', async () => {
  await startSending(1);

  await pressControl('Back');

  expect(getControl('Sending by mesh')).toBeOnTheScreen();
});

it('adds the location to a running broadcast that has none', async () => {
  const [phone, peer] = createPhones(2);
  phone.services.settings.updateSettings({ locationIncluded: false });
  phone.services.sender.sendMessage('mesh', 'Lost');
  await renderApp('/sending', phone);

  await pressControl('Include my position', 'switch');
  await advanceTime(3000);

  expect(getInboxEntries(peer)).toMatchObject([{ location: { lat: 46.55832 } }]);
});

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
  await pressControl('Send to nearby phones');
  await advanceTime(2000);
  return phones;
}

it('advises light and sound while no phone is in range', async () => {
  await startSending(1);

  expect(screen.getByText('No phones in range yet')).toBeOnTheScreen();
  expect(screen.getByText('Use light and sound meanwhile.')).toBeOnTheScreen();
});

it('counts only the phones that acknowledged the message', async () => {
  await startSending(3);

  expect(screen.getByText('Stored on 1 phone')).toBeOnTheScreen();
});

it('shows a reply', async () => {
  const [, neighbour] = await startSending(2);

  await applyChange(() => neighbour.services.replies.sendReply(getInboxEntries(neighbour)[0].id, 'Hut3'));
  await advanceTime(1000);

  expect(screen.getByText('Hut3 says: I’m coming')).toBeOnTheScreen();
});

it('links to the system settings when the permission was refused', async () => {
  const [phone] = await startSending(1, { permissionAnswer: 'refused' });

  await pressControl('Open settings');

  expect(getSystemEvents(phone, 'settings')).toEqual([{ type: 'settings', page: 'app' }]);
});

it('keeps sending after a short press on the stop button', async () => {
  const [phone] = await startSending(1);

  await longPressControl('Hold to stop', 500);

  expect(phone.services.broadcast.store.getState().activeBroadcast).not.toBeNull();
});

it('marks the entry safe when the user stops and accepts the offer', async () => {
  const [, neighbour] = await startSending(2);
  await longPressControl('Hold to stop');

  await pressControl('Send “Safe”');
  await advanceTime(2000);

  expect(getInboxEntries(neighbour)).toMatchObject([{ text: 'SOS – need help', kind: 'safe' }]);
});

it('leaves the entry unchanged when the user declines the offer', async () => {
  const [, neighbour] = await startSending(2);
  await longPressControl('Hold to stop');

  await pressControl('Not now');
  await advanceTime(2000);

  expect(getInboxEntries(neighbour)).toMatchObject([{ kind: 'distress' }]);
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

it('adds the position to a running broadcast that has none', async () => {
  const [, neighbour] = await startSending(2);

  await pressControl('Include my position', 'switch');
  await advanceTime(3000);

  expect(getInboxEntries(neighbour)).toMatchObject([{ location: { lat: 46.55832 } }]);
});

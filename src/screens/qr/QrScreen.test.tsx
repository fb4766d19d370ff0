import { screen } from '@testing-library/react-native';
import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import { getVisibleCodeContent } from '../../../test/support/qrCodes';
import {
  advanceTime,
  applyChange,
  createPhone,
  getControl,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';

const TWO_PART_TEXT = '救'.repeat(140);

/** The phone is on the free tier, and cannot reach the store. */
function renderCarousel(channel?: 'qr' | 'mesh', text = 'Injured') {
  const phone = createPhone({ isAirplaneModeOn: true });
  if (channel) phone.services.sender.sendMessage(channel, text);
  return renderApp('/qr', phone);
}

it('shows the SOS template when nothing is selected', async () => {
  await renderCarousel();

  expect(getVisibleCodeContent()).toMatch(/^SOS1\|[\w-]+\|\|\d+\|SOS – need help$/);
  expect(screen.getByText('Showing')).toBeOnTheScreen();
});

it('shows the running broadcast with its id', async () => {
  const { services } = await renderCarousel('mesh');

  expect(getVisibleCodeContent()).toContain(`|${services.broadcast.store.getState().activeBroadcast!.id}|`);
});

it.each([
  [1999, '1/2', 'Part 1 of 2'],
  [2000, '2/2', 'Part 2 of 2'],
  [4000, '1/2', 'Part 1 of 2'],
])('after %i ms shows part %s', async (elapsedMs, numbering, label) => {
  await renderCarousel('qr', TWO_PART_TEXT);

  await advanceTime(elapsedMs);

  expect(getVisibleCodeContent().split('|')[2]).toBe(numbering);
  expect(screen.getByText(label)).toBeOnTheScreen();
});

it('adds the position once location is allowed', async () => {
  await renderCarousel();

  await pressControl('No position included');

  expect(getVisibleCodeContent()).toMatch(/ @46\.55832,7\.83521$/);
  expect(screen.getByText('Your position is included')).toBeOnTheScreen();
});

it('restores the brightness on Done', async () => {
  const { device } = await renderCarousel();
  expect(device.getState().brightness).toBe('maximum');

  await pressControl('Done');

  expect(device.getState().brightness).toBe('system');
});

it('clears the selection on Done', async () => {
  const { services } = await renderCarousel();

  await pressControl('Done');

  expect(services.qrCarousel.store.getState().selection).toBeNull();
});

it('returns to the message of the user after passing on another one', async () => {
  const { services } = await renderCarousel('qr', 'Lost');
  await applyChange(() => services.inbox.receiveMessage(createIncomingMessage()));
  for (const name of ['Injured', 'Pass on', 'QR', 'Done']) await pressControl(name);

  await pressControl('Back');

  expect(getVisibleCodeContent()).toMatch(/\|Lost$/);
});

it('locks the maker on the free tier', async () => {
  await renderCarousel();

  expect(getControl('Make your own code')).toHaveAccessibleName('Make your own code, Pro');
});

it('closes a forwarded code when its sender is safe', async () => {
  const { services } = await renderApp();
  await applyChange(() => services.inbox.receiveMessage(createIncomingMessage({ sequence: 1 })));
  await pressControl('Injured');
  await pressControl('Pass on');
  await pressControl('QR');

  await applyChange(() =>
    services.inbox.receiveMessage(createIncomingMessage({ sequence: 2, text: 'Safe' })),
  );

  expect(screen.getByText('Safe now')).toBeOnTheScreen();
});

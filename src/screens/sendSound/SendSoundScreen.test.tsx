import { screen } from '@testing-library/react-native';
import { getSentStatuses } from '../../../test/support/phoneQueries';
import { advanceTime, pressControl, renderApp } from '../../../test/support/renderApp';

async function playSos() {
  const phone = await renderApp('/send');
  await pressControl('Acoustic', 'radio');
  await pressControl('Play the message');
  return phone;
}

it('shows the message as a receiver decodes it while it plays', async () => {
  await playSos();

  expect(screen.getByText('SOS – need help')).toBeOnTheScreen();
  expect(screen.getByText('Playing')).toBeOnTheScreen();
});

it('stops after one transmission', async () => {
  const phone = await playSos();

  await advanceTime(24_000);

  expect(phone.device.getState().playbackTitle).toBeNull();
  expect(screen.getByText('Played once')).toBeOnTheScreen();
});

it('repeats while the switch is on', async () => {
  await playSos();

  await pressControl('Repeat until stopped', 'switch');
  await advanceTime(70_000);

  expect(screen.getByText('Played 3 times')).toBeOnTheScreen();
});

it('records a finished transmission as sent', async () => {
  const phone = await playSos();

  await advanceTime(24_000);

  expect(getSentStatuses(phone)).toEqual(['sent']);
});

it('records a transmission that the user interrupted as stopped', async () => {
  const phone = await playSos();
  await advanceTime(1000);

  await pressControl('Stop');

  expect(getSentStatuses(phone)).toEqual(['stopped']);
});

it('can be stopped from another screen', async () => {
  const phone = await playSos();
  await pressControl('Back');

  await pressControl('Stop Playing a message');

  expect(phone.device.getState().playbackTitle).toBeNull();
});

it('links to Send when it is opened without a message', async () => {
  await renderApp('/send-sound');

  await pressControl('Choose a message');

  expect(screen.getByRole('heading', { name: 'Send' })).toBeOnTheScreen();
});

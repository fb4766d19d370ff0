import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  applyChange,
  createPhone,
  getControl,
  longPressControl,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';

async function startPacer(modeLabel = 'Hands only', phone = createPhone()) {
  await renderApp('/cpr', phone);
  await pressControl(modeLabel, 'radio');
  await pressControl('Start');
  phone.hardware.systemEvents.length = 0;
  return phone;
}

function countHapticBeats(phone) {
  return phone.hardware.systemEvents.filter(({ effect }) => effect === 'beat').length;
}

it('shows the call step first, in hands-only mode, before it starts', async () => {
  await renderApp('/cpr');

  expect(screen.getByText('Call first')).toBeOnTheScreen();
  expect(getControl('Hands only', 'radio')).toBeChecked();
});

it('plays on the free tier with billing unreachable', async () => {
  const phone = await startPacer('Hands only', createPhone({ isAirplaneModeOn: true }));

  expect(phone.device.getState()).toMatchObject({ playbackTitle: 'CPR pacer', volume: 1, isKeptAwake: true });
});

it('shows the beat and the elapsed time', async () => {
  await startPacer();

  await advanceTime(10_300);

  expect(screen.getByText('18')).toBeOnTheScreen();
  expect(screen.getByText('00:10')).toBeOnTheScreen();
});

it('vibrates 100 times a minute', async () => {
  const phone = await startPacer();

  await advanceTime(60_100);

  expect(countHapticBeats(phone)).toBe(100);
});

it('counts from the playback position when the player starts late', async () => {
  const phone = createPhone();
  const { audioOutput } = phone.services.ports;
  const { startPlayback } = audioOutput;
  audioOutput.startPlayback = (request) =>
    new Promise((resolve) => setTimeout(() => resolve(startPlayback(request)), 250));
  await startPacer('Hands only', phone);

  await advanceTime(1300);

  expect(screen.getByText('2')).toBeOnTheScreen();
});

it('pauses for breaths after 30 beats', async () => {
  await startPacer('30 : 2');

  await advanceTime(18_100);

  expect(screen.getByText('Give 2 breaths')).toBeOnTheScreen();
});

it('starts the second round after the breaths', async () => {
  await startPacer('30 : 2');

  await advanceTime(24_100);

  expect(screen.getByText('Of 30 · round 2')).toBeOnTheScreen();
});

it('keeps the haptic beat during a call', async () => {
  const phone = await startPacer();
  await applyChange(() => phone.device.setState({ isCallActive: true }));

  await advanceTime(6100);

  expect(countHapticBeats(phone)).toBe(10);
});

it('keeps the elapsed time when the mode changes', async () => {
  await startPacer();
  await advanceTime(5000);

  await pressControl('30 : 2', 'radio');

  expect(screen.getByText('00:05')).toBeOnTheScreen();
});

it('prompts a change of rescuer after two minutes', async () => {
  await startPacer();

  await advanceTime(120_000);

  expect(screen.getByText('Swap if someone can take over')).toBeOnTheScreen();
});

it('stops after a long press', async () => {
  const phone = await startPacer();

  await longPressControl('Hold to stop');

  expect(phone.device.getState().playbackTitle).toBeNull();
});

it('keeps the sound after the user leaves', async () => {
  const phone = await startPacer();
  await pressControl('Back');

  await advanceTime(3000);

  expect(phone.device.getState().playbackTitle).toBe('CPR pacer');
});

it('stops the haptic beat after the user leaves', async () => {
  const phone = await startPacer();

  await pressControl('Back');
  await advanceTime(3000);

  expect(countHapticBeats(phone)).toBe(0);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { getSystemEvents } from '../../../test/support/phoneQueries';
import {
  advanceTime,
  applyChange,
  createPhone,
  getControl,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';

async function playSound(name, phone = createPhone()) {
  await renderApp('/sounds', phone);
  await pressControl(name);
  return phone;
}

it('creates no audio object at launch or on opening the screen', async () => {
  const phone = await renderApp('/');

  await pressControl('Sounds');
  await advanceTime(5000);

  expect(phone.hardware.playbackRequests).toEqual([]);
  expect(phone.device.getState().isMicrophoneOpen).toBe(false);
});

it.each([
  'Rescue whistle',
  'Alpine distress',
  'Morse SOS',
  'Personal alarm',
  'Siren',
  'Low horn',
  'High-frequency alert',
  'CPR pacer',
])('loops %s at full volume on the free tier with billing unreachable', async (name) => {
  const phone = await playSound(name, createPhone({ isAirplaneModeOn: true }));

  expect(phone.device.getState()).toMatchObject({ playbackTitle: name, volume: 1 });
  expect(phone.hardware.playbackRequests[0].isLooping).toBe(true);
});

it('stops and restores the volume on a second tap', async () => {
  const phone = await playSound('Siren');

  await pressControl('Siren');

  expect(phone.device.getState()).toMatchObject({ playbackTitle: null, volume: 0.5, isKeptAwake: false });
});

it('vibrates on start and on stop', async () => {
  const phone = await playSound('Siren');

  await pressControl('Siren');

  expect(getSystemEvents(phone, 'haptic')).toHaveLength(2);
});

it('plays only the last of several quick taps', async () => {
  const phone = await renderApp('/sounds');

  ['Siren', 'Low horn', 'Morse SOS'].forEach((name) => fireEvent.press(getControl(name)));
  await advanceTime();

  expect(phone.hardware.playbackRequests.map(({ title }) => title)).toEqual(['Morse SOS']);
});

it('counts down a long silence', async () => {
  await playSound('Rescue whistle');

  await advanceTime(10_000);

  expect(screen.getByText('Quiet for 10 s. Listen.')).toBeOnTheScreen();
});

it('shows a stop control on another screen', async () => {
  const phone = await playSound('Siren');
  await pressControl('Back');

  await pressControl('Stop Siren');

  expect(phone.device.getState().playbackTitle).toBeNull();
});

it('continues in the background', async () => {
  const { device } = await playSound('Siren');

  await applyChange(() => device.setState({ appStatus: 'background' }));

  expect(device.getState().playbackTitle).toBe('Siren');
});

it('resumes after a call', async () => {
  const { device } = await playSound('Siren');
  await applyChange(() => device.setState({ isCallActive: true }));

  device.setState({ isCallActive: false });
  await advanceTime(1000);

  expect(screen.getByText('Playing at full volume')).toBeOnTheScreen();
});

it.each([
  [{ audioRoute: 'external' }, 'Not on the loudspeaker'],
  [{ canSetVolume: false, volume: 0.2 }, 'Turn the volume up'],
  [{ isCallActive: true }, 'No sound yet'],
])('warns for %j', async (inputs, expectedWarning) => {
  await playSound('Siren', createPhone(inputs));

  await advanceTime(1000);

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  expect(screen.queryByText('Playing at full volume')).toBeNull();
});

it('opens the beat counter for the CPR pacer', async () => {
  await playSound('CPR pacer');

  expect(screen.getByText('Push hard on every beat')).toBeOnTheScreen();
});

describe.each(['Bear bell', 'Animal deterrent'])('%s', (name) => {
  it('does not play on the free tier', async () => {
    const phone = await playSound(name);

    expect(phone.hardware.playbackRequests).toEqual([]);
  });

  it('plays with pro', async () => {
    const phone = await playSound(name, createPhone({ isPro: true }));

    expect(phone.device.getState().playbackTitle).toBe(name);
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  applyChange,
  createPhone,
  getControl,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';

async function playTone() {
  const phone = await renderApp('/tone', createPhone({ isPro: true }));
  await pressControl('Play');
  return phone;
}

async function typeFrequency(text) {
  await pressControl('Type a value');
  await typeText('Frequency', text);
  await pressControl('Set');
}

function getSignal(phone) {
  return phone.services.sound.store.getState().session?.signal;
}

it('is locked on the free tier', async () => {
  await renderApp('/tone');

  expect(getControl('Buy Pro')).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable')).toBeNull();
});

it('plays at the volume that the user chose', async () => {
  const phone = await playTone();

  expect(phone.device.getState()).toMatchObject({ playbackTitle: 'Tone', volume: 0.5 });
});

it('replaces the loop after a step while playing', async () => {
  const phone = await playTone();

  await pressControl('Higher');
  await advanceTime(200);

  expect(getSignal(phone)).toEqual({ kind: 'tone', frequencyHz: 450 });
  expect(phone.hardware.playbackRequests).toHaveLength(2);
});

it('follows the slider while playing', async () => {
  const phone = await playTone();

  await applyChange(() => fireEvent(screen.UNSAFE_getByType('RNCSlider'), 'valueChange', 1));

  expect(getSignal(phone)).toEqual({ kind: 'tone', frequencyHz: 200 });
});

it('accepts a typed value with its unit', async () => {
  const phone = await playTone();

  await typeFrequency(' 2.5 kHz');

  expect(getSignal(phone)).toEqual({ kind: 'tone', frequencyHz: 2500 });
});

it.each([
  ['', 'Type a number first.'],
  ['loud', 'Use digits only.'],
  ['440.5', 'Use a whole number.'],
  ['9000', 'Choose from 200 to 8,000 Hz.'],
])('names the cause for the typed value "%s"', async (text, expectedError) => {
  await playTone();

  await typeFrequency(text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it('clears the error when the typed value changes', async () => {
  await playTone();
  await typeFrequency('');

  await typeText('Frequency', '500');

  expect(screen.queryByText('Type a number first.')).toBeNull();
});

it('disables the step button at the limit', async () => {
  await playTone();

  await typeFrequency('8000');

  expect(getControl('Higher')).toBeDisabled();
});

it('switches to the metronome while playing', async () => {
  const phone = await playTone();

  await pressControl('Metronome', 'radio');

  expect(getSignal(phone)).toEqual({ kind: 'metronome', tempoBpm: 120 });
});

it('opens with the tempo that is playing', async () => {
  const phone = createPhone({ isPro: true });
  phone.services.toolSettings.updateSettings({
    practiceKind: 'metronome',
    practiceValues: { tone: 440, metronome: 77 },
  });
  phone.services.sound.startSound({ kind: 'metronome', tempoBpm: 77 });

  await renderApp('/tone', phone);

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '77 BPM' });
});

it('stops', async () => {
  const phone = await playTone();

  await pressControl('Stop');

  expect(phone.device.getState().playbackTitle).toBeNull();
});

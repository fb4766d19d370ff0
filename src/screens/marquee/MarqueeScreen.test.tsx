import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { getSystemEvents } from '../../../test/support/phoneQueries';
import {
  advanceTime,
  applyChange,
  createPhone,
  getControl,
  longPressControl,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';

const HIDDEN_ELEMENTS = { includeHiddenElements: true };

async function typeOwnText(text) {
  const phone = await renderApp('/marquee', createPhone({ isPro: true }));
  await pressControl('Your own', 'radio');
  await typeText('Your own text', text);
  return phone;
}

function getSession(phone) {
  return phone.services.marquee.store.getState().session;
}

function getPreviewOffset() {
  return getAnimatedStyle(screen.getByTestId('scrolling-text', HIDDEN_ELEMENTS)).transform[0].translateX;
}

it('shows HELP at maximum brightness on the free tier with billing unreachable', async () => {
  const phone = await renderApp('/marquee', createPhone({ isAirplaneModeOn: true }));
  await pressControl('HELP', 'radio');
  await pressControl('5', 'radio');

  await pressControl('Start');

  expect(getSession(phone)).toEqual({ text: 'HELP', speed: 5 });
  expect(phone.device.getState()).toMatchObject({ brightness: 'maximum', isKeptAwake: true });
});

it('restores the display after a long press', async () => {
  const phone = await renderApp('/marquee');
  await pressControl('Start');

  await longPressControl('Hold to stop');

  expect(phone.device.getState()).toMatchObject({ brightness: 'system', isKeptAwake: false });
});

it('returns to its settings after a long press', async () => {
  await renderApp('/marquee');
  await pressControl('Start');

  await longPressControl('Hold to stop');

  expect(getControl('Start')).toBeOnTheScreen();
});

it('announces the start and the stop', async () => {
  const phone = await renderApp('/marquee');

  await pressControl('Start');
  await longPressControl('Hold to stop');

  expect(getSystemEvents(phone, 'announcement').map(({ text }) => text)).toEqual([
    'The screen is showing: SOS',
    'The marquee has stopped.',
  ]);
});

it('scrolls the preview to the left once the text is measured', async () => {
  await renderApp('/marquee');
  const text = screen.getAllByText('SOS', HIDDEN_ELEMENTS).find(({ props }) => props.onLayout);
  fireEvent(text, 'layout', { nativeEvent: { layout: { width: 400 } } });

  await advanceTime(500);

  expect(getPreviewOffset()).toBeLessThan(0);
});

it('opens Home for a link to the signal screen', async () => {
  await renderApp('/marquee-signal?text=FREE');

  expect(screen.getByRole('heading', { name: 'SOS Beacon' })).toBeOnTheScreen();
});

it('locks own text on the free tier', async () => {
  await renderApp('/marquee');

  expect(screen.queryByRole('radio', { name: 'Your own' })).toBeNull();
  expect(getControl('Your own text and presets, Pro')).toBeOnTheScreen();
});

describe('own text', () => {
  it('is shown as typed, without outer spaces', async () => {
    const phone = await typeOwnText('  100%25 & 助けて ');

    await pressControl('Start');

    expect(getSession(phone).text).toBe('100%25 & 助けて');
  });

  it.each([
    ['', 'Type something first.'],
    ['A'.repeat(41), '1 character too long. The limit is 40.'],
  ])('does not start for "%s"', async (text, expectedError) => {
    const phone = await typeOwnText(text);

    await pressControl('Start');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getSession(phone)).toBeNull();
  });

  it('is counted in code points', async () => {
    await typeOwnText('SOS 🆘');

    expect(screen.getByText('5/40')).toBeOnTheScreen();
  });

  it('returns with its speed from a preset after a restart', async () => {
    const phone = await typeOwnText('NEED WATER');
    await pressControl('1', 'radio');
    await pressControl('Save as preset');
    await relaunchApp(phone, '/marquee');

    await pressControl('NEED WATER');
    await pressControl('Start');

    expect(getSession(phone)).toEqual({ text: 'NEED WATER', speed: 1 });
  });

  it('leaves the empty state when its only preset is deleted', async () => {
    await typeOwnText('NEED WATER');
    await pressControl('Save as preset');

    await pressControl('Delete NEED WATER');

    expect(screen.getByText(/^Write your own text, then save it/)).toBeOnTheScreen();
  });
});

it('shows a stop button for a sound that plays behind the full-screen signal', async () => {
  const { services } = await renderApp('/marquee');
  await applyChange(() => services.sound.startSound({ kind: 'sound', id: 'siren' }));
  await pressControl('Start');

  await pressControl('Stop Siren');

  expect(services.sound.store.getState().session).toBeNull();
});

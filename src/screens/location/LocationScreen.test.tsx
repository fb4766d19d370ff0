import { screen } from '@testing-library/react-native';
import { setFakePermission } from '../../../dev/fakes/fakeDevice';
import {
  advanceTime,
  applyChange,
  createPhone,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';

const FIX = { lat: 46.55832, lon: 7.83521, accuracyMeters: 8, altitudeMeters: 2061 };

/** The phone is on the free tier, and cannot reach the billing service. */
function createOfflinePhone(options = {}, permission: 'granted' | 'refused' | 'undetermined' = 'granted') {
  const phone = createPhone({ isAirplaneModeOn: true, ...options });
  setFakePermission(phone.device, 'location', permission);
  return phone;
}

const renderLocation = (...phoneArguments: Parameters<typeof createOfflinePhone>) =>
  renderApp('/location', createOfflinePhone(...phoneArguments));

it.each(['46.55832 N', '7.83521 E', '46° 33.499′ N', '32T MS', '±8 m', '2,061 m', 'just now'])(
  'shows "%s"',
  async (text) => {
    await renderLocation();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it('copies the tapped format', async () => {
  const { device } = await renderLocation();

  await pressControl('Degrees and minutes');

  expect(device.getState().clipboardText).toBe('46° 33.499′ N 7° 50.113′ E');
});

it('omits MGRS in a polar cap', async () => {
  await renderLocation({ location: { ...FIX, lat: 88 } });

  expect(screen.getByText('88.00000 N')).toBeOnTheScreen();
  expect(screen.queryByText('MGRS grid')).toBeNull();
});

it('stops the GPS receiver on leaving', async () => {
  const { device } = await renderLocation();
  expect(device.getState().isGpsRunning).toBe(true);

  await pressControl('Back');

  expect(device.getState()).toMatchObject({ isGpsRunning: false, isKeptAwake: false });
});

it('shows the searching state before the first fix', async () => {
  await renderLocation({ location: null });

  expect(screen.getByText('Searching for satellites')).toBeOnTheScreen();
});

it('keeps a stale fix and warns about it', async () => {
  const { device } = await renderLocation();

  device.setState({ location: null });
  await advanceTime(181_000);

  expect(screen.getByText('Your position is old')).toBeOnTheScreen();
  expect(screen.getByText('3 min ago')).toBeOnTheScreen();
});

it('warns about an approximate fix', async () => {
  await renderLocation({ location: { ...FIX, accuracyMeters: 1800 } });

  expect(screen.getByText('Your position is approximate')).toBeOnTheScreen();
});

it('shows the coordinates once location is allowed', async () => {
  await renderLocation({}, 'undetermined');

  await pressControl('Allow location');

  expect(screen.getByText('46.55832 N')).toBeOnTheScreen();
});

it('opens the app settings when location is refused', async () => {
  const { hardware } = await renderLocation({}, 'refused');

  await pressControl('Open settings');

  expect(hardware.systemEvents).toContainEqual({ type: 'settings', page: 'app' });
});

it('shows the age instead of "Live" after 100 s without a fix', async () => {
  const { device } = await renderLocation();
  await advanceTime(1000);
  expect(screen.getByText('Live')).toBeOnTheScreen();

  await applyChange(() => device.setState({ location: null }));
  await advanceTime(100_000);

  expect(screen.queryByText('Live')).toBeNull();
  expect(screen.getByText('1 min ago')).toBeOnTheScreen();
});

it('shows that location is switched off, with its button, above a cached fix', async () => {
  const { device } = await renderLocation();

  await applyChange(() => device.setState({ isLocationOn: false }));
  await advanceTime(3000);

  expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
  expect(screen.getByText('Turn on Location')).toBeOnTheScreen();
  expect(screen.getByText('46.55832 N')).toBeOnTheScreen();
});

it('recovers when location is switched on', async () => {
  const { device } = await renderLocation({ isLocationOn: false });
  expect(screen.getByText('Location is switched off')).toBeOnTheScreen();

  await applyChange(() => device.setState({ isLocationOn: true }));
  await advanceTime(4000);

  expect(screen.getByText('46.55832 N')).toBeOnTheScreen();
});

it('shows the failed state', async () => {
  const { services } = await renderLocation({ location: null });

  await applyChange(() => services.location.store.setState({ status: 'failed' }));

  expect(screen.getByText('Location is not responding')).toBeOnTheScreen();
});

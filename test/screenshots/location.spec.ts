import { describeScreen } from './support/describeScreen';

describeScreen(
  'location-refused',
  { route: '/location', device: { location: null } },
  async (phone, { captureState }) => {
    await phone.getByRole('heading', { name: 'Find your position' }).waitFor();
    await captureState('location-not-yet-allowed');

    await phone.getByRole('button', { name: 'Allow location' }).click();
    await phone.getByRole('heading', { name: 'Searching for satellites' }).waitFor();
    await captureState('location-searching');

    await phone.setDevice({
      location: { lat: 46.55832, lon: 7.83521, accuracyMeters: 8, altitudeMeters: 2061 },
    });
    await phone.getByText('46.55832 N', { exact: true }).waitFor();
    await captureState('location');

    await phone.setDevice({
      location: { lat: -43.59512, lon: -170.14184, accuracyMeters: 1800, altitudeMeters: null },
    });
    await phone.getByText('Your position is approximate').waitFor();
    await captureState('location-approximate');

    await phone.setDevice({ location: null });
    // Simulates 25 minutes of sleep.
    await phone.runScript(({ services }) => {
      const { bootClock } = services.ports;
      const { getBootMs } = bootClock;
      bootClock.getBootMs = () => getBootMs() + 1_500_000;
    });
    await phone.getByText('Your position is old').waitFor();
    await captureState('location-stale');

    await phone.runScript(({ services }) => services.location.resetState());
    await phone.setDevice({ isLocationOn: false });
    await phone.getByRole('heading', { name: 'Location is switched off' }).waitFor();
    await captureState('location-switched-off');

    await phone.setDevice({ permissions: { location: 'refused' } });
    await phone.runScript(({ services }) => services.permissions.refreshPermission('location'));
    await phone.getByRole('heading', { name: 'Location is not allowed' }).waitFor();
  },
);

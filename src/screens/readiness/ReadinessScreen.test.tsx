import { screen } from '@testing-library/react-native';
import { setFakePermission } from '../../../dev/fakes/fakeDevice';
import {
  advanceTime,
  applyChange,
  createPhone,
  getControl,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';

const ROUTE = '/settings/readiness';

it('shows no prompt for location, camera or microphone when it opens', async () => {
  const { device } = await renderApp(ROUTE);

  expect(device.getState().permissions).toMatchObject({
    location: 'undetermined',
    camera: 'undetermined',
    microphone: 'undetermined',
  });
});

it('is fully ready once each permission is allowed', async () => {
  await renderApp(ROUTE);

  await pressControl('Location, Not ready');
  await pressControl('Camera, Not ready');
  await pressControl('Microphone, Not ready');

  expect(screen.getByText('10 of 10 ready')).toBeOnTheScreen();
});

it('requests the exemption from the permission reset on Android', async () => {
  const { device } = await renderApp(ROUTE, createPhone({ platform: 'android' }));

  await pressControl('Keep permissions, Not ready');

  expect(device.getState().permissions.resetExemption).toBe('granted');
});

it.each([
  ['camera', 'Camera'],
  ['nearby', 'Bluetooth access'],
])('opens the system settings for a refused %s permission', async (name, title) => {
  const phone = createPhone();
  setFakePermission(phone.device, name, 'refused');
  await renderApp(ROUTE, phone);

  await pressControl(`${title}, Not ready`);

  expect(phone.hardware.systemEvents).toContainEqual({ type: 'settings', page: 'app' });
});

it('shows that location is allowed but switched off', async () => {
  await renderApp(ROUTE, createPhone({ isLocationOn: false }));

  await pressControl('Location, Not ready');

  expect(screen.getByText(/Switched off on this phone/)).toBeOnTheScreen();
});

it('enables the mesh', async () => {
  const { services } = await renderApp(ROUTE);
  await applyChange(() => services.settings.updateSettings({ meshEnabled: false }));

  await pressControl('Mesh, Not ready');

  expect(services.mesh.store.getState().status).toBe('searching');
});

it.each([
  [{ volume: 0.1 }, /Only 10%/],
  [{ audioRoute: 'external' }, /Not on the loudspeaker/],
])('follows the change %j', async (changes, expectedText) => {
  const { device } = await renderApp(ROUTE);

  device.setState(changes);
  await advanceTime(1000);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens the choice of emergency number', async () => {
  await renderApp(ROUTE);

  await pressControl('Emergency number');

  expect(getControl('112', 'radio')).toBeChecked();
});

it('shows the progress of a test', async () => {
  await renderApp(ROUTE);

  await pressControl('Test the speaker');

  expect(screen.getByText('Playing a chime')).toBeOnTheScreen();
});

it('shows the result of a test', async () => {
  await renderApp(ROUTE);
  await pressControl('Test the speaker');
  await advanceTime(2000);

  expect(screen.getByText(/If you heard nothing/)).toBeOnTheScreen();
});

it.each([
  ['a second press', 'Test the microphone'],
  ['going back', 'Back'],
  ['opening another screen', 'Emergency number'],
])('closes the microphone on %s', async (_name, controlName) => {
  const { device } = await renderApp(ROUTE);
  await pressControl('Test the microphone');
  expect(device.getState().isMicrophoneOpen).toBe(true);

  await pressControl(controlName);

  expect(device.getState().isMicrophoneOpen).toBe(false);
});

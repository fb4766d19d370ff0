import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DEFAULT_DEVICE_INPUTS, setFakePermission } from '../../../../dev/fakes/fakeDevice';
import { createIncomingMessage } from '../../../../test/support/createIncomingMessage';
import {
  advanceTime,
  applyChange,
  createPhone,
  getControl,
  pressControl,
  renderApp,
  typeText,
} from '../../../../test/support/renderApp';

const FUJI = { lat: 35.3606, lon: 138.7274, accuracyMeters: 8, altitudeMeters: null };

const getDialedNumbers = ({ hardware }) =>
  hardware.systemEvents.filter(({ type }) => type === 'dialer').map(({ phoneNumber }) => phoneNumber);

async function openSheetOnMountFuji() {
  const preferences = { ...DEFAULT_DEVICE_INPUTS.preferences, regionCode: 'US', timeZone: 'America/Denver' };
  const phone = createPhone({ preferences, location: FUJI });
  setFakePermission(phone.device, 'location', 'granted');
  const app = await renderApp('/', phone);
  await advanceTime(1000);
  await pressControl('Call 119');
  return app;
}

async function renderWithChosenNumber(route, emergencyNumber, emergencyNumberCountryCode = 'CH') {
  const phone = await renderApp(route);
  await applyChange(() =>
    phone.services.settings.updateSettings({ emergencyNumber, emergencyNumberCountryCode }),
  );
  return phone;
}

it('shows the country and the coordinates of a US phone on Mount Fuji, and does not dial', async () => {
  const phone = await openSheetOnMountFuji();

  expect(getControl('Japan, From your position')).toBeOnTheScreen();
  expect(screen.getByText('138.72740 E')).toBeOnTheScreen();
  expect(getDialedNumbers(phone)).toEqual([]);
});

it('dials after the confirmation and keeps the coordinates on screen', async () => {
  const phone = await openSheetOnMountFuji();

  await pressControl('Call 119 now');

  expect(getDialedNumbers(phone)).toEqual(['119']);
  expect(screen.getByText('138.72740 E')).toBeOnTheScreen();
});

it('dials another number of the country', async () => {
  const phone = await openSheetOnMountFuji();

  await pressControl('Sea rescue');

  expect(getDialedNumbers(phone)).toEqual(['118']);
});

it('stops the GPS receiver when the sheet closes', async () => {
  const { device } = await openSheetOnMountFuji();
  expect(device.getState().isGpsRunning).toBe(true);

  await pressControl('Close');

  expect(device.getState().isGpsRunning).toBe(false);
});

it('shows the ambulance number of a country that the user selects', async () => {
  await openSheetOnMountFuji();
  await pressControl('Japan');
  await typeText('Search for a country', 'braz');

  await pressControl('Brazil');

  expect(getControl('Call 192 now')).toBeOnTheScreen();
});

it('shows the number to dial when the device has no dialer', async () => {
  const phone = await openSheetOnMountFuji();
  phone.services.ports.systemApps.openDialer = () => Promise.reject(new Error('no dialer'));

  await pressControl('Call 119 now');

  expect(screen.getByText('Dial 119 on another phone.')).toBeOnTheScreen();
});

it('ignores a number that was chosen in another country', async () => {
  await renderWithChosenNumber('/', '118', 'JP');

  expect(getControl('Call 112')).toBeOnTheScreen();
});

it('omits the note on other carriers for a private number', async () => {
  await renderWithChosenNumber('/', '+442079460000');

  await pressControl('Call +442079460000');

  expect(screen.getByText('This number needs your own carrier’s signal.')).toBeOnTheScreen();
  expect(screen.queryByText(/another carrier/)).toBeNull();
});

it('shows the general number for CPR, also if the user chose the police', async () => {
  await renderWithChosenNumber('/cpr', '117');

  expect(getControl('Call 112')).toBeOnTheScreen();
});

it('shows the coordinates of the sender when opened from a message', async () => {
  const { services } = await renderApp('/inbox');
  const location = { lat: 46.56037, lon: 7.83851, accuracyMeters: null, locatedAtSteadyMs: null };
  await applyChange(() => services.inbox.receiveMessage(createIncomingMessage({ id: 'sender', location })));
  await applyChange(() => router.navigate('/message?id=sender'));

  await pressControl('Call 112');

  expect(screen.getByText('Read out their position')).toBeOnTheScreen();
  expect(screen.getAllByText('46.56037 N')).not.toEqual([]);
  expect(screen.getByText(/Age unknown/)).toBeOnTheScreen();
});

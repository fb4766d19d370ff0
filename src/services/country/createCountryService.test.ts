import { DEFAULT_DEVICE_INPUTS, setFakePermission } from '../../../dev/fakes/fakeDevice';
import { createTestHardware } from '../../../test/support/createTestHardware';
import { createServices } from '../createServices';
import { eraseAllData } from '../settings/eraseAllData';

const DAY_MS = 86_400_000;
const FUJI = { lat: 35.3606, lon: 138.7274, accuracyMeters: 8, altitudeMeters: null };
const SEOUL = { ...FUJI, lat: 37.57, lon: 126.98 };
const MID_ATLANTIC = { ...FUJI, lat: 30, lon: -40 };

async function launchApp(hardware) {
  const services = createServices(hardware.createPorts());
  await services.location.loadLastKnownFix();
  await jest.advanceTimersByTimeAsync(1000);
  return { ...services, services, hardware, getState: services.country.store.getState };
}

function createUsHardware({ location = null, ...preferences } = {}) {
  const hardware = createTestHardware({
    location,
    preferences: {
      ...DEFAULT_DEVICE_INPUTS.preferences,
      regionCode: 'US',
      timeZone: 'America/Denver',
      ...preferences,
    },
  });
  setFakePermission(hardware.device, 'location', 'granted');
  return hardware;
}

const launchUsPhone = (inputs) => launchApp(createUsHardware(inputs));

async function movePhone(phone, location) {
  phone.hardware.device.setState({ location });
  await phone.location.loadLastKnownFix();
}

function setTimeZone({ hardware: { device } }, timeZone) {
  device.setState({ preferences: { ...device.getState().preferences, timeZone } });
}

it.each([
  [{ location: FUJI }, 'JP', 'location'],
  [{ timeZone: 'Asia/Tokyo' }, 'JP', 'time-zone'],
  [{ location: MID_ATLANTIC }, 'US', 'time-zone'],
  [{ timeZone: 'UTC' }, 'US', 'region'],
  [{ timeZone: null, regionCode: null }, null, 'none'],
])('detects a US phone with %j as %s from the source %s', async (inputs, countryCode, source) => {
  const { getState } = await launchUsPhone(inputs);

  expect(getState()).toEqual({ countryCode, source });
});

it('follows the fix across a border', async () => {
  const phone = await launchUsPhone({ location: FUJI });

  await movePhone(phone, SEOUL);

  expect(phone.getState().countryCode).toBe('KR');
});

it('does not resolve the fix during the launch', async () => {
  const { country, location } = createServices(createUsHardware({ location: FUJI }).createPorts());

  await location.loadLastKnownFix();

  expect(country.store.getState().source).toBe('time-zone');
});

describe('a chosen country', () => {
  async function chooseChina(inputs = {}) {
    const phone = await launchUsPhone(inputs);
    phone.country.chooseCountry('CN');
    return phone;
  }

  it('survives a relaunch', async () => {
    const { hardware } = await chooseChina({ location: FUJI });

    const { getState } = await launchApp(hardware);

    expect(getState()).toEqual({ countryCode: 'CN', source: 'chosen' });
  });

  it('is deleted by a fix in another country', async () => {
    const phone = await chooseChina({ location: FUJI });
    await movePhone(phone, SEOUL);
    await jest.advanceTimersByTimeAsync(1000);

    await movePhone(phone, FUJI);

    expect(phone.getState()).toEqual({ countryCode: 'JP', source: 'location' });
  });

  it('does not apply in the time zone of another country', async () => {
    const phone = await chooseChina();

    setTimeZone(phone, 'Europe/Oslo');

    expect(phone.getState().countryCode).toBe('NO');
  });

  it('expires after 14 days', async () => {
    const { hardware } = await chooseChina();
    jest.setSystemTime(Date.now() + 15 * DAY_MS);

    const { getState } = await launchApp(hardware);

    expect(getState().countryCode).toBe('US');
  });

  it('is erased with all data', async () => {
    const { services, getState } = await chooseChina();

    eraseAllData(services);

    expect(getState().countryCode).toBe('US');
  });
});

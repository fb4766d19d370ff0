import { getReadinessChecks } from './getReadinessChecks';

const READY_INPUTS = {
  platform: 'android',
  permissions: {
    nearby: 'granted',
    notifications: 'granted',
    location: 'granted',
    camera: 'granted',
    microphone: 'granted',
    resetExemption: 'granted',
  },
  isLocationSwitchedOff: false,
  isLocationIncluded: true,
  mesh: { status: 'searching', bluetoothStatus: 'running' },
  battery: { levelPercent: 80, isCharging: false },
  volumeReading: { route: 'loudspeaker', volume: 0.8 },
  country: { countryCode: 'JP', source: 'location' },
  hasChosenNumber: false,
};

function getOpenChecks(changes) {
  return getReadinessChecks({ ...READY_INPUTS, ...changes })
    .filter(({ isReady }) => !isReady)
    .map(({ id, state }) => (state ? `${id}: ${state}` : id));
}

it.each([
  ['a prepared phone', {}, []],
  ['a location switch that is off', { isLocationSwitchedOff: true }, ['location: switched-off']],
  ['Bluetooth off', { mesh: { status: 'bluetooth-off', bluetoothStatus: 'bluetooth-off' } }, ['mesh']],
  [
    'Bluetooth off beside a Wi-Fi peer',
    { mesh: { status: 'connected', bluetoothStatus: 'bluetooth-off' } },
    ['mesh'],
  ],
  ['an excluded location', { isLocationIncluded: false }, ['locationIncluded']],
  ['a battery at 4%', { battery: { levelPercent: 4, isCharging: true } }, ['battery']],
  ['an unknown battery level', { battery: { levelPercent: null, isCharging: false } }, []],
  ['a low volume', { volumeReading: { route: 'loudspeaker', volume: 0.2 } }, ['volume: quiet']],
  ['headphones', { volumeReading: { route: 'external', volume: 1 } }, ['volume: external']],
  ['an unreadable volume', { volumeReading: null }, ['volume: unknown']],
  [
    'a country from the region setting',
    { country: { countryCode: 'US', source: 'region' } },
    ['emergencyNumber: unconfirmed'],
  ],
  [
    'an unlisted country',
    { country: { countryCode: 'AQ', source: 'location' } },
    ['emergencyNumber: fallback'],
  ],
  [
    'a chosen number without a country',
    { country: { countryCode: null, source: 'none' }, hasChosenNumber: true },
    [],
  ],
])('returns the open checks for %s', (_name, changes, expectedChecks) => {
  expect(getOpenChecks(changes)).toEqual(expectedChecks);
});

it.each([
  ['android', ['resetExemption: undetermined']],
  ['ios', []],
])('without the reset exemption on %s returns the open checks %j', (platform, expectedChecks) => {
  const permissions = { ...READY_INPUTS.permissions, resetExemption: 'undetermined' };

  expect(getOpenChecks({ platform, permissions })).toEqual(expectedChecks);
});

import { getReadinessChecks } from './getReadinessChecks';

const READY_INPUTS = {
  platform: 'android',
  permissions: {
    nearby: 'granted',
    notifications: 'granted',
    location: 'granted',
    camera: 'granted',
    microphone: 'granted',
  },
  isLocationSwitchedOff: false,
  meshStatus: 'searching',
  volumeReading: { route: 'loudspeaker', volume: 0.8 },
  regionCode: 'JP',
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
  ['Bluetooth off', { meshStatus: 'bluetooth-off' }, ['mesh']],
  ['a low volume', { volumeReading: { route: 'loudspeaker', volume: 0.2 } }, ['volume: quiet']],
  ['headphones', { volumeReading: { route: 'external', volume: 1 } }, ['volume: external']],
  ['an unreadable volume', { volumeReading: null }, ['volume: unknown']],
  ['an unlisted region', { regionCode: 'AQ' }, ['emergencyNumber: fallback']],
  ['a chosen number without a region', { regionCode: null, hasChosenNumber: true }, []],
  ['a refusal on iOS', { platform: 'ios', meshStatus: 'permission-refused' }, ['mesh', 'nearby: refused']],
  ['a mesh that is off on iOS', { platform: 'ios', meshStatus: 'off' }, ['mesh', 'nearby: needs-mesh']],
])('returns the open checks for %s', (_name, changes, expectedChecks) => {
  expect(getOpenChecks(changes)).toEqual(expectedChecks);
});

it('omits notifications on iOS', () => {
  expect(getOpenChecks({ platform: 'ios', permissions: {} })).toEqual([
    'location: undetermined',
    'camera: undetermined',
    'microphone: undetermined',
  ]);
});

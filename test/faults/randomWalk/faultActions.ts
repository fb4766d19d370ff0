import {
  DEFAULT_DEVICE_INPUTS,
  type FakeDeviceState,
  setFakePermission,
} from '../../../dev/fakes/fakeDevice';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/core/time';
import { readRecoveryValue } from '../../../src/storage/recoveryRepository';
import type { WalkPhone } from './createWalkPhone';
import type { WalkAction, WalkStep } from './WalkAction';

/** Sets `faultyState` with `probability`, and otherwise restores the default of its keys. */
function createToggle(faultyState: Partial<FakeDeviceState>, probability: number): WalkAction[1] {
  const defaultState = Object.fromEntries(
    Object.keys(faultyState).map((key) => [key, DEFAULT_DEVICE_INPUTS[key]]),
  );
  return ({ phone, pickBoolean }) =>
    phone.device.setState(pickBoolean(probability) ? faultyState : defaultState);
}

function restartApp(phone: WalkPhone) {
  // A crash loses the previous volume if the disk was too full to record it.
  const isVolumeUnrecorded =
    readRecoveryValue(phone.services.database, 'volumePercentBeforeSignal') === null &&
    phone.hardware.loggedErrors
      .slice(phone.earlierErrorCount)
      .some(({ operation }) => operation === 'saveVolumePercent');
  if (isVolumeUnrecorded) phone.device.setState({ volume: DEFAULT_DEVICE_INPUTS.volume });
  phone.restartApp();
}

function changePermission({ phone: { device }, pickItem }: WalkStep) {
  const name = pickItem(['camera', 'location', 'microphone', 'nearby', 'notifications'] as const);
  device.setState({ appStatus: 'background', permissionAnswer: pickItem(['granted', 'refused']) });
  setFakePermission(device, name, pickItem(['granted', 'granted', 'refused', 'undetermined']));
  device.setState({ appStatus: 'active' });
}

/** The user sets the clock in the system's settings. */
function setWallClock({ phone: { device }, pickItem }: WalkStep) {
  // Nothing can reveal a change that was not recorded before a reboot.
  if (device.getState().isDiskFull) return;
  device.setState({ appStatus: 'background' });
  device.setState({
    wallClockOffsetMs: pickItem([0, 0, 10 * MINUTE_MS, -3 * HOUR_MS, 400 * DAY_MS, -400 * DAY_MS]),
  });
  device.setState({ appStatus: 'active' });
}

/** Every app is closed for hours or days, and some phones power off. */
function skipTime({ phones, pickBoolean, pickItem }: WalkStep) {
  for (const { hardware } of phones) hardware.createPorts();
  jest.setSystemTime(Date.now() + pickItem([3, 7, 7, 30, 48, 96, 31 * 24]) * HOUR_MS);
  for (const { hardware } of phones) if (pickBoolean()) hardware.rebootDevice();
  phones.forEach(restartApp);
  // A seen id expires 72 h after the phone last received it.
  for (const { inboxRecord } of phones) inboxRecord.recentIds.clear();
}

export const FAULT_ACTIONS: Record<string, WalkAction> = {
  changeLink: [
    6,
    ({ phone: { hardware }, otherPhone, pickBoolean }) =>
      hardware.bus.setInRange(hardware.phoneId, otherPhone.hardware.phoneId, pickBoolean(0.6)),
  ],
  changeAppStatus: [
    4,
    ({ phone, pickItem }) =>
      phone.device.setState({ appStatus: pickItem(['active', 'active', 'inactive', 'background']) }),
  ],
  changePermission: [3, changePermission],
  moveUser: [
    2,
    ({ phone, stepIndex }) =>
      phone.device.setState({
        location: { ...DEFAULT_DEVICE_INPUTS.location, lat: 46 - stepIndex / 1000 },
      }),
  ],
  toggleFullDisk: [4, createToggle({ isDiskFull: true }, 0.3)],
  toggleCall: [2, createToggle({ isCallActive: true }, 0.3)],
  toggleRadios: [2, createToggle({ isBluetoothOn: false, isWifiOn: false, isAirplaneModeOn: true }, 0.2)],
  toggleLocationSwitch: [1, createToggle({ isLocationOn: false }, 0.3)],
  toggleTorchFailure: [1, createToggle({ hasTorch: false }, 0.3)],
  toggleCamera: [1, ({ phone, pickBoolean }) => phone.device.setState({ isCameraOpen: pickBoolean(0.3) })],
  toggleHeadphones: [1, createToggle({ audioRoute: 'external' }, 0.3)],
  restartApp: [3, ({ phone }) => restartApp(phone)],
  waitHalfMinute: [0.5, () => jest.advanceTimersByTimeAsync(30_000)],
  setWallClock: [1.5, setWallClock],
  skipTime: [0.7, skipTime],
};

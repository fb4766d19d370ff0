import type { Clock } from '../../src/ports/Clock';
import type { HapticEffect } from '../../src/ports/Haptics';
import type { PermissionName, PermissionStatus } from '../../src/ports/Permissions';
import type { Ports } from '../../src/ports/Ports';
import type { MapMarker, SettingsPage, SmsDraft } from '../../src/ports/SystemApps';
import { createFakeNotifier } from './createFakeNotifier';
import { createFakeBootClock } from './fakeClocks';
import {
  type FakeDevice,
  type FakeDeviceState,
  setFakePermission,
  subscribeToDeviceValue,
} from './fakeDevice';

/** A request to the system that leaves no state. No fake dials or sends an SMS. */
export type FakeSystemEvent =
  | { type: 'announcement'; text: string }
  | { type: 'dialer'; phoneNumber: string }
  | { type: 'haptic'; effect: HapticEffect }
  | ({ type: 'map' } & MapMarker)
  | { type: 'share'; text: string }
  | { type: 'shareFile'; name: string }
  | { type: 'settings'; page: SettingsPage }
  | ({ type: 'sms' } & SmsDraft);

type SystemPorts = Pick<
  Ports,
  | 'appLifecycle'
  | 'backgroundTimers'
  | 'battery'
  | 'bootClock'
  | 'clipboard'
  | 'display'
  | 'haptics'
  | 'notifier'
  | 'permissions'
  | 'screenReader'
  | 'shareSheet'
  | 'systemApps'
  | 'systemPreferences'
  | 'systemVolume'
>;

function createFakePermissions(device: FakeDevice): Ports['permissions'] {
  function getStatus(name: PermissionName): PermissionStatus {
    const { platform, permissions } = device.getState();
    return platform === 'ios' && name === 'resetExemption' ? 'granted' : permissions[name];
  }

  return {
    getStatus: (name) => Promise.resolve(getStatus(name)),
    requestPermission: (name) => {
      if (getStatus(name) === 'undetermined')
        setFakePermission(device, name, device.getState().permissionAnswer);
      return Promise.resolve(getStatus(name));
    },
  };
}

/** `trueClock` has the correct Unix time, and its timers run while the app is suspended. */
export function createFakeSystemPorts(
  device: FakeDevice,
  onEvent: (event: FakeSystemEvent) => void,
  trueClock: Clock,
): SystemPorts {
  function updateDevice(changes: Partial<FakeDeviceState>): Promise<void> {
    device.setState(changes);
    return Promise.resolve();
  }

  function reportEvent(event: FakeSystemEvent): Promise<void> {
    onEvent(event);
    return Promise.resolve();
  }

  return {
    appLifecycle: {
      getStatus: () => device.getState().appStatus,
      subscribe: (listener) => subscribeToDeviceValue(device, 'appStatus', listener),
    },
    backgroundTimers: { setEnabled: (isEnabled) => updateDevice({ areBackgroundTimersEnabled: isEnabled }) },
    battery: {
      readBattery: () => {
        const { batteryPercent, isCharging } = device.getState();
        return Promise.resolve({ levelPercent: batteryPercent, isCharging });
      },
    },
    bootClock: createFakeBootClock(device, trueClock),
    clipboard: { copyText: (clipboardText) => updateDevice({ clipboardText }) },
    display: {
      maximizeBrightness: () => updateDevice({ brightness: 'maximum' }),
      minimizeBrightness: () => updateDevice({ brightness: 'minimum' }),
      restoreBrightness: () => updateDevice({ brightness: 'system' }),
      setKeepAwake: (isKeptAwake) => updateDevice({ isKeptAwake }),
    },
    haptics: { playEffect: (effect) => reportEvent({ type: 'haptic', effect }) },
    notifier: createFakeNotifier(device, trueClock),
    permissions: createFakePermissions(device),
    screenReader: { announceText: (text) => onEvent({ type: 'announcement', text }) },
    shareSheet: {
      shareText: (text) => reportEvent({ type: 'share', text }),
      shareFile: (sharedFile) => {
        if (device.getState().isDiskFull) return Promise.reject(new Error('the disk is full'));
        device.setState({ sharedFile });
        return reportEvent({ type: 'shareFile', name: sharedFile.name });
      },
      deleteSharedFile: () => device.setState({ sharedFile: null }),
    },
    systemApps: {
      openMap: (marker) => reportEvent({ type: 'map', ...marker }),
      openDialer: (phoneNumber) => reportEvent({ type: 'dialer', phoneNumber }),
      openSmsComposer: (draft) => reportEvent({ type: 'sms', ...draft }),
      openSettings: (page) => reportEvent({ type: 'settings', page }),
    },
    systemPreferences: {
      getPreferences: () => device.getState().preferences,
      subscribe: (listener) => subscribeToDeviceValue(device, 'preferences', listener),
    },
    systemVolume: {
      readVolume: () =>
        Promise.resolve({ route: device.getState().audioRoute, volume: device.getState().volume }),
      setVolume: (volume) => updateDevice(device.getState().canSetVolume ? { volume } : {}),
    },
  };
}

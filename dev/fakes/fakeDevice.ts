import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationFix } from '../../src/core/geo/location';
import type { AppStatus } from '../../src/ports/AppLifecycle';
import type { NotificationKind } from '../../src/ports/Notifier';
import type { PermissionName, PermissionStatus } from '../../src/ports/Permissions';
import type { PhonePlatform } from '../../src/ports/Ports';
import type { SharedFile } from '../../src/ports/ShareSheet';
import type { Preferences } from '../../src/ports/SystemPreferences';
import type { VolumeReading } from '../../src/ports/SystemVolume';

/** The inputs, which a test or the control panel sets. */
export interface FakeDeviceInputs {
  platform: PhonePlatform;
  appStatus: AppStatus;
  preferences: Preferences;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The user's answer to the prompt of an undetermined permission. */
  permissionAnswer: 'granted' | 'refused';
  isAirplaneModeOn: boolean;
  isWifiOn: boolean;
  isBluetoothOn: boolean;
  /** False on a device with neither Bluetooth LE nor a platform transport. */
  isMeshSupported: boolean;
  /** Android's platform transport needs them. */
  hasPlayServices: boolean;
  batteryPercent: number | null;
  isCharging: boolean;
  isLocationOn: boolean;
  /** Null while the receiver has no fix. */
  location: Omit<LocationFix, 'measuredAtSteadyMs'> | null;
  /** Null on a device without a compass. */
  headingDegrees: number | null;
  hasTorch: boolean;
  audioRoute: VolumeReading['route'];
  volume: number;
  canSetVolume: boolean;
  isCallActive: boolean;
  isDiskFull: boolean;
  /** The error of the wall clock. */
  wallClockOffsetMs: number;
  /** In true Unix time. */
  bootedAtUnixMs: number;
  /** A decimal number, or null on a device that denies access to it. */
  bootId: string | null;
}

/** The outputs, which the app sets through the ports. */
export interface FakeDeviceOutputs {
  brightness: 'system' | 'maximum' | 'minimum';
  isKeptAwake: boolean;
  areBackgroundTimersEnabled: boolean;
  /** Null while the torch is off. */
  torchPattern: { durationsMs: readonly number[]; startedAtMonotonicMs: number } | null;
  playbackTitle: string | null;
  isMicrophoneOpen: boolean;
  isCameraOpen: boolean;
  isGpsRunning: boolean;
  clipboardText: string;
  /** The title of the most urgent notification. */
  notificationTitle: string | null;
  notificationTitlesByKind: Partial<Record<NotificationKind, string>>;
  notificationSoundCount: number;
  /** The share sheet's temporary file. */
  sharedFile: SharedFile | null;
}

export type FakeDeviceState = FakeDeviceInputs & FakeDeviceOutputs;

/** The state of one simulated phone's hardware and system settings. It persists across app restarts. */
export type FakeDevice = StoreApi<FakeDeviceState>;

export const DEFAULT_DEVICE_INPUTS: FakeDeviceInputs = {
  platform: 'ios',
  appStatus: 'active',
  preferences: {
    languageTags: ['en-GB'],
    regionCode: 'CH',
    timeZone: 'Europe/Zurich',
    isMetric: true,
    fontScale: 1,
    isMotionReduced: false,
  },
  permissions: {
    camera: 'undetermined',
    location: 'undetermined',
    microphone: 'undetermined',
    nearby: 'undetermined',
    notifications: 'undetermined',
    resetExemption: 'undetermined',
  },
  permissionAnswer: 'granted',
  isAirplaneModeOn: false,
  isWifiOn: true,
  isBluetoothOn: true,
  isMeshSupported: true,
  hasPlayServices: true,
  batteryPercent: 80,
  isCharging: false,
  isLocationOn: true,
  location: { lat: 46.55832, lon: 7.83521, accuracyMeters: 8, altitudeMeters: 2061 },
  headingDegrees: 0,
  hasTorch: true,
  audioRoute: 'loudspeaker',
  volume: 0.5,
  canSetVolume: true,
  isCallActive: false,
  isDiskFull: false,
  wallClockOffsetMs: 0,
  bootedAtUnixMs: Date.UTC(2025, 0, 1),
  bootId: '1',
};

export const IDLE_DEVICE_OUTPUTS: FakeDeviceOutputs = {
  brightness: 'system',
  isKeptAwake: false,
  areBackgroundTimersEnabled: false,
  torchPattern: null,
  playbackTitle: null,
  isMicrophoneOpen: false,
  isCameraOpen: false,
  isGpsRunning: false,
  clipboardText: '',
  notificationTitle: null,
  notificationTitlesByKind: {},
  notificationSoundCount: 0,
  sharedFile: null,
};

export function createFakeDevice(inputs: Partial<FakeDeviceInputs> = {}): FakeDevice {
  return createStore(() => ({ ...DEFAULT_DEVICE_INPUTS, ...IDLE_DEVICE_OUTPUTS, ...inputs }));
}

export function setFakePermission(device: FakeDevice, name: PermissionName, status: PermissionStatus): void {
  device.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
}

/** Calls `listener` whenever the value of `key` changes. */
export function subscribeToDeviceValue<Key extends keyof FakeDeviceState>(
  device: FakeDevice,
  key: Key,
  listener: (value: FakeDeviceState[Key]) => void,
): () => void {
  return device.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) listener(state[key]);
  });
}

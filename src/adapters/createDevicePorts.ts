import { Platform } from 'react-native';
import type { Ports } from '../ports/Ports';
import { createAppLifecycle } from './createAppLifecycle';
import { createAudioOutput } from './createAudioOutput';
import { createBackgroundTimers } from './createBackgroundTimers';
import { createBattery } from './createBattery';
import { createBillingClient } from './createBillingClient';
import { createBluetoothRadio } from './createBluetoothRadio';
import { createBootClock } from './createBootClock';
import { createClipboard } from './createClipboard';
import { createDatabaseProvider } from './createDatabaseProvider';
import { createDisplay } from './createDisplay';
import { createHaptics } from './createHaptics';
import { createLocationSource } from './createLocationSource';
import { createLogger } from './createLogger';
import { createMeshTransport } from './createMeshTransport';
import { createMicrophone } from './createMicrophone';
import { createNotifier } from './createNotifier';
import { createPermissions } from './createPermissions';
import { createRandomSource } from './createRandomSource';
import { createScreenReader } from './createScreenReader';
import { createShareSheet } from './createShareSheet';
import { createSystemApps } from './createSystemApps';
import { createSystemClock } from './createSystemClock';
import { createSystemPreferences } from './createSystemPreferences';
import { createSystemVolume } from './createSystemVolume';
import { createTorch } from './createTorch';
import { DeviceQrCamera } from './DeviceQrCamera';

export function createDevicePorts(): Ports {
  const clock = createSystemClock();
  const logger = createLogger();

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appLifecycle: createAppLifecycle(),
    audioOutput: createAudioOutput({ clock, logger }),
    backgroundTimers: createBackgroundTimers(),
    battery: createBattery(),
    billingClient: createBillingClient(clock),
    bluetoothRadio: createBluetoothRadio(logger),
    bootClock: createBootClock(),
    clipboard: createClipboard(),
    clock,
    databaseProvider: createDatabaseProvider(logger),
    display: createDisplay(),
    haptics: createHaptics(),
    locationSource: createLocationSource(logger),
    logger,
    meshTransport: createMeshTransport(),
    microphone: createMicrophone({ clock, logger }),
    notifier: createNotifier(),
    permissions: createPermissions(),
    QrCamera: DeviceQrCamera,
    randomSource: createRandomSource(),
    screenReader: createScreenReader(),
    shareSheet: createShareSheet(),
    systemApps: createSystemApps(),
    systemPreferences: createSystemPreferences(logger),
    systemVolume: createSystemVolume(),
    torch: createTorch(),
  };
}

import type { AppLifecycle } from './AppLifecycle';
import type { AudioOutput } from './AudioOutput';
import type { BackgroundTimers } from './BackgroundTimers';
import type { Battery } from './Battery';
import type { BillingClient } from './BillingClient';
import type { BluetoothRadio } from './BluetoothRadio';
import type { BootClock } from './BootClock';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { DatabaseProvider } from './Database';
import type { Display } from './Display';
import type { Haptics } from './Haptics';
import type { LocationSource } from './LocationSource';
import type { Logger } from './Logger';
import type { MeshTransport } from './MeshTransport';
import type { Microphone } from './Microphone';
import type { Notifier } from './Notifier';
import type { Permissions } from './Permissions';
import type { QrCamera } from './QrCamera';
import type { RandomSource } from './RandomSource';
import type { ScreenReader } from './ScreenReader';
import type { ShareSheet } from './ShareSheet';
import type { SystemApps } from './SystemApps';
import type { SystemPreferences } from './SystemPreferences';
import type { SystemVolume } from './SystemVolume';
import type { Torch } from './Torch';

export type PhonePlatform = 'ios' | 'android';

/** The app's interfaces to a device. Creating them opens no radio, audio, camera or billing connection. */
export interface Ports {
  platform: PhonePlatform;
  appLifecycle: AppLifecycle;
  audioOutput: AudioOutput;
  backgroundTimers: BackgroundTimers;
  battery: Battery;
  billingClient: BillingClient;
  bluetoothRadio: BluetoothRadio;
  bootClock: BootClock;
  clipboard: Clipboard;
  clock: Clock;
  databaseProvider: DatabaseProvider;
  display: Display;
  haptics: Haptics;
  locationSource: LocationSource;
  logger: Logger;
  /** The platform's own peer-to-peer framework, which links phones of that platform only. */
  meshTransport: MeshTransport;
  microphone: Microphone;
  notifier: Notifier;
  permissions: Permissions;
  QrCamera: QrCamera;
  randomSource: RandomSource;
  screenReader: ScreenReader;
  shareSheet: ShareSheet;
  systemApps: SystemApps;
  systemPreferences: SystemPreferences;
  systemVolume: SystemVolume;
  torch: Torch;
}

import type { AppLifecycle } from '../ports/AppLifecycle';
import type { CancelTimer, Clock } from '../ports/Clock';
import type { PermissionName } from '../ports/Permissions';
import type { PhonePlatform } from '../ports/Ports';
import type { QrCamera } from '../ports/QrCamera';
import type { Unsubscribe } from '../ports/Unsubscribe';
import { type AutomaticListening, createAutomaticListening } from './acoustic/createAutomaticListening';
import { createPhoneTest, type PhoneTest } from './phoneTest/createPhoneTest';
import { createHardwareTester, type HardwareTester } from './readiness/createHardwareTester';
import { type VolumeReading, watchVolume } from './readiness/watchVolume';
import { shareReport } from './report/shareReport';
import type { Services } from './Services';
import { eraseAllData, type EraseOutcome } from './settings/eraseAllData';
import { openDistressSms } from './sms/openDistressSms';
import { createSystemAppService, type SystemAppService } from './system/createSystemAppService';

export type { CancelTimer, Clock, PermissionName, Unsubscribe };

type ShareParameters = Parameters<typeof shareReport>;

/** What a screen may use. It has no port that acts on the device, and no database. */
export interface ScreenServices extends Omit<Services, 'database' | 'peerChannel' | 'ports' | 'storage'> {
  appLifecycle: AppLifecycle;
  automaticListening: AutomaticListening;
  clock: Clock;
  platform: PhonePlatform;
  QrCamera: QrCamera;
  systemApps: SystemAppService;
  createHardwareTester: () => HardwareTester;
  createPhoneTest: () => PhoneTest;
  eraseAllData: () => EraseOutcome;
  isStoragePersistent: () => boolean;
  openDistressSms: () => Promise<void>;
  shareReport: (entries: ShareParameters[1], format: ShareParameters[2]) => ReturnType<typeof shareReport>;
  subscribeToFailover: Services['storage']['subscribeToFailover'];
  watchVolume: (onChange: (reading: VolumeReading) => void) => CancelTimer;
}

/** Adds the stateless services and the operations that only a screen starts. */
export function createScreenServices(services: Services): ScreenServices {
  const { acousticListener, audio, errorReporter, permissions, ports, storage, t, toasts } = services;
  const { appLifecycle, clipboard, clock, systemApps, systemVolume } = ports;
  return {
    ...services,
    appLifecycle,
    automaticListening: createAutomaticListening({ acousticListener, appLifecycle, audio, permissions }),
    clock,
    platform: ports.platform,
    QrCamera: ports.QrCamera,
    systemApps: createSystemAppService({ clipboard, errorReporter, systemApps, t, toasts }),
    createHardwareTester: () => createHardwareTester(services),
    createPhoneTest: () => createPhoneTest(services),
    eraseAllData: () => eraseAllData(services),
    isStoragePersistent: storage.isPersistent,
    openDistressSms: () => openDistressSms(services),
    shareReport: (entries, format) => shareReport(services, entries, format),
    subscribeToFailover: storage.subscribeToFailover,
    watchVolume: (onChange) => watchVolume({ clock, errorReporter, systemVolume }, onChange),
  };
}

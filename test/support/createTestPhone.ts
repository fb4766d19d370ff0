import { createFakeBluetoothMedium } from '../../dev/fakes/bluetooth/createFakeBluetoothMedium';
import { createFakeMeshBus } from '../../dev/fakes/createFakeMeshBus';
import { createSystemClock } from '../../src/adapters/createSystemClock';
import { createServices } from '../../src/services/createServices';
import { writeEntitlement } from '../../src/storage/entitlementRepository';
import { createMigratedDatabaseFile } from './createMigratedDatabaseFile';
import { createTestHardware, type TestHardwareOptions } from './createTestHardware';

export interface TestPhoneOptions extends TestHardwareOptions {
  isNoticeAcknowledged?: boolean;
  isPro?: boolean;
}

/** The app's real services on fake hardware. */
export function createTestPhone({
  isNoticeAcknowledged = true,
  isPro = false,
  ...options
}: TestPhoneOptions = {}) {
  const hardware = createTestHardware(options);
  if (isNoticeAcknowledged) hardware.databaseFile = createMigratedDatabaseFile();

  function launchApp() {
    const services = createServices(hardware.createPorts());
    if (!hardware.bluetoothMedium) services.mesh.acquirePlatformLease();
    return services;
  }

  const phone = {
    hardware,
    device: hardware.device,
    services: launchApp(),
    /** Kills the app, as a crash does, and launches it again. */
    restartApp: () => {
      phone.services = launchApp();
    },
  };
  if (isNoticeAcknowledged) phone.services.settings.acknowledgeNotice();
  if (isPro) {
    writeEntitlement(phone.services.database, { transactionId: 'test', verifiedAt: 0, source: 'purchase' });
    phone.services.billing.resetState();
  }
  return phone;
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** Returns phones A, B, C, … of which each is in range of the adjacent ones only. */
export function createPhoneChain(phoneCount: number, options: TestPhoneOptions = {}) {
  const bus = createFakeMeshBus(createSystemClock());
  const phoneIds = Array.from({ length: phoneCount }, (_, index) => String.fromCharCode(65 + index));
  phoneIds.slice(1).forEach((phoneId, index) => bus.setInRange(phoneIds[index], phoneId, true));
  return phoneIds.map((phoneId) => createTestPhone({ ...options, phoneId, bus }));
}

/** As `createPhoneChain`, with one phone per element of `options`. Both media link them, and none holds a lease. */
export function createBluetoothChain(...options: TestPhoneOptions[]) {
  const bus = createFakeMeshBus(createSystemClock());
  const bluetoothMedium = createFakeBluetoothMedium();
  const phoneIds = options.map((_, index) => String.fromCharCode(65 + index));
  for (const medium of [bus, bluetoothMedium]) {
    phoneIds.slice(1).forEach((phoneId, index) => medium.setInRange(phoneIds[index], phoneId, true));
  }
  return phoneIds.map((phoneId, index) =>
    createTestPhone({ ...options[index], phoneId, bus, bluetoothMedium }),
  );
}

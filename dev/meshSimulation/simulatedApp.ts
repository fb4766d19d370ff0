import type { Database, SqlJsStatic } from 'sql.js';
import type { Clock } from '../../src/ports/Clock';
import type { Ports } from '../../src/ports/Ports';
import type { Services } from '../../src/services/Services';
import { createFakeAudioOutput } from '../fakes/createFakeAudioOutput';
import { createFakeBillingAccount, createFakeBillingClient } from '../fakes/createFakeBillingClient';
import { createFakeDatabaseProvider } from '../fakes/createFakeDatabaseProvider';
import { createFakeLocationSource } from '../fakes/createFakeLocationSource';
import { createFakeMicrophone } from '../fakes/createFakeMicrophone';
import { createFakeSystemPorts } from '../fakes/createFakeSystemPorts';
import { createFakeTorch } from '../fakes/createFakeTorch';
import type { FakeDevice } from '../fakes/fakeDevice';

/** Creates fake ports without audio. Any logged error ends the simulation. */
export function createSimulatedPorts(
  { sqlJs, file, device }: { sqlJs: SqlJsStatic; file: Database; device: FakeDevice },
  clock: Clock,
): Omit<Ports, 'bluetoothRadio' | 'meshTransport' | 'randomSource'> {
  return {
    ...createFakeSystemPorts(device, () => undefined, clock),
    platform: device.getState().platform,
    audioOutput: createFakeAudioOutput(device, clock, () => () => undefined),
    billingClient: createFakeBillingClient({
      account: createFakeBillingAccount(),
      clock,
      isOffline: () => true,
    }),
    clock,
    databaseProvider: createFakeDatabaseProvider({ sqlJs, file, device }),
    locationSource: createFakeLocationSource(device, clock),
    logger: {
      logError: (operation, error) => {
        throw new Error(`${operation} failed`, { cause: error });
      },
    },
    microphone: createFakeMicrophone(device, () => () => undefined),
    QrCamera: () => null,
    torch: createFakeTorch(device, clock),
  };
}

export function prepareSimulatedApp({ database, settings }: Pick<Services, 'database' | 'settings'>): void {
  // A write-ahead log grows to 4 MB, which is too much memory for 1,000 phones in one process.
  database.execute('PRAGMA journal_mode = MEMORY');
  settings.acknowledgeNotice();
}

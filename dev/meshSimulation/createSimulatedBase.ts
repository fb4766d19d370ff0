import type { Database, SqlJsStatic } from 'sql.js';
import type { Ports } from '../../src/ports/Ports';
import { type BaseServices, createBaseServices } from '../../src/services/createBaseServices';
import { createFakeAudioOutput } from '../fakes/createFakeAudioOutput';
import { createFakeBillingAccount, createFakeBillingClient } from '../fakes/createFakeBillingClient';
import { createFakeDatabaseProvider } from '../fakes/createFakeDatabaseProvider';
import { createFakeLocationSource } from '../fakes/createFakeLocationSource';
import { createFakeMicrophone } from '../fakes/createFakeMicrophone';
import { createFakeSystemPorts } from '../fakes/createFakeSystemPorts';
import { createFakeTorch } from '../fakes/createFakeTorch';
import type { FakeDevice } from '../fakes/fakeDevice';

/** Creates the base services with the notice acknowledged and no audio. Any error that they log ends the simulation. */
export function createSimulatedBase(
  { sqlJs, file, device }: { sqlJs: SqlJsStatic; file: Database; device: FakeDevice },
  ports: Pick<Ports, 'bluetoothRadio' | 'clock' | 'meshTransport' | 'randomSource'>,
): BaseServices {
  const base = createBaseServices({
    ...createFakeSystemPorts(device, () => undefined, ports.clock),
    platform: device.getState().platform,
    audioOutput: createFakeAudioOutput(device, ports.clock, () => () => undefined),
    billingClient: createFakeBillingClient({
      account: createFakeBillingAccount(),
      clock: ports.clock,
      isOffline: () => true,
    }),
    databaseProvider: createFakeDatabaseProvider({ sqlJs, file, device }),
    locationSource: createFakeLocationSource(device, ports.clock),
    logger: {
      logError: (operation, error) => {
        throw new Error(`${operation} failed`, { cause: error });
      },
    },
    microphone: createFakeMicrophone(device, () => () => undefined),
    QrCamera: () => null,
    torch: createFakeTorch(device, ports.clock),
    ...ports,
  });
  // A write-ahead log grows to 4 MB, which a thousand phones cannot afford in one process.
  base.database.execute('PRAGMA journal_mode = MEMORY');
  base.settings.acknowledgeNotice();
  return base;
}

import type { SqlJsStatic } from 'sql.js';
import type { Packet } from '../../src/core/mesh/packet';
import type { Ports } from '../../src/ports/Ports';
import { type BaseServices, createBaseServices } from '../../src/services/createBaseServices';
import {
  createLocationService,
  type LocationService,
} from '../../src/services/location/createLocationService';
import { createMeshServices, type MeshServices } from '../../src/services/mesh/createMeshServices';
import { createFakeAudioOutput } from '../fakes/createFakeAudioOutput';
import { createFakeBillingAccount, createFakeBillingClient } from '../fakes/createFakeBillingClient';
import { createFakeDatabaseProvider } from '../fakes/createFakeDatabaseProvider';
import { createFakeLocationSource } from '../fakes/createFakeLocationSource';
import { createFakeMicrophone } from '../fakes/createFakeMicrophone';
import { createFakeSystemPorts } from '../fakes/createFakeSystemPorts';
import { createFakeTorch } from '../fakes/createFakeTorch';
import { createFakeDevice } from '../fakes/fakeDevice';

export interface SimulatedPhone extends BaseServices, MeshServices {
  location: LocationService;
  closeDatabase: () => void;
}

/** Starts the app's services with the mesh on and no audio. Any error that they log ends the simulation. */
export function createSimulatedPhone(
  sqlJs: SqlJsStatic,
  ports: Pick<Ports, 'clock' | 'meshTransport' | 'randomSource'>,
  verifyPacket?: (packet: Packet) => boolean,
): SimulatedPhone {
  const device = createFakeDevice();
  const file = new sqlJs.Database();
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
  const location = createLocationService({ ...base.ports, ...base });
  return {
    ...base,
    ...createMeshServices(base, location, verifyPacket),
    location,
    closeDatabase: () => file.close(),
  };
}

import type { SqlJsStatic } from 'sql.js';
import { verifyPacket as verifySignedPacket } from '../../src/core/mesh/signature';
import type { Ports } from '../../src/ports/Ports';
import type { BaseServices } from '../../src/services/createBaseServices';
import {
  createLocationService,
  type LocationService,
} from '../../src/services/location/createLocationService';
import { createRelayServices, type RelayServices } from '../../src/services/mesh/createRelayServices';
import type { MeshNode } from '../../src/services/relay/MeshRelay';
import { createFakeBluetoothMedium } from '../fakes/bluetooth/createFakeBluetoothMedium';
import { createFakeBluetoothRadio } from '../fakes/bluetooth/createFakeBluetoothRadio';
import { IDEAL_LINK_MODEL } from '../fakes/bluetooth/linkModel';
import { createFakeProcess } from '../fakes/createFakeProcess';
import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { createSimulatedBase } from './createSimulatedBase';

export interface SimulatedPhone extends BaseServices, RelayServices {
  device: FakeDevice;
  location: LocationService;
  node: MeshNode;
  closeDatabase: () => void;
}

/** Runs the relay directly on `ports.meshTransport`. The Bluetooth radio is never started. */
export function createSimulatedPhone(
  sqlJs: SqlJsStatic,
  ports: Pick<Ports, 'clock' | 'meshTransport' | 'randomSource'>,
  { verifyPacket = verifySignedPacket, file = new sqlJs.Database() } = {},
): SimulatedPhone {
  const { clock, meshTransport } = ports;
  const device = createFakeDevice();
  const bluetoothRadio = createFakeBluetoothRadio({
    appProcess: createFakeProcess(device, clock),
    clock,
    device,
    model: IDEAL_LINK_MODEL,
    station: createFakeBluetoothMedium().attachStation('unused'),
  });
  const base = createSimulatedBase({ sqlJs, file, device }, { ...ports, bluetoothRadio });
  const location = createLocationService({ ...base.ports, ...base });
  const { node, ...relayServices } = createRelayServices(base, { location, meshTransport, verifyPacket });
  meshTransport.subscribe(node.handleTransportEvent);
  return { ...base, ...relayServices, device, location, node, closeDatabase: () => file.close() };
}

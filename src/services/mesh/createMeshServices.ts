import { verifyPacket } from '../../core/mesh/signature';
import type { BaseServices } from '../createBaseServices';
import type { LocationService } from '../location/createLocationService';
import { createMeshService, type MeshService } from './createMeshService';
import { createMeshTransports } from './createMeshTransports';
import { createRelayServices, type RelayServices } from './createRelayServices';

export interface MeshServices extends RelayServices {
  mesh: MeshService;
}

export function createMeshServices(base: BaseServices, location: LocationService): MeshServices {
  const { permissions, ports, settings, steadyClock, t } = base;
  const isPeerIdle = (peerId: string): boolean => node.isPeerIdle(peerId);
  const transports = createMeshTransports({ ...ports, isPeerIdle, steadyClock, t });
  const { node, ...relayServices } = createRelayServices(base, {
    location,
    meshTransport: transports.composite,
    verifyPacket,
  });

  return { ...relayServices, mesh: createMeshService({ ...ports, node, permissions, settings, transports }) };
}

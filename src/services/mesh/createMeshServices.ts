import { verifyPacket } from '../../core/mesh/signature';
import type { BaseServices } from '../createBaseServices';
import type { LocationService } from '../location/createLocationService';
import type { CompositeTransport } from './createCompositeTransport';
import { createMeshService, type MeshService } from './createMeshService';
import { createMeshTransports } from './createMeshTransports';
import { createRelayServices, type RelayServices } from './createRelayServices';

/** Carries link-local frames, which the relay neither stores nor forwards. */
export type PeerChannel = Pick<CompositeTransport, 'getPeers' | 'sendFrame' | 'subscribe'>;

export interface MeshServices extends RelayServices {
  mesh: MeshService;
  peerChannel: PeerChannel;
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

  return {
    ...relayServices,
    mesh: createMeshService({ ...ports, node, permissions, settings, transports }),
    peerChannel: transports.composite,
  };
}

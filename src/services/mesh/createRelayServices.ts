import type { Packet } from '../../core/mesh/packet';
import type { MeshTransport } from '../../ports/MeshTransport';
import type { BaseServices } from '../createBaseServices';
import { createIncidentServices, type IncidentServices } from '../incident/createIncidentServices';
import type { LocationService } from '../location/createLocationService';
import { createRelay } from '../relay/createRelay';
import type { MeshNode, MeshRelay } from '../relay/MeshRelay';
import { createReplyLog } from '../replies/createReplyLog';

export interface RelayServices extends IncidentServices {
  relay: MeshRelay;
}

interface Dependencies {
  location: LocationService;
  meshTransport: Pick<MeshTransport, 'extendWakeLock' | 'sendFrame'>;
  verifyPacket: (packet: Packet) => boolean;
}

/** The relay and the services that send through it. The caller passes the transport's events to `node`. */
export function createRelayServices(
  base: BaseServices,
  dependencies: Dependencies,
): RelayServices & { node: MeshNode } {
  const { location, meshTransport, verifyPacket } = dependencies;
  const { battery, clock, randomSource } = base.ports;
  const replyLog = createReplyLog({ ...base, clock });
  const { prepareReply } = replyLog;
  const { relay, node } = createRelay({
    ...base,
    clock,
    meshTransport,
    prepareReply,
    randomSource,
    verifyPacket,
  });

  return {
    ...createIncidentServices({ ...base, battery, clock, location, randomSource, relay, replyLog }),
    node,
    relay,
  };
}

import { verifyPacket as verifySignedPacket } from '../../core/mesh/signature';
import type { BaseServices } from '../createBaseServices';
import { createIncidentServices, type IncidentServices } from '../incident/createIncidentServices';
import type { LocationService } from '../location/createLocationService';
import { createRelay } from '../relay/createRelay';
import type { MeshRelay } from '../relay/MeshRelay';
import { createReplyLog } from '../replies/createReplyLog';
import { createMeshService, type MeshService } from './createMeshService';

export interface MeshServices extends IncidentServices {
  mesh: MeshService;
  relay: MeshRelay;
}

/** The simulator passes a memoised `verifyPacket`, which its phones share. */
export function createMeshServices(
  base: BaseServices,
  location: LocationService,
  verifyPacket = verifySignedPacket,
): MeshServices {
  const { battery, clock, meshTransport, randomSource } = base.ports;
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
    mesh: createMeshService(base, node),
    relay,
  };
}

import { NearbyMeshModule } from '../../modules/nearby-mesh';
import type { MeshTransport } from '../ports/MeshTransport';

export function createMeshTransport(): MeshTransport {
  return {
    startMesh: (serviceNotification) => NearbyMeshModule.startMesh(serviceNotification),
    stopMesh: () => NearbyMeshModule.stopMesh(),
    broadcastFrame: (bytes) => NearbyMeshModule.broadcastFrame(bytes),
    sendFrame: (peerId, bytes) => NearbyMeshModule.sendFrame(peerId, bytes),
    subscribe: (listener) => {
      const subscriptions = [
        NearbyMeshModule.addListener('onMeshStatusChanged', ({ status }) =>
          listener({ type: 'statusChanged', status }),
        ),
        NearbyMeshModule.addListener('onMeshPeerFound', ({ peerId }) =>
          listener({ type: 'peerFound', peerId }),
        ),
        NearbyMeshModule.addListener('onMeshPeerLost', ({ peerId }) =>
          listener({ type: 'peerLost', peerId }),
        ),
        NearbyMeshModule.addListener('onMeshPayloadReceived', ({ peerId, bytes }) =>
          listener({ type: 'payloadReceived', peerId, bytes }),
        ),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

import { BluetoothRadioModule } from '../../modules/bluetooth-radio';
import { NearbyMeshModule } from '../../modules/nearby-mesh';
import type { MeshTransport } from '../ports/MeshTransport';

export function createMeshTransport(): MeshTransport {
  return {
    startMesh: () => NearbyMeshModule.startMesh(),
    stopMesh: () => NearbyMeshModule.stopMesh(),
    // The platform queues the frame and reports no progress.
    sendFrame: (peerId, bytes) => {
      NearbyMeshModule.sendFrame(peerId, bytes);
      return Promise.resolve();
    },
    // The radio's wake lock serves both transports, also while the radio is stopped.
    extendWakeLock: (durationMs) => void BluetoothRadioModule.extendWakeLock(durationMs),
    subscribe: (listener) => {
      const subscriptions = [
        NearbyMeshModule.addListener('onMeshStatusChanged', ({ status }) =>
          listener({ type: 'statusChanged', status }),
        ),
        NearbyMeshModule.addListener('onMeshPeerFound', ({ peerId }) =>
          listener({ type: 'peerFound', peerId, frameFormat: 'json' }),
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

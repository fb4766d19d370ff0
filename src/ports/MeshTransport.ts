import type { NotificationText } from './Notifier';
import type { Unsubscribe } from './Unsubscribe';

/** `bluetooth-off` and `location-off` occur on Android only. */
export type MeshTransportStatus =
  'stopped' | 'running' | 'permission-refused' | 'bluetooth-off' | 'location-off' | 'unsupported';

/** Every `peerFound` is followed by one `peerLost`, also when the transport stops. */
export type MeshTransportEvent =
  | { type: 'statusChanged'; status: MeshTransportStatus }
  | { type: 'peerFound'; peerId: string }
  | { type: 'peerLost'; peerId: string }
  | { type: 'payloadReceived'; peerId: string; bytes: Uint8Array };

/** Links to nearby phones of the same platform. A frame is at most 8 KiB and may be lost. */
export interface MeshTransport {
  /**
   * Starts the radio, or checks its preconditions again if it is already started. Always reports a
   * status. Android shows `serviceNotification` while it relays in the background.
   */
  startMesh: (serviceNotification: NotificationText) => Promise<void>;
  stopMesh: () => Promise<void>;
  broadcastFrame: (bytes: Uint8Array) => void;
  /** Does nothing if `peerId` is not connected. */
  sendFrame: (peerId: string, bytes: Uint8Array) => void;
  subscribe: (listener: (event: MeshTransportEvent) => void) => Unsubscribe;
}

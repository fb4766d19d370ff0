import type { Emitter } from '../../core/createEmitter';
import type { Packet, StoredPacket } from '../../core/mesh/packet';
import type { InboxDecision } from '../../core/message/inboxRule';
import type { MeshTransportEvent } from '../../ports/MeshTransport';
import type { PendingChange } from './createChangeCommitter';

export interface PacketAcknowledgement {
  id: string;
  /** The peer stores this revision. 0 for an unsigned packet. */
  sequence: number;
  peerId: string;
  isOriginalSender: boolean;
}

/** What the features that send and scan packets use of the relay. */
export interface MeshRelay {
  /** The `origin` of the packets that this launch creates. */
  origin: string;
  /** Returns undefined for an expired packet, unless it is being repeated. */
  getPacket: (id: string) => StoredPacket | undefined;
  /**
   * Replaces the stored copy, in one transaction with `relatedChanges`. If that fails, the packet stays
   * in memory and an error toast is shown.
   */
  savePacket: (stored: StoredPacket, ...relatedChanges: PendingChange[]) => void;
  /**
   * Sends a stored packet now, every 10 s, to each new peer and on each new revision, until the returned
   * function is called. A packet of another person gets `ttl` 5, and is offered from then on.
   */
  startRepeating: (id: string) => () => void;
  /** Stores the packet without offering it. Returns null for a reply or an invalid signature. */
  receiveScannedPacket: (packet: Packet) => InboxDecision | null;
  /** Reports each new revision after it has been stored. */
  subscribeToPackets: Emitter<StoredPacket>['subscribe'];
  /** Reports own and repeated packets only, and may report a peer more than once. */
  subscribeToAcknowledgements: Emitter<PacketAcknowledgement>['subscribe'];
  /** Discards every packet in memory and ends every repeat. Call it after erasing the tables. */
  resetState: () => void;
}

/** What the service that runs the radios uses of the relay. */
export interface MeshNode {
  handleTransportEvent: (event: MeshTransportEvent) => void;
  /** Discards every link and every packet that waits for verification. */
  closeLinks: () => void;
  getPeerCount: () => number;
  /** The messages of other people that this phone offers, without replies. */
  getRelayedMessageCount: () => number;
  isRepeating: () => boolean;
  /** Returns whether the link has nothing left to send, and nothing unacknowledged. */
  isPeerIdle: (peerId: string) => boolean;
  /** Reports changes of the stored packets and of `isRepeating`. */
  subscribe: Emitter<void>['subscribe'];
}

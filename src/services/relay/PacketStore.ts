import type { Emitter } from '../../core/createEmitter';
import type { StoredPacket } from '../../core/mesh/packet';
import type { PendingChange } from './createChangeCommitter';
import type { PacketCache } from './createPacketCache';

export type PacketStoreEvent =
  | { type: 'loaded' }
  /** `previous` is the unexpired copy that `stored` replaced. */
  | { type: 'stored'; stored: StoredPacket; previous: StoredPacket | undefined }
  | { type: 'deleted'; id: string; shortId: string };

/** The packets that this phone stores: in memory, and written through to the database. */
export interface PacketStore extends Pick<
  PacketCache,
  'getShortId' | 'getOwnIds' | 'getRelayedMessageCount'
> {
  /** False while the rows are read after launch. Only `getPacket` is complete until then. */
  isLoaded: () => boolean;
  /** Returns undefined for an expired packet, unless it is pinned. */
  getPacket: (id: string) => StoredPacket | undefined;
  findPacket: (shortId: string) => StoredPacket | undefined;
  hasPacket: (id: string) => boolean;
  getIds: () => string[];
  /** Adds or replaces a packet, without regard to capacity. */
  prepareWrite: (stored: StoredPacket) => PendingChange;
  /** As `prepareWrite`, but may evict another packet. Returns null if `stored` is expired or is itself evicted. */
  prepareAdmission: (stored: StoredPacket) => PendingChange | null;
  /** A pinned packet neither expires nor is evicted. */
  setPinned: (id: string, isPinned: boolean) => void;
  isPinned: (id: string) => boolean;
  subscribe: Emitter<PacketStoreEvent>['subscribe'];
  resetState: () => void;
}

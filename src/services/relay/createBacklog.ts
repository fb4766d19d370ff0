import { Heap } from '@datastructures-js/heap';
import { getRevision, type StoredPacket } from '../../core/mesh/packet';
import { decideTransmission, type Transmission } from '../../core/mesh/relayRules';
import { getPriority, PRIORITY, type Priority } from '../../core/mesh/storageRules';
import type { PeerVersions } from './createPeerVersions';
import type { RetrySchedule } from './createRetrySchedule';
import type { LinkProfile } from './linkProfiles';
import type { PacketStore } from './PacketStore';

/** A peer whose store is full refuses the lowest priority, and ignores updates of what it has evicted. */
const MAX_OPTIONAL_ATTEMPT_COUNT = 8;

export interface BacklogItem {
  stored: StoredPacket;
  transmission: Transmission;
  priority: Priority;
  attemptCount: number;
}

/** The stored packets that one peer needs, in the order of rule 7. */
export interface Backlog {
  /** Call it when the packet, the peer's version or the retry state of `id` has changed. */
  updatePacket: (id: string) => void;
  peekItem: () => BacklogItem | undefined;
  removeItem: (item: BacklogItem) => void;
}

interface Dependencies {
  packetStore: PacketStore;
  peerVersions: PeerVersions;
  profile: LinkProfile;
  retries: RetrySchedule;
}

/** Within a priority, the updates are adjacent so that they share a frame. The newest packet goes first. */
function compareItems(first: BacklogItem, second: BacklogItem): number {
  return (
    first.priority - second.priority ||
    Number(first.transmission.type === 'ttl-update') - Number(second.transmission.type === 'ttl-update') ||
    first.attemptCount - second.attemptCount ||
    second.stored.createdAtSteadyMs - first.stored.createdAtSteadyMs
  );
}

export function createBacklog({ packetStore, peerVersions, profile, retries }: Dependencies): Backlog {
  const heap = new Heap<BacklogItem>(compareItems);
  /** An item of `heap` that is not in this map is outdated. */
  const itemsById = new Map<string, BacklogItem>();

  function createItem(id: string): BacklogItem | undefined {
    const stored = packetStore.getPacket(id);
    // A pinned packet is repeated instead.
    if (!stored || packetStore.isPinned(id) || stored.packet.v > profile.maxPacketVersion) return undefined;
    const revision = getRevision(stored.packet);
    const transmission = decideTransmission(stored, peerVersions.getVersion(id));
    if (!transmission || retries.isPending(id, revision)) return undefined;

    const priority = getPriority(stored, packetStore.hasPacket);
    const attemptCount = retries.getAttemptCount(id, revision);
    const isOptional = priority === PRIORITY.other || transmission.type === 'ttl-update';
    if (isOptional && attemptCount >= MAX_OPTIONAL_ATTEMPT_COUNT) return undefined;
    const type = profile.hasTtlUpdates ? transmission.type : 'packet';
    return { stored, transmission: { ...transmission, type }, priority, attemptCount };
  }

  function isCurrent(item: BacklogItem): boolean {
    const { id } = item.stored.packet;
    return itemsById.get(id) === item && packetStore.getPacket(id) !== undefined;
  }

  return {
    updatePacket: (id) => {
      const item = createItem(id);
      itemsById.delete(id);
      if (!item) return;
      itemsById.set(id, item);
      heap.push(item);
    },
    peekItem: () => {
      for (let item = heap.root(); item; item = heap.root()) {
        if (isCurrent(item)) return item;
        heap.pop();
      }
      return undefined;
    },
    removeItem: ({ stored }) => {
      itemsById.delete(stored.packet.id);
    },
  };
}

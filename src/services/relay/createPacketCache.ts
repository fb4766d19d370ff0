import type { StoredPacket } from '../../core/mesh/packet';
import { computeShortId } from '../../core/mesh/shortId';
import { isRelayedMessage } from '../../core/mesh/storageRules';

/** The stored packets in memory, indexed by id and by short id. */
export interface PacketCache {
  packets: ReadonlyMap<string, StoredPacket>;
  setPacket: (stored: StoredPacket) => void;
  deletePacket: (id: string) => void;
  /** Computes the hash only for an id that is not cached. */
  getShortId: (id: string) => string;
  findId: (shortId: string) => string | undefined;
  getOwnIds: () => string[];
  getRelayedMessageCount: () => number;
}

export function createPacketCache(): PacketCache {
  const packets = new Map<string, StoredPacket>();
  const shortIdsById = new Map<string, string>();
  const idsByShortId = new Map<string, string>();
  const ownIds = new Set<string>();
  const relayedMessageIds = new Set<string>();

  function getShortId(id: string): string {
    return shortIdsById.get(id) ?? computeShortId(id);
  }

  return {
    packets,
    setPacket: (stored) => {
      const { id } = stored.packet;
      const shortId = getShortId(id);
      packets.set(id, stored);
      shortIdsById.set(id, shortId);
      idsByShortId.set(shortId, id);
      if (stored.isOwn) ownIds.add(id);
      if (isRelayedMessage(stored)) relayedMessageIds.add(id);
      else relayedMessageIds.delete(id);
    },
    deletePacket: (id) => {
      idsByShortId.delete(getShortId(id));
      shortIdsById.delete(id);
      packets.delete(id);
      ownIds.delete(id);
      relayedMessageIds.delete(id);
    },
    getShortId,
    findId: (shortId) => idsByShortId.get(shortId),
    getOwnIds: () => [...ownIds],
    getRelayedMessageCount: () => relayedMessageIds.size,
  };
}

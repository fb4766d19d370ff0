import { createEmitter, type Emitter } from '../../core/createEmitter';
import { PACKET_LIFETIME_MS, type StoredPacket } from '../../core/mesh/packet';
import { isExpired, MAX_STORED_PACKET_COUNT, selectEviction } from '../../core/mesh/relayRules';
import { MINUTE_MS } from '../../core/time';
import { runTransaction } from '../../storage/runTransaction';
import {
  countRelayedPackets,
  deleteStoredPacket,
  readStoredPackets,
  writeStoredPacket,
} from '../../storage/storedPacketRepository';
import type { BaseServices } from '../createBaseServices';
import type { SteadyClock } from '../time/createSteadyClock';

const EXPIRY_INTERVAL_MS = MINUTE_MS;

/** Runs `writePacket`, together with the caller's own rows, in one transaction. Throws if that fails. */
type Transaction = (writePacket: () => void) => void;

/** The packets that this phone holds: in memory, and written through to the database. */
export interface PacketStore {
  getPacket: (id: string) => StoredPacket | undefined;
  /** Does not load the packets of other people, so it is cheap at launch. */
  getOwnPacket: (id: string) => StoredPacket | undefined;
  getPackets: () => StoredPacket[];
  getRelayedCount: () => number;
  /** Returns false, having changed nothing, if the write fails. */
  saveReceivedPacket: (stored: StoredPacket, transaction: Transaction) => boolean;
  /** Rescue never waits: if the write fails, the user is told and the packet is held in memory. */
  saveOutgoingPacket: (stored: StoredPacket, writeRelatedRows?: () => void) => void;
  /** A pinned packet is being broadcast. It is neither evicted nor deleted on expiry. */
  pinnedIds: Set<string>;
  subscribe: Emitter<void>['subscribe'];
  resetState: () => void;
}

export function createPacketStore(base: BaseServices, steadyClock: SteadyClock): PacketStore {
  const { database, errorReporter } = base;
  const changes = createEmitter();
  const pinnedIds = new Set<string>();
  const packets = new Map<string, StoredPacket>();
  let areRelayedPacketsLoaded = false;

  function loadPackets(filter: { isOwn: boolean }): void {
    for (const stored of readStoredPackets(database, filter)) packets.set(stored.packet.id, stored);
  }

  function getLoadedPackets(): Map<string, StoredPacket> {
    if (!areRelayedPacketsLoaded) loadPackets({ isOwn: false });
    areRelayedPacketsLoaded = true;
    return packets;
  }

  function getPackets(): StoredPacket[] {
    return [...getLoadedPackets().values()];
  }

  function isUnpinned({ packet }: StoredPacket): boolean {
    return !pinnedIds.has(packet.id);
  }

  function isObsolete(stored: StoredPacket, nowMs: number): boolean {
    return isExpired(stored, nowMs) && isUnpinned(stored);
  }

  function getRetainedPacket(id: string): StoredPacket | undefined {
    const stored = packets.get(id);
    return stored && !isObsolete(stored, steadyClock.getSteadyMs()) ? stored : undefined;
  }

  function getRelayedCount(): number {
    const nowMs = steadyClock.getSteadyMs();
    if (!areRelayedPacketsLoaded) return countRelayedPackets(database, nowMs - PACKET_LIFETIME_MS);
    return getPackets().filter((stored) => !stored.isOwn && !isExpired(stored, nowMs)).length;
  }

  /** Returns the id that must go when `stored` is added, which may be its own. */
  function findEvictedId(stored: StoredPacket, isEvictable: boolean): string | undefined {
    const { id } = stored.packet;
    if (isObsolete(stored, steadyClock.getSteadyMs())) return id;
    if (getLoadedPackets().has(id) || packets.size < MAX_STORED_PACKET_COUNT) return undefined;
    const candidates = getPackets().filter(isUnpinned);
    return selectEviction(isEvictable ? [...candidates, stored] : candidates)?.packet.id;
  }

  function writeRows(stored: StoredPacket, evictedId: string | undefined): void {
    writeStoredPacket(database, stored);
    if (evictedId !== undefined) deleteStoredPacket(database, evictedId);
    steadyClock.writeCheckpoint();
  }

  function updateMemory(stored: StoredPacket, evictedId: string | undefined): void {
    getLoadedPackets().set(stored.packet.id, stored);
    if (evictedId !== undefined) packets.delete(evictedId);
    changes.emit();
  }

  function deleteExpiredPackets(): void {
    if (getLoadedPackets().size === 0) return;
    const nowMs = steadyClock.getSteadyMs();
    const expiredIds = getPackets()
      .filter((stored) => isObsolete(stored, nowMs))
      .map(({ packet }) => packet.id);
    try {
      runTransaction(database, () => {
        for (const id of expiredIds) deleteStoredPacket(database, id);
        steadyClock.writeCheckpoint();
      });
      for (const id of expiredIds) packets.delete(id);
    } catch (error) {
      // The user loses nothing: expired packets are ignored, and the next interval tries again.
      errorReporter.logError('deleteExpiredPackets', error);
    }
    if (expiredIds.length > 0) changes.emit();
  }

  loadPackets({ isOwn: true });
  base.ports.clock.startInterval(deleteExpiredPackets, EXPIRY_INTERVAL_MS);

  return {
    getPacket: (id) => (getLoadedPackets().has(id) ? getRetainedPacket(id) : undefined),
    getOwnPacket: (id) => (packets.get(id)?.isOwn ? getRetainedPacket(id) : undefined),
    getPackets,
    getRelayedCount,
    saveReceivedPacket: (stored, transaction) => {
      const evictedId = findEvictedId(stored, true);
      const isWritten = errorReporter.tryWrite('saveReceivedPacket', () =>
        transaction(() => writeRows(stored, evictedId)),
      );
      if (isWritten) updateMemory(stored, evictedId);
      return isWritten;
    },
    saveOutgoingPacket: (stored, writeRelatedRows) => {
      const evictedId = findEvictedId(stored, false);
      errorReporter.tryWrite('saveOutgoingPacket', () =>
        runTransaction(database, () => {
          writeRows(stored, evictedId);
          writeRelatedRows?.();
        }),
      );
      updateMemory(stored, evictedId);
    },
    pinnedIds,
    subscribe: changes.subscribe,
    resetState: () => {
      packets.clear();
      changes.emit();
    },
  };
}

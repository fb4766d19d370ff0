import { createEmitter } from '../../core/createEmitter';
import type { StoredPacket } from '../../core/mesh/packet';
import {
  getExpirySteadyMs,
  isExpired,
  MAX_PACKETS_PER_LINK,
  selectEviction,
} from '../../core/mesh/storageRules';
import { MINUTE_MS } from '../../core/time';
import type { Clock } from '../../ports/Clock';
import type { Database } from '../../ports/Database';
import { runTransaction } from '../../storage/runTransaction';
import {
  deleteStoredPacket,
  markOwnPacketId,
  readStoredPacket,
  readStoredPackets,
  writeStoredPacket,
} from '../../storage/storedPacketRepository';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import type { SteadyClock } from '../time/createSteadyClock';
import type { PendingChange } from './createChangeCommitter';
import { createDeadlineTimer } from './createDeadlineTimer';
import { createPacketCache } from './createPacketCache';
import type { PacketStore, PacketStoreEvent } from './PacketStore';

/** The rows that one turn of the event loop reads, deletes or writes again. */
const ROWS_PER_TURN = 100;
/** The packets that expire within this time of each other are deleted together. */
const EXPIRY_DELAY_MS = MINUTE_MS;

interface Dependencies {
  clock: Clock;
  database: Database;
  errorReporter: ErrorReporter;
  steadyClock: SteadyClock;
}

export function createPacketStore({
  clock,
  database,
  errorReporter,
  steadyClock,
}: Dependencies): PacketStore {
  const events = createEmitter<PacketStoreEvent>();
  const cache = createPacketCache();
  const pinnedIds = new Set<string>();
  /** The ids whose row differs from the cache because a write failed. */
  const dirtyIds = new Set<string>();
  const expiryTimer = createDeadlineTimer(clock, steadyClock.getSteadyMs, deleteExpiredPackets);
  let isLoaded = false;

  function isObsolete(stored: StoredPacket, nowSteadyMs = steadyClock.getSteadyMs()): boolean {
    return isExpired(stored, nowSteadyMs) && !pinnedIds.has(stored.packet.id);
  }

  function hasPacket(id: string): boolean {
    return cache.packets.has(id);
  }

  function getPacket(id: string): StoredPacket | undefined {
    const stored = cache.packets.get(id) ?? (isLoaded ? undefined : readStoredPacket(database, id));
    return stored && !isObsolete(stored) ? stored : undefined;
  }

  function loadPage(previousId: string): void {
    const page = readStoredPackets(database, previousId, ROWS_PER_TURN);
    for (const stored of page) if (!hasPacket(stored.packet.id)) cache.setPacket(stored);
    const lastId = page[ROWS_PER_TURN - 1]?.packet.id;
    if (lastId !== undefined) {
      clock.startTimeout(() => loadPage(lastId), 0);
      return;
    }
    isLoaded = true;
    deleteExpiredPackets();
    events.emit({ type: 'loaded' });
  }

  function writeRow(id: string, stored: StoredPacket | undefined): void {
    if (stored) writeStoredPacket(database, stored);
    else deleteStoredPacket(database, id);
    if (stored?.isOwn) markOwnPacketId(database, id, steadyClock.getSteadyMs());
  }

  function deleteFromCache(id: string): void {
    const shortId = cache.getShortId(id);
    cache.deletePacket(id);
    events.emit({ type: 'deleted', id, shortId });
  }

  function deleteRows(ids: readonly string[]): void {
    // A failure loses no user data, so it shows no toast.
    const isDeleted = errorReporter.tryWriteSilently('deleteExpiredPackets', () =>
      runTransaction(database, () => ids.forEach((id) => deleteStoredPacket(database, id))),
    );
    if (!isDeleted) for (const id of ids) dirtyIds.add(id);
  }

  function deleteExpiredPackets(): void {
    const nowSteadyMs = steadyClock.getSteadyMs();
    const expiredIds: string[] = [];
    let nextExpirySteadyMs = Infinity;
    cache.packets.forEach((stored, id) => {
      if (pinnedIds.has(id)) return;
      const expirySteadyMs = getExpirySteadyMs(stored);
      if (expirySteadyMs <= nowSteadyMs && expiredIds.length < ROWS_PER_TURN) expiredIds.push(id);
      else nextExpirySteadyMs = Math.min(nextExpirySteadyMs, expirySteadyMs);
    });
    expiryTimer.cancelDeadline();
    expiryTimer.requestDeadline(
      nextExpirySteadyMs <= nowSteadyMs ? nowSteadyMs : nextExpirySteadyMs + EXPIRY_DELAY_MS,
    );
    if (expiredIds.length > 0) deleteRows(expiredIds);
    expiredIds.forEach(deleteFromCache);
  }

  function prepareWrite(stored: StoredPacket, evictedId?: string): PendingChange {
    const { id } = stored.packet;
    const previous = getPacket(id);
    const retriedIds = [...dirtyIds].slice(0, ROWS_PER_TURN);
    const changedIds = evictedId === undefined ? [id] : [id, evictedId];
    return {
      writeRows: () => {
        for (const retriedId of retriedIds) writeRow(retriedId, cache.packets.get(retriedId));
        for (const changedId of changedIds) writeRow(changedId, changedId === id ? stored : undefined);
        steadyClock.writeCheckpoint();
      },
      publish: (isSaved) => {
        if (isSaved) for (const savedId of retriedIds) dirtyIds.delete(savedId);
        else for (const changedId of changedIds) dirtyIds.add(changedId);
        if (!previous && hasPacket(id)) deleteFromCache(id);
        if (evictedId !== undefined) deleteFromCache(evictedId);
        cache.setPacket(stored);
        if (!pinnedIds.has(id)) expiryTimer.requestDeadline(getExpirySteadyMs(stored) + EXPIRY_DELAY_MS);
        events.emit({ type: 'stored', stored, previous });
      },
    };
  }

  function prepareAdmission(stored: StoredPacket): PendingChange | null {
    // A newer revision replaces the stored one even if it is expired.
    if (getPacket(stored.packet.id)) return prepareWrite(stored);
    if (isObsolete(stored)) return null;
    if (cache.packets.size < MAX_PACKETS_PER_LINK) return prepareWrite(stored);
    const evictablePackets = [...cache.packets.values()].filter(
      ({ packet, isOwn }) => !isOwn && !pinnedIds.has(packet.id),
    );
    const evicted = selectEviction(stored, evictablePackets, hasPacket);
    return evicted === stored ? null : prepareWrite(stored, evicted?.packet.id);
  }

  function setPinned(id: string, isPinned: boolean): void {
    const stored = cache.packets.get(id);
    if (isPinned) pinnedIds.add(id);
    else pinnedIds.delete(id);
    if (stored && !isPinned) expiryTimer.requestDeadline(getExpirySteadyMs(stored) + EXPIRY_DELAY_MS);
  }

  function resetState(): void {
    expiryTimer.cancelDeadline();
    dirtyIds.clear();
    [...cache.packets.keys()].forEach(deleteFromCache);
  }

  clock.startTimeout(() => loadPage(''), 0);

  return {
    isLoaded: () => isLoaded,
    getPacket,
    hasPacket,
    getIds: () => [...cache.packets.keys()],
    getShortId: cache.getShortId,
    getOwnIds: cache.getOwnIds,
    findPacket: (shortId) => {
      const id = cache.findId(shortId);
      return id === undefined ? undefined : getPacket(id);
    },
    getRelayedMessageCount: cache.getRelayedMessageCount,
    prepareWrite,
    prepareAdmission,
    setPinned,
    isPinned: (id) => pinnedIds.has(id),
    subscribe: events.subscribe,
    resetState,
  };
}

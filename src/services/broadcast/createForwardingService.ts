import { createStore, type StoreApi } from 'zustand/vanilla';
import { getSequence, type StoredPacket } from '../../core/mesh/packet';
import { isExpired } from '../../core/mesh/storageRules';
import type { InboxEntry } from '../../core/message/message';
import type { Unsubscribe } from '../../ports/Unsubscribe';
import type { InboxService } from '../inbox/InboxService';
import { enableMesh } from './enableMesh';
import { selectForwardedPacket } from './selectForwardedPacket';
import {
  type BroadcastProgress,
  type PacketBroadcast,
  type PacketBroadcastDependencies,
  startPacketBroadcast,
} from './startPacketBroadcast';

export interface ForwardedBroadcast {
  id: string;
  entry: InboxEntry;
  progress: BroadcastProgress;
}

/** Broadcasts inbox entries under their senders' ids. Each follows its entry, and ends when that is deleted. */
export interface ForwardingService {
  /** Oldest first. */
  store: StoreApi<{ broadcasts: readonly ForwardedBroadcast[] }>;
  /** A running broadcast of the entry continues. Returns false if the entry is too old for the mesh to carry. */
  startForwarding: (entry: InboxEntry) => boolean;
  stopForwarding: (id: string) => void;
  /** Call it while a screen shows the progress. An acknowledged "Safe" is repeated only until no screen does. */
  observeProgress: () => Unsubscribe;
  resetState: () => void;
}

interface Dependencies extends PacketBroadcastDependencies {
  inbox: InboxService;
}

function getContentKey({ packet: { text, tag, details, lat, lon } }: StoredPacket): string {
  return JSON.stringify([text, tag, details, lat, lon]);
}

export function createForwardingService(dependencies: Dependencies): ForwardingService {
  const { inbox, relay, settings, steadyClock } = dependencies;
  const store = createStore<{ broadcasts: readonly ForwardedBroadcast[] }>(() => ({ broadcasts: [] }));
  const sessions = new Map<string, { entry: InboxEntry; broadcast: PacketBroadcast }>();
  let observerCount = 0;

  function publishState(): void {
    store.setState({
      broadcasts: [...sessions].map(([id, { entry, broadcast }]) => ({
        id,
        entry,
        progress: broadcast.getProgress(),
      })),
    });
  }

  /** Peers order the unsigned copies of an id by `ts`, so it increases exactly when the content changes. */
  function selectPacket(entry: InboxEntry): StoredPacket {
    const forwarded = selectForwardedPacket(relay, entry, steadyClock);
    const stored = relay.getPacket(entry.id);
    if (!stored || getSequence(forwarded.packet) > 0) return forwarded;
    const minTs = stored.packet.ts + (getContentKey(stored) === getContentKey(forwarded) ? 0 : 1);
    return { ...forwarded, packet: { ...forwarded.packet, ts: Math.max(forwarded.packet.ts, minTs) } };
  }

  function stopForwarding(id: string): void {
    sessions.get(id)?.broadcast.stopBroadcast();
    if (sessions.delete(id)) publishState();
  }

  function startForwarding(entry: InboxEntry): boolean {
    if (sessions.has(entry.id)) {
      enableMesh(settings);
      return true;
    }
    const stored = selectPacket(entry);
    if (isExpired(stored, steadyClock.getSteadyMs())) return false;
    const broadcast = startPacketBroadcast(dependencies, stored, {
      isObserved: () => observerCount > 0,
      onProgress: publishState,
      onFinish: () => stopForwarding(entry.id),
    });
    sessions.set(entry.id, { entry, broadcast });
    publishState();
    return true;
  }

  function followEntries(): void {
    for (const [id, session] of [...sessions]) {
      const entry = inbox.getEntry(id);
      if (entry === session.entry) continue;
      if (entry?.id === id) {
        session.entry = entry;
        const stored = selectPacket(entry);
        // The relay has already stored a signed revision.
        if (getSequence(stored.packet) === 0) relay.savePacket(stored);
        publishState();
        continue;
      }
      stopForwarding(id);
      // The entry of a sound message gains its full id when another channel delivers it.
      if (entry) startForwarding(entry);
    }
  }

  function changeObserverCount(change: number): void {
    observerCount += change;
    for (const { broadcast } of [...sessions.values()]) broadcast.updateBroadcast();
  }

  inbox.store.subscribe(followEntries);

  return {
    store,
    startForwarding,
    stopForwarding,
    observeProgress: () => {
      changeObserverCount(1);
      return () => changeObserverCount(-1);
    },
    resetState: () => [...sessions.keys()].forEach(stopForwarding),
  };
}

import type { SummaryEntry } from '../../core/mesh/frameTypes';
import type { PacketVersion } from '../../core/mesh/packet';
import { mergeVersions } from '../../core/mesh/relayRules';
import { MAX_STORED_PACKET_COUNT } from '../../core/mesh/storageRules';
import { HOUR_MS } from '../../core/time';
import type { SteadyClock } from '../time/createSteadyClock';
import type { PacketStore, PacketStoreEvent } from './PacketStore';

const MAX_RECORD_COUNT = 3 * MAX_STORED_PACKET_COUNT;
/** This phone cannot determine when the peer's copy of an unknown id expires. */
const UNKNOWN_ID_RECORD_LIFETIME_MS = HOUR_MS;

/** What one peer is known to store. A record ends with this phone's own copy of the packet. */
export interface PeerVersions {
  getVersion: (id: string) => PacketVersion | undefined;
  /** Returns the version merged with earlier reports. */
  recordVersion: (entry: SummaryEntry) => PacketVersion;
  handleStoreEvent: (event: PacketStoreEvent) => void;
}

export function createPeerVersions(packetStore: PacketStore, steadyClock: SteadyClock): PeerVersions {
  const records = new Map<string, { version: PacketVersion; reportedAtSteadyMs: number }>();

  function deleteUnknownIds(): void {
    for (const shortId of records.keys()) {
      if (!packetStore.findPacket(shortId)) records.delete(shortId);
    }
  }

  function deleteOutdatedRecord(shortId: string): void {
    const ageMs = steadyClock.getSteadyMs() - (records.get(shortId)?.reportedAtSteadyMs ?? 0);
    if (ageMs >= UNKNOWN_ID_RECORD_LIFETIME_MS) records.delete(shortId);
  }

  return {
    getVersion: (id) => records.get(packetStore.getShortId(id))?.version,
    recordVersion: (entry) => {
      if (records.size >= MAX_RECORD_COUNT) deleteUnknownIds();
      const version = mergeVersions(entry, records.get(entry.shortId)?.version);
      records.set(entry.shortId, { version, reportedAtSteadyMs: steadyClock.getSteadyMs() });
      return version;
    },
    handleStoreEvent: (event) => {
      if (event.type === 'deleted') records.delete(event.shortId);
      if (event.type === 'stored' && !event.previous) {
        deleteOutdatedRecord(packetStore.getShortId(event.stored.packet.id));
      }
    },
  };
}

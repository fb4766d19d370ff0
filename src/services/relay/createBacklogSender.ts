import { encodeTtlUpdates } from '../../core/mesh/compactFrame';
import type { SummaryEntry, TtlUpdate } from '../../core/mesh/frameTypes';
import { getRevision, type PacketVersion } from '../../core/mesh/packet';
import { createCopy } from '../../core/mesh/relayRules';
import { PRIORITY } from '../../core/mesh/storageRules';
import type { Clock } from '../../ports/Clock';
import type { SteadyClock } from '../time/createSteadyClock';
import { type BacklogItem, createBacklog } from './createBacklog';
import type { OutgoingFrame, TakeFrame } from './createFrameSender';
import { createPeerVersions } from './createPeerVersions';
import { createRetrySchedule } from './createRetrySchedule';
import type { LinkProfile } from './linkProfiles';
import type { PacketStore, PacketStoreEvent } from './PacketStore';

/** Flow control: the backlog pauses while this many transmissions are unacknowledged. */
export const WINDOW_SIZE = 64;
const COMPARISONS_PER_TURN = 500;

/** Sends one peer the stored packets that it needs: rules 4 to 7 of docs/mesh.md. */
export interface BacklogSender {
  /** Call it once the peer's summary is complete. Until then only the user's own packets are sent. */
  startBacklog: () => void;
  updatePacket: (id: string) => void;
  /** Returns the version merged with the peer's earlier reports. */
  recordPeerVersion: (entry: SummaryEntry) => PacketVersion;
  handleStoreEvent: (event: PacketStoreEvent) => void;
  takeFrame: TakeFrame;
  isIdle: () => boolean;
  stopRetries: () => void;
}

interface Dependencies {
  clock: Clock;
  packetStore: PacketStore;
  profile: LinkProfile;
  scheduleSend: (delayMs?: number) => void;
  steadyClock: SteadyClock;
}

export function createBacklogSender(dependencies: Dependencies): BacklogSender {
  const { clock, packetStore, profile, scheduleSend, steadyClock } = dependencies;
  const peerVersions = createPeerVersions(packetStore, steadyClock);
  const retries = createRetrySchedule(clock, updatePacket);
  const backlog = createBacklog({ packetStore, peerVersions, profile, retries });
  /** The ids that have not been compared with the peer's summary. Undefined until `startBacklog`. */
  let uncomparedIds: string[] | undefined;
  let nextPacketAtMonotonicMs = -Infinity;

  function updatePacket(id: string): void {
    if (!uncomparedIds && !packetStore.getPacket(id)?.isOwn) return;
    backlog.updatePacket(id);
    scheduleSend();
  }

  function startAttempt(item: BacklogItem): () => void {
    const { packet } = item.stored;
    backlog.removeItem(item);
    return retries.startAttempt(packet.id, { revision: getRevision(packet), ttl: item.transmission.ttl });
  }

  function takeTtlUpdates(): OutgoingFrame {
    const updates: TtlUpdate[] = [];
    const timeoutStarters: (() => void)[] = [];
    let item = backlog.peekItem();
    while (item?.transmission.type === 'ttl-update' && updates.length < profile.encoder.entriesPerFrame) {
      const { packet } = item.stored;
      updates.push({
        ...item.transmission,
        shortId: packetStore.getShortId(packet.id),
        revision: getRevision(packet),
      });
      timeoutStarters.push(startAttempt(item));
      item = backlog.peekItem();
    }
    return { bytes: encodeTtlUpdates(updates), onSent: () => timeoutStarters.forEach((start) => start()) };
  }

  /** A token bucket. Returns 0, having taken a token, or the time until the next one. */
  function takeToken(): number {
    const nowMonotonicMs = clock.getMonotonicMs();
    if (nextPacketAtMonotonicMs > nowMonotonicMs) return Math.ceil(nextPacketAtMonotonicMs - nowMonotonicMs);
    const earliestMonotonicMs = nowMonotonicMs - (profile.burstSize - 1) * profile.packetIntervalMs;
    nextPacketAtMonotonicMs =
      Math.max(nextPacketAtMonotonicMs, earliestMonotonicMs) + profile.packetIntervalMs;
    return 0;
  }

  /** Returns whether `item` may leave now. If it returns false, a later event or a timer sends it. */
  function tryReserveLink({ priority, transmission }: BacklogItem): boolean {
    if (priority === PRIORITY.own) return true;
    if (uncomparedIds?.length !== 0 || retries.getInFlightCount() >= WINDOW_SIZE) return false;
    const delayMs = transmission.type === 'packet' ? takeToken() : 0;
    if (delayMs > 0) scheduleSend(delayMs);
    return delayMs === 0;
  }

  function takeFrame(): OutgoingFrame | undefined {
    for (const id of uncomparedIds?.splice(-COMPARISONS_PER_TURN) ?? []) backlog.updatePacket(id);
    if (uncomparedIds?.length) scheduleSend();

    const item = backlog.peekItem();
    if (!item || !tryReserveLink(item)) return undefined;
    if (item.transmission.type === 'ttl-update') return takeTtlUpdates();
    const copy = createCopy(item.stored, item.transmission, steadyClock);
    return { bytes: profile.encoder.encodePacket(copy), onSent: startAttempt(item) };
  }

  function recordPeerVersion(entry: SummaryEntry): PacketVersion {
    const stored = packetStore.findPacket(entry.shortId);
    // A JSON summary gives every unsigned packet revision 0, which stands for the one that is stored.
    const revision =
      entry.revision === 0 && stored ? Math.min(getRevision(stored.packet), 0) : entry.revision;
    const version = peerVersions.recordVersion({ ...entry, revision });
    if (!stored) return version;
    retries.acknowledgeVersion(stored.packet.id, version);
    updatePacket(stored.packet.id);
    return version;
  }

  function handleStoreEvent(event: PacketStoreEvent): void {
    peerVersions.handleStoreEvent(event);
    if (event.type === 'stored') updatePacket(event.stored.packet.id);
    if (event.type !== 'deleted') return;
    retries.deleteAttempt(event.id);
    updatePacket(event.id);
  }

  return {
    startBacklog: () => {
      uncomparedIds = packetStore.getIds();
      scheduleSend();
    },
    updatePacket,
    recordPeerVersion,
    handleStoreEvent,
    takeFrame,
    isIdle: () => uncomparedIds?.length === 0 && !backlog.peekItem() && !retries.hasPendingAttempts(),
    stopRetries: retries.clearAttempts,
  };
}

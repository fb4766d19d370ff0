import { createRateLimiter } from '../../core/mesh/createRateLimiter';
import type { TtlUpdate } from '../../core/mesh/frameTypes';
import {
  getRevision,
  getVersion,
  isFromOriginalSender,
  MAX_TTL,
  type Packet,
  type PacketVersion,
  type StoredPacket,
} from '../../core/mesh/packet';
import { convertToMessage } from '../../core/mesh/packetMessage';
import { hasHigherRevisionOrTtl, mergePackets } from '../../core/mesh/relayRules';
import { isSameRevision } from '../../core/mesh/signature';
import { getPriority } from '../../core/mesh/storageRules';
import type { InboxDecision } from '../../core/message/inboxRule';
import { SECOND_MS } from '../../core/time';
import type { Clock } from '../../ports/Clock';
import type { Database } from '../../ports/Database';
import { isOwnPacketId } from '../../storage/storedPacketRepository';
import type { InboxService } from '../inbox/InboxService';
import type { ReplyLog } from '../replies/createReplyLog';
import type { SteadyClock } from '../time/createSteadyClock';
import type { CommitChanges, PendingChange } from './createChangeCommitter';
import { createVerificationQueue } from './createVerificationQueue';
import type { PacketStore } from './PacketStore';

/** Receives the version to acknowledge. */
type OnAccepted = (version: PacketVersion) => void;

export interface PacketReceiver {
  /** `onAccepted` is not called for a packet that is over the rate limit, forged, or neither stored nor shown. */
  receivePacket: (peerId: string, packet: Packet, onAccepted: OnAccepted) => void;
  /** Returns the packets to acknowledge. An update of a revision that this phone does not offer is ignored. */
  receiveTtlUpdates: (updates: readonly TtlUpdate[]) => StoredPacket[];
  receiveScannedPacket: (packet: Packet) => InboxDecision | null;
  discardPendingPackets: () => void;
}

export interface ReceiverDependencies {
  clock: Clock;
  database: Database;
  inbox: Pick<InboxService, 'getEntry' | 'isLoaded' | 'prepareMessage' | 'recordPacketCopy'>;
  replyLog: Pick<ReplyLog, 'prepareReply'>;
  steadyClock: SteadyClock;
  verifyPacket: (packet: Packet) => boolean;
}

export function createPacketReceiver(
  dependencies: ReceiverDependencies & { commitChanges: CommitChanges; packetStore: PacketStore },
): PacketReceiver {
  const { clock, commitChanges, database, inbox, packetStore, replyLog, steadyClock } = dependencies;
  const rateLimiter = createRateLimiter();
  const queue = createVerificationQueue(clock, inbox.isLoaded);

  function createReceivedPacket(packet: Packet, sourcePeerId?: string): StoredPacket {
    const createdAtSteadyMs = Math.round(steadyClock.getSteadyMs() - (packet.ageSeconds ?? 0) * SECOND_MS);
    return { packet, createdAtSteadyMs, isOwn: false, isOffered: sourcePeerId !== undefined, sourcePeerId };
  }

  function isAuthentic(packet: Packet, stored: StoredPacket | undefined): boolean {
    return (
      (stored !== undefined && isSameRevision(packet, stored.packet)) || dependencies.verifyPacket(packet)
    );
  }

  /** Returns the change to the inbox or the replies, or null if the user would not see the packet. */
  function prepareDisplay(received: StoredPacket, isStored: boolean): PendingChange | null {
    const { packet, createdAtSteadyMs } = received;
    if (packet.replyTo === undefined)
      return inbox.prepareMessage(convertToMessage(packet, createdAtSteadyMs));
    const hasTarget = inbox.getEntry(packet.replyTo) !== undefined || isOwnPacketId(database, packet.replyTo);
    return isStored || hasTarget ? replyLog.prepareReply(received) : null;
  }

  /** Verifies, decides, writes and publishes. Returns the version to acknowledge, or null to refuse. */
  function processPacket(received: StoredPacket): PacketVersion | null {
    const { packet } = received;
    const stored = packetStore.getPacket(packet.id);
    // Another peer may have delivered it while it waited in the queue.
    if (stored && !hasHigherRevisionOrTtl(getVersion(received), getVersion(stored)))
      return getVersion(stored);
    if (!isAuthentic(packet, stored)) return null;

    // `MAX_TTL` keeps the peer from sending updates for a packet that is not stored.
    const unstoredVersion = { revision: getRevision(packet), ttl: MAX_TTL };
    const isErasedOwnPacket = !stored && isOwnPacketId(database, packet.id);
    if (isErasedOwnPacket) return unstoredVersion;
    const merged = mergePackets(received, stored);
    const storeChange = packetStore.prepareAdmission(merged);
    const isNewToUser = !stored || (!stored.isOwn && getRevision(packet) > getRevision(stored.packet));
    const displayChange = isNewToUser ? prepareDisplay(received, storeChange !== null) : null;
    if (!storeChange && !displayChange) return null;

    commitChanges([storeChange, displayChange].filter((change) => change !== null));
    return storeChange ? getVersion(merged) : unstoredVersion;
  }

  function receivePacket(peerId: string, packet: Packet, onAccepted: OnAccepted): void {
    const { id, origin } = packet;
    const received = createReceivedPacket(packet, peerId);
    const stored = packetStore.getPacket(id);

    function acceptPacket(version: PacketVersion | null): void {
      if (!version) return;
      // A duplicate is not verified, so it counts as contact only if it equals the stored revision.
      const current = packetStore.getPacket(id);
      if (!current || isSameRevision(packet, current.packet)) inbox.recordPacketCopy(packet);
      onAccepted(version);
    }

    if (stored && !hasHigherRevisionOrTtl(getVersion(received), getVersion(stored))) {
      acceptPacket(getVersion(stored));
      return;
    }
    // The peer's own message has the priority that it has on the peer.
    const priority = getPriority({ packet, isOwn: isFromOriginalSender(packet) }, packetStore.hasPacket);
    const admission = {
      id,
      origin,
      linkKey: `${priority} ${peerId}`,
      timeSteadyMs: steadyClock.getSteadyMs(),
    };
    if (!stored && !rateLimiter.tryAdmit(admission)) return;
    queue.enqueueTask(priority, peerId, () => acceptPacket(processPacket(received)));
  }

  function receiveTtlUpdates(updates: readonly TtlUpdate[]): StoredPacket[] {
    const acceptedPackets: StoredPacket[] = [];
    const changes: PendingChange[] = [];
    for (const { shortId, revision, ttl, hops } of updates) {
      const stored = packetStore.findPacket(shortId);
      if (!stored?.isOffered || getRevision(stored.packet) < revision) continue;
      const updated = mergePackets({ ...stored, packet: { ...stored.packet, ttl, hops } }, stored);
      if (updated.packet.ttl > stored.packet.ttl) changes.push(packetStore.prepareWrite(updated));
      acceptedPackets.push(updated);
    }
    if (changes.length > 0) commitChanges(changes);
    return acceptedPackets;
  }

  function receiveScannedPacket(packet: Packet): InboxDecision | null {
    const stored = packetStore.getPacket(packet.id);
    if (packet.replyTo !== undefined || !isAuthentic(packet, stored)) return null;

    const received = createReceivedPacket(packet);
    const merged = mergePackets(received, stored);
    // A duplicate reaches the inbox too, because a scan restores a deleted entry.
    const newest = stored && getRevision(stored.packet) > getRevision(packet) ? stored : received;
    const inboxChange = inbox.prepareMessage(convertToMessage(newest.packet, newest.createdAtSteadyMs, 'qr'));
    const isErasedOwnPacket = !stored && isOwnPacketId(database, packet.id);

    commitChanges(isErasedOwnPacket ? [inboxChange] : [packetStore.prepareWrite(merged), inboxChange]);
    return inboxChange.decision;
  }

  return { receivePacket, receiveTtlUpdates, receiveScannedPacket, discardPendingPackets: queue.clearTasks };
}

import { getSequence, type StoredPacket } from '../../core/mesh/packet';
import { REPEAT_INTERVAL_MS } from '../../core/mesh/relayRules';
import { isExpired } from '../../core/mesh/storageRules';
import { getMessageKind } from '../../core/message/templates';
import type { Clock } from '../../ports/Clock';
import type { MeshRelay } from '../relay/MeshRelay';
import type { SettingsService } from '../settings/createSettingsService';
import type { DisplayService, ReleaseLock } from '../system/createDisplayService';
import type { SteadyClock } from '../time/createSteadyClock';
import { enableMesh } from './enableMesh';

export interface BroadcastProgress {
  startedAtMonotonicMs: number;
  nextRepeatAtMonotonicMs: number;
  /** The peers that acknowledged a revision of the current kind, without the original sender. */
  acknowledgedPeerCount: number;
}

export interface PacketBroadcast {
  getProgress: () => BroadcastProgress;
  /** Call it when the result of `isObserved` may have changed. */
  updateBroadcast: () => void;
  stopBroadcast: () => void;
}

export interface PacketBroadcastDependencies {
  clock: Clock;
  display: DisplayService;
  relay: MeshRelay;
  settings: SettingsService;
  steadyClock: SteadyClock;
}

interface Callbacks {
  /** Returns whether a screen shows the progress. */
  isObserved: () => boolean;
  onProgress: (progress: BroadcastProgress) => void;
  /** The packet expired, or is a "Safe" that was acknowledged and is not observed. Call `stopBroadcast`. */
  onFinish: () => void;
}

function isSafePacket({ packet }: StoredPacket): boolean {
  return getMessageKind(packet.text) === 'safe';
}

/**
 * Repeats a stored packet and its later revisions. A distress message keeps the display awake throughout;
 * "Safe" does so only while it is observed and unacknowledged.
 */
export function startPacketBroadcast(
  { clock, display, relay, settings, steadyClock }: PacketBroadcastDependencies,
  initialPacket: StoredPacket,
  { isObserved, onProgress, onFinish }: Callbacks,
): PacketBroadcast {
  const { id } = initialPacket.packet;
  const acknowledgedPeerIds = new Set<string>();
  const startedAtMonotonicMs = clock.getMonotonicMs();
  let nextRepeatAtMonotonicMs = startedAtMonotonicMs + REPEAT_INTERVAL_MS;
  let stored = initialPacket;
  let releaseLock: ReleaseLock | undefined;
  let isStopped = false;

  function getProgress(): BroadcastProgress {
    return { startedAtMonotonicMs, nextRepeatAtMonotonicMs, acknowledgedPeerCount: acknowledgedPeerIds.size };
  }

  function updateLock(): void {
    const isAwaitedSafe = isObserved() && acknowledgedPeerIds.size === 0;
    const needsLock = !isStopped && (!isSafePacket(stored) || isAwaitedSafe);
    if (needsLock === (releaseLock !== undefined)) return;
    releaseLock?.();
    releaseLock = needsLock ? display.acquireLock('transmitting') : undefined;
  }

  function isFinished(): boolean {
    if (isSafePacket(stored)) {
      const isDelivered = acknowledgedPeerIds.size > 0 && !isObserved();
      return isDelivered || isExpired(stored, steadyClock.getSteadyMs());
    }
    // The user's own distress message is revised when the app wakes, however long it slept.
    return !stored.isOwn && isExpired(stored, steadyClock.getSteadyMs());
  }

  function updateBroadcast(): void {
    if (isStopped) return;
    updateLock();
    onProgress(getProgress());
    if (isFinished()) onFinish();
  }

  enableMesh(settings);
  relay.savePacket(initialPacket);
  updateLock();
  const stopFunctions = [
    relay.subscribeToPackets((revision) => {
      if (revision.packet.id !== id) return;
      if (isSafePacket(revision) !== isSafePacket(stored)) acknowledgedPeerIds.clear();
      stored = revision;
      updateBroadcast();
    }),
    relay.subscribeToAcknowledgements(({ id: acknowledgedId, sequence, peerId, isOriginalSender }) => {
      if (acknowledgedId !== id || acknowledgedPeerIds.has(peerId) || isOriginalSender) return;
      // A peer that has only the distress message has not received "Safe".
      if (isSafePacket(stored) && sequence < getSequence(stored.packet)) return;
      acknowledgedPeerIds.add(peerId);
      updateBroadcast();
    }),
    clock.startInterval(() => {
      nextRepeatAtMonotonicMs = clock.getMonotonicMs() + REPEAT_INTERVAL_MS;
      updateBroadcast();
    }, REPEAT_INTERVAL_MS),
    relay.startRepeating(id),
  ];

  return {
    getProgress,
    updateBroadcast,
    stopBroadcast: () => {
      isStopped = true;
      for (const stop of stopFunctions) stop();
      updateLock();
    },
  };
}

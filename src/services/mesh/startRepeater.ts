import { REPEAT_INTERVAL_MS } from '../../core/mesh/relayRules';
import type { MeshNode } from './createMeshNode';
import type { MeshContext } from './MeshContext';

export interface BroadcastProgress {
  /** On the monotonic clock. */
  startedAtMs: number;
  /** On the monotonic clock. */
  nextRepeatAtMs: number;
  /** The phones in direct range that confirmed holding the message. */
  acknowledgedPeerCount: number;
}

export interface Repeater {
  id: string;
  getProgress: () => BroadcastProgress;
  stopRepeater: () => void;
}

interface Options {
  /** The id of a stored packet. */
  id: string;
  /** A peer counts once it holds this revision or a later one. */
  minSequence: number;
  onBeforeRepeat?: () => void;
  onFirstAcknowledgement?: () => void;
  onProgress: () => void;
}

/** Rule 1: sends a packet now, every 10 s and to each new peer, and keeps the screen awake until stopped. */
export function startRepeater(context: MeshContext, node: MeshNode, options: Options): Repeater {
  const { id, minSequence, onBeforeRepeat, onFirstAcknowledgement, onProgress } = options;
  const { clock } = context.ports;
  const acknowledgedPeerIds = new Set<string>();
  const startedAtMs = clock.getMonotonicMs();
  let nextRepeatAtMs = startedAtMs + REPEAT_INTERVAL_MS;

  const cancelRepeats = clock.startInterval(() => {
    nextRepeatAtMs = clock.getMonotonicMs() + REPEAT_INTERVAL_MS;
    onBeforeRepeat?.();
    node.broadcastPacket(id);
    onProgress();
  }, REPEAT_INTERVAL_MS);

  const unsubscribe = node.subscribeToSummaries(({ peerId, entries }) => {
    if (acknowledgedPeerIds.has(peerId)) return;
    if (!entries.some(([heldId, sequence]) => heldId === id && sequence >= minSequence)) return;
    acknowledgedPeerIds.add(peerId);
    if (acknowledgedPeerIds.size === 1) onFirstAcknowledgement?.();
    onProgress();
  });

  const releaseLock = context.display.acquireLock('awake');
  context.packetStore.pinnedIds.add(id);
  node.broadcastPacket(id);

  return {
    id,
    getProgress: () => ({ startedAtMs, nextRepeatAtMs, acknowledgedPeerCount: acknowledgedPeerIds.size }),
    stopRepeater: () => {
      cancelRepeats();
      unsubscribe();
      releaseLock();
      context.packetStore.pinnedIds.delete(id);
      node.scheduleOffers();
    },
  };
}

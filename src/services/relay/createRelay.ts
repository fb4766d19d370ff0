import { bytesToHex } from '@noble/hashes/utils.js';
import { createEmitter } from '../../core/createEmitter';
import { getRevision, MAX_TTL, type StoredPacket } from '../../core/mesh/packet';
import { REPEAT_INTERVAL_MS } from '../../core/mesh/relayRules';
import type { CancelTimer } from '../../ports/Clock';
import type { MeshTransport } from '../../ports/MeshTransport';
import type { RandomSource } from '../../ports/RandomSource';
import { createEventQueue } from '../utilities/createEventQueue';
import {
  type CommitterDependencies,
  createChangeCommitter,
  type PendingChange,
} from './createChangeCommitter';
import { createPacketReceiver, type ReceiverDependencies } from './createPacketReceiver';
import { createPacketStore } from './createPacketStore';
import { createPeerLinks } from './createPeerLinks';
import type { MeshNode, MeshRelay, PacketAcknowledgement } from './MeshRelay';
import type { PacketStoreEvent } from './PacketStore';

const ORIGIN_BYTE_COUNT = 6;
const WAKE_LOCK_DURATION_MS = 2 * REPEAT_INTERVAL_MS;

type Dependencies = CommitterDependencies &
  ReceiverDependencies & {
    meshTransport: Pick<MeshTransport, 'sendFrame' | 'extendWakeLock'>;
    randomSource: RandomSource;
  };

/** Stores packets and exchanges them with peers, as docs/mesh.md describes. */
export function createRelay(dependencies: Dependencies): { relay: MeshRelay; node: MeshNode } {
  const { clock, errorReporter, meshTransport, randomSource } = dependencies;
  const changes = createEmitter();
  const revisions = createEventQueue<StoredPacket>(errorReporter, 'handlePacket');
  const acknowledgements = createEventQueue<PacketAcknowledgement>(errorReporter, 'handleAcknowledgement');
  const repeatTimers = new Map<string, CancelTimer>();
  // No peer resends a packet that is stored, so its inbox entry must be saved as soon as its row is.
  const commitChanges = createChangeCommitter(dependencies);
  const packetStore = createPacketStore(dependencies);
  const receiver = createPacketReceiver({ ...dependencies, commitChanges, packetStore });
  const { links, handleTransportEvent, closeLinks } = createPeerLinks({
    ...dependencies,
    getRepeatedIds: () => [...repeatTimers.keys()],
    onAcknowledgement: acknowledgements.emit,
    packetStore,
    receiver,
  });

  function savePacket(stored: StoredPacket, ...relatedChanges: PendingChange[]): void {
    commitChanges([packetStore.prepareWrite(stored), ...relatedChanges]);
  }

  function repeatPacket(id: string): void {
    meshTransport.extendWakeLock(WAKE_LOCK_DURATION_MS);
    for (const link of links.values()) link.repeatPacket(id);
  }

  function stopRepeating(id: string): void {
    repeatTimers.get(id)?.();
    repeatTimers.delete(id);
    packetStore.setPinned(id, false);
    for (const link of links.values()) link.endRepeat(id);
    changes.emit();
  }

  /** A second call for the same id replaces the repeat timer. */
  function startRepeating(id: string): () => void {
    repeatTimers.get(id)?.();
    packetStore.setPinned(id, true);
    const stored = packetStore.getPacket(id);
    if (stored && !stored.isOwn)
      savePacket({ ...stored, packet: { ...stored.packet, ttl: MAX_TTL }, isOffered: true });
    const cancelTimer = clock.startInterval(() => repeatPacket(id), REPEAT_INTERVAL_MS);
    repeatTimers.set(id, cancelTimer);
    repeatPacket(id);
    changes.emit();
    return () => {
      if (repeatTimers.get(id) === cancelTimer) stopRepeating(id);
    };
  }

  function handleStoreEvent(event: PacketStoreEvent): void {
    changes.emit();
    if (event.type !== 'stored') return;
    const { stored, previous } = event;
    if (previous && getRevision(previous.packet) === getRevision(stored.packet)) return;
    if (repeatTimers.has(stored.packet.id)) repeatPacket(stored.packet.id);
    revisions.emit(stored);
  }

  packetStore.subscribe(handleStoreEvent);

  return {
    relay: {
      origin: bytesToHex(randomSource.getRandomBytes(ORIGIN_BYTE_COUNT)),
      getPacket: packetStore.getPacket,
      savePacket,
      startRepeating,
      receiveScannedPacket: receiver.receiveScannedPacket,
      subscribeToPackets: revisions.subscribe,
      subscribeToAcknowledgements: acknowledgements.subscribe,
      resetState: () => {
        receiver.discardPendingPackets();
        [...repeatTimers.keys()].forEach(stopRepeating);
        packetStore.resetState();
      },
    },
    node: {
      handleTransportEvent,
      closeLinks,
      getPeerCount: () => links.size,
      getRelayedMessageCount: packetStore.getRelayedMessageCount,
      isRepeating: () => repeatTimers.size > 0,
      isPeerIdle: (peerId) => links.get(peerId)?.isIdle() ?? true,
      subscribe: changes.subscribe,
    },
  };
}

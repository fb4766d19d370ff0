import { createEmitter, type Emitter } from '../../src/core/createEmitter';
import type { Clock } from '../../src/ports/Clock';
import type { MeshTransportEvent } from '../../src/ports/MeshTransport';
import type { PhonePlatform } from '../../src/ports/Ports';
import type { FakeRadio } from './createFakeMeshTransport';

const FRAME_LATENCY_MS = 20;

export interface FakeFrame {
  senderId: string;
  receiverId: string;
  bytes: Uint8Array;
}

interface Station {
  platform: PhonePlatform | null;
  peerIds: Set<string>;
  events: Emitter<MeshTransportEvent>;
}

/** An in-memory radio medium. Two phones connect when they are in range and present on the same platform. */
export interface FakeMeshBus {
  /** Disconnects the previous radio of `phoneId`, as an app restart does. */
  createRadio: (phoneId: string) => FakeRadio;
  setInRange: (firstId: string, secondId: string, isInRange: boolean) => void;
  /** Delivers a frame immediately, whether or not the two phones are connected. */
  injectFrame: (frame: FakeFrame) => void;
  /** Frames for which `isLost` returns true are reported as sent and never arrive. */
  setFrameLoss: (isLost: (frame: FakeFrame) => boolean) => void;
  subscribeToSentFrames: Emitter<FakeFrame>['subscribe'];
}

function getPairKey(firstId: string, secondId: string): string {
  return [firstId, secondId].sort().join('|');
}

function createPeerEvent(peerId: string, isConnected: boolean): MeshTransportEvent {
  return isConnected ? { type: 'peerFound', peerId, frameFormat: 'json' } : { type: 'peerLost', peerId };
}

export function createFakeMeshBus(clock: Clock): FakeMeshBus {
  const stations = new Map<string, Station>();
  const pairsInRange = new Set<string>();
  const sentFrames = createEmitter<FakeFrame>();
  let isFrameLost: (frame: FakeFrame) => boolean = () => false;

  function updateConnection(firstId: string, secondId: string): void {
    const first = stations.get(firstId);
    const second = stations.get(secondId);
    if (!first || !second) return;
    const isConnected =
      first.platform !== null &&
      first.platform === second.platform &&
      pairsInRange.has(getPairKey(firstId, secondId));
    if (isConnected === first.peerIds.has(secondId)) return;

    const method = isConnected ? 'add' : 'delete';
    first.peerIds[method](secondId);
    second.peerIds[method](firstId);
    first.events.emit(createPeerEvent(secondId, isConnected));
    second.events.emit(createPeerEvent(firstId, isConnected));
  }

  function setPresence(phoneId: string, platform: PhonePlatform | null): void {
    const station = stations.get(phoneId);
    if (!station) return;
    station.platform = platform;
    for (const otherId of stations.keys()) updateConnection(phoneId, otherId);
  }

  function injectFrame({ senderId, receiverId, bytes }: FakeFrame): void {
    stations.get(receiverId)?.events.emit({ type: 'payloadReceived', peerId: senderId, bytes });
  }

  function createRadio(phoneId: string): FakeRadio {
    setPresence(phoneId, null);
    const station: Station = { platform: null, peerIds: new Set(), events: createEmitter() };
    stations.set(phoneId, station);

    return {
      setPresence: (platform) => {
        if (stations.get(phoneId) === station) setPresence(phoneId, platform);
      },
      sendFrame: (receiverId, bytes) => {
        if (!station.peerIds.has(receiverId)) return;
        const frame = { senderId: phoneId, receiverId, bytes };
        sentFrames.emit(frame);
        if (isFrameLost(frame)) return;
        clock.startTimeout(() => {
          if (station.peerIds.has(receiverId)) injectFrame(frame);
        }, FRAME_LATENCY_MS);
      },
      subscribe: station.events.subscribe,
    };
  }

  return {
    createRadio,
    setInRange: (firstId, secondId, isInRange) => {
      pairsInRange[isInRange ? 'add' : 'delete'](getPairKey(firstId, secondId));
      updateConnection(firstId, secondId);
    },
    injectFrame,
    setFrameLoss: (isLost) => {
      isFrameLost = isLost;
    },
    subscribeToSentFrames: sentFrames.subscribe,
  };
}

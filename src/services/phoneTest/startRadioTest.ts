import { decodeTestFrame, encodeTestFrame, type TestSignal } from '../../core/phoneTest/testSignal';
import { SECOND_MS } from '../../core/time';
import type { Clock } from '../../ports/Clock';
import type { MeshTransportEvent } from '../../ports/MeshTransport';
import type { PeerChannel } from '../mesh/createCompositeTransport';
import type { MeshService } from '../mesh/createMeshService';
import { isMeshRunning } from '../mesh/meshState';

/** Test frames are not acknowledged, so the repeat replaces a lost one. */
const REPEAT_INTERVAL_MS = 5 * SECOND_MS;

interface Dependencies {
  clock: Clock;
  mesh: Pick<MeshService, 'acquirePlatformLease' | 'store'>;
  peerChannel: PeerChannel;
  signal: TestSignal;
  /** Returns whether the phone is new. `durationMs` starts when both phones ran the test and the mesh. */
  onArrival: (signal: TestSignal, durationMs: number) => boolean;
}

/** Exchanges test frames with linked peers, bypassing the relay, until the returned function is called. */
export function startRadioTest({ clock, mesh, peerChannel, signal, onArrival }: Dependencies): () => void {
  let startedAtMonotonicMs = clock.getMonotonicMs();

  function getElapsedMs(): number {
    return clock.getMonotonicMs() - startedAtMonotonicMs;
  }

  function sendTestFrame(peerId: string): void {
    const peer = peerChannel.getPeers().find((candidate) => candidate.peerId === peerId);
    // Release 0.1 reads only JSON.
    if (peer?.frameFormat !== 'compact') return;
    void peerChannel.sendFrame(peerId, encodeTestFrame({ signal, elapsedMs: getElapsedMs() }));
  }

  function sendToAllPeers(): void {
    for (const { peerId } of peerChannel.getPeers()) sendTestFrame(peerId);
  }

  function handleEvent(event: MeshTransportEvent): void {
    if (event.type === 'peerFound') sendTestFrame(event.peerId);
    if (event.type !== 'payloadReceived') return;
    const frame = decodeTestFrame(event.bytes);
    if (!frame) return;
    const isNewPhone = onArrival(frame.signal, Math.min(frame.elapsedMs, getElapsedMs()));
    if (isNewPhone) sendTestFrame(event.peerId);
  }

  const stopFunctions = [
    peerChannel.subscribe(handleEvent),
    mesh.store.subscribe((state, previousState) => {
      if (isMeshRunning(state.status) && !isMeshRunning(previousState.status))
        startedAtMonotonicMs = clock.getMonotonicMs();
    }),
    mesh.acquirePlatformLease(),
    clock.startInterval(sendToAllPeers, REPEAT_INTERVAL_MS),
  ];
  sendToAllPeers();
  return () => stopFunctions.forEach((stop) => stop());
}

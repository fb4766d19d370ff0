import { createSimulatedNetwork } from '../../dev/meshSimulation/createSimulatedNetwork';
import { COMPACT_ENCODER } from '../../src/core/mesh/compactFrame';
import { decodeFrame } from '../../src/core/mesh/frame';
import type { Packet } from '../../src/core/mesh/packet';

const STATION_COUNT = 6;

/**
 * Relays on the simulator's clock and medium, which exchange compact frames and accept any signature.
 * A station without a phone is a scripted peer.
 */
export async function createRelayNetwork({ bytesPerSecond = 3000 } = {}) {
  jest.useRealTimers();
  const options = { phoneCount: STATION_COUNT, frameLossRate: 0, bytesPerSecond, links: [] };
  const { clock, medium, launchPhone } = await createSimulatedNetwork({
    ...options,
    verifyPacket: () => true,
  });
  const sentFrames = [];
  medium.subscribeToSentFrames((frame) => {
    sentFrames.push({ ...frame, ...decodeFrame(frame.bytes), sentAtSeconds: clock.getMonotonicMs() / 1000 });
  });

  const getFrames = (senderIndex: number, receiverIndex: number, kind: string) =>
    sentFrames.filter(
      (frame) =>
        frame.senderIndex === senderIndex && frame.receiverIndex === receiverIndex && frame.kind === kind,
    );

  /** Links the station `peerIndex` to a phone, and sends an empty summary. */
  function addScriptedPeer(peerIndex: number, phoneIndex: number, frameFormat = 'compact') {
    const sendBytes = (bytes: Uint8Array) =>
      void medium.transports[peerIndex].sendFrame(String(phoneIndex), bytes);
    medium.openLink(peerIndex, phoneIndex, frameFormat);
    sendBytes(COMPACT_ENCODER.encodeSummary([]));
    return {
      sendBytes,
      sendPackets: (packets: Packet[]) => packets.map(COMPACT_ENCODER.encodePacket).forEach(sendBytes),
    };
  }

  return {
    ...medium,
    clock,
    sentFrames,
    launchPhone,
    addScriptedPeer,
    getFrames,
    getPackets: (senderIndex: number, receiverIndex: number) =>
      getFrames(senderIndex, receiverIndex, 'packet').map(({ packet }) => packet),
    getAcknowledgements: (senderIndex: number, receiverIndex: number) =>
      getFrames(senderIndex, receiverIndex, 'acknowledgements').flatMap(({ entries }) => entries),
    advanceSeconds: (seconds: number) => clock.runUntil(clock.getMonotonicMs() + seconds * 1000),
  };
}

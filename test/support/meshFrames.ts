import { decodeFrame } from '../../src/core/mesh/frame';
import type { Packet } from '../../src/core/mesh/packet';
import type { TestPhone } from './createTestPhone';
import { encodeJson } from './meshPackets';

/** Returns a list that collects every packet, but no summary, that `phone` sends from now on. */
export function recordPacketsSentBy({ hardware }: TestPhone) {
  const packets: Packet[] = [];
  hardware.bus.subscribeToSentFrames(({ senderId, bytes }) => {
    const frame = decodeFrame(bytes);
    if (senderId === hardware.phoneId && frame.kind === 'packet') packets.push(frame.packet);
  });
  return packets;
}

export function injectPacket(sender: TestPhone, receiver: TestPhone, packet: Packet) {
  receiver.hardware.bus.injectFrame({
    senderId: sender.hardware.phoneId,
    receiverId: receiver.hardware.phoneId,
    bytes: encodeJson(packet),
  });
}

import { bytesToHex } from '@noble/hashes/utils.js';
import { verifyPacket as verifySignedPacket } from '../../core/mesh/signature';
import type { BaseServices } from '../createBaseServices';
import type { BroadcastService } from './BroadcastService';
import { createBroadcastService } from './createBroadcastService';
import { createMeshNode } from './createMeshNode';
import { createMeshService, type MeshService } from './createMeshService';
import { createPacketReceiver } from './createPacketReceiver';
import { createPacketStore } from './createPacketStore';
import { createReplyService, type ReplyService } from './createReplyService';

const ORIGIN_BYTE_COUNT = 6;

export interface MeshServices {
  /** `resetState` drops what all three services hold in memory. Call it after erasing the tables. */
  mesh: MeshService & { resetState: () => void };
  broadcast: BroadcastService;
  replies: ReplyService;
}

/** The simulator passes a memoised `verifyPacket`, which its phones share. */
export function createMeshServices(base: BaseServices, verifyPacket = verifySignedPacket): MeshServices {
  const origin = bytesToHex(base.ports.randomSource.getRandomBytes(ORIGIN_BYTE_COUNT));
  const packetStore = createPacketStore(base, base.steadyClock);
  const context = { ...base, origin, packetStore, verifyPacket };

  const replies = createReplyService(context);
  const receiver = createPacketReceiver(context, replies.receiveReply);
  const node = createMeshNode(context, receiver);
  const broadcast = createBroadcastService(context, node);

  function resetState(): void {
    receiver.discardPendingPackets();
    broadcast.resetState();
    packetStore.resetState();
    replies.resetState();
  }

  return { mesh: { ...createMeshService(context, node), resetState }, broadcast, replies };
}

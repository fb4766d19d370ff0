import type { Packet } from '../../core/mesh/packet';
import type { BaseServices } from '../createBaseServices';
import type { PacketStore } from './createPacketStore';

/** What the parts of the mesh share. */
export interface MeshContext extends BaseServices {
  /** The `origin` of the packets that this launch creates. */
  origin: string;
  packetStore: PacketStore;
  verifyPacket: (packet: Packet) => boolean;
}

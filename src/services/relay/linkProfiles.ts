import { COMPACT_ENCODER } from '../../core/mesh/compactFrame';
import type { FrameEncoder } from '../../core/mesh/frameTypes';
import { JSON_ENCODER } from '../../core/mesh/jsonFrame';
import { MINUTE_MS } from '../../core/time';
import type { FrameFormat } from '../../ports/MeshTransport';

/** What a peer of one frame format accepts. */
export interface LinkProfile {
  encoder: FrameEncoder;
  maxPacketVersion: number;
  hasTtlUpdates: boolean;
  /** With `burstSize`, it keeps a backlog below the peer's rate limit, and reserves capacity for the user's own packets. */
  packetIntervalMs: number;
  burstSize: number;
}

export const LINK_PROFILES: Record<FrameFormat, LinkProfile> = {
  // The peer admits 600 new ids a minute.
  compact: {
    encoder: COMPACT_ENCODER,
    maxPacketVersion: 2,
    hasTtlUpdates: true,
    packetIntervalMs: MINUTE_MS / 500,
    burstSize: 90,
  },
  // Release 0.1 admits 100 new ids a minute.
  json: {
    encoder: JSON_ENCODER,
    maxPacketVersion: 1,
    hasTtlUpdates: false,
    packetIntervalMs: MINUTE_MS / 80,
    burstSize: 15,
  },
};

import { decodeCompactFrame } from './compactFrame';
import type { Frame } from './frameTypes';
import { decodeJsonFrame } from './jsonFrame';

const MAX_FRAME_BYTES = 8192;

/** Reads either format. Never throws. It does not verify the signature. */
export function decodeFrame(bytes: Uint8Array): Frame {
  if (bytes.length > MAX_FRAME_BYTES) return { kind: 'malformed' };
  return decodeCompactFrame(bytes) ?? decodeJsonFrame(bytes) ?? { kind: 'malformed' };
}

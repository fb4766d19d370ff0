import { concatBytes } from '@noble/hashes/utils.js';

const FIRST_FLAG = 0x80;
const LAST_FLAG = 0x40;
const COUNTER_MASK = 0x3f;

/** A type byte and 8 KiB. */
export const MAX_FRAME_BYTES = 1 + 8192;

/** Returns the chunks of `frame`. `firstCounter` is the number of chunks that the link has sent before. */
export function splitFrame(frame: Uint8Array, maxChunkBytes: number, firstCounter: number): Uint8Array[] {
  const payloadByteCount = maxChunkBytes - 1;
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < frame.length; offset += payloadByteCount) {
    const endOffset = offset + payloadByteCount;
    const flags = (offset === 0 ? FIRST_FLAG : 0) | (endOffset >= frame.length ? LAST_FLAG : 0);
    const header = flags | ((firstCounter + chunks.length) & COUNTER_MASK);
    chunks.push(concatBytes(Uint8Array.of(header), frame.subarray(offset, endOffset)));
  }
  return chunks;
}

export interface FrameAssembler {
  /** Returns the frame that `chunk` completes. A counter gap or more than `MAX_FRAME_BYTES` discards the frame. */
  addChunk: (chunk: Uint8Array) => Uint8Array | null;
}

export function createFrameAssembler(): FrameAssembler {
  const buffer = new Uint8Array(MAX_FRAME_BYTES);
  let byteCount = 0;
  /** Null between frames, and after an error until the next first chunk. */
  let expectedCounter: number | null = null;

  function addChunk(chunk: Uint8Array): Uint8Array | null {
    const header = chunk[0];
    if (header === undefined) return null;
    const counter = header & COUNTER_MASK;
    const payload = chunk.subarray(1);
    if (header & FIRST_FLAG) {
      byteCount = 0;
      expectedCounter = counter;
    }
    const isValid = counter === expectedCounter && byteCount + payload.length <= MAX_FRAME_BYTES;
    expectedCounter = null;
    if (!isValid) return null;

    buffer.set(payload, byteCount);
    byteCount += payload.length;
    if (header & LAST_FLAG) return buffer.slice(0, byteCount);
    expectedCounter = (counter + 1) & COUNTER_MASK;
    return null;
  }

  return { addChunk };
}

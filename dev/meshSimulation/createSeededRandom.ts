import { createCipheriv, createHash } from 'node:crypto';

const BLOCK_BYTE_COUNT = 4096;

export interface SeededRandom {
  /** Uniform in [min, max). */
  getNumber: (min?: number, max?: number) => number;
  getRandomBytes: (byteCount: number) => Uint8Array;
}

/** A reproducible generator: the AES-CTR key stream of the hashed seed. */
export function createSeededRandom(seed: string | number): SeededRandom {
  const key = createHash('sha256').update(String(seed)).digest();
  const cipher = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  let block = Buffer.alloc(0);
  let offset = 0;

  return {
    getNumber: (min = 0, max = 1) => {
      if (offset === block.length) {
        block = cipher.update(Buffer.alloc(BLOCK_BYTE_COUNT));
        offset = 0;
      }
      const fraction = block.readUInt32LE(offset) / 2 ** 32;
      offset += 4;
      return min + fraction * (max - min);
    },
    getRandomBytes: (byteCount) => new Uint8Array(cipher.update(Buffer.alloc(byteCount))),
  };
}

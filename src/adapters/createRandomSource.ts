import { getRandomValues } from 'expo-crypto';
import type { RandomSource } from '../ports/RandomSource';

export function createRandomSource(): RandomSource {
  // expo-crypto's own `getRandomBytes` can fall back to `Math.random` in a development build.
  return { getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)) };
}

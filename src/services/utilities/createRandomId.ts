import { createMessageId, MESSAGE_ID_BYTE_COUNT } from '../../core/message/message';
import type { RandomSource } from '../../ports/RandomSource';

/** Returns a version 4 UUID. */
export function createRandomId(randomSource: RandomSource): string {
  return createMessageId(randomSource.getRandomBytes(MESSAGE_ID_BYTE_COUNT));
}

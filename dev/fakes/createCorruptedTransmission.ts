import {
  encodeBasicFrame,
  getBasicFrameTones,
  HEADER_BYTE_COUNT,
} from '../../src/core/acoustic/basic/basicFrame';
import { PLAYBACK_RATE_HZ, type Transmission } from '../../src/core/acoustic/encodeTransmission';
import { synthesizeTones } from '../../src/core/acoustic/synthesizeTones';

/** Returns the basic frame alone, with one bit of its first text byte inverted after the CRC was computed. */
export function createCorruptedTransmission(text: string): Transmission {
  const frameBytes = encodeBasicFrame(text).map((byte, index) =>
    index === HEADER_BYTE_COUNT ? byte ^ 1 : byte,
  );
  return {
    samples: synthesizeTones(getBasicFrameTones(frameBytes), PLAYBACK_RATE_HZ),
    sampleRateHz: PLAYBACK_RATE_HZ,
  };
}

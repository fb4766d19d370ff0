import { BLOCK_LENGTH } from '../createDownconverter';
import type { BasicFrameResult, FrameReceiver } from '../FrameReceiver';
import { isValidTextLength } from '../frameText';
import {
  BITS_PER_BYTE,
  decodeBasicFrame,
  getBasicFrameBitCount,
  HEADER_BYTE_COUNT,
  PREAMBLE_BITS,
  readByte,
} from './basicFrame';
import { SAMPLES_PER_TICK, TICKS_PER_BIT } from './createToneFilter';
import { createToneHistory } from './createToneHistory';
import { decideBits, type BitDecisions } from './decideBits';
import { getMaxDriftTicks, recoverBitTiming } from './recoverBitTiming';
import { scorePreamble } from './scorePreamble';

const HEADER_BIT_COUNT = HEADER_BYTE_COUNT * BITS_PER_BYTE;
const PREAMBLE_SPAN_TICKS = (PREAMBLE_BITS.length - 1) * TICKS_PER_BIT;
/** CRC-8 passes 1 in 256 corrupted frames, so a frame with uncertain bits is rejected even if its CRC matches. */
const MAX_EXPECTED_ERROR_COUNT = 0.3;

type ReceiverState =
  | { stage: 'searching' }
  | { stage: 'header'; firstTick: number; preambleScore: number }
  | { stage: 'text'; firstTick: number; textLength: number };

/** Returns the tick by which `bitCount` bits have arrived at the lowest bit rate. */
function getEndTick(firstTick: number, bitCount: number): number {
  return firstTick + bitCount * TICKS_PER_BIT + getMaxDriftTicks(bitCount);
}

export function createBasicReceiver(): FrameReceiver<BasicFrameResult> {
  const history = createToneHistory();
  let state: ReceiverState = { stage: 'searching' };
  let tick = 0;

  function readBits(firstTick: number, bitCount: number): BitDecisions {
    return decideBits(history, recoverBitTiming(history, firstTick, bitCount));
  }

  /** Keeps the best alignment: a preamble matches at several consecutive ticks. */
  function searchPreamble(): void {
    const firstTick = tick - PREAMBLE_SPAN_TICKS;
    const preambleScore = scorePreamble(history, firstTick);
    const bestScore = state.stage === 'header' ? state.preambleScore : 0;
    if (preambleScore > bestScore) state = { stage: 'header', firstTick, preambleScore };
  }

  function readHeader(firstTick: number): BasicFrameResult | null {
    if (tick < getEndTick(firstTick, HEADER_BIT_COUNT)) return null;
    const textLength = readByte(readBits(firstTick, HEADER_BIT_COUNT).bits, HEADER_BYTE_COUNT - 1);
    if (isValidTextLength(textLength)) {
      state = { stage: 'text', firstTick, textLength };
      return null;
    }
    state = { stage: 'searching' };
    return { type: 'failed' };
  }

  function readText(firstTick: number, textLength: number): BasicFrameResult | null {
    const bitCount = getBasicFrameBitCount(textLength);
    if (tick < getEndTick(firstTick, bitCount)) return null;
    state = { stage: 'searching' };
    const { bits, expectedErrorCount } = readBits(firstTick, bitCount);
    const text = expectedErrorCount <= MAX_EXPECTED_ERROR_COUNT ? decodeBasicFrame(bits) : null;
    return text === null ? { type: 'failed' } : { type: 'decoded', text };
  }

  function pushBlock(block: Float64Array): BasicFrameResult | null {
    for (let startIndex = 0; startIndex < BLOCK_LENGTH; startIndex += SAMPLES_PER_TICK) {
      tick = history.pushTick(block, startIndex);
      if (state.stage !== 'text') searchPreamble();
    }
    if (state.stage === 'header') return readHeader(state.firstTick);
    if (state.stage === 'text') return readText(state.firstTick, state.textLength);
    return null;
  }

  function getProgress(): number | null {
    if (state.stage !== 'text') return null;
    return Math.min(1, (tick - state.firstTick) / (getBasicFrameBitCount(state.textLength) * TICKS_PER_BIT));
  }

  return { pushBlock, getProgress };
}

import type { FrameReceiver, LongRangeFrameResult } from '../FrameReceiver';
import { createFrameFinder } from '../treeCode/createFrameFinder';
import type { DecoderProfile } from '../treeCode/DecoderProfile';
import { createFrameDecoder, type DecoderStatus, type FrameDecoder } from './createFrameDecoder';
import { getLongRangeSymbolCount, LONG_RANGE_CODE } from './longRangeFrame';

const PROFILE: DecoderProfile = {
  code: LONG_RANGE_CODE,
  rowsPerSymbol: 4,
  fftLength: 512,
  marginColumnCount: 4,
  echoPersistence: 0.6,
  directCandidateCount: 3,
  echoCandidateCount: 2,
  maxScoreDeficit: 9,
};

const MAX_DECODER_COUNT = 4;
/** Decoders that start within this many rows of each other belong to the same frame. */
const SAME_FRAME_ROW_COUNT = 8;
/** A decoder is dropped if another of the same frame scores this many nats more. */
const MAX_DECODER_DEFICIT = 12;
/** The score at which a frame counts as detected, so that it shows progress and can fail. */
const DETECTION_SCORE = 26;

/** Returns the best unfinished decoders, without those that a decoder of the same frame has outscored. */
function selectDecoders(decoders: readonly FrameDecoder[]): FrameDecoder[] {
  const isOutscored = ({ startRow, status }: FrameDecoder): boolean =>
    decoders.some(
      (other) =>
        Math.abs(other.startRow - startRow) <= SAME_FRAME_ROW_COUNT &&
        other.status.score > status.score + MAX_DECODER_DEFICIT,
    );
  return decoders
    .filter((decoder) => !decoder.status.isFinished && !isOutscored(decoder))
    .sort((first, second) => second.status.score - first.status.score)
    .slice(0, MAX_DECODER_COUNT);
}

export function createLongRangeReceiver(): FrameReceiver<LongRangeFrameResult> {
  const findFrames = createFrameFinder(PROFILE);
  let decoders: FrameDecoder[] = [];
  /** The status of the decoder with the highest peak score, once a frame is detected. */
  let detectedStatus: DecoderStatus | null = null;

  function advanceDecoders(block: Float64Array): void {
    decoders.push(...findFrames(block).map((reader) => createFrameDecoder(PROFILE, reader)));
    for (const { consumeSymbols, status } of decoders) {
      consumeSymbols();
      if (status.peakScore > (detectedStatus?.peakScore ?? DETECTION_SCORE)) detectedStatus = status;
    }
  }

  function pushBlock(block: Float64Array): LongRangeFrameResult | null {
    advanceDecoders(block);

    const text = decoders.find(({ status }) => status.text !== null)?.status.text;
    if (text) {
      decoders = [];
      detectedStatus = null;
      return { type: 'decoded', text };
    }

    decoders = selectDecoders(decoders);
    if (!detectedStatus || decoders.some(({ status }) => status.peakScore > DETECTION_SCORE)) return null;

    const { textLength, symbolCount } = detectedStatus;
    const remainingMs =
      (getLongRangeSymbolCount(textLength) - symbolCount) * LONG_RANGE_CODE.symbolDurationMs;
    detectedStatus = null;
    return { type: 'failed', textLength, remainingMs };
  }

  function getProgress(): number | null {
    return (
      detectedStatus &&
      Math.min(1, detectedStatus.symbolCount / getLongRangeSymbolCount(detectedStatus.textLength))
    );
  }

  return { pushBlock, getProgress };
}

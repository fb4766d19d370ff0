import type { FrameReceiver, LongRangeFrameResult } from '../FrameReceiver';
import {
  createFrameDecoder,
  getFrameSymbolCount,
  type DecoderStatus,
  type FrameDecoder,
} from './createFrameDecoder';
import { createSpectrogram } from './createSpectrogram';
import { createSyncDetector } from './createSyncDetector';
import { createDopplerGrids } from './dopplerGrid';
import { SYMBOL_DURATION_MS } from './longRangeFrame';
import { scoreWithEcho, scoreWithoutEcho } from './roomModels';

const MAX_DECODER_COUNT = 4;
/** Decoders that start within this many rows of each other compete for the same frame. */
const SAME_FRAME_ROW_COUNT = 8;
/** A decoder this far behind a competitor, in nats, is dropped. */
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
  const spectrogram = createSpectrogram();
  const grids = createDopplerGrids();
  const syncDetectors = [
    createSyncDetector({ spectrogram, grids, roomModel: scoreWithoutEcho, candidateCount: 3 }),
    createSyncDetector({ spectrogram, grids, roomModel: scoreWithEcho, candidateCount: 2 }),
  ];
  let decoders: FrameDecoder[] = [];
  /** The status of the decoder with the highest peak score, once a frame is detected. */
  let detectedStatus: DecoderStatus | null = null;

  function advanceDecoders(newestRow: number): void {
    for (const detectSync of syncDetectors) {
      decoders.push(...detectSync(newestRow).map((candidate) => createFrameDecoder(spectrogram, candidate)));
    }
    for (const { consumeSymbols, status } of decoders) {
      consumeSymbols(newestRow);
      if (status.peakScore > (detectedStatus?.peakScore ?? DETECTION_SCORE)) detectedStatus = status;
    }
  }

  function pushBlock(block: Float64Array): LongRangeFrameResult | null {
    advanceDecoders(spectrogram.pushBlock(block));

    const text = decoders.find(({ status }) => status.text !== null)?.status.text;
    if (text) {
      decoders = [];
      detectedStatus = null;
      return { type: 'decoded', text };
    }

    decoders = selectDecoders(decoders);
    if (!detectedStatus || decoders.some(({ status }) => status.peakScore > DETECTION_SCORE)) return null;

    const { textLength, symbolCount } = detectedStatus;
    const remainingMs = (getFrameSymbolCount(detectedStatus) - symbolCount) * SYMBOL_DURATION_MS;
    detectedStatus = null;
    return { type: 'failed', textLength, remainingMs };
  }

  function getProgress(): number | null {
    return detectedStatus && Math.min(1, detectedStatus.symbolCount / getFrameSymbolCount(detectedStatus));
  }

  return { pushBlock, getProgress };
}

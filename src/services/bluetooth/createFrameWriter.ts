import { splitFrame } from '../../core/bluetooth/chunks';
import { encodeLinkFrame, type LinkFrame } from '../../core/bluetooth/linkFrame';
import { SECOND_MS } from '../../core/time';
import type { BluetoothRadio } from '../../ports/BluetoothRadio';
import type { LinkTimers } from './createLinkTimers';

export const CHUNK_TIMEOUT_MS = 10 * SECOND_MS;

/** Sends the frames of one link in order, with one chunk in flight. */
export interface FrameWriter {
  /** Resolves to whether the whole frame was sent. Never rejects. */
  writeFrame: (frame: LinkFrame) => Promise<boolean>;
  /** Abandons every `data` frame, from its next chunk on. */
  discardData: () => void;
}

interface Dependencies {
  linkId: string;
  maxChunkBytes: number;
  radio: Pick<BluetoothRadio, 'sendChunk'>;
  timers: LinkTimers;
  /** Called once, when a chunk is rejected or times out. No later chunk is sent. */
  onFailure: () => void;
}

export function createFrameWriter(dependencies: Dependencies): FrameWriter {
  const { linkId, maxChunkBytes, radio, timers, onFailure } = dependencies;
  let lastWrite = Promise.resolve(true);
  let chunkCount = 0;
  let hasFailed = false;
  let isDataDiscarded = false;

  function sendChunk(chunk: Uint8Array): Promise<boolean> {
    return new Promise((resolve) => {
      const cancelTimeout = timers.startTimeout(() => resolve(false), CHUNK_TIMEOUT_MS);
      radio
        .sendChunk(linkId, chunk)
        .then(
          () => resolve(true),
          () => resolve(false),
        )
        .finally(cancelTimeout);
    });
  }

  async function sendFrame(frame: LinkFrame): Promise<boolean> {
    for (const chunk of splitFrame(encodeLinkFrame(frame), maxChunkBytes, chunkCount)) {
      if (hasFailed || (isDataDiscarded && frame.type === 'data')) return false;
      chunkCount += 1;
      if (await sendChunk(chunk)) continue;
      hasFailed = true;
      onFailure();
    }
    return !hasFailed;
  }

  return {
    writeFrame: (frame) => {
      lastWrite = lastWrite.then(() => sendFrame(frame));
      return lastWrite;
    },
    discardData: () => {
      isDataDiscarded = true;
    },
  };
}

import type { StatusContent } from './status/statusPayload';

interface DecodedFrame {
  type: 'decoded';
  text: string;
}

export type BasicFrameResult = DecodedFrame | { type: 'failed' };

export type LongRangeFrameResult =
  | DecodedFrame
  /** Both values are estimates. `remainingMs` is the time until the frame ends. */
  | { type: 'failed'; textLength: number; remainingMs: number };

export type StatusFrameResult =
  /** `endedAtSampleMs` is on the sample clock. */
  | { type: 'decoded'; status: StatusContent; endedAtSampleMs: number }
  /** The frame is kept, and will be added to its next repeat. */
  | { type: 'faint' };

/** The streaming receiver of one frame format. */
export interface FrameReceiver<Result> {
  /** Takes one baseband block. Returns a result when a detected frame is decoded or fails. */
  pushBlock: (block: Float64Array) => Result | null;
  /** Returns the received fraction of the frame in progress, or null when there is none. */
  getProgress: () => number | null;
}

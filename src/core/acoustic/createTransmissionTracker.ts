import { getBasicFrameDurationMs } from './basic/basicFrame';
import { FRAME_GAP_MS } from './encodeTransmission';
import type { BasicFrameResult, LongRangeFrameResult } from './FrameReceiver';

/** A failure is not reported within this time after a decoded frame. */
const FAILURE_SUPPRESSION_MS = 7000;
/** Allows for the decoding delay and for Doppler shift when the end of a basic frame is predicted. */
const END_TOLERANCE_MS = 500;

export type TransmissionEvent =
  /** `endsAtSampleMs` is the end of the transmission's basic frame, which may still be playing. */
  { type: 'message'; text: string; endsAtSampleMs: number } | { type: 'failure' };

/** Converts the results of the text frames to at most one event per transmission. Times are on the sample clock. */
export interface TransmissionTracker {
  handleLongRangeResult: (result: LongRangeFrameResult, nowSampleMs: number) => void;
  handleBasicResult: (result: BasicFrameResult, nowSampleMs: number) => void;
  /** Reports a failed long-range frame once the deadline for its basic frame has passed. */
  checkTimeout: (nowSampleMs: number) => void;
  /** Reports a failed long-range frame without waiting for its basic frame. */
  reportPendingFailure: (nowSampleMs: number) => void;
  /** Returns whether the basic frame of an already decoded transmission is still playing. */
  isBasicFrameRedundant: (nowSampleMs: number) => boolean;
}

function getBasicFrameEndSampleMs(longRangeEndSampleMs: number, textLength: number): number {
  return longRangeEndSampleMs + FRAME_GAP_MS + getBasicFrameDurationMs(textLength);
}

export function createTransmissionTracker(onEvent: (event: TransmissionEvent) => void): TransmissionTracker {
  let lastText = '';
  let lastDecodedAtSampleMs = -Infinity;
  let redundantUntilSampleMs = -Infinity;
  let failureDeadlineSampleMs = Infinity;

  const isBasicFrameRedundant = (nowSampleMs: number): boolean => nowSampleMs <= redundantUntilSampleMs;

  function reportMessage(text: string, nowSampleMs: number, endsAtSampleMs: number): void {
    lastText = text;
    lastDecodedAtSampleMs = nowSampleMs;
    failureDeadlineSampleMs = Infinity;
    onEvent({ type: 'message', text, endsAtSampleMs });
  }

  function reportFailure(nowSampleMs: number): void {
    failureDeadlineSampleMs = Infinity;
    if (nowSampleMs - lastDecodedAtSampleMs > FAILURE_SUPPRESSION_MS) onEvent({ type: 'failure' });
  }

  return {
    handleLongRangeResult: (result, nowSampleMs) => {
      if (result.type === 'failed') {
        const deadlineSampleMs =
          getBasicFrameEndSampleMs(nowSampleMs + result.remainingMs, result.textLength) + END_TOLERANCE_MS;
        failureDeadlineSampleMs = Math.min(failureDeadlineSampleMs, deadlineSampleMs);
        return;
      }
      const endsAtSampleMs = getBasicFrameEndSampleMs(nowSampleMs, result.text.length);
      redundantUntilSampleMs = endsAtSampleMs + END_TOLERANCE_MS;
      reportMessage(result.text, nowSampleMs, endsAtSampleMs);
    },
    handleBasicResult: (result, nowSampleMs) => {
      if (result.type === 'failed') reportFailure(nowSampleMs);
      else if (isBasicFrameRedundant(nowSampleMs) && result.text === lastText)
        lastDecodedAtSampleMs = nowSampleMs;
      else reportMessage(result.text, nowSampleMs, nowSampleMs);
    },
    checkTimeout: (nowSampleMs) => {
      if (nowSampleMs >= failureDeadlineSampleMs) reportFailure(nowSampleMs);
    },
    reportPendingFailure: (nowSampleMs) => {
      if (failureDeadlineSampleMs < Infinity) reportFailure(nowSampleMs);
    },
    isBasicFrameRedundant,
  };
}

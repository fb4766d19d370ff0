import { getBasicFrameDurationMs } from './basic/basicFrame';
import { FRAME_GAP_MS } from './encodeTransmission';
import type { BasicFrameResult, LongRangeFrameResult } from './FrameReceiver';

/** A failure is not reported within this time after a decoded frame. */
const FAILURE_SUPPRESSION_MS = 7000;
/** Allows for the decoding delay and for Doppler shift when the end of a basic frame is predicted. */
const END_TOLERANCE_MS = 500;

export type TransmissionEvent =
  /** `endsAtMs` is the end of the transmission's basic frame, which may still be playing. */
  { type: 'message'; text: string; endsAtMs: number } | { type: 'failure' };

/** Converts the results of the text frames to at most one event per transmission. Times are on the sample clock. */
export interface TransmissionTracker {
  handleLongRangeResult: (result: LongRangeFrameResult, nowMs: number) => void;
  handleBasicResult: (result: BasicFrameResult, nowMs: number) => void;
  /** Reports a failed long-range frame once the deadline for its basic frame has passed. */
  checkTimeout: (nowMs: number) => void;
  /** Reports a failed long-range frame without waiting for its basic frame. */
  reportPendingFailure: (nowMs: number) => void;
  /** Returns whether the basic frame of an already decoded transmission is still playing. */
  isBasicFrameRedundant: (nowMs: number) => boolean;
}

function getBasicFrameEndMs(longRangeEndMs: number, textLength: number): number {
  return longRangeEndMs + FRAME_GAP_MS + getBasicFrameDurationMs(textLength);
}

export function createTransmissionTracker(onEvent: (event: TransmissionEvent) => void): TransmissionTracker {
  let lastText = '';
  let lastDecodedAtMs = -Infinity;
  let redundantUntilMs = -Infinity;
  let failureDeadlineMs = Infinity;

  const isBasicFrameRedundant = (nowMs: number): boolean => nowMs <= redundantUntilMs;

  function reportMessage(text: string, nowMs: number, endsAtMs: number): void {
    lastText = text;
    lastDecodedAtMs = nowMs;
    failureDeadlineMs = Infinity;
    onEvent({ type: 'message', text, endsAtMs });
  }

  function reportFailure(nowMs: number): void {
    failureDeadlineMs = Infinity;
    if (nowMs - lastDecodedAtMs > FAILURE_SUPPRESSION_MS) onEvent({ type: 'failure' });
  }

  return {
    handleLongRangeResult: (result, nowMs) => {
      if (result.type === 'failed') {
        const deadlineMs =
          getBasicFrameEndMs(nowMs + result.remainingMs, result.textLength) + END_TOLERANCE_MS;
        failureDeadlineMs = Math.min(failureDeadlineMs, deadlineMs);
        return;
      }
      const endsAtMs = getBasicFrameEndMs(nowMs, result.text.length);
      redundantUntilMs = endsAtMs + END_TOLERANCE_MS;
      reportMessage(result.text, nowMs, endsAtMs);
    },
    handleBasicResult: (result, nowMs) => {
      if (result.type === 'failed') reportFailure(nowMs);
      else if (isBasicFrameRedundant(nowMs) && result.text === lastText) lastDecodedAtMs = nowMs;
      else reportMessage(result.text, nowMs, nowMs);
    },
    checkTimeout: (nowMs) => {
      if (nowMs >= failureDeadlineMs) reportFailure(nowMs);
    },
    reportPendingFailure: (nowMs) => {
      if (failureDeadlineMs < Infinity) reportFailure(nowMs);
    },
    isBasicFrameRedundant,
  };
}

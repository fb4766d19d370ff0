import { getBasicFrameDurationMs } from './basic/basicFrame';
import { FRAME_GAP_MS } from './encodeTransmission';
import type { BasicFrameResult, LongRangeFrameResult } from './FrameReceiver';

/** A failure is not reported within this time after a decoded frame. */
const FAILURE_SUPPRESSION_MS = 7000;
/** Allows for the decoding delay and for Doppler shift when the end of a basic frame is predicted. */
const END_TOLERANCE_MS = 500;

export type TransmissionEvent = { type: 'message'; text: string } | { type: 'failure' };

/** Turns frame results into at most one event per transmission. Times are on the sample clock. */
export interface TransmissionTracker {
  handleLongRangeResult: (result: LongRangeFrameResult, nowMs: number) => void;
  handleBasicResult: (result: BasicFrameResult, nowMs: number) => void;
  /** Reports a failed long-range frame once its basic frame is overdue. */
  checkTimeout: (nowMs: number) => void;
  /** Returns whether the basic frame of an already decoded transmission is still playing. */
  isBasicFrameRedundant: (nowMs: number) => boolean;
}

function getBasicFrameDeadlineMs(longRangeEndMs: number, textLength: number): number {
  return longRangeEndMs + FRAME_GAP_MS + getBasicFrameDurationMs(textLength) + END_TOLERANCE_MS;
}

export function createTransmissionTracker(onEvent: (event: TransmissionEvent) => void): TransmissionTracker {
  let lastText = '';
  let lastDecodedAtMs = -Infinity;
  let redundantUntilMs = -Infinity;
  let failureDeadlineMs = Infinity;

  const isBasicFrameRedundant = (nowMs: number): boolean => nowMs <= redundantUntilMs;

  function reportMessage(text: string, nowMs: number): void {
    lastText = text;
    lastDecodedAtMs = nowMs;
    failureDeadlineMs = Infinity;
    onEvent({ type: 'message', text });
  }

  function reportFailure(nowMs: number): void {
    failureDeadlineMs = Infinity;
    if (nowMs - lastDecodedAtMs > FAILURE_SUPPRESSION_MS) onEvent({ type: 'failure' });
  }

  return {
    handleLongRangeResult: (result, nowMs) => {
      if (result.type === 'failed') {
        const deadlineMs = getBasicFrameDeadlineMs(nowMs + result.remainingMs, result.textLength);
        failureDeadlineMs = Math.min(failureDeadlineMs, deadlineMs);
        return;
      }
      redundantUntilMs = getBasicFrameDeadlineMs(nowMs, result.text.length);
      reportMessage(result.text, nowMs);
    },
    handleBasicResult: (result, nowMs) => {
      if (result.type === 'failed') reportFailure(nowMs);
      else if (isBasicFrameRedundant(nowMs) && result.text === lastText) lastDecodedAtMs = nowMs;
      else reportMessage(result.text, nowMs);
    },
    checkTimeout: (nowMs) => {
      if (nowMs >= failureDeadlineMs) reportFailure(nowMs);
    },
    isBasicFrameRedundant,
  };
}

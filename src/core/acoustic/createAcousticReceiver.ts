import type { TestSignal } from '../phoneTest/testSignal';
import { createBasicReceiver } from './basic/createBasicReceiver';
import { BLOCK_DURATION_MS, createDownconverter } from './createDownconverter';
import { createLevelMeter } from './createLevelMeter';
import { createTextMatcher, type MatchEvent } from './createTextMatcher';
import { createTransmissionTracker, type TransmissionEvent } from './createTransmissionTracker';
import { createLongRangeReceiver } from './longRange/createLongRangeReceiver';
import { COLLECTION_DELAY_MS } from './status/createFrameCollector';
import { createStatusReceiver } from './status/createStatusReceiver';
import { STATUS_FRAME_DURATION_MS } from './status/statusFrame';
import { isTestSignal, type StatusContent } from './status/statusPayload';

/** Progress is rounded to this many steps, which bounds the rate of events. */
const PROGRESS_STEP_COUNT = 50;

/** The status frame of a phone test. `durationMs` runs from its first tone to this event. */
export interface TestSignalEvent {
  type: 'test-signal';
  signal: TestSignal;
  durationMs: number;
}

export type ReceiverEvent =
  /** Ten times a second. `level` is from 0 to 1 on a decibel scale. */
  | { type: 'level'; level: number }
  /** On each change. `ratio` is from 0 to 1, or null when no frame is in progress. */
  | { type: 'progress'; ratio: number | null }
  /** A text frame decoded. A `status` or `anonymous-text` event with the same text follows. */
  | { type: 'message'; text: string }
  /** The text frames were detected, and neither decoded. */
  | { type: 'failure' }
  /** A status frame did not decode, and will be added to its repeats. */
  | { type: 'faint' }
  | MatchEvent
  | TestSignalEvent;

export interface AcousticReceiver {
  /** Takes mono samples at any level. The length and the rate, at least 8 kHz, may change between calls. */
  pushSamples: (samples: Float32Array, sampleRateHz: number) => void;
  /** Reports the text or the failure that is pending until a later frame. Call when the input ends. */
  finishInput: () => void;
}

/** Decodes all three frame formats. All time is counted in samples, and events fire inside `pushSamples`. */
export function createAcousticReceiver(listener: (event: ReceiverEvent) => void): AcousticReceiver {
  const levelMeter = createLevelMeter((level) => listener({ type: 'level', level }));
  const tracker = createTransmissionTracker(handleTransmissionEvent);
  const matcher = createTextMatcher(listener);
  const longRangeReceiver = createLongRangeReceiver();
  const basicReceiver = createBasicReceiver();
  const statusReceiver = createStatusReceiver();
  const downconverter = createDownconverter(handleBlock);
  let nowSampleMs = 0;
  let reportedRatio: number | null = null;

  function handleTransmissionEvent(event: TransmissionEvent): void {
    if (event.type === 'failure') {
      listener(event);
      return;
    }
    matcher.handleText(event.text, event.endsAtSampleMs);
    listener({ type: 'message', text: event.text });
  }

  function handleStatusContent(content: StatusContent, endedAtSampleMs: number): void {
    if (!isTestSignal(content)) {
      matcher.handleStatus(content, endedAtSampleMs);
      return;
    }
    const durationMs = STATUS_FRAME_DURATION_MS + COLLECTION_DELAY_MS + nowSampleMs - endedAtSampleMs;
    listener({ type: 'test-signal', signal: content, durationMs });
  }

  function reportProgress(): void {
    const basicProgress = tracker.isBasicFrameRedundant(nowSampleMs) ? null : basicReceiver.getProgress();
    const progress = longRangeReceiver.getProgress() ?? basicProgress ?? statusReceiver.getProgress();
    const ratio = progress === null ? null : Math.round(progress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
    if (ratio === reportedRatio) return;
    reportedRatio = ratio;
    listener({ type: 'progress', ratio });
  }

  function handleBlock(block: Float64Array): void {
    nowSampleMs += BLOCK_DURATION_MS;
    const longRangeResult = longRangeReceiver.pushBlock(block);
    const basicResult = basicReceiver.pushBlock(block);
    const statusResult = statusReceiver.pushBlock(block);
    reportProgress();
    if (longRangeResult) tracker.handleLongRangeResult(longRangeResult, nowSampleMs);
    if (basicResult) tracker.handleBasicResult(basicResult, nowSampleMs);
    if (statusResult?.type === 'decoded')
      handleStatusContent(statusResult.status, statusResult.endedAtSampleMs);
    if (statusResult?.type === 'faint') listener({ type: 'faint' });
    if (reportedRatio === null) tracker.checkTimeout(nowSampleMs);
    if (statusReceiver.getProgress() === null) matcher.checkTimeout(nowSampleMs);
  }

  return {
    pushSamples: (samples, sampleRateHz) => {
      downconverter.pushSamples(samples, sampleRateHz);
      levelMeter.pushSamples(samples, sampleRateHz);
    },
    finishInput: () => {
      tracker.reportPendingFailure(nowSampleMs);
      matcher.reportPendingText();
    },
  };
}

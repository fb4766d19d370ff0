import { MINUTE_MS } from '../../time';
import { BLOCK_DURATION_MS } from '../createDownconverter';
import type { FrameReceiver, StatusFrameResult } from '../FrameReceiver';
import { createFrameCollector, isDetected } from './createFrameCollector';
import { decodeFrame, type Frame, type Steps } from './decodeFrame';

/** A beacon with a critically low battery sends its frame every 30 minutes. */
const MAX_STORED_AGE_MS = 35 * MINUTE_MS;
const MAX_STORED_FRAME_COUNT = 8;
const MAX_ALIGNMENT_COUNT = 4;
const MAX_STORED_ALIGNMENT_COUNT = 3;
const STEPS_PER_BLOCK = 2;

interface StoredFrame {
  frame: Frame;
  endedAtSampleMs: number;
}

/** Decodes each frame after its end, and keeps those that fail, to add them to later repeats. */
export function createStatusReceiver(): FrameReceiver<StatusFrameResult> {
  const collector = createFrameCollector();
  const jobs: { steps: Steps<StatusFrameResult | null>; isDetected: boolean }[] = [];
  /** Newest first. */
  let storedFrames: StoredFrame[] = [];
  let nowSampleMs = 0;

  function* processFrame(frame: Frame, endedAtSampleMs: number): Steps<StatusFrameResult | null> {
    storedFrames = storedFrames.filter(
      (stored) => endedAtSampleMs - stored.endedAtSampleMs <= MAX_STORED_AGE_MS,
    );
    const decoded = yield* decodeFrame(
      frame.slice(0, MAX_ALIGNMENT_COUNT),
      storedFrames.map((stored) => stored.frame),
    );
    if (decoded) {
      storedFrames = storedFrames.filter((stored) => !decoded.addedFrames.includes(stored.frame));
      return { type: 'decoded', status: decoded.status, endedAtSampleMs };
    }
    const storedFrame = { frame: frame.slice(0, MAX_STORED_ALIGNMENT_COUNT), endedAtSampleMs };
    storedFrames = [storedFrame, ...storedFrames].slice(0, MAX_STORED_FRAME_COUNT);
    return frame.some(isDetected) ? { type: 'faint' } : null;
  }

  function pushBlock(block: Float64Array): StatusFrameResult | null {
    nowSampleMs += BLOCK_DURATION_MS;
    const frame = collector.pushBlock(block);
    if (frame) jobs.push({ steps: processFrame(frame, nowSampleMs), isDetected: frame.some(isDetected) });
    for (let stepIndex = 0; stepIndex < STEPS_PER_BLOCK; stepIndex++) {
      const step = jobs[0]?.steps.next();
      if (!step?.done) continue;
      jobs.shift();
      return step.value;
    }
    return null;
  }

  return { pushBlock, getProgress: () => (jobs.some((job) => job.isDetected) ? 1 : collector.getProgress()) };
}

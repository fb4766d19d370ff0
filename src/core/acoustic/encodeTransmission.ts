import { SECOND_MS } from '../time';
import { encodeBasicFrame, getBasicFrameDurationMs, getBasicFrameTones } from './basic/basicFrame';
import { getLongRangeFrameDurationMs, getLongRangeFrameTones } from './longRange/longRangeFrame';
import { synthesizeTones, type ToneSequence } from './synthesizeTones';

/** Four samples per cycle of the highest tone. A higher rate only costs rendering time. */
export const PLAYBACK_RATE_HZ = 16_000;
export const FRAME_GAP_MS = 300;
/** A sender adds this to each age, so that the age is still an upper limit when a weak frame has been decoded. */
export const MAX_DECODING_DELAY_MS = 5000;

export type FrameSelection = 'basic' | 'long-range' | 'both';

export interface Transmission {
  samples: Int16Array;
  sampleRateHz: number;
}

export interface ScheduledFrame extends ToneSequence {
  startMs: number;
  endMs: number;
}

export function getTextFrames(text: string, frames: FrameSelection = 'both'): ToneSequence[] {
  const longRangeTones = getLongRangeFrameTones(text);
  const basicTones = getBasicFrameTones(encodeBasicFrame(text));
  if (frames === 'both') return [longRangeTones, basicTones];
  return [frames === 'basic' ? basicTones : longRangeTones];
}

/** Places the frames one after another, `FRAME_GAP_MS` apart. */
export function scheduleFrames(frames: readonly ToneSequence[]): ScheduledFrame[] {
  let nextStartMs = 0;
  return frames.map((frame) => {
    const startMs = nextStartMs;
    const endMs = startMs + frame.frequenciesHz.length * frame.toneDurationMs;
    nextStartMs = endMs + FRAME_GAP_MS;
    return { ...frame, startMs, endMs };
  });
}

export function getScheduleDurationMs(schedule: readonly ScheduledFrame[]): number {
  return schedule.at(-1)?.endMs ?? 0;
}

export function renderFrames(
  frames: readonly ToneSequence[],
  sampleRateHz: number = PLAYBACK_RATE_HZ,
): Transmission {
  const schedule = scheduleFrames(frames);
  const getSampleIndex = (timeMs: number): number => Math.round((timeMs * sampleRateHz) / SECOND_MS);
  const samples = new Int16Array(getSampleIndex(getScheduleDurationMs(schedule)));
  for (const frame of schedule) {
    const offset = getSampleIndex(frame.startMs);
    // Rounding may make the last frame one sample longer than the space for it.
    samples.set(synthesizeTones(frame, sampleRateHz).subarray(0, samples.length - offset), offset);
  }
  return { samples, sampleRateHz };
}

/** Renders the text frames. Throws a RangeError unless `text` is 1–32 printable ASCII characters. */
export function encodeTransmission(
  text: string,
  frames: FrameSelection = 'both',
  sampleRateHz: number = PLAYBACK_RATE_HZ,
): Transmission {
  return renderFrames(getTextFrames(text, frames), sampleRateHz);
}

/** Returns the duration of both frames and the gap between them. */
export function getTransmissionDurationMs(text: string): number {
  return getLongRangeFrameDurationMs(text.length) + FRAME_GAP_MS + getBasicFrameDurationMs(text.length);
}

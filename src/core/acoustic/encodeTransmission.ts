import { SECOND_MS } from '../time';
import { encodeBasicFrame, getBasicFrameDurationMs, getBasicFrameTones } from './basic/basicFrame';
import { getLongRangeFrameDurationMs, getLongRangeFrameTones } from './longRange/longRangeFrame';
import { synthesizeTones } from './synthesizeTones';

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

function renderFrames(text: string, frames: FrameSelection, sampleRateHz: number): Int16Array {
  if (frames === 'basic') return synthesizeTones(getBasicFrameTones(encodeBasicFrame(text)), sampleRateHz);
  if (frames === 'long-range') return synthesizeTones(getLongRangeFrameTones(text), sampleRateHz);

  const longRangeSamples = renderFrames(text, 'long-range', sampleRateHz);
  const basicSamples = renderFrames(text, 'basic', sampleRateHz);
  const basicOffset = longRangeSamples.length + Math.round((FRAME_GAP_MS * sampleRateHz) / SECOND_MS);
  const samples = new Int16Array(basicOffset + basicSamples.length);
  samples.set(longRangeSamples);
  samples.set(basicSamples, basicOffset);
  return samples;
}

/** Throws a RangeError unless `text` is 1–32 printable ASCII characters, as `composeAcousticText` returns. */
export function encodeTransmission(
  text: string,
  frames: FrameSelection = 'both',
  sampleRateHz: number = PLAYBACK_RATE_HZ,
): Transmission {
  return { samples: renderFrames(text, frames, sampleRateHz), sampleRateHz };
}

/** Returns the duration of both frames and the gap between them. */
export function getTransmissionDurationMs(text: string): number {
  return getLongRangeFrameDurationMs(text.length) + FRAME_GAP_MS + getBasicFrameDurationMs(text.length);
}

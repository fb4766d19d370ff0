import { type ParsedText, parseText } from '../message/text';
import { SECOND_MS } from '../time';

export const MARQUEE_SPEEDS = [1, 2, 3, 4, 5] as const;
export type MarqueeSpeed = (typeof MARQUEE_SPEEDS)[number];

export const DEFAULT_MARQUEE_SPEED: MarqueeSpeed = 3;
export const MAX_MARQUEE_TEXT_LENGTH = 40;

/** In multiples of the font size, so that the reading rate is the same on every phone. */
const EMS_PER_SECOND: Record<MarqueeSpeed, number> = { 1: 0.5, 2: 0.8, 3: 1.2, 4: 1.8, 5: 2.7 };

export interface MarqueeLayout {
  speed: MarqueeSpeed;
  fontSizePoints: number;
  /** The width of the text plus the gap before its next copy. 0 until it is measured. */
  cycleWidthPoints: number;
}

/** Returns how far the text has scrolled, from 0 up to `cycleWidthPoints`. */
export function getMarqueeOffsetPoints(layout: MarqueeLayout, elapsedMs: number): number {
  'worklet';
  if (layout.cycleWidthPoints <= 0) return 0;
  const pointsPerSecond = EMS_PER_SECOND[layout.speed] * layout.fontSizePoints;
  return ((pointsPerSecond * elapsedMs) / SECOND_MS) % layout.cycleWidthPoints;
}

export function parseMarqueeText(input: string): ParsedText {
  return parseText(input, MAX_MARQUEE_TEXT_LENGTH);
}

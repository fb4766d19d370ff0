import { type ParsedText, parseText } from '../message/text';
import { getScriptClass } from '../script';
import { SECOND_MS } from '../time';

export const MARQUEE_SPEEDS = [1, 2, 3, 4, 5] as const;
export type MarqueeSpeed = (typeof MARQUEE_SPEEDS)[number];

export const DEFAULT_MARQUEE_SPEED: MarqueeSpeed = 3;
export const MAX_MARQUEE_TEXT_LENGTH = 40;

/** In multiples of the font size, so that the reading rate is the same on every phone. */
const EMS_PER_SECOND: Record<MarqueeSpeed, number> = { 1: 0.5, 2: 0.8, 3: 1.2, 4: 1.8, 5: 2.7 };

/** Text without accents or descenders (Q has one), whose font size can exceed `heightPoints`. */
const CAPITALS_ONLY = /^[A-PR-Z0-9 !?.:+-]+$/;
const CAPITALS_FONT_SIZE_PER_HEIGHT = 1.2;
const MIXED_FONT_SIZE_PER_HEIGHT = 0.82;
const COMPLEX_SCRIPT_FONT_SIZE_PER_HEIGHT = 0.66;
const ASCII_WIDTH_EMS = 0.62;
/** Covers full-width glyphs and emoji. */
const NON_ASCII_WIDTH_EMS = 1.4;
/** The smallest GPU texture limit among supported phones. A wider text view is drawn blank. */
export const MAX_RASTER_WIDTH_PIXELS = 4096;
/** Up to Android 8 the glyph cache drops larger glyphs. */
const MAX_RASTER_FONT_SIZE_PIXELS = 480;

function getFontSizePerHeight(text: string): number {
  if (CAPITALS_ONLY.test(text)) return CAPITALS_FONT_SIZE_PER_HEIGHT;
  return getScriptClass(text) === 'complex'
    ? COMPLEX_SCRIPT_FONT_SIZE_PER_HEIGHT
    : MIXED_FONT_SIZE_PER_HEIGHT;
}

/** The text is laid out at `fontSizePoints`, within the platforms' limits, and then enlarged by `scale`. */
export function getMarqueeRaster(
  text: string,
  heightPoints: number,
  pixelRatio: number,
): { fontSizePoints: number; scale: number } {
  const displayedSizePoints = heightPoints * getFontSizePerHeight(text);
  const widthEms = Array.from(text).reduce(
    (sumEms, character) => sumEms + (character <= '~' ? ASCII_WIDTH_EMS : NON_ASCII_WIDTH_EMS),
    0,
  );
  const maxSizePixels = Math.min(MAX_RASTER_FONT_SIZE_PIXELS, MAX_RASTER_WIDTH_PIXELS / widthEms);
  const fontSizePoints = Math.min(displayedSizePoints, maxSizePixels / pixelRatio);
  return { fontSizePoints, scale: displayedSizePoints / fontSizePoints };
}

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

import { clampToRange, listSteps, type NumberRange } from '../numberRange';
import { SECOND_MS } from '../time';
import { MORSE_SOS_PATTERN } from './distressPatterns';
import type { Pattern } from './pattern';

export const LIGHT_MODES = ['strobe', 'morse', 'steady', 'torch'] as const;
export type LightMode = (typeof LIGHT_MODES)[number];
export type FlashingLightMode = Exclude<LightMode, 'torch'>;

const DEFAULT_LIGHT_COLOR_HEX = '#FFFFFF';
const LIGHT_RATE_RANGE_HZ: NumberRange = { min: 0.5, max: 15 };

export const LIGHT_SWATCHES = [
  { name: 'white', colorHex: DEFAULT_LIGHT_COLOR_HEX },
  { name: 'amber', colorHex: '#FF9500' },
  { name: 'yellow', colorHex: '#FFE600' },
  { name: 'green', colorHex: '#2BFF6B' },
  { name: 'blue', colorHex: '#33B5FF' },
  { name: 'red', colorHex: '#FF2020' },
] as const;

const RATE_STEP_HZ = 0.5;
const DEFAULT_STROBE_RATE_HZ = 10;
const DEFAULT_STEADY_RATE_HZ = 1;
const MAX_SATURATED_RED_RATE_HZ = 3;
const MIN_SATURATED_RED_RATIO = 0.8;
const MAX_STROBE_FLASH_MS = 100;
const CONSTANT_PATTERN: Pattern = [SECOND_MS];

/** The free tier omits `colorHex` and `rateHz`. */
export interface LightSettings {
  mode: LightMode;
  /** `#RRGGBB`. */
  colorHex?: string;
  rateHz?: number;
}

export function isFlashingMode(mode: LightMode): mode is FlashingLightMode {
  return mode !== 'torch';
}

export function isRateAdjustable(mode: LightMode): boolean {
  return mode === 'strobe' || mode === 'steady';
}

/** Converts an 8-bit sRGB channel to linear light from 0 to 1. */
function linearizeChannel(channelHex: string): number {
  const value = parseInt(channelHex, 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Red is at least 80% of the colour's linear light, as in WCAG's red flash threshold. */
export function isSaturatedRed(colorHex: string): boolean {
  if (!/^#[0-9a-f]{6}$/i.test(colorHex)) {
    throw new RangeError(`colorHex must have the form #RRGGBB; received "${colorHex}"`);
  }
  const red = linearizeChannel(colorHex.slice(1, 3));
  const sum = red + linearizeChannel(colorHex.slice(3, 5)) + linearizeChannel(colorHex.slice(5, 7));
  return red > 0 && red / sum >= MIN_SATURATED_RED_RATIO;
}

export function getMaxRateHz(colorHex: string): number {
  return isSaturatedRed(colorHex) ? MAX_SATURATED_RED_RATE_HZ : LIGHT_RATE_RANGE_HZ.max;
}

/** Returns the selectable rates for a colour. */
export function listRatesHz(colorHex: string): number[] {
  return listSteps(LIGHT_RATE_RANGE_HZ.min, getMaxRateHz(colorHex), RATE_STEP_HZ);
}

/** Applies the defaults and clamps the rate to the colour's maximum. */
export function resolveLightSettings({
  mode,
  colorHex = DEFAULT_LIGHT_COLOR_HEX,
  rateHz = mode === 'strobe' ? DEFAULT_STROBE_RATE_HZ : DEFAULT_STEADY_RATE_HZ,
}: LightSettings): Required<LightSettings> {
  return {
    mode,
    colorHex: colorHex.toUpperCase(),
    rateHz: clampToRange(rateHz, { min: LIGHT_RATE_RANGE_HZ.min, max: getMaxRateHz(colorHex) }),
  };
}

export function getLightPattern(settings: LightSettings): Pattern {
  const { mode, rateHz } = resolveLightSettings(settings);
  if (mode === 'torch') return CONSTANT_PATTERN;
  if (mode === 'morse') return MORSE_SOS_PATTERN;
  const periodMs = SECOND_MS / rateHz;
  const flashMs = mode === 'strobe' ? Math.min(periodMs / 2, MAX_STROBE_FLASH_MS) : periodMs / 2;
  return [flashMs, periodMs - flashMs];
}

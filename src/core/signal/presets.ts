import type { FlashingLightMode } from './light';
import type { MarqueeSpeed } from './marquee';

export const MAX_PRESET_NAME_LENGTH = 24;

export interface LightPreset {
  id: string;
  name: string;
  colorHex: string;
  rateHz: number;
  mode: FlashingLightMode;
}

export interface MarqueePreset {
  id: string;
  text: string;
  speed: MarqueeSpeed;
}

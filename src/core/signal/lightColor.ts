const MAX_CHANNEL = 255;
const SECTOR_DEGREES = 60;
const SECTOR_COUNT = 6;

/** An HSV colour whose value is fixed at 100%, so that every colour has full brightness. */
export interface LightColor {
  /** From 0 to below 360. */
  hueDegrees: number;
  /** From 0 (white) to 100. */
  saturationPercent: number;
}

/** Returns `#RRGGBB`. */
export function formatLightColor({ hueDegrees, saturationPercent }: LightColor): string {
  function formatChannel(sectorOffset: number): string {
    const sector = (sectorOffset + hueDegrees / SECTOR_DEGREES) % SECTOR_COUNT;
    const attenuation = Math.max(0, Math.min(sector, 4 - sector, 1));
    const channel = Math.round(MAX_CHANNEL * (1 - (attenuation * saturationPercent) / 100));
    return channel.toString(16).padStart(2, '0');
  }
  return `#${formatChannel(5)}${formatChannel(3)}${formatChannel(1)}`.toUpperCase();
}

/** Returns the hue and saturation of `#RRGGBB`, rounded to integers, or null for a colour without a hue. */
export function parseLightColor(colorHex: string): LightColor | null {
  const readChannel = (offset: number): number => parseInt(colorHex.slice(offset, offset + 2), 16);
  const [red, green, blue] = [readChannel(1), readChannel(3), readChannel(5)];
  const max = Math.max(red, green, blue);
  const chroma = max - Math.min(red, green, blue);
  if (chroma === 0) return null;

  let sector = (red - green) / chroma + 4;
  if (max === red) sector = (green - blue) / chroma + SECTOR_COUNT;
  else if (max === green) sector = (blue - red) / chroma + 2;
  return {
    hueDegrees: Math.round(sector * SECTOR_DEGREES) % (SECTOR_COUNT * SECTOR_DEGREES),
    saturationPercent: Math.round((100 * chroma) / max),
  };
}

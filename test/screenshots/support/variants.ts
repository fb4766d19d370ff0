export const DEFAULT_VARIANT = { width: 390, height: 844, languageTags: ['en-GB'], fontScale: 1 };

export type Variant = typeof DEFAULT_VARIANT;

const SMALL_VARIANT = { ...DEFAULT_VARIANT, width: 320, height: 568 };

const VARIANTS: Record<string, Variant> = {
  '390x844': DEFAULT_VARIANT,
  '320x568': SMALL_VARIANT,
  '430x932': { ...DEFAULT_VARIANT, width: 430, height: 932 },
  ja: { ...DEFAULT_VARIANT, languageTags: ['ja-JP'] },
  es: { ...DEFAULT_VARIANT, languageTags: ['es-ES'] },
  ar: { ...SMALL_VARIANT, languageTags: ['ar-EG'] },
  hi: { ...SMALL_VARIANT, languageTags: ['hi-IN'] },
  de: { ...SMALL_VARIANT, languageTags: ['de-DE'] },
  'text-200': { ...DEFAULT_VARIANT, fontScale: 2 },
  '320-text-200': { ...DEFAULT_VARIANT, width: 320, height: 568, fontScale: 2 },
};

/** Returns the variants in the comma-separated SCREENSHOT_VARIANTS, or all of them. */
export function getSelectedVariants(): [string, Variant][] {
  const names = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);
  return names.map((name) => {
    const variant = VARIANTS[name];
    if (variant) return [name, variant];
    throw new RangeError(
      `SCREENSHOT_VARIANTS must list names from ${Object.keys(VARIANTS).join(', ')}; received "${name}"`,
    );
  });
}

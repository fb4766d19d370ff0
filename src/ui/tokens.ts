export const colors = {
  background: '#000000',
  surface: '#0C0C0E',
  border: '#2E2E33',
  divider: '#1F1F23',
  text: '#F4F4F5',
  secondaryText: '#A1A1AA',
  outline: '#71717A',
  inactiveSignal: '#52525B',
  defaultAccent: '#FF6A1A',
  /** Text and icons on the accent or on a selected segment. */
  onFill: '#000000',
  white: '#FFFFFF',
  scrim: '#000000CC',
} as const;

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type Spacing = keyof typeof spacing;

export const radii = { badge: 6, control: 10, card: 14, sheet: 20 } as const;

export const sizes = {
  screenMargin: spacing.lg,
  touchTarget: 48,
  rescueTarget: 60,
  iconStrokeWidth: 1.75,
} as const;

export const motionDurationsMs = { press: 120, transition: 200 } as const;

/** A sheet confirms dialling or flashing, so its guard lasts longer than that of a screen. */
export const doubleTapGuardsMs = { screen: 350, sheet: 500 } as const;

export const fontFamilies = {
  regular: 'JetBrainsMono-Regular',
  bold: 'JetBrainsMono-Bold',
  extraBold: 'JetBrainsMono-ExtraBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

/** A complex script uses the system font, which the bundled one's wide spaces would break apart. */
export const systemFontWeights = { regular: '400', bold: '700', extraBold: '800' } as const;

/** The advance width of every Latin glyph, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.6;

/** Reading text scales to 200%. Text that is large already scales less, so that its words still fit a line. */
export const textVariants = {
  label: { fontSize: 12, lineHeight: 16, maxFontScale: 2, letterSpacing: 1, weight: 'bold' },
  caption: { fontSize: 12, lineHeight: 17, maxFontScale: 2, letterSpacing: 0, weight: 'regular' },
  detail: { fontSize: 13, lineHeight: 19, maxFontScale: 2, letterSpacing: 0, weight: 'regular' },
  compact: { fontSize: 14, lineHeight: 20, maxFontScale: 2, letterSpacing: 0, weight: 'bold' },
  body: { fontSize: 15, lineHeight: 22, maxFontScale: 2, letterSpacing: 0, weight: 'regular' },
  action: { fontSize: 16, lineHeight: 21, maxFontScale: 1.5, letterSpacing: 0.2, weight: 'bold' },
  title: { fontSize: 18, lineHeight: 24, maxFontScale: 1.7, letterSpacing: 0, weight: 'bold' },
  headline: { fontSize: 22, lineHeight: 28, maxFontScale: 1.5, letterSpacing: 0, weight: 'bold' },
  largeHeadline: { fontSize: 32, lineHeight: 40, maxFontScale: 1.15, letterSpacing: 0, weight: 'bold' },
  value: { fontSize: 44, lineHeight: 52, maxFontScale: 1, letterSpacing: 0, weight: 'extraBold' },
  display: { fontSize: 64, lineHeight: 76, maxFontScale: 1, letterSpacing: 0, weight: 'extraBold' },
  hero: { fontSize: 128, lineHeight: 148, maxFontScale: 1, letterSpacing: 0, weight: 'extraBold' },
} as const;

export type TextVariant = keyof typeof textVariants;

const COMPLEX_SCRIPT_LINE_HEIGHT_RATIO = 1.55;

/** Adds height for the marks that a complex script stacks above and below its letters. */
export function getComplexScriptLineHeight(variant: TextVariant): number {
  return textVariants[variant].fontSize * COMPLEX_SCRIPT_LINE_HEIGHT_RATIO;
}

/** Returns the advance width of a Latin character at the system's `fontScale`. */
export function getCharacterWidth(variant: TextVariant, fontScale: number): number {
  const { fontSize, maxFontScale, letterSpacing } = textVariants[variant];
  return fontSize * Math.min(fontScale, maxFontScale) * GLYPH_WIDTH_RATIO + letterSpacing;
}

import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextStyle } from 'react-native';
import { type Tone, useToneColor } from './theme';
import { fontFamilies, type FontWeight, type TextVariant, textVariants } from './tokens';

interface Props {
  children: ReactNode;
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  align?: 'left' | 'center';
  isUppercase?: boolean;
  isHeading?: boolean;
  maxLineCount?: number;
}

export function Text({
  children,
  variant = 'body',
  tone = 'primary',
  weight = textVariants[variant].weight,
  align,
  isUppercase = variant === 'label' || variant === 'action',
  isHeading = false,
  maxLineCount,
}: Props): ReactNode {
  const color = useToneColor(tone);
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={textVariants[variant].maxFontScale}
      lineBreakStrategyIOS="standard"
      numberOfLines={maxLineCount}
      style={[
        styles.text,
        textVariantStyles[variant],
        isUppercase && styles.uppercase,
        { color, fontFamily: fontFamilies[weight], textAlign: align },
      ]}
    >
      {children}
    </NativeText>
  );
}

export const textVariantStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(textVariants).map(([variant, { fontSize, lineHeight, letterSpacing }]) => [
      variant,
      { fontSize, lineHeight, letterSpacing },
    ]),
  ) as Record<TextVariant, TextStyle>,
);

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, includeFontPadding: false },
  uppercase: { textTransform: 'uppercase' },
});

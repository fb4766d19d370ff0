import { Children, memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextStyle } from 'react-native';
import { getScriptClass } from '../core/script';
import { bindNumbersToUnits } from '../i18n/bindNumbersToUnits';
import { createRightToLeftParagraph } from '../i18n/isolateText';
import { useIsRightToLeft } from './Direction';
import { fixedToneStyles, type Tone, useTheme } from './theme';
import {
  fontFamilies,
  type FontWeight,
  getComplexScriptLineHeight,
  systemFontWeights,
  type TextVariant,
  textVariants,
} from './tokens';

interface Props {
  children: ReactNode;
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  align?: 'center';
  isUppercase?: boolean;
  isHeading?: boolean;
  maxLineCount?: number;
}

/** Adapts the font, spacing and case to the script of its text, which need not be that of the app's language. */
export const Text = memo(function Text({
  children,
  variant = 'body',
  tone = 'primary',
  weight = textVariants[variant].weight,
  align,
  isUppercase = variant === 'label' || variant === 'action',
  isHeading = false,
  maxLineCount,
}: Props): ReactNode {
  const { accentColor, isUppercaseSupported } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  const scriptClass = getScriptClass(typeof children === 'string' ? children : joinStrings(children));
  const fontStyle =
    scriptClass === 'complex'
      ? [complexScriptStyles[variant], { fontWeight: systemFontWeights[weight] }]
      : fontStyles[weight];

  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={textVariants[variant].maxFontScale}
      lineBreakStrategyIOS="standard"
      numberOfLines={maxLineCount}
      style={[
        styles.text,
        textVariantStyles[variant],
        fontStyle,
        scriptClass !== 'alphabetic' && styles.unspaced,
        scriptClass === 'alphabetic' && isUppercase && isUppercaseSupported && styles.uppercase,
        isRightToLeft && styles.rightToLeft,
        align === 'center' && styles.centered,
        tone === 'accent' ? { color: accentColor } : fixedToneStyles[tone],
      ]}
    >
      {typeof children === 'string' ? formatParagraph(children, variant, isRightToLeft) : children}
    </NativeText>
  );
});

function formatParagraph(text: string, variant: TextVariant, isRightToLeft: boolean): string {
  // A button's number is a phone number, and with the next word it can exceed the button's width.
  const boundText = variant === 'action' ? text : bindNumbersToUnits(text);
  return isRightToLeft ? createRightToLeftParagraph(boundText) : boundText;
}

function joinStrings(children: ReactNode): string {
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

function createVariantStyles(getStyle: (variant: TextVariant) => TextStyle): Record<TextVariant, TextStyle> {
  const variants = Object.keys(textVariants) as TextVariant[];
  const entries = variants.map((variant) => [variant, getStyle(variant)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<TextVariant, TextStyle>);
}

export const textVariantStyles = createVariantStyles((variant) => {
  const { fontSize, lineHeight, letterSpacing } = textVariants[variant];
  return { fontSize, lineHeight, letterSpacing };
});

const complexScriptStyles = createVariantStyles((variant) => ({
  lineHeight: getComplexScriptLineHeight(variant),
}));

const fontStyles = StyleSheet.create({
  regular: { fontFamily: fontFamilies.regular },
  bold: { fontFamily: fontFamilies.bold },
  extraBold: { fontFamily: fontFamilies.extraBold },
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  text: { flexShrink: 1, minWidth: 0, includeFontPadding: false },
  unspaced: { letterSpacing: 0 },
  uppercase: { textTransform: 'uppercase' },
  rightToLeft: { writingDirection: 'rtl' },
});

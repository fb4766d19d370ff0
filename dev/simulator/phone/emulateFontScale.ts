// Registers the text variants' CSS rules, which the router would otherwise load after the rewrite.
import '../../../src/ui/Text';
import { getComplexScriptLineHeight, type TextVariant, textVariants } from '../../../src/ui/tokens';
import { type FakeDevice, subscribeToDeviceValue } from '../../fakes/fakeDevice';

const SCALED_VALUES = (Object.keys(textVariants) as TextVariant[]).flatMap((variant) => {
  const { fontSize, lineHeight, maxFontScale } = textVariants[variant];
  return [
    { cssName: 'font-size', pixels: fontSize, maxFontScale },
    { cssName: 'line-height', pixels: lineHeight, maxFontScale },
    { cssName: 'line-height', pixels: getComplexScriptLineHeight(variant), maxFontScale },
  ];
});
const ROUNDING_PIXELS = 0.01;

/** Makes each rule that holds a text variant's size depend on --font-scale, up to that variant's cap. */
function rewriteRule({ style }: CSSStyleRule): void {
  for (const { cssName, pixels, maxFontScale } of SCALED_VALUES) {
    const isMatch = Math.abs(parseFloat(style.getPropertyValue(cssName)) - pixels) < ROUNDING_PIXELS;
    if (isMatch) style.setProperty(cssName, `calc(${pixels}px * min(var(--font-scale), ${maxFontScale}))`);
  }
}

/** react-native-web has no font scaling. This applies the device's `fontScale` through CSS. */
export function emulateFontScale(device: FakeDevice): void {
  function applyFontScale(): void {
    document.documentElement.style.setProperty(
      '--font-scale',
      String(device.getState().preferences.fontScale),
    );
  }

  const sheet = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')?.sheet;
  for (const rule of sheet?.cssRules ?? []) {
    if (rule instanceof CSSStyleRule) rewriteRule(rule);
  }
  applyFontScale();
  subscribeToDeviceValue(device, 'preferences', applyFontScale);
}

// Registers the text variants' CSS rules, which the router would otherwise load after the rewrite.
import '../../../src/ui/Text';
import { textVariants } from '../../../src/ui/tokens';
import { type FakeDevice, subscribeToDeviceValue } from '../../fakes/fakeDevice';

const SCALED_PROPERTIES = [
  { name: 'fontSize', cssName: 'font-size' },
  { name: 'lineHeight', cssName: 'line-height' },
] as const;

/** Makes each rule that holds a text variant's size depend on --font-scale, up to that variant's cap. */
function rewriteRule({ style }: CSSStyleRule): void {
  for (const { name, cssName } of SCALED_PROPERTIES) {
    const value = style.getPropertyValue(cssName);
    const variant = Object.values(textVariants).find((candidate) => `${candidate[name]}px` === value);
    if (variant)
      style.setProperty(cssName, `calc(${value} * min(var(--font-scale), ${variant.maxFontScale}))`);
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

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from './tokens';

export interface Theme {
  accentColor: string;
  /** The system text size is large enough that side-by-side content must stack. */
  isTextLarge: boolean;
  isMotionReduced: boolean;
  /** False for a language that the platforms capitalise wrongly. */
  isUppercaseSupported: boolean;
  announceText: (text: string) => void;
  playHaptic: (effect: 'selection' | 'success') => void;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme must be called inside ThemeContext');
  return theme;
}

export type Tone = 'primary' | 'secondary' | 'accent' | 'onFill';

/** The tones other than `accent`, which the user chooses. */
export const fixedToneStyles = StyleSheet.create({
  primary: { color: colors.text },
  secondary: { color: colors.secondaryText },
  onFill: { color: colors.onFill },
});

export function useToneColor(tone: Tone): string {
  const { accentColor } = useTheme();
  return tone === 'accent' ? accentColor : fixedToneStyles[tone].color;
}

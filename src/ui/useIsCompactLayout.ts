import { useTheme } from './theme';
import { useIsCompactHeight } from './useIsCompactHeight';

/** Returns true if the window is short or the text is large. */
export function useIsCompactLayout(): boolean {
  const { isTextLarge } = useTheme();
  return useIsCompactHeight() || isTextLarge;
}

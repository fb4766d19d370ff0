import { useTheme } from './theme';
import { useIsCompactHeight } from './useIsCompactHeight';

/** Whether height is scarce, because the phone is short or the text is large. */
export function useIsCompactLayout(): boolean {
  const { isTextLarge } = useTheme();
  return useIsCompactHeight() || isTextLarge;
}

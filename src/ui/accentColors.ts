import { colors } from './tokens';

/** Each has a contrast of at least 7:1 with black. Its name is `settings.accent.names.<id>`. */
export const ACCENT_COLORS = [
  { id: 'orange', hex: colors.defaultAccent },
  { id: 'yellow', hex: '#FFCC1A' },
  { id: 'lime', hex: '#A3E635' },
  { id: 'green', hex: '#34D399' },
  { id: 'cyan', hex: '#22D3EE' },
  { id: 'blue', hex: '#7CB3FF' },
  { id: 'violet', hex: '#C4A1FF' },
  { id: 'pink', hex: '#FF8AC2' },
] as const;

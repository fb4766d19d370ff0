import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Tone, useToneColor } from './theme';
import { sizes } from './tokens';

const ICON_SIZES = { small: 16, medium: 22, large: 26, huge: 44 } as const;

interface Props {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZES;
  tone?: Tone;
}

/** Decorative: the text or the control beside it carries the meaning. */
export function Icon({ icon: Glyph, size = 'medium', tone = 'primary' }: Props): ReactNode {
  const color = useToneColor(tone);
  return (
    <View aria-hidden>
      <Glyph size={ICON_SIZES[size]} color={color} strokeWidth={sizes.iconStrokeWidth} />
    </View>
  );
}

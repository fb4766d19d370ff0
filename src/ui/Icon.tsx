import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsRightToLeft } from './Direction';
import { type Tone, useToneColor } from './theme';
import { sizes } from './tokens';

export const ICON_SIZES = { small: 16, medium: 22, large: 26, huge: 44 } as const;
/** These point along the reading direction. */
const DIRECTIONAL_ICONS = [ArrowLeft, ArrowRight, ChevronLeft, ChevronRight];

interface Props {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZES;
  tone?: Tone;
}

/** Decorative: the text or the control beside it carries the meaning. */
export const Icon = memo(function Icon({ icon: Glyph, size = 'medium', tone = 'primary' }: Props): ReactNode {
  const color = useToneColor(tone);
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_ICONS.includes(Glyph);
  const glyph = <Glyph size={ICON_SIZES[size]} color={color} strokeWidth={sizes.iconStrokeWidth} />;
  return isMirrored ? <View style={styles.mirrored}>{glyph}</View> : glyph;
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

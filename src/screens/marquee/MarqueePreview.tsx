import CaseUpper from 'lucide-react-native/icons/case-upper';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MarqueeSpeed } from '../../core/signal/marquee';
import { Icon } from '../../ui/Icon';
import { ScrollingText } from '../../ui/ScrollingText';
import { useTheme } from '../../ui/theme';
import { colors, radii, sizes, spacing } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';
import { useElapsedMsSince } from '../shared/time/useElapsedMsSince';
import { useServices } from '../shared/useServices';

const ASPECT_RATIO = 2.2;
const BORDER_WIDTH = 2;

/** Draws the display in landscape orientation. `text` is null while the typed text is invalid. */
export function MarqueePreview({ text, speed }: { text: string | null; speed: MarqueeSpeed }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { isMotionReduced } = useTheme();
  const [startedAtMonotonicMs] = useState(clock.getMonotonicMs);
  const elapsedMs = useElapsedMsSince(isMotionReduced || text === null ? null : startedAtMonotonicMs);
  const width = useWindowDimensions().width - 2 * (sizes.screenMargin + BORDER_WIDTH);
  const height = width / ASPECT_RATIO;

  if (text === null) {
    return (
      <View style={[styles.frame, { height }]}>
        <Icon icon={CaseUpper} size="huge" tone="secondary" />
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('marquee.preview', { text })}
      style={[styles.frame, { height }]}
    >
      <ScrollingText
        text={text}
        speed={speed}
        width={width}
        height={height - spacing.xxl}
        elapsedMs={elapsedMs}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});

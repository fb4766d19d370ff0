import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon } from './Icon';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { useTheme } from './theme';
import { colors, radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useTranslation } from './useTranslation';

/** Leaves the CPR instruction and count in view at 200% text on a 568 pt screen. Longer text scrolls. */
const MAX_HEIGHT_RATIOS = { normal: 0.24, largeText: 0.2 };
const STRIPE_HEIGHT = 10;
const STRIPE_WIDTH = 14;

interface Props {
  /** Text with the `onFill` tone. */
  children: ReactNode;
  /** Without `onOpen`, the banner can only be dismissed. */
  onOpen?: () => void;
  onDismiss: () => void;
}

function HazardStripes(): ReactNode {
  const { accentColor } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden style={styles.stripes}>
      <Svg width={width} height={STRIPE_HEIGHT}>
        <Line
          x2={width + STRIPE_WIDTH}
          stroke={accentColor}
          strokeWidth={STRIPE_HEIGHT * 2}
          strokeDasharray={[STRIPE_WIDTH, STRIPE_WIDTH]}
          transform="skewX(-40)"
        />
      </Svg>
    </View>
  );
}

/** Reserved for another person's distress message: no other card is white or striped. */
export function EmergencyBanner({ children, onOpen, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTextLarge } = useTheme();
  const { height } = useWindowDimensions();
  const maxHeight = height * (isTextLarge ? MAX_HEIGHT_RATIOS.largeText : MAX_HEIGHT_RATIOS.normal);
  return (
    <View testID="emergency-banner">
      <SlideIn>
        <View style={styles.banner}>
          <HazardStripes />
          <View style={styles.body}>
            <ScrollView
              persistentScrollbar
              indicatorStyle="black"
              style={[styles.scrollView, { maxHeight }]}
              contentContainerStyle={[styles.content, isTextLarge && styles.largeTextContent]}
            >
              {children}
            </ScrollView>
            <View style={styles.controls}>
              <Touchable label={t('common.dismiss')} onPress={onDismiss} style={styles.control}>
                <Icon icon={X} tone="onFill" />
              </Touchable>
              {onOpen && (
                <Touchable label={t('common.open')} onPress={onOpen} style={[styles.control, styles.open]}>
                  {isTextLarge ? (
                    <Icon icon={ChevronRight} size="large" />
                  ) : (
                    <Text variant="action">{t('common.open')}</Text>
                  )}
                </Touchable>
              )}
            </View>
          </View>
        </View>
      </SlideIn>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    overflow: 'hidden',
    marginBottom: spacing.sm,
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  stripes: { height: STRIPE_HEIGHT, backgroundColor: colors.background },
  body: { flexDirection: 'row', gap: spacing.xs },
  scrollView: { flex: 1 },
  content: { paddingVertical: spacing.sm, paddingStart: spacing.md - 2 },
  largeTextContent: { paddingTop: spacing.none },
  controls: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingEnd: spacing.xs,
    paddingBottom: spacing.xs,
  },
  control: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  open: {
    minHeight: sizes.rescueTarget,
    paddingHorizontal: spacing.md - 2,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});

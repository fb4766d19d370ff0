import { type ComponentProps, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { QrCode } from '../../core/qr/qrCode';
import { Button } from '../../ui/Button';
import { Deferred } from '../../ui/Deferred';
import { ScrollCue } from '../../ui/ScrollCue';
import { StatusBadge } from '../../ui/StatusBadge';
import { useTheme } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';
import { useScrollArea } from '../../ui/useScrollArea';
import { useTranslation } from '../../ui/useTranslation';
import { AppScreen } from '../shared/frame/AppScreen';
import { goBack } from '../shared/frame/goBack';
import { CodeCarousel } from './CodeCarousel';

/** Below this width the densest part has modules under 2 points wide, so the code scrolls instead. */
const MIN_CODE_SIZE = 160;

interface Props extends Pick<ComponentProps<typeof AppScreen>, 'actions' | 'children'> {
  codes: readonly QrCode[];
  text: string;
  /** The height to leave in view below the code, for the first of `children`. */
  reservedHeight?: number;
}

/** Shows codes at the largest size that fits the viewport, also when toasts and activity bars reduce it. */
function CodeViewport({ codes, text, reservedHeight = 0, children }: Omit<Props, 'actions'>): ReactNode {
  const { width, height } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const { scrollArea, scrollProps, isCueVisible } = useScrollArea(scrollViewRef);
  const viewportHeight = scrollArea.viewportHeight || height;
  // Large text would not fit the reserved height, so the code keeps it.
  const availableHeight = useTheme().isTextLarge ? viewportHeight : viewportHeight - reservedHeight;
  const size = Math.floor(Math.max(MIN_CODE_SIZE, Math.min(width - 2 * sizes.screenMargin, availableHeight)));

  return (
    <>
      <ScrollView {...scrollProps} ref={scrollViewRef} contentContainerStyle={styles.content}>
        <CodeCarousel key={codes.length} codes={codes} size={size} text={text} />
        <Deferred>{children}</Deferred>
      </ScrollView>
      {isCueVisible && <ScrollCue />}
    </>
  );
}

export function CodeScreen({ actions, ...viewportProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTextLarge } = useTheme();
  return (
    <AppScreen
      title={t('qr.title')}
      headerAccessory={!isTextLarge && <StatusBadge text={t('qr.showing')} />}
      hasOwnScroll
      actions={
        <>
          {actions}
          <Button label={t('common.done')} onPress={goBack} />
        </>
      }
    >
      <CodeViewport {...viewportProps} />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xs },
});

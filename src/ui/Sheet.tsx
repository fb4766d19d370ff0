import { createContext, type ReactNode, useContext, useRef } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Column } from './layout';
import { ScrollCue } from './ScrollCue';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { colors, doubleTapGuardsMs, radii, sizes, spacing } from './tokens';
import { ScrollAreaContext, useScrollArea } from './useScrollArea';

/** The notices that a sheet repeats above its actions, since it covers those of the screen. */
export const SheetNoticesContext = createContext<ReactNode>(null);

interface Props {
  title: string;
  body?: string;
  children?: ReactNode;
  /** Pinned buttons. One of them must close the sheet. */
  actions: ReactNode;
  /** Called for a tap outside, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** A tap outside then does not close the sheet, so that typed text is not lost by accident. */
  hasUnsavedInput?: boolean;
}

/**
 * A modal bottom sheet, open while it is mounted. It closes without an animation, so an action can
 * navigate or open another sheet immediately.
 */
export function Sheet({
  title,
  body,
  children,
  actions,
  onClose,
  hasUnsavedInput = false,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const notices = useContext(SheetNoticesContext);
  const scrollViewRef = useRef<ScrollView>(null);
  const { scrollArea, scrollProps, isOverflowing, isCueVisible } = useScrollArea(scrollViewRef);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.lg }]}
      >
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={hasUnsavedInput ? Keyboard.dismiss : onClose}
          style={StyleSheet.absoluteFill}
        />
        <SlideIn>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
          >
            <View style={styles.scrollArea}>
              <ScrollView {...scrollProps} ref={scrollViewRef} contentContainerStyle={styles.content}>
                <Column gap="sm">
                  <Text variant="headline" isHeading>
                    {title}
                  </Text>
                  {body !== undefined && <Text tone="secondary">{body}</Text>}
                </Column>
                <ScrollAreaContext value={scrollArea}>{children}</ScrollAreaContext>
              </ScrollView>
              {isCueVisible && <ScrollCue />}
            </View>
            <View style={[styles.actions, isOverflowing && styles.dividedActions]}>
              {notices}
              {actions}
            </View>
          </View>
        </SlideIn>
        <DoubleTapGuard durationMs={doubleTapGuardsMs.sheet} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  scrollArea: { flexShrink: 1, zIndex: 1 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  actions: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: sizes.screenMargin },
  dividedActions: { boxShadow: `0 -1px 0 ${colors.border}` },
});

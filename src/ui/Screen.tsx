import { type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollCue } from './ScrollCue';
import { colors, sizes, spacing } from './tokens';
import { ScrollAreaContext, useScrollArea } from './useScrollArea';

const MAX_NOTICES_HEIGHT_RATIO = 0.3;

interface Props {
  header?: ReactNode;
  children: ReactNode;
  /** Outside the scroll area of `notices`, so that neither can push the other out of view. */
  alert?: ReactNode;
  /** Toasts above the footer. They scroll when they exceed their maximum height. */
  notices?: ReactNode;
  /** Actions, pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** The content is a list that scrolls by itself and sets its own margins. */
  hasOwnScroll?: boolean;
}

export function Screen({ header, children, alert, notices, footer, hasOwnScroll = false }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const { scrollArea, scrollProps, isOverflowing, isCueVisible } = useScrollArea(scrollViewRef);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {hasOwnScroll ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <View style={[styles.fill, styles.aboveDivider]}>
            <ScrollView
              {...scrollProps}
              ref={scrollViewRef}
              style={styles.fill}
              contentContainerStyle={styles.content}
            >
              <ScrollAreaContext value={scrollArea}>{children}</ScrollAreaContext>
            </ScrollView>
            {isCueVisible && <ScrollCue />}
          </View>
        )}
        <View style={[styles.bottom, isOverflowing && styles.dividedBottom]}>
          {alert}
          <ScrollView
            indicatorStyle="white"
            keyboardShouldPersistTaps="handled"
            persistentScrollbar
            style={[styles.notices, { maxHeight: height * MAX_NOTICES_HEIGHT_RATIO }]}
          >
            {notices}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  aboveDivider: { zIndex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xs },
  bottom: { flexShrink: 1, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
  notices: { flexGrow: 0 },
  footer: { gap: spacing.sm },
  dividedBottom: { boxShadow: `0 -1px 0 ${colors.border}` },
});

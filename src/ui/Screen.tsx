import { type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollCue } from './ScrollCue';
import { colors, sizes, spacing } from './tokens';
import { ScrollAreaContext, useScrollArea } from './useScrollArea';

interface Props {
  header?: ReactNode;
  children: ReactNode;
  /** Alerts and toasts above the footer. */
  notices?: ReactNode;
  /** Actions, pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** The content is a list that scrolls by itself and sets its own margins. */
  hasOwnScroll?: boolean;
}

export function Screen({ header, children, notices, footer, hasOwnScroll = false }: Props): ReactNode {
  const insets = useSafeAreaInsets();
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
          {notices}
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
  footer: { gap: spacing.sm },
  dividedBottom: { boxShadow: `0 -1px 0 ${colors.border}` },
});

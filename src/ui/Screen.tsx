import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from './tokens';

interface Props {
  header?: ReactNode;
  children: ReactNode;
  /** Pinned below the content and above the keyboard: toasts, then the actions. */
  footer?: ReactNode;
  /** The content is a list that scrolls by itself and sets its own margins. */
  hasOwnScroll?: boolean;
}

export function Screen({ header, children, footer, hasOwnScroll = false }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // A line above the footer shows that the content continues below it.
  const isOverflowing = viewportHeight > 0 && contentHeight > viewportHeight + spacing.sm;
  return (
    <View role="main" style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {hasOwnScroll ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            indicatorStyle="white"
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            persistentScrollbar
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            style={styles.fill}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>{footer}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
  dividedFooter: { boxShadow: `0 -1px 0 ${colors.border}` },
});

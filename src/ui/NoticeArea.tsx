import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

const MAX_HEIGHT_RATIO = 0.3;

/** The toasts above a screen's actions. They scroll when they exceed their maximum height. */
export function NoticeArea({ children }: { children: ReactNode }): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      style={[styles.area, { maxHeight: height * MAX_HEIGHT_RATIO }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 0 },
});

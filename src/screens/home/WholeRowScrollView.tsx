import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SCROLL_CUE_OVERLAP, ScrollCue } from '../../ui/ScrollCue';
import { sizes, spacing } from '../../ui/tokens';
import { getWholeRowHeight } from './getWholeRowHeight';

/** Absorbs the rounding of measured heights. */
const HEIGHT_TOLERANCE = 3;
const SCROLL_EVENT_INTERVAL_MS = 100;

interface Props {
  header: ReactNode;
  rows: readonly { content: ReactNode; isFlexible: boolean }[];
  rowGap: number;
  /** Reports the height that the header leaves for the rows. */
  onRowSpaceChange: (height: number) => void;
}

/** Fills its height with the rows. If they do not fit, it ends after a whole row and scrolls. */
export function WholeRowScrollView({ header, rows, rowGap, onRowSpaceChange }: Props): ReactNode {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [heightsByIndex, setHeightsByIndex] = useState<Record<number, number>>({});
  const [isScrolled, setIsScrolled] = useState(false);
  const heights = [headerHeight, ...rows.map((_row, index) => rowGap + (heightsByIndex[index] ?? 0))];
  const contentHeight = heights.reduce((sum, height) => sum + height, 0);
  const isOverflowing = viewportHeight > 0 && contentHeight > viewportHeight + HEIGHT_TOLERANCE;
  const isClipped = isOverflowing && !isScrolled;

  useEffect(() => {
    if (viewportHeight > 0 && headerHeight > 0) onRowSpaceChange(viewportHeight - headerHeight);
  }, [headerHeight, onRowSpaceChange, viewportHeight]);

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}>
      <ScrollView
        indicatorStyle="white"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        style={isClipped && { maxHeight: getWholeRowHeight(heights, viewportHeight - SCROLL_CUE_OVERLAP) }}
        contentContainerStyle={styles.content}
      >
        <View
          style={styles.header}
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          {header}
        </View>
        {rows.map(({ content, isFlexible }, index) => (
          <View
            key={index}
            style={[styles.row, { marginTop: rowGap }, isFlexible && styles.flexibleRow]}
            onLayout={({ nativeEvent: { layout } }) =>
              setHeightsByIndex((previous) => ({ ...previous, [index]: layout.height }))
            }
          >
            {content}
          </View>
        ))}
      </ScrollView>
      {isClipped && <ScrollCue />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: sizes.screenMargin },
  header: { gap: spacing.sm },
  row: { gap: spacing.xs },
  flexibleRow: { flexGrow: 1 },
});

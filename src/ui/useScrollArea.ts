import { createContext, type RefObject, useMemo, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { getRevealDistance } from './getRevealDistance';
import { isContentOverflowing } from './isContentOverflowing';
import { useTheme } from './theme';

const SCROLL_EVENT_INTERVAL_MS = 16;

/** Its identity changes with `viewportHeight`, so that `ScrollIntoView` runs again. */
interface ScrollArea {
  viewportHeight: number;
  revealView: (view: View) => void;
}

export const ScrollAreaContext = createContext<ScrollArea | null>(null);

interface ScrollState {
  /** The value of `ScrollAreaContext`. */
  scrollArea: ScrollArea;
  scrollProps: ScrollViewProps;
  isOverflowing: boolean;
  /** True while overflowing content is at its top. */
  isCueVisible: boolean;
}

/** Tracks a scroll view, which must receive `scrollProps`. */
export function useScrollArea(scrollViewRef: RefObject<ScrollView | null>): ScrollState {
  const { isMotionReduced } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const offsetY = useRef(0);
  const isOverflowing = isContentOverflowing(contentHeight, viewportHeight);

  const scrollArea = useMemo(() => {
    function revealView(view: View): void {
      const scrollView = scrollViewRef.current;
      scrollView?.getNativeScrollRef()?.measureInWindow((_viewportLeft, viewportTop) => {
        view.measureInWindow((_left, top, _width, height) => {
          const distance = getRevealDistance({ top, height }, { top: viewportTop, height: viewportHeight });
          if (distance !== 0)
            scrollView.scrollTo({ y: offsetY.current + distance, animated: !isMotionReduced });
        });
      });
    }
    return { viewportHeight, revealView };
  }, [isMotionReduced, scrollViewRef, viewportHeight]);

  return {
    scrollArea,
    isOverflowing,
    isCueVisible: isOverflowing && !isScrolled,
    scrollProps: {
      indicatorStyle: 'white',
      keyboardShouldPersistTaps: 'handled',
      persistentScrollbar: true,
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onScroll: ({ nativeEvent }) => {
        offsetY.current = nativeEvent.contentOffset.y;
        setIsScrolled(offsetY.current > 0);
      },
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}

import { createContext, type RefObject, useMemo, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { getRevealDistance } from './getRevealDistance';
import { useTheme } from './theme';

const SCROLL_EVENT_INTERVAL_MS = 16;

/** Its identity changes with `viewportHeight`, so that `ScrollIntoView` runs again. */
interface ScrollArea {
  viewportHeight: number;
  revealView: (view: View) => void;
}

export const ScrollAreaContext = createContext<ScrollArea | null>(null);

/** Returns the value of `ScrollAreaContext` for a scroll view, and the props that the scroll view needs. */
export function useScrollArea(scrollViewRef: RefObject<ScrollView | null>): [ScrollArea, ScrollViewProps] {
  const { isMotionReduced } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(0);
  const offsetY = useRef(0);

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

  return [
    scrollArea,
    {
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onScroll: ({ nativeEvent }) => {
        offsetY.current = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    },
  ];
}

import { useRef, useState } from 'react';
import { isContentOverflowing } from './isContentOverflowing';

/** A list with more rows overflows nearly every screen, so it starts with its cue and saves a render. */
const MAX_FITTING_ROW_COUNT = 4;

interface ListMetrics {
  viewportHeight: number;
  contentHeight: number;
  offsetY: number;
}

interface ListScrollCue {
  /** True while an overflowing list is at its top. */
  isCueVisible: boolean;
  updateMetrics: (changes: Partial<ListMetrics>) => void;
}

/** Keeps the metrics in a ref, because the content height changes whenever the list measures more rows. */
export function useListScrollCue(rowCount: number): ListScrollCue {
  const [isCueVisible, setIsCueVisible] = useState(rowCount > MAX_FITTING_ROW_COUNT);
  const metricsRef = useRef<ListMetrics>({ viewportHeight: 0, contentHeight: 0, offsetY: 0 });

  function updateMetrics(changes: Partial<ListMetrics>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { viewportHeight, contentHeight, offsetY } = metricsRef.current;
    if (viewportHeight === 0 || contentHeight === 0) return;
    setIsCueVisible(offsetY <= 0 && isContentOverflowing(contentHeight, viewportHeight));
  }

  return { isCueVisible, updateMetrics };
}

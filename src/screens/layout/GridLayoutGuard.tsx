import { type ReactNode, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useCommonValuesContext } from 'react-native-sortables';
import { scheduleOnRN } from 'react-native-worklets';
import { TouchBlocker } from '../../ui/TouchBlocker';

/**
 * Covers an item of `Sortable.Grid` until the grid has measured and positioned its items. The grid
 * rejects a drag that starts earlier, while the item would still respond to the touch as pressed.
 */
export function GridLayoutGuard(): ReactNode {
  const { usesAbsoluteLayout } = useCommonValuesContext();
  const [isDragEnabled, setIsDragEnabled] = useState(false);

  useAnimatedReaction(
    () => usesAbsoluteLayout.get(),
    (isPositioned) => scheduleOnRN(setIsDragEnabled, isPositioned),
  );

  return !isDragEnabled && <TouchBlocker />;
}

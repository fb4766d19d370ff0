import { useLayoutEffect, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from './theme';
import { motionDurationsMs } from './tokens';

const ACTIVATION_DISTANCE = 12;
/** A released row snaps open or closed by its offset, extrapolated from its velocity over this time. */
const PROJECTION_SECONDS = 0.1;

interface SwipeToReveal {
  gesture: ComposedGesture;
  /** The revealed fraction of `revealOffsetX`, from 0 to 1. */
  progress: SharedValue<number>;
  /** True from the start of a swipe until the row has closed again. */
  isRevealed: boolean;
}

/**
 * Drags a row by up to `revealOffsetX` on the UI thread, and closes it on a tap. A list recycles rows, so the row
 * resets when `itemId` changes.
 */
export function useSwipeToReveal(itemId: string, revealOffsetX: number): SwipeToReveal {
  const duration = useTheme().isMotionReduced ? 0 : motionDurationsMs.transition;
  const progress = useSharedValue(0);
  const startProgress = useSharedValue(0);
  const [revealedItemId, setRevealedItemId] = useState<string | null>(null);
  if (revealedItemId !== null && revealedItemId !== itemId) setRevealedItemId(null);
  const isRevealed = revealedItemId === itemId;

  useLayoutEffect(() => progress.set(0), [itemId, progress]);

  const closeRow = (): void => {
    'worklet';
    progress.set(
      withTiming(0, { duration }, (isFinished) => {
        if (isFinished) scheduleOnRN(setRevealedItemId, null);
      }),
    );
  };

  const swipe = Gesture.Pan()
    .withTestId(`swipe-${itemId}`)
    // A closed row leaves a swipe in the other direction to the back gesture.
    .activeOffsetX(
      isRevealed
        ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]
        : Math.sign(revealOffsetX) * ACTIVATION_DISTANCE,
    )
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      startProgress.set(progress.get());
      scheduleOnRN(setRevealedItemId, itemId);
    })
    .onUpdate(({ translationX }) => {
      progress.set(clamp(startProgress.get() + translationX / revealOffsetX, 0, 1));
    })
    .onEnd(({ translationX, velocityX }) => {
      const projectedTranslationX = translationX + velocityX * PROJECTION_SECONDS;
      if (startProgress.get() + projectedTranslationX / revealOffsetX < 0.5) closeRow();
      else progress.set(withTiming(1, { duration }));
    });

  const tap = Gesture.Tap().enabled(isRevealed).maxDistance(ACTIVATION_DISTANCE).onStart(closeRow);

  return { gesture: Gesture.Race(swipe, tap), progress, isRevealed };
}

import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useServices } from '../useServices';

const READ_INTERVAL_MS = 500;
/** Longer than the interval, so that a late reading does not pause the value. */
const EXTRAPOLATION_MS = 2000;

/** Returns the sound's playback position on the UI thread, extrapolated between readings of the player. */
export function usePlaybackElapsedMs(): SharedValue<number> {
  const { clock, sound } = useServices();
  const status = useStore(sound.store, (state) => state.session?.status);
  const elapsedMs = useSharedValue(0);

  useFocusEffect(
    useCallback(() => {
      function readPosition(): void {
        const positionMs = sound.getElapsedMs();
        elapsedMs.set(positionMs);
        if (status !== 'playing') return;
        elapsedMs.set(
          withTiming(positionMs + EXTRAPOLATION_MS, {
            duration: EXTRAPOLATION_MS,
            easing: Easing.linear,
            reduceMotion: ReduceMotion.Never,
          }),
        );
      }

      readPosition();
      if (status !== 'playing') return undefined;
      const cancelReading = clock.startInterval(readPosition, READ_INTERVAL_MS);
      return () => {
        cancelReading();
        cancelAnimation(elapsedMs);
      };
    }, [clock, elapsedMs, sound, status]),
  );

  return elapsedMs;
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { ReduceMotion, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { type CprMode, type CprPhase, getCprPhase, getRemainingPhaseMs } from '../../core/signal/cpr';
import type { CancelTimer } from '../../services/createScreenServices';
import { useServices } from '../shared/useServices';

const MIN_READ_DELAY_MS = 10;
const PULSE_DURATION_MS = 400;
/** A beat that is first seen later than this, as when the screen opens, is counted without a pulse. */
const MAX_PULSE_PROGRESS = 0.4;

function getBeatKey({ roundNumber, beatNumber, breathNumber }: CprPhase): string {
  return [roundNumber, beatNumber, breathNumber].join();
}

/**
 * Follows the playback position with one render, one haptic and one pulse per beat. Each timeout is
 * computed from a new reading, so errors do not accumulate. `pulse` falls from 1 to 0 after a beat.
 */
export function useCprBeat(mode: CprMode): { phase: CprPhase; pulse: SharedValue<number> } {
  const { clock, feedback, sound, t } = useServices();
  const status = useStore(sound.store, (state) => state.session?.status);
  const [phase, setPhase] = useState(() => getCprPhase(mode, sound.getElapsedMs()));
  const pulse = useSharedValue(0);
  const lastBeatKey = useRef<string>(null);

  useFocusEffect(
    useCallback(() => {
      if (status === undefined) return undefined;
      let cancelReading: CancelTimer;

      function markBeat({ breathNumber }: CprPhase): void {
        pulse.set(1);
        pulse.set(withTiming(0, { duration: PULSE_DURATION_MS, reduceMotion: ReduceMotion.Never }));
        feedback.playHaptic(breathNumber === null ? 'beat' : 'success');
        if (breathNumber === 1) feedback.announceText(t('cpr.breathe.title'));
      }

      function readPhase(): void {
        const nextPhase = getCprPhase(mode, sound.getElapsedMs());
        const delayMs = Math.max(MIN_READ_DELAY_MS, Math.ceil(getRemainingPhaseMs(nextPhase)));
        cancelReading = clock.startTimeout(readPhase, delayMs);
        if (getBeatKey(nextPhase) === lastBeatKey.current) return;
        lastBeatKey.current = getBeatKey(nextPhase);
        setPhase(nextPhase);
        if (nextPhase.progress <= MAX_PULSE_PROGRESS) markBeat(nextPhase);
      }

      readPhase();
      return () => cancelReading();
    }, [clock, feedback, mode, pulse, sound, status, t]),
  );

  return { phase, pulse };
}
